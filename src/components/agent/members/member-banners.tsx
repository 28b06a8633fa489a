import type { MemberDetail } from '@rumbu/contract/api/agent-members';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { openMemberKycForm } from '../navigation';

export function ContributionBlockedBanner({ member }: { member: MemberDetail }): ReactNode {
  if (member.canContribute) return null;
  if (member.kycStatus !== 'none') {
    return (
      <Banner
        tone="danger"
        title="This member cannot contribute"
        message="Their account is closed or suspended. Do not let them pay."
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title="KYC comes first"
      message="This member can contribute once their ID and bank details are submitted."
      action={{ label: 'Submit KYC', onPress: () => openMemberKycForm(member.id) }}
    />
  );
}

export function KycRejectedBanner({ member }: { member: MemberDetail }): ReactNode {
  if (member.kycRejectReason === null) return null;
  return (
    <Banner
      tone="danger"
      title="KYC was rejected"
      message={member.kycRejectReason}
      action={{ label: 'Resubmit KYC', onPress: () => openMemberKycForm(member.id) }}
    />
  );
}
