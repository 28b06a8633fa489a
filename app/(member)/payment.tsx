import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AddFundScreen } from '@/components/payments/add-fund-screen';

export default function PaymentRoute(): ReactNode {
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  return <AddFundScreen paymentId={paymentId} />;
}
