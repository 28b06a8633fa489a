import type { ReviewStatus } from '@rumbu/contract/api/bank-accounts';
import { KYC_STATUS_LABELS, type KycOverview, type SubmittedKyc } from '@rumbu/contract/api/kyc';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Columns } from '@/components/common/columns';
import { Screen } from '@/components/common/screen';
import { DocumentRow } from '@/components/documents/document-row';
import {
  Card,
  MessageView,
  Row,
  Section,
  StatusLabel,
  type MessageViewProps,
} from '@/components/ui';
import { useKycDraft } from '@/hooks/use-kyc-form';
import { KycHistory } from './kyc-history';

interface KycStatusScreenProps extends Pick<KycOverview, 'rejectReason' | 'events'> {
  status: ReviewStatus;
  submission: SubmittedKyc;
  onCorrect: () => void;
  onRefresh: () => Promise<unknown>;
}

function getStatusMessage({
  status,
  rejectReason,
  onCorrect,
}: KycStatusScreenProps): MessageViewProps {
  switch (status) {
    case 'pending':
      return {
        icon: 'clock',
        title: 'We are checking your details',
        message: 'We will tell you here and by email. Your pension is already open.',
        action: { label: 'Add funds', onPress: () => router.replace('/add-fund') },
      };
    case 'verified':
      return {
        icon: 'shield',
        title: 'Your identity is verified',
        message: 'There is nothing more to do here.',
      };
    case 'rejected':
      return {
        icon: 'alert-circle',
        title: 'Your details need correcting',
        message: rejectReason ?? undefined,
        action: { label: 'Correct and resubmit', onPress: onCorrect },
      };
  }
}

function SubmittedDetails({ submission }: { submission: SubmittedKyc }): ReactNode {
  const { bankName, accountNumber, status } = submission.bankAccount;
  return (
    <Card variant="rows">
      <Row icon="hash" title="National ID" subtitle={submission.maskedNationalId} />
      <DocumentRow document={submission.idDocument} />
      <DocumentRow document={submission.selfieDocument} />
      <Row
        icon="home"
        title="Bank account"
        subtitle={`${bankName} •••• ${accountNumber.slice(-4)}`}
        status={KYC_STATUS_LABELS[status]}
        onPress={() => router.push('/bank-account')}
      />
      <Row icon="briefcase" title="Pension fund administrator" subtitle={submission.pfaName} />
    </Card>
  );
}

export function KycStatusScreen(props: KycStatusScreenProps): ReactNode {
  const { status, submission, events, onRefresh } = props;
  const statusLabel = KYC_STATUS_LABELS[status];
  const { discardDraft } = useKycDraft();
  // A draft is left behind when the reply to its submission is lost.
  useEffect(() => {
    if (status !== 'rejected') void discardDraft();
  }, [status, discardDraft]);
  return (
    <Screen
      overline="KYC"
      title="Your identity"
      size="wide"
      headerAction={<StatusLabel {...statusLabel} />}
      onRefresh={onRefresh}
    >
      <Columns
        start={
          <Card>
            <MessageView {...getStatusMessage(props)} tone={statusLabel.tone} />
          </Card>
        }
        end={
          <>
            <Section title="What you sent">
              <SubmittedDetails submission={submission} />
            </Section>
            <Section title="History">
              <Card>
                <KycHistory events={events} />
              </Card>
            </Section>
          </>
        }
      />
    </Screen>
  );
}
