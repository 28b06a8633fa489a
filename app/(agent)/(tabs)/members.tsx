import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberList } from '@/components/agent/members/member-list';
import { MemberView } from '@/components/agent/members/member-view';
import { OfflineSummary } from '@/components/agent/members/offline-summary';
import { openMember } from '@/components/agent/navigation';
import { ListDetail } from '@/components/common/list-detail';
import { Screen } from '@/components/common/screen';
import { IconButton } from '@/components/ui';

export default function MembersScreen(): ReactNode {
  return (
    <Screen
      overline="Assigned to you"
      title="Members"
      navigation="none"
      size="wide"
      isScrollable={false}
      headerAction={
        <IconButton
          icon="user-plus"
          label="Add member"
          variant="grey"
          tone="primary"
          onPress={() => router.push('/add-member')}
        />
      }
    >
      <ListDetail
        renderList={(selection) => <MemberList {...selection} header={<OfflineSummary />} />}
        renderDetail={(memberId) => <MemberView memberId={memberId} hasHeading />}
        openDetail={openMember}
        prompt={{
          icon: 'user',
          title: 'Member details',
          message: "A member's pension appears here when you tap their name.",
        }}
      />
    </Screen>
  );
}
