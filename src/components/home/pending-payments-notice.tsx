import { formatCount } from '@rumbu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';

export function PendingPaymentsNotice({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <Banner
      icon="clock"
      message={`${formatCount(count, 'payment is', 'payments are')} not confirmed, and not in your total yet.`}
      action={{ label: 'View', onPress: () => router.navigate('/transactions') }}
    />
  );
}
