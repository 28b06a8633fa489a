import { formatDateTime, formatNaira, formatPhone } from '@rumbu/contract';
import type { MemberDetail } from '@rumbu/contract/api/agent-members';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { ResultCard } from '@/components/common/result-card';
import { TransactionRow } from '@/components/transactions/transaction-row';
import {
  Button,
  Card,
  ErrorBanner,
  MessageView,
  Row,
  Section,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useCachedMember, useIsRegistrationUnsent, useMember } from '@/hooks/use-agent-data';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { callPhoneNumber } from '@/utils/open-link';
import { openMemberKyc, openRecordContribution } from '../navigation';
import { ItemDetail } from '../queue/item-detail';
import { ActivationCard } from './activation-card';
import { ContributionBlockedBanner, KycRejectedBanner } from './member-banners';
import { UnsentContributions } from './unsent-contributions';

function MemberRows({ member }: { member: MemberDetail }): ReactNode {
  const { members } = useAgentWorkspace();
  const { id, phone, kycStatus } = member;
  const refreshedAt = useCachedMember(id)?.refreshedAt;
  const { mutate: setOffline, error } = useMutation({
    mutationFn: (isOn: boolean) => (isOn ? members.markMember(member) : members.unmarkMember(id)),
  });
  return (
    <>
      <ErrorBanner error={error} />
      <Card variant="rows">
        <SwitchRow
          icon="download"
          title="Prepare offline"
          subtitle={
            refreshedAt ? `Refreshed ${formatDateTime(refreshedAt)}` : 'Record without signal'
          }
          value={refreshedAt !== undefined}
          onChange={(isOn) => setOffline(isOn)}
        />
        <Row
          icon="user-check"
          tone={KYC_STATUS_LABELS[kycStatus].tone}
          title="KYC"
          subtitle={KYC_STATUS_LABELS[kycStatus].label}
          onPress={() => openMemberKyc(id)}
        />
        {phone !== null && (
          <Row
            icon="phone"
            tone="info"
            title="Call"
            subtitle={formatPhone(phone)}
            onPress={() => callPhoneNumber(phone)}
          />
        )}
      </Card>
    </>
  );
}

function MemberContent({ member }: { member: MemberDetail }): ReactNode {
  const { id, totalValue, activationEmail, recentTransactions } = member;
  const maskAmounts = useAmountMask();
  return (
    <>
      <ContributionBlockedBanner member={member} />
      <KycRejectedBanner member={member} />
      {totalValue !== null && (
        <ResultCard
          headline={{ label: 'Total value', value: maskAmounts(formatNaira(totalValue)) }}
          details={[{ label: member.pfaName ?? '', value: member.memberNumber ?? '' }]}
        />
      )}
      {member.canContribute && (
        <Button
          label="Record contribution"
          icon="plus"
          onPress={() => openRecordContribution(id)}
        />
      )}
      <UnsentContributions memberId={id} />
      <MemberRows member={member} />
      {activationEmail !== null && <ActivationCard memberId={id} email={activationEmail} />}
      <Section title="Recent transactions">
        <Card variant="rows">
          {recentTransactions.length === 0 && (
            <MessageView icon="inbox" title="No transactions yet" />
          )}
          {recentTransactions.map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} />
          ))}
        </Card>
      </Section>
    </>
  );
}

interface MemberViewProps {
  memberId: string;
  /** For a pane that has no page header to show the name. */
  hasHeading?: boolean;
}

export function MemberView({ memberId, hasHeading }: MemberViewProps): ReactNode {
  const query = useMember(memberId);
  if (useIsRegistrationUnsent(memberId)) return <ItemDetail itemId={memberId} />;
  return (
    <>
      {hasHeading && query.data && (
        <Text role="heading" variant="title">
          {query.data.fullName}
        </Text>
      )}
      <QueryView query={query}>{(member) => <MemberContent member={member} />}</QueryView>
    </>
  );
}
