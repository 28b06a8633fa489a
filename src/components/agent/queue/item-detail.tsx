import { formatDateTime } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { Banner, Button, Card, DetailList, MessageView } from '@/components/ui';
import { useQueueItem } from '@/hooks/use-agent-data';
import type { RegistrationItem } from '@/offline/agent/queue-items';
import { openMember, openRecordContribution } from '../navigation';
import { ContributionReceipt } from '../record/contribution-receipt';
import { ItemActions } from './item-actions';
import { getItemName, getItemStatus } from './item-status';

const REGISTRATION_EXPLANATIONS = {
  draft: { title: 'Registration not finished', message: 'Continue the draft to send it.' },
  queued: {
    title: 'Registration queued',
    message: 'It is saved on this phone, and is sent by itself when there is signal.',
  },
  failed: { title: 'Not registered', message: 'The details are still on this phone.' },
  sent: {
    title: 'Registered',
    message: 'We have emailed the member the steps to activate their own sign-in.',
  },
};

function RegistrationSummary({ item }: { item: RegistrationItem }): ReactNode {
  const { id, state, values, createdAt } = item;
  const { icon, tone } = getItemStatus(item);
  return (
    <>
      <MessageView icon={icon} tone={tone} {...REGISTRATION_EXPLANATIONS[state]} />
      <Card>
        <DetailList
          details={[
            { label: 'Member', value: getItemName(item) },
            { label: 'Email', value: values.email },
            { label: 'Phone number', value: values.phone },
            { label: 'Recorded', value: formatDateTime(createdAt) },
          ]}
        />
      </Card>
      {(state === 'queued' || state === 'sent') && (
        <Button
          label="Record contribution"
          icon="plus"
          variant="outline"
          onPress={() => openRecordContribution(id)}
        />
      )}
      {state === 'sent' && (
        <Button label="View member" variant="grey" onPress={() => openMember(id)} />
      )}
    </>
  );
}

/** A contribution's receipt or a registration's progress. It follows the item as it is sent. */
export function ItemDetail({ itemId }: { itemId: string }): ReactNode {
  const item = useQueueItem(itemId);
  if (!item) {
    return <MessageView icon="trash-2" tone="neutral" title="This is no longer in the queue" />;
  }
  return (
    <>
      {item.state === 'failed' && item.lastError ? (
        <Banner tone="danger" message={item.lastError} />
      ) : null}
      {item.kind === 'contribution' ? (
        <ContributionReceipt item={item} />
      ) : (
        <RegistrationSummary item={item} />
      )}
      {item.state !== 'sent' && <ItemActions item={item} />}
    </>
  );
}
