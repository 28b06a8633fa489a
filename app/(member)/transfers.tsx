import { formatDateTime } from '@rumbu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { CurrentPfaCard } from '@/components/transfers/current-pfa-card';
import { TransferCard } from '@/components/transfers/transfer-card';
import { Button, MessageView } from '@/components/ui';
import { usePagedScreenQuery } from '@/hooks/use-screen-query';
import { transfersQuery } from '@/services/transfers';

export default function TransfersScreen(): ReactNode {
  const query = usePagedScreenQuery(transfersQuery);
  return (
    <Screen
      title="Transfer PFA"
      overline="Move your pension"
      isScrollable={false}
      footer={
        query.data && (
          <Button
            label="New transfer"
            icon="plus"
            size="large"
            onPress={() => router.push('/new-transfer')}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={<CurrentPfaCard pfaName={query.data?.pages[0]?.currentPfaName} />}
        getGroupTitle={(transfer) => `Requested ${formatDateTime(transfer.createdAt)}`}
        renderRow={(transfer) => <TransferCard transfer={transfer} />}
        empty={
          <MessageView
            icon="shuffle"
            title="No transfers yet"
            message="You can move your whole pension to another administrator. It is free."
          />
        }
      />
    </Screen>
  );
}
