import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { Button, MessageView } from '@/components/ui';
import { WithdrawalRow } from '@/components/withdrawals/withdrawal-row';
import { usePagedScreenQuery } from '@/hooks/use-screen-query';
import { withdrawalsQuery } from '@/services/withdrawals';

export default function WithdrawalsScreen(): ReactNode {
  const query = usePagedScreenQuery(withdrawalsQuery);
  return (
    <Screen
      title="Withdrawals"
      overline="Money you have taken out"
      isScrollable={false}
      footer={
        <Button label="New withdrawal" size="large" onPress={() => router.dismissTo('/withdraw')} />
      }
    >
      <PagedList
        query={query}
        renderRow={(withdrawal) => <WithdrawalRow withdrawal={withdrawal} />}
        empty={
          <MessageView
            icon="arrow-up-right"
            title="No withdrawals yet"
            message="When you withdraw, you can follow the money here until it reaches your bank."
          />
        }
      />
    </Screen>
  );
}
