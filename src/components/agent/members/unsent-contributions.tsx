import type { ReactNode } from 'react';
import { Card, Section } from '@/components/ui';
import { useQueueItems } from '@/hooks/use-agent-data';
import { listContributionsOf } from '@/offline/agent/queue-items';
import { openQueueItem } from '../navigation';
import { ItemRow } from '../queue/item-row';

/** The member's queued and failed contributions, which the server's transactions do not include. */
export function UnsentContributions({ memberId }: { memberId: string }): ReactNode {
  const items = listContributionsOf(useQueueItems(), memberId).filter(
    ({ state }) => state !== 'sent',
  );
  if (items.length === 0) return null;
  return (
    <Section title="Not sent yet">
      <Card variant="rows">
        {items.map((item) => (
          <ItemRow key={item.id} item={item} onSelect={openQueueItem} />
        ))}
      </Card>
    </Section>
  );
}
