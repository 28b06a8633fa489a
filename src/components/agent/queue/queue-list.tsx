import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListSelection } from '@/components/common/list-detail';
import { RowList } from '@/components/common/row-list';
import { ChipGroup, MessageView, type Option } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { useQueueItems } from '@/hooks/use-agent-data';
import { SENT_RETENTION_DAYS } from '@/offline/agent/queue';
import { compareBySequence, type QueueItem } from '@/offline/agent/queue-items';
import { openDraft } from '../navigation';
import { ItemActions } from './item-actions';
import { ItemRow, type ItemRowProps } from './item-row';
import { QueueSummary } from './queue-summary';

type QueueFilter = QueueItem['state'] | 'all';

const GROUP_ORDER: QueueItem['state'][] = ['failed', 'draft', 'queued', 'sent'];

const GROUP_TITLES: Record<QueueItem['state'], string> = {
  failed: 'Needs your attention',
  draft: 'Not finished',
  queued: 'Waiting to go',
  sent: `Last ${SENT_RETENTION_DAYS} days`,
};

const FILTER_OPTIONS: Option<QueueFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'queued', label: 'Queued' },
  { value: 'failed', label: 'Failed' },
  { value: 'draft', label: 'Drafts' },
  { value: 'sent', label: 'Sent' },
];

/** Grouped by state. Sent items run newest first, and the others in sending order. */
function arrangeItems(items: readonly QueueItem[], filter: QueueFilter): QueueItem[] {
  const states = filter === 'all' ? GROUP_ORDER : [filter];
  return states.flatMap((state) => {
    const group = items.filter((item) => item.state === state).sort(compareBySequence);
    return state === 'sent' ? group.reverse() : group;
  });
}

const QueueEntry = memo(function QueueEntry(props: ItemRowProps): ReactNode {
  const { item, isSelected } = props;
  const backgroundColor = usePalette().tones.primary.tint;
  return (
    <>
      <ItemRow {...props} />
      {(item.state === 'draft' || item.state === 'failed') && (
        <View style={[styles.actions, isSelected && { backgroundColor }]}>
          <ItemActions item={item} />
        </View>
      )}
    </>
  );
});

export function QueueList({ selectedId, onSelect }: ListSelection): ReactNode {
  const items = useQueueItems();
  const [filter, setFilter] = useState<QueueFilter>('all');
  const arrangedItems = useMemo(() => arrangeItems(items, filter), [items, filter]);
  const hasItems = items.length > 0;
  return (
    <RowList
      items={arrangedItems}
      getGroupTitle={(item) => GROUP_TITLES[item.state]}
      renderRow={(item) => (
        <QueueEntry
          item={item}
          isSelected={item.id === selectedId}
          onSelect={item.state === 'draft' ? openDraft : onSelect}
        />
      )}
      header={
        <>
          <QueueSummary />
          {hasItems && (
            <ChipGroup label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          )}
        </>
      }
      empty={
        hasItems ? (
          <MessageView icon="filter" title="Nothing here" message="Choose All to see the rest." />
        ) : (
          <MessageView
            icon="check-circle"
            tone="success"
            title="Nothing to send"
            message="Contributions and registrations wait here until there is signal."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE[2], paddingHorizontal: SPACE[4], paddingBottom: SPACE[3] },
});
