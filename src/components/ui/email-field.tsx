import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './text-field';

export function EmailField(props: TextFieldProps): ReactNode {
  return (
    <TextField icon="mail" inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}
