import { formatDateTime, formatNaira } from '@rumbu/contract';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { useSyncExternalStore, type ReactNode } from 'react';
import { Inline, Row, StatusLabel, Text } from '@/components/ui';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import type { QueueItem } from '@/offline/agent/queue-items';
import { getItemName, getItemStatus, ITEM_STATUSES } from './item-status';

export interface ItemRowProps {
  item: QueueItem;
  isSelected?: boolean;
  onSelect: (itemId: string) => void;
}

export function ItemRow({ item, isSelected, onSelect }: ItemRowProps): ReactNode {
  const { statusStore } = useAgentWorkspace().queue;
  const isSending = useSyncExternalStore(
    statusStore.subscribe,
    () => statusStore.getValue().sendingItemId === item.id,
  );
  const { label, tone, icon } = isSending ? ITEM_STATUSES.sending : getItemStatus(item);
  const isContribution = item.kind === 'contribution';
  const { createdAt } = item;
  const time = isToday(createdAt) ? format(createdAt, 'HH:mm') : formatDateTime(createdAt);
  return (
    <Row
      icon={isContribution ? icon : 'user-plus'}
      tone={tone}
      title={getItemName(item)}
      value={isContribution ? formatNaira(item.amount) : ''}
      isHighlighted={isSelected}
      onPress={() => onSelect(item.id)}
    >
      <Inline justify="space-between">
        <Text variant="caption" tone="muted">
          {isContribution ? item.id : 'Registration'} · {time}
        </Text>
        <StatusLabel label={label} tone={tone} />
      </Inline>
      {item.state === 'failed' && (
        <Text variant="caption" tone="danger">
          {item.lastError}
        </Text>
      )}
    </Row>
  );
}
