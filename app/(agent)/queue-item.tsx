import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ItemDetail } from '@/components/agent/queue/item-detail';
import { Screen } from '@/components/common/screen';
import { useQueueItem } from '@/hooks/use-agent-data';

export default function QueueItemScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const isRegistration = useQueueItem(itemId)?.kind === 'registration';
  return (
    <Screen overline="Queue" title={isRegistration ? 'Registration' : 'Receipt'}>
      <ItemDetail itemId={itemId} />
    </Screen>
  );
}
