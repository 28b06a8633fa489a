import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { SelectField } from '@/components/ui';

interface PfaFieldProps extends FieldBinding<string> {
  pfas: readonly { id: string; name: string }[];
}

export function PfaField({ pfas, ...binding }: PfaFieldProps): ReactNode {
  return (
    <SelectField
      {...binding}
      label="Pension fund administrator"
      help="The company that invests the savings."
      icon="briefcase"
      options={pfas.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
