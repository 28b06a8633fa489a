import { formatCount } from '@rumbu/contract';
import { bankAccountChangeSchema } from '@rumbu/contract/api/bank-accounts';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { PinField } from '@/components/auth/pin-field';
import { FormScreen } from '@/components/common/form-screen';
import { QueryView } from '@/components/common/query-view';
import { BankAccountFields } from '@/components/kyc/bank-account-fields';
import { Banner } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { useCurrentUser } from '@/contexts/session';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { changeBankAccount } from '@/services/bank-accounts';
import { referenceDataQuery } from '@/services/reference-data';
import { policyQuery } from '@/services/system';

export default function ChangeBankAccountScreen(): ReactNode {
  const referenceData = useScreenQuery(referenceDataQuery);
  const holdHours = useScreenQuery(policyQuery).data?.securityHoldHours;
  const holdNotice = holdHours ? `, and for at least ${formatCount(holdHours, 'hour')}` : '';
  const closeScreen = useCloseScreen();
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
      closeScreen();
    },
  });
  return (
    <FormScreen
      overline="Withdrawals"
      title="Change bank account"
      form={form}
      submitLabel="Save bank account"
    >
      <Banner
        icon="shield"
        message={`To protect your savings, withdrawals wait until we have verified the new account${holdNotice}.`}
      />
      <QueryView query={referenceData}>
        {({ banks }) => (
          <>
            <BankAccountFields bindField={form.bindField} banks={banks} />
            <PinField
              help="The 6 digits that you use to unlock Rumbu."
              {...form.bindField('pin')}
              onSubmitEditing={form.submitForm}
            />
          </>
        )}
      </QueryView>
    </FormScreen>
  );
}
