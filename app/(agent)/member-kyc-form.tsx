import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { KYC_FORM_TITLE, MemberKycForm } from '@/components/agent/kyc/member-kyc-form';
import { QueryFallback } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createMemberKycQuery } from '@/services/agent-members';

export default function MemberKycFormScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const query = useScreenQuery(createMemberKycQuery(memberId));
  if (query.data) return <MemberKycForm memberId={memberId} kyc={query.data} />;
  return (
    <Screen title={KYC_FORM_TITLE}>
      <QueryFallback query={query} />
    </Screen>
  );
}
