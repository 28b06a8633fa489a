import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberKycView } from '@/components/agent/kyc/member-kyc-view';
import { Screen } from '@/components/common/screen';
import { invalidateServerData } from '@/config/query-client';

export default function MemberKycScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  return (
    <Screen overline="Member" title="KYC" onRefresh={invalidateServerData}>
      <MemberKycView memberId={memberId} />
    </Screen>
  );
}
