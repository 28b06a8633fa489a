import { useState, type ReactNode } from 'react';
import { QueryFallback, type QueryState } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useCachedResponse, useMember, useQueueItem } from '@/hooks/use-agent-data';
import { createPaymentReference } from '@/services/agent-workspace';
import { ContributionBlockedBanner } from '../members/member-banners';
import { MemberList } from '../members/member-list';
import { ItemResultScreen } from '../queue/item-result-screen';
import { getItemName } from '../queue/item-status';
import { ContributionForm, RECORD_HEADER } from './contribution-form';

function FallbackScreen({ query }: { query: QueryState<unknown> }): ReactNode {
  return (
    <Screen {...RECORD_HEADER}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function FormStep({ memberId, reference }: { memberId: string; reference: string }): ReactNode {
  const workspace = useAgentWorkspace();
  const policy = useCachedResponse(workspace.policy);
  const memberQuery = useMember(memberId);
  // Neither a member registered on this phone nor a draft's member needs the server's record.
  const registration = useQueueItem(memberId);
  const draftName = workspace.contributionDrafts.findDraft(memberId)?.memberName;
  // The stored draft loses its name while its amount is empty.
  const [initialDraftName] = useState(draftName);
  const fullName = registration ? getItemName(registration) : draftName || initialDraftName;
  const localMember = fullName
    ? { id: memberId, fullName, memberNumber: null, recentTransactions: [] }
    : undefined;
  const member = memberQuery.data ?? localMember;
  if (!member) return <FallbackScreen query={memberQuery} />;
  if (!policy.data) return <FallbackScreen query={policy} />;
  if (memberQuery.data?.canContribute === false) {
    return (
      <Screen {...RECORD_HEADER} overline={member.fullName}>
        <ContributionBlockedBanner member={memberQuery.data} />
      </Screen>
    );
  }
  return <ContributionForm member={member} reference={reference} policy={policy.data} />;
}

function MemberRecordFlow({ memberId }: { memberId: string }): ReactNode {
  const { findDraft } = useAgentWorkspace().contributionDrafts;
  const [reference] = useState(() => findDraft(memberId)?.reference ?? createPaymentReference());
  const isRecorded = useQueueItem(reference) !== undefined;
  if (isRecorded) return <ItemResultScreen title="Receipt" itemId={reference} />;
  return <FormStep memberId={memberId} reference={reference} />;
}

/** Chooses the member unless one is given, takes the amount, then shows the receipt. */
export function RecordFlow({ initialMemberId }: { initialMemberId?: string }): ReactNode {
  const [memberId, setMemberId] = useState(initialMemberId);
  if (memberId) return <MemberRecordFlow memberId={memberId} />;
  return (
    <Screen {...RECORD_HEADER} overline="Choose a member" isScrollable={false}>
      <MemberList onSelect={setMemberId} />
    </Screen>
  );
}
