import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AddFundScreen } from '@/components/payments/add-fund-screen';

export default function AddFundRoute(): ReactNode {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  return <AddFundScreen accountId={accountId} />;
}
