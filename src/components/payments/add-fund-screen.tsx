import { newPaymentSchema, type NewPayment } from '@rumbu/contract/api/payments';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { AccountField } from '@/components/common/account-field';
import { DiscardGuard } from '@/components/common/discard-guard';
import { Screen } from '@/components/common/screen';
import { CheckboxField, Section } from '@/components/ui';
import { usePaymentFlow, type PaymentFlow } from '@/hooks/use-payment-flow';
import { goBack } from '@/utils/navigation';
import { ContributionFields } from './contribution-fields';
import { FeeSummary } from './fee-summary';
import { CardField } from './card-field';
import { FundingGate, type FundingOptions } from './funding-gate';
import { PayButton } from './pay-button';
import { PaymentFlowView } from './payment-flow-view';
import { PendingPaymentsBanner } from './pending-payments-banner';

const HEADER = { title: 'Add Fund', navigation: 'close' } as const;

interface AddFundFormProps extends FundingOptions {
  accountId?: string;
  flow: PaymentFlow;
}

function AddFundForm({
  accountId,
  ownAccountId,
  accounts,
  cards,
  flow,
}: AddFundFormProps): ReactNode {
  const form = useSchemaForm<NewPayment, NewPayment>({
    schema: newPaymentSchema,
    initialValues: {
      accountId: accountId ?? ownAccountId,
      type: 'self',
      amount: '',
      cardId: cards[0]?.id ?? null,
      savesCard: false,
    },
    onSubmit: flow.sendPayment,
  });
  const { amount, cardId } = form.values;
  const isVisible = flow.step.name === 'form';
  return (
    <Screen
      {...HEADER}
      footer={<PayButton amountText={amount} flow={flow} onSubmit={form.submitForm} />}
    >
      {isVisible && <PendingPaymentsBanner />}
      <AccountField label="Pay into" accounts={accounts} {...form.bindField('accountId')} />
      <ContributionFields type={form.bindField('type')} amount={form.bindField('amount')} />
      <Section title="Pay with">
        <CardField cards={cards} {...form.bindField('cardId')} />
        {cardId === null && (
          <CheckboxField
            label="Save this card for later payments"
            {...form.bindField('savesCard')}
          />
        )}
      </Section>
      <Section title="Summary">
        <FeeSummary amountText={amount} />
      </Section>
      <DiscardGuard hasUnsavedChanges={isVisible && amount !== '' && !form.isSubmitting} />
    </Screen>
  );
}

interface AddFundScreenProps {
  accountId?: string;
  /** Opens on this earlier payment instead of the form. */
  paymentId?: string;
}

export function AddFundScreen({ accountId, paymentId }: AddFundScreenProps): ReactNode {
  const flow = usePaymentFlow(paymentId);
  return (
    <PaymentFlowView flow={flow} finishLabel="Done" onFinish={goBack}>
      <FundingGate {...HEADER}>
        {(options) => <AddFundForm {...options} accountId={accountId} flow={flow} />}
      </FundingGate>
    </PaymentFlowView>
  );
}
