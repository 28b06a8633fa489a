import { ApiError, formatCount, formatNaira } from '@rumbu/contract';
import { pinSchema } from '@rumbu/contract/api/auth';
import {
  formatPayoutAccount,
  PIN_REQUIRED_CODE,
  type WithdrawalEligibility,
} from '@rumbu/contract/api/withdrawals';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Screen } from '@/components/common/screen';
import { PinField } from '@/components/auth/pin-field';
import { Banner, Button, Card, DetailList, ErrorBanner } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import type { WithdrawalFlow } from '@/hooks/use-withdrawal-flow';
import { withdrawalEligibilityQuery } from '@/services/withdrawals';

const pinFormSchema = z.object({ pin: pinSchema });

function describeConsequence(eligibility: WithdrawalEligibility | undefined): string {
  const consequence = 'The money leaves your pension now. We pay it once it is approved.';
  if (!eligibility?.withdrawalIntervalMonths || eligibility.isPensioner) return consequence;
  return `${consequence} You cannot withdraw again for ${formatCount(eligibility.withdrawalIntervalMonths, 'month')}.`;
}

export function PinStep({ flow, amount }: { flow: WithdrawalFlow; amount: string }): ReactNode {
  const eligibility = useScreenQuery(withdrawalEligibilityQuery).data;
  const payoutAccount = eligibility?.payoutAccount;
  const form = useSchemaForm({
    schema: pinFormSchema,
    initialValues: { pin: '' },
    onSubmit: ({ pin }): Promise<unknown> =>
      flow.sendWithdrawal({ amount, pin }).finally(form.resetForm),
  });
  const apiError = flow.error instanceof ApiError ? flow.error : null;
  const pinError = apiError?.fields.pin;

  function returnToAmount(): void {
    if (!flow.isSending) flow.cancelWithdrawal(amount);
  }
  // The system's back button and gesture go back one step, like the header's.
  usePreventRemove(true, returnToAmount);

  return (
    <Screen
      title="Check and confirm"
      overline="Withdraw"
      onNavigate={returnToAmount}
      footer={
        <>
          {!pinError && <ErrorBanner error={flow.error} />}
          <Button
            label={`Withdraw ${formatNaira(amount)}`}
            size="large"
            isBusy={flow.isSending}
            isDisabled={flow.isCancelling}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {pinError && !form.isDirty && (
        <Banner
          tone={apiError.code === PIN_REQUIRED_CODE ? 'info' : 'danger'}
          title="This withdrawal has not been made yet"
          message={pinError}
        />
      )}
      <Card>
        <DetailList
          details={[
            { label: 'Paid into', value: payoutAccount && formatPayoutAccount(payoutAccount) },
            { label: 'Account name', value: payoutAccount?.accountName },
            { label: 'Fee', value: 'None' },
            { label: 'You receive', value: formatNaira(amount), isTotal: true },
          ]}
        />
      </Card>
      <PinField
        help="The 6 digits that you use to unlock Rumbu."
        onSubmitEditing={form.submitForm}
        {...form.bindField('pin')}
      />
      <Banner message={describeConsequence(eligibility)} />
    </Screen>
  );
}
