import {
  contributionDetailsSchema,
  PAYMENT_CHANNEL_LABELS,
  type ContributionDetails,
} from '@rumbu/contract/api/agent-contributions';
import type { MemberDetail } from '@rumbu/contract/api/agent-members';
import type { Policy } from '@rumbu/contract/api/system';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { useEffect, useState, type ReactNode } from 'react';
import { DiscardGuard } from '@/components/common/discard-guard';
import { Screen } from '@/components/common/screen';
import { ContributionFields } from '@/components/payments/contribution-fields';
import { FeeSummary } from '@/components/payments/fee-summary';
import {
  Avatar,
  Button,
  Card,
  ChipGroup,
  DetailList,
  FieldFrame,
  Row,
  Section,
  showNotice,
} from '@/components/ui';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { ConfirmContributionDialog } from './confirm-dialog';

export const RECORD_HEADER = { title: 'Record contribution', navigation: 'close' } as const;

export interface ContributionFormProps {
  member: Pick<MemberDetail, 'id' | 'fullName' | 'memberNumber' | 'recentTransactions'>;
  reference: string;
  policy: Policy;
}

export function ContributionForm({ member, reference, policy }: ContributionFormProps): ReactNode {
  const { id: memberId, fullName: memberName, memberNumber } = member;
  const { agentChannels, collectionAccount } = policy;
  const { findDraft, saveDraft, discardDraft } = useAgentWorkspace().contributionDrafts;
  const [details, setDetails] = useState<ContributionDetails | null>(null);
  const form = useSchemaForm<ContributionDetails, ContributionDetails>({
    schema: contributionDetailsSchema,
    initialValues: findDraft(memberId)?.values ?? {
      type: 'self',
      amount: '',
      channel: agentChannels[0] ?? 'bankTransfer',
    },
    onSubmit: setDetails,
  });
  const { values } = form;

  useEffect(() => {
    // A form with no amount is stored only to keep its reference, so it names nobody.
    const storedName = values.amount === '' ? '' : memberName;
    saveDraft({ id: memberId, memberName: storedName, reference, values }).catch(() =>
      showNotice('This form will be lost if the app closes.', 'warning'),
    );
  }, [saveDraft, memberId, memberName, reference, values]);

  return (
    <Screen
      {...RECORD_HEADER}
      footer={<Button label="Continue" size="large" onPress={form.submitForm} />}
    >
      <Card variant="rows">
        <Row
          leading={<Avatar fullName={memberName} />}
          title={memberName}
          subtitle={memberNumber ?? 'New member'}
        />
      </Card>
      <ContributionFields type={form.bindField('type')} amount={form.bindField('amount')} />
      <FieldFrame label="Paid by">
        <ChipGroup
          {...form.bindField('channel')}
          label="Paid by"
          options={agentChannels.map((value) => ({ value, label: PAYMENT_CHANNEL_LABELS[value] }))}
        />
      </FieldFrame>
      <Section title="Summary">
        <FeeSummary amountText={values.amount} />
      </Section>
      <Section title="The member pays the total into">
        <Card>
          <DetailList
            details={[
              { label: 'Bank', value: collectionAccount.bankName },
              { label: 'Account number', value: collectionAccount.number },
              { label: 'Account name', value: collectionAccount.name },
              { label: 'Reference', value: reference, isTotal: true },
            ]}
          />
        </Card>
      </Section>
      <DiscardGuard
        hasUnsavedChanges={values.amount !== ''}
        onDiscard={() => discardDraft(memberId)}
      />
      {details && (
        <ConfirmContributionDialog
          contribution={{ ...details, id: reference, memberId, memberName, memberNumber }}
          recentTransactions={member.recentTransactions}
          onClose={() => setDetails(null)}
        />
      )}
    </Screen>
  );
}
