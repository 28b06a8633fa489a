import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListDetail } from '@/components/common/list-detail';
import { PagedList } from '@/components/common/paged-list';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { MessageView, type ButtonProps } from '@/components/ui';
import { WithdrawalDetails } from '@/components/withdrawals/withdrawal-details';
import { openWithdrawal, WithdrawalRow } from '@/components/withdrawals/withdrawal-row';
import { usePagedScreenQuery, useScreenQuery } from '@/hooks/use-screen-query';
import { createWithdrawalQuery, withdrawalsQuery } from '@/services/withdrawals';

const NEW_WITHDRAWAL_ACTION: ButtonProps = {
  label: 'New withdrawal',
  icon: 'plus',
  onPress: () => router.dismissTo('/withdraw'),
};

function WithdrawalPane({ withdrawalId }: { withdrawalId: string }): ReactNode {
  const query = useScreenQuery(createWithdrawalQuery(withdrawalId));
  return (
    <QueryView query={query}>
      {(withdrawal) => <WithdrawalDetails withdrawal={withdrawal} />}
    </QueryView>
  );
}

export default function WithdrawalsScreen(): ReactNode {
  const query = usePagedScreenQuery(withdrawalsQuery);
  return (
    <Screen
      title="Withdrawals"
      overline="Money you have taken out"
      size="wide"
      isScrollable={false}
      mainAction={query.data && NEW_WITHDRAWAL_ACTION}
    >
      <ListDetail
        openDetail={openWithdrawal}
        prompt={{
          icon: 'clock',
          title: 'Progress',
          message: 'The steps of a withdrawal appear here when you tap it.',
        }}
        renderDetail={(withdrawalId) => <WithdrawalPane withdrawalId={withdrawalId} />}
        renderList={({ selectedId, onSelect }) => (
          <PagedList
            query={query}
            renderRow={(withdrawal) => (
              <WithdrawalRow
                withdrawal={withdrawal}
                isSelected={withdrawal.id === selectedId}
                onSelect={onSelect}
              />
            )}
            empty={
              <MessageView
                icon="arrow-up-right"
                title="No withdrawals yet"
                message="When you withdraw, you can follow the money here until it reaches your bank."
              />
            }
          />
        )}
      />
    </Screen>
  );
}
