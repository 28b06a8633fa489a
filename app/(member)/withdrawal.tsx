import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui';
import { WithdrawalDetails } from '@/components/withdrawals/withdrawal-details';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createWithdrawalQuery } from '@/services/withdrawals';
import { goBack } from '@/utils/navigation';

export default function WithdrawalScreen(): ReactNode {
  const { withdrawalId } = useLocalSearchParams<{ withdrawalId: string }>();
  const query = useScreenQuery(createWithdrawalQuery(withdrawalId));
  return (
    <Screen
      overline="Withdrawals"
      title="Your withdrawal"
      onRefresh={query.refetch}
      footer={query.data && <Button label="Done" size="large" onPress={goBack} />}
    >
      <QueryView query={query}>
        {(withdrawal) => <WithdrawalDetails withdrawal={withdrawal} />}
      </QueryView>
    </Screen>
  );
}
