import type { ReactNode } from 'react';
import { openQueueItem } from '@/components/agent/navigation';
import { ItemDetail } from '@/components/agent/queue/item-detail';
import { QueueList } from '@/components/agent/queue/queue-list';
import { ListDetail } from '@/components/common/list-detail';
import { Screen } from '@/components/common/screen';

export default function QueueScreen(): ReactNode {
  return (
    <Screen
      overline="On this phone"
      title="Queue"
      navigation="none"
      size="wide"
      isScrollable={false}
    >
      <ListDetail
        renderList={(selection) => <QueueList {...selection} />}
        renderDetail={(itemId) => <ItemDetail itemId={itemId} />}
        openDetail={openQueueItem}
        prompt={{
          icon: 'file-text',
          title: 'Receipt and progress',
          message: "An item's details appear here when you tap it.",
        }}
      />
    </Screen>
  );
}
