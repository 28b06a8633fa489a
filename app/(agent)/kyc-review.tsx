import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { KycChangeList } from '@/components/agent/kyc/kyc-change-list';
import { MemberKycView } from '@/components/agent/kyc/member-kyc-view';
import { openMemberKyc } from '@/components/agent/navigation';
import { ListDetail } from '@/components/common/list-detail';
import { Screen } from '@/components/common/screen';

export default function KycReviewScreen(): ReactNode {
  const { status } = useLocalSearchParams<{ status?: string }>();
  return (
    <Screen overline="Your members" title="KYC review" size="wide" isScrollable={false}>
      <ListDetail
        renderList={(selection) => <KycChangeList {...selection} initialStatus={status} />}
        renderDetail={(memberId) => <MemberKycView memberId={memberId} />}
        openDetail={openMemberKyc}
        prompt={{
          icon: 'user-check',
          title: 'KYC history',
          message: "A member's whole history appears here when you tap a change.",
        }}
      />
    </Screen>
  );
}
