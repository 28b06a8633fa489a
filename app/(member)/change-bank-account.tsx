import { formatCount } from '@rumbu/contract';
import { bankAccountChangeSchema } from '@rumbu/contract/api/bank-accounts';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { PinField } from '@/components/auth/pin-field';
import { DiscardGuard } from '@/components/common/discard-guard';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { BankAccountFields } from '@/components/kyc/bank-account-fields';
import { Banner, Button, ErrorBanner } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { useCurrentUser } from '@/contexts/session';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { changeBankAccount } from '@/services/bank-accounts';
import { referenceDataQuery } from '@/services/reference-data';
import { policyQuery } from '@/services/system';
import { goBack } from '@/utils/navigation';

export default function ChangeBankAccountScreen(): ReactNode {
  const referenceData = useScreenQuery(referenceDataQuery);
  const holdHours = useScreenQuery(policyQuery).data?.securityHoldHours;
  const holdNotice = holdHours ? `, and for at least ${formatCount(holdHours, 'hour')}` : '';
  const form = useSchemaForm({
    schema: bankAccountChangeSchema,
    initialValues: {
      bankCode: '',
      accountNumber: '',
      accountName: useCurrentUser().fullName,
      pin: '',
    },
    async onSubmit(change) {
      await changeBankAccount(change);
      await invalidateServerData();
      goBack();
    },
  });
  return (
    <Screen
      overline="Withdrawals"
      title="Change bank account"
      footer={
        <>
          <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
          <Button
            label="Save bank account"
            size="large"
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Banner
        icon="shield"
        message={`To protect your savings, withdrawals wait until we have verified the new account${holdNotice}.`}
      />
      <QueryView query={referenceData}>
        {({ banks }) => (
          <>
            <BankAccountFields bindField={form.bindField} banks={banks} />
            <PinField {...form.bindField('pin')} onSubmitEditing={form.submitForm} />
          </>
        )}
      </QueryView>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
