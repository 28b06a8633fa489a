import {
  ACCOUNT_NUMBER_LENGTH,
  MAX_ACCOUNT_NAME_LENGTH,
  type BankAccountInput,
} from '@rumbu/contract/api/bank-accounts';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import { isValidNuban } from '@rumbu/contract/rules/nuban';
import type { ReactNode } from 'react';
import { Banner, DigitsField, SelectField, TextField } from '@/components/ui';

interface BankAccountFieldsProps {
  bindField: (name: keyof BankAccountInput) => FieldBinding<string>;
  banks: readonly { code: string; name: string }[];
}

export function BankAccountFields({ bindField, banks }: BankAccountFieldsProps): ReactNode {
  const bankCode = bindField('bankCode');
  const accountNumber = bindField('accountNumber');
  const isComplete = bankCode.value !== '' && accountNumber.value.length === ACCOUNT_NUMBER_LENGTH;
  return (
    <>
      <SelectField
        {...bankCode}
        label="Bank"
        icon="home"
        options={banks.map(({ code, name }) => ({ value: code, label: name }))}
      />
      <DigitsField
        {...accountNumber}
        label="Account number"
        icon="hash"
        groupSizes={[3, 3, 4]}
        autoComplete="off"
      />
      {isComplete && !isValidNuban(bankCode.value, accountNumber.value) && (
        <Banner
          tone="warning"
          message="This number does not look right for this bank. Check it. If it is a wallet number, you can continue."
        />
      )}
      <TextField
        {...bindField('accountName')}
        label="Name on the account"
        help="It must match the name on the ID."
        icon="user"
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  );
}
