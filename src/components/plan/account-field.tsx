import { getAccountLabel, type Account } from '@rumbu/contract/api/accounts';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { SelectField } from '@/components/ui';

interface AccountFieldProps extends FieldBinding<string> {
  accounts: readonly Account[];
}

/** Chooses between the member's and their children's accounts. Renders nothing for one account. */
export function AccountField({ accounts, ...binding }: AccountFieldProps): ReactNode {
  if (accounts.length < 2) return null;
  const options = accounts.map((account) => ({
    value: account.id,
    label: getAccountLabel(account),
  }));
  return <SelectField {...binding} label="Account" icon="user" options={options} />;
}
