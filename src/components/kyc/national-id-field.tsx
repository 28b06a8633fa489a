import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { DigitsField } from '@/components/ui';

export function NationalIdField(props: FieldBinding<string>): ReactNode {
  return (
    <DigitsField
      {...props}
      label="National ID number"
      help="The 11-digit NIN on the ID card or slip."
      icon="hash"
      groupSizes={[3, 4, 4]}
      autoComplete="off"
    />
  );
}
