import { formatNaira } from '@rumbu/contract';
import {
  formatPayoutAccount,
  WITHDRAWAL_STATUSES,
  type WithdrawalDetail,
  type WithdrawalState,
} from '@rumbu/contract/api/withdrawals';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { toPastStep } from '@/components/requests/timeline-steps';
import { openReceipt } from '@/components/transactions/transaction-row';
import {
  Card,
  DetailList,
  Figure,
  Inline,
  Row,
  Section,
  StatusLabel,
  Text,
  Timeline,
  type TimelineStep,
} from '@/components/ui';
import { useCacheInvalidation } from '@/hooks/use-cache-invalidation';

const STATE_DESCRIPTIONS: Record<WithdrawalState, string> = {
  submitted: 'We have your request. We will tell you here and by email when it is approved.',
  processing: 'Your withdrawal is approved. We will tell you when the bank has paid it.',
  paid: 'The money has been paid into your bank account.',
  rejected: 'This withdrawal was not paid. All of the money is back in your pension.',
};

const PAST_STEP_TITLES: Record<WithdrawalState, string> = {
  submitted: 'Request received',
  processing: 'Approved',
  paid: 'Paid into your account',
  rejected: 'Rejected',
};

const REMAINING_STEPS: Record<WithdrawalState, TimelineStep[]> = {
  submitted: [
    { title: 'Waiting for approval', state: 'current' },
    { title: 'Payment by the bank', state: 'upcoming' },
  ],
  processing: [{ title: 'Waiting for the bank to pay', state: 'current' }],
  paid: [],
  rejected: [],
};

function listSteps({ timeline, state, isRefusedByBank }: WithdrawalDetail): TimelineStep[] {
  const pastSteps = timeline.map((change, index) => {
    const isBankRefusal = isRefusedByBank && index === timeline.length - 1;
    return toPastStep(
      change,
      isBankRefusal ? 'The bank could not pay' : PAST_STEP_TITLES[change.state],
    );
  });
  return [...pastSteps, ...REMAINING_STEPS[state]];
}

export function WithdrawalDetails({ withdrawal }: { withdrawal: WithdrawalDetail }): ReactNode {
  const { state, payoutAccount, transactionId } = withdrawal;
  useCacheInvalidation(withdrawal.timeline.at(-1)?.createdAt);
  return (
    <>
      <Card>
        <Inline justify="space-between">
          <Figure label="Amount" value={formatNaira(withdrawal.amount)} size="figure" />
          <StatusLabel {...WITHDRAWAL_STATUSES[state]} />
        </Inline>
        <Text aria-live="polite">{STATE_DESCRIPTIONS[state]}</Text>
      </Card>
      <Section title="Progress">
        <Card>
          <Timeline steps={listSteps(withdrawal)} />
        </Card>
      </Section>
      <Section title="Details">
        <Card>
          <DetailList
            details={[
              { label: 'Bank', value: formatPayoutAccount(payoutAccount) },
              { label: 'Account name', value: payoutAccount.accountName },
              { label: 'Our reference', value: withdrawal.reference },
              { label: "Bank's reference", value: withdrawal.bankReference },
            ]}
          />
        </Card>
      </Section>
      <Card variant="rows">
        <Row icon="file-text" title="Receipt" onPress={() => openReceipt(transactionId)} />
        <Row icon="phone" title="Ask us about this" onPress={() => router.push('/support')} />
      </Card>
    </>
  );
}
