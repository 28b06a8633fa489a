import { formatPhone } from '@rumbu/contract';
import type { AssignedMember } from '@rumbu/contract/api/agent-members';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { memo, type ReactNode } from 'react';
import { Avatar, Inline, Row, StatusLabel } from '@/components/ui';
import { useCachedMember } from '@/hooks/use-agent-data';

interface MemberRowProps {
  member: AssignedMember;
  isSelected: boolean;
  onSelect: (memberId: string) => void;
}

export const MemberRow = memo(function MemberRow(props: MemberRowProps): ReactNode {
  const { id, fullName, memberNumber, phone, kycStatus } = props.member;
  const isOffline = useCachedMember(id) !== undefined;
  const isVerified = kycStatus === 'verified';
  const { label, tone } = KYC_STATUS_LABELS[kycStatus];
  return (
    <Row
      leading={<Avatar fullName={fullName} />}
      title={fullName}
      subtitle={[memberNumber, phone && formatPhone(phone)].filter(Boolean).join(' · ')}
      isHighlighted={props.isSelected}
      onPress={() => props.onSelect(id)}
    >
      {(isOffline || !isVerified) && (
        <Inline>
          {!isVerified && <StatusLabel label={`KYC ${label.toLowerCase()}`} tone={tone} />}
          {isOffline && <StatusLabel label="Ready offline" tone="success" />}
        </Inline>
      )}
    </Row>
  );
});
