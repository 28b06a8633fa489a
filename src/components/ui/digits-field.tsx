import type { ReactNode } from 'react';
import { formatWithMask } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from './text-field';

interface DigitsFieldProps extends TextFieldProps {
  /** [3, 3, 4] shows "012 345 6789". */
  groupSizes: readonly number[];
}

// Extra digits are kept and fail validation. Truncating them would accept a wrong number.
const OVERFLOW_GROUP_SIZE = 10;

/** An account or ID number. Its value is the digits alone. */
export function DigitsField({
  groupSizes,
  value,
  onChange,
  ...props
}: DigitsFieldProps): ReactNode {
  const mask = [...groupSizes, OVERFLOW_GROUP_SIZE]
    .flatMap((size) => [' ', ...Array.from({ length: size }, () => /\d/)])
    .slice(1);
  return (
    <TextField
      inputMode="numeric"
      {...props}
      value={formatWithMask({ text: value, mask }).masked}
      onChange={(text) => onChange(formatWithMask({ text, mask }).unmasked)}
    />
  );
}
