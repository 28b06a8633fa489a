import { formatNaira, MIN_CONTRIBUTION } from '@rumbu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MessageView } from '@/components/ui';

export function NoTransactions({ accountId }: { accountId?: string }): ReactNode {
  return (
    <MessageView
      icon="inbox"
      title="No transactions yet – add funds"
      message={`You can start with as little as ${formatNaira(MIN_CONTRIBUTION)}.`}
      action={{
        label: 'Add funds',
        onPress: () => router.push({ pathname: '/add-fund', params: { accountId } }),
      }}
    />
  );
}
