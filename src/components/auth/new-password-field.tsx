import type { ReactNode } from 'react';
import { PasswordField, type TextFieldProps } from '@/components/ui';

export function NewPasswordField(props: TextFieldProps): ReactNode {
  return (
    <PasswordField
      autoComplete="new-password"
      help="At least 8 characters. A few words work well."
      {...props}
    />
  );
}
