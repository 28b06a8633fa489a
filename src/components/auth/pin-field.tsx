import { PIN_LENGTH } from '@rumbu/contract/rules/sign-in';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui';

/** A PIN inside a form. Unlock and the sign-in steps use `PinPad`. */
export function PinField({
  label = 'PIN',
  onChange,
  ...props
}: Omit<TextFieldProps, 'label'> & { label?: string }): ReactNode {
  return (
    <TextField
      icon="lock"
      inputMode="numeric"
      autoComplete="off"
      importantForAutofill="no"
      maxLength={PIN_LENGTH}
      secureTextEntry
      {...props}
      label={label}
      onChange={(text) => onChange(text.replace(/\D/g, ''))}
    />
  );
}
