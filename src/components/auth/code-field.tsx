import { CODE_LENGTH } from '@rumbu/contract/rules/sign-in';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/ui';
import { SPACE, TEXT_STYLES } from '@/constants/tokens';

/** It has no `maxLength`, which would cut a pasted "Your code is 123 456" before its digits. */
export function CodeField({ onChange, ...props }: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <TextField
      label={`${CODE_LENGTH}-digit code`}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
      onChange={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: TEXT_STYLES.title.fontSize,
    fontWeight: TEXT_STYLES.section.fontWeight,
    letterSpacing: SPACE[2],
    textAlign: 'center',
  },
});
