import { formatDateTime } from '@rumbu/contract';
import { getKycEventLabel, type KycEvent } from '@rumbu/contract/api/kyc';
import type { ReactNode } from 'react';
import { Timeline, type TimelineStep } from '@/components/ui';

function toTimelineStep(event: KycEvent): TimelineStep {
  return {
    title: getKycEventLabel(event),
    detail: [formatDateTime(event.createdAt), event.reason].filter(Boolean).join('\n'),
    state: event.toStatus === 'rejected' ? 'failed' : 'done',
  };
}

/** `events` run from oldest to newest. Put it in a `Card`. */
export function KycHistory({ events }: { events: readonly KycEvent[] }): ReactNode {
  const steps = events.map(toTimelineStep);
  if (events.at(-1)?.toStatus === 'pending') steps.push({ title: 'In review', state: 'current' });
  return <Timeline steps={steps} />;
}
