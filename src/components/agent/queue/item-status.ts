import {
  AGENT_CONTRIBUTION_STATUS_LABELS,
  type AgentContributionStatus,
} from '@rumbu/contract/api/agent-contributions';
import type { Tone } from '@rumbu/contract/design';
import type { IconName } from '@/components/ui';
import type { ContributionItem, QueueItem } from '@/offline/agent/queue-items';

interface ItemStatus {
  label: string;
  tone: Tone;
  icon: IconName;
}

interface Explanation {
  title: string;
  message: string;
}

export const ITEM_STATUSES: Record<QueueItem['state'] | 'sending', ItemStatus> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'edit-3' },
  queued: { label: 'Queued', tone: 'warning', icon: 'clock' },
  sending: { label: 'Sending', tone: 'info', icon: 'upload-cloud' },
  sent: { label: 'Sent', tone: 'success', icon: 'check' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
};

const CREDITED: Explanation = {
  title: 'Credited',
  message: "This contribution is in the member's pension.",
};

const OUTCOME_EXPLANATIONS: Record<AgentContributionStatus, Explanation> = {
  credited: CREDITED,
  matched: CREDITED,
  held: {
    title: 'Not credited yet',
    message: "The member's agent has changed, so the Rumbu office is checking this payment.",
  },
  declined: { title: 'Not credited', message: 'The Rumbu office declined this payment.' },
  reversed: { title: 'Not credited', message: 'The Rumbu office reversed this payment.' },
};

export function getItemName(item: QueueItem): string {
  if (item.kind === 'contribution') return item.memberName;
  return item.values.fullName.trim() || 'Unnamed member';
}

/** A sent contribution that is not in the member's pension shows why, in place of "Sent". */
export function getItemStatus(item: QueueItem): ItemStatus {
  const status = item.kind === 'contribution' ? item.outcome?.status : undefined;
  if (!status || status === 'credited' || status === 'matched') return ITEM_STATUSES[item.state];
  return { ...AGENT_CONTRIBUTION_STATUS_LABELS[status], icon: 'alert-triangle' };
}

/** Says whether the money is in the member's pension. The member reads it on a shared receipt. */
export function explainContribution({ outcome, state, isKeyUsed }: ContributionItem): Explanation {
  if (outcome) return OUTCOME_EXPLANATIONS[outcome.status];
  // A used key may have posted before its reply was lost.
  const title = isKeyUsed ? 'Not confirmed yet' : 'Not credited yet';
  if (state === 'failed') return { title, message: 'This record could not be sent to Rumbu.' };
  return {
    title,
    message: "Saved on the agent's phone. It is sent by itself when there is signal.",
  };
}
