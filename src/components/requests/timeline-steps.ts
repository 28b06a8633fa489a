import { formatDateTime } from '@rumbu/contract';
import type { StateChange } from '@rumbu/contract/api/requests';
import type { TimelineStep } from '@/components/ui';

/** The step for a state change that has happened. It names the employer when the employer made it. */
export function toPastStep(change: StateChange<string>, title: string): TimelineStep {
  const time = formatDateTime(change.createdAt);
  return {
    title: change.actorRole === 'employer' ? `${title} by your employer` : title,
    detail: change.reason ? `${time}\nReason: ${change.reason}` : time,
    state: change.state === 'rejected' ? 'failed' : 'done',
  };
}
