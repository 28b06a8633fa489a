import { formatDate, SCHEDULE_FREQUENCIES } from '@rumbu/contract';
import { FREQUENCY_LABELS, getLatestStartDate } from '@rumbu/contract/api/schedules';
import type { ReactNode } from 'react';
import { AccountField } from '@/components/common/account-field';
import { DiscardGuard } from '@/components/common/discard-guard';
import type { PageHeaderProps } from '@/components/common/page-header';
import { Screen } from '@/components/common/screen';
import { ContributionFields } from '@/components/payments/contribution-fields';
import { FeeSummary } from '@/components/payments/fee-summary';
import { CardField } from '@/components/payments/card-field';
import type { FundingOptions } from '@/components/payments/funding-gate';
import { PayButton } from '@/components/payments/pay-button';
import { PaymentFlowView } from '@/components/payments/payment-flow-view';
import { PendingPaymentsBanner } from '@/components/payments/pending-payments-banner';
import {
  Banner,
  Button,
  CalendarField,
  ErrorBanner,
  FieldFrame,
  Section,
  SegmentedControl,
} from '@/components/ui';
import { useScheduleForm, type ScheduleFormOptions } from '@/hooks/use-schedule-form';
import { ScheduleTerms } from './schedule-terms';

const FREQUENCY_OPTIONS = SCHEDULE_FREQUENCIES.map((value) => ({
  value,
  label: FREQUENCY_LABELS[value],
}));

type ScheduleFormProps = ScheduleFormOptions & FundingOptions & { header: PageHeaderProps };

export function ScheduleForm(props: ScheduleFormProps): ReactNode {
  const { header, accounts, cards, today, schedule } = props;
  const { form, flow, nextRunDate, finishPayment } = useScheduleForm(props);
  const { amount, frequency, cardId, prepaidRunDate } = form.values;
  const isPrepaid = prepaidRunDate !== undefined;
  const isPaused = schedule?.state === 'paused';
  const nextRunText = isPaused ? 'After you resume' : nextRunDate && formatDate(nextRunDate);

  const footer =
    cardId === null ? (
      <PayButton amountText={amount} flow={flow} onSubmit={form.submitForm} />
    ) : (
      <>
        <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
        <ScheduleTerms
          amountText={amount}
          frequency={frequency}
          isChargedToday={!isPaused && nextRunDate === today}
        />
        <Button
          label={schedule ? 'Save changes' : 'Start schedule'}
          size="large"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </>
    );

  return (
    <PaymentFlowView flow={flow} finishLabel="Continue to schedule" onFinish={finishPayment}>
      <Screen {...header} footer={footer}>
        {flow.step.name === 'form' && <PendingPaymentsBanner />}
        {isPrepaid && cardId !== null && (
          <Banner
            tone="success"
            message="Your payment counts as one instalment. Confirm the schedule to finish."
          />
        )}
        {cardId === null && (
          <Banner message="With a new card, you pay the first instalment now. We save the card to pay the rest." />
        )}
        <AccountField label="Pay into" accounts={accounts} {...form.bindField('accountId')} />
        <ContributionFields type={form.bindField('type')} amount={form.bindField('amount')} />
        <FieldFrame label="How often">
          <SegmentedControl
            label="How often"
            options={FREQUENCY_OPTIONS}
            {...form.bindField('frequency')}
          />
        </FieldFrame>
        <CalendarField
          label="Start date"
          minDate={today}
          maxDate={getLatestStartDate(today)}
          {...form.bindField('startDate')}
        />
        <Section title="Pay with">
          <CardField cards={cards} {...form.bindField('cardId')} />
        </Section>
        <Section title="Each payment">
          <FeeSummary
            amountText={amount}
            leadingDetails={[{ label: 'Next payment', value: nextRunText }]}
          />
        </Section>
        <DiscardGuard hasUnsavedChanges={(form.isDirty || isPrepaid) && !form.isSubmitting} />
      </Screen>
    </PaymentFlowView>
  );
}
