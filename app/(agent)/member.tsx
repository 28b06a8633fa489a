import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberView } from '@/components/agent/members/member-view';
import { Screen } from '@/components/common/screen';
import { useMember } from '@/hooks/use-agent-data';

export default function MemberScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const { data: member, refetch } = useMember(memberId);
  return (
    <Screen overline="Member" title={member?.fullName ?? 'Details'} onRefresh={refetch}>
      <MemberView memberId={memberId} />
    </Screen>
  );
}
