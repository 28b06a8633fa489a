import { getAccountLabel, type Account } from '@rumbu/contract/api/accounts';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { SelectField } from '@/components/ui';

interface AccountFieldProps extends FieldBinding<string> {
  accounts: readonly Account[];
  label?: string;
}

/** Chooses between the member's and their children's accounts. Renders nothing for one account. */
export function AccountField({
  accounts,
  label = 'Account',
  ...binding
}: AccountFieldProps): ReactNode {
  if (accounts.length < 2) return null;
  const options = accounts.map((account) => ({
    value: account.id,
    label: getAccountLabel(account),
  }));
  return <SelectField {...binding} label={label} icon="user" options={options} />;
}
