import { formatDateTime, formatNaira } from '@rumbu/contract';
import { AGENT_CONTRIBUTION_STATUS_LABELS } from '@rumbu/contract/api/agent-contributions';
import type { AgentActivity } from '@rumbu/contract/api/agent-dashboard';
import { getKycEventLabel, KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import type { ReactNode } from 'react';
import { Card, MessageView, Row, Section } from '@/components/ui';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { openMember, openMemberKyc } from '../navigation';

function ActivityRow({ activity }: { activity: AgentActivity }): ReactNode {
  const maskAmounts = useAmountMask();
  const time = formatDateTime(activity.createdAt);
  if (activity.kind === 'kyc') {
    return (
      <Row
        icon={activity.toStatus === 'rejected' ? 'user-x' : 'user-check'}
        tone={KYC_STATUS_LABELS[activity.toStatus].tone}
        title={activity.memberName}
        subtitle={`KYC ${getKycEventLabel(activity).toLowerCase()} · ${time}`}
        onPress={() => openMemberKyc(activity.memberId)}
      />
    );
  }
  const { label, tone } = AGENT_CONTRIBUTION_STATUS_LABELS[activity.status];
  return (
    <Row
      icon="arrow-down-left"
      tone={tone}
      title={activity.memberName}
      subtitle={`${label} · ${time}`}
      value={maskAmounts(formatNaira(activity.amount))}
      valueTone={tone}
      onPress={activity.isMemberAssigned ? () => openMember(activity.memberId) : undefined}
    />
  );
}

/** `activities` is undefined when the server could not be reached. */
export function RecentActivity({ activities }: { activities?: AgentActivity[] }): ReactNode {
  return (
    <Section title="Recent activity" variant="section">
      <Card variant="rows">
        {!activities && (
          <MessageView
            icon="wifi-off"
            tone="neutral"
            title="Activity needs a connection"
            message="The day sheet lists what you recorded on this phone."
          />
        )}
        {activities?.length === 0 && (
          <MessageView
            icon="activity"
            title="No activity yet"
            message="Add a member or record a contribution to get started."
          />
        )}
        {activities?.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
      </Card>
    </Section>
  );
}
