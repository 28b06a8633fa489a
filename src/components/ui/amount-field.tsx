import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { TEXT_STYLES } from '@/constants/tokens';
import { applyAmountEdit, normalizeAmountText } from '@/utils/amount-text';
import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';

// A fixed two-decimal mask would read 10000 as 100.00. This one drops only the sign that the field
// already shows; any other stray character stays visible and fails validation.
const AMOUNT_MASK: Mask = (text = '') => Array.from(text, () => /[^₦]/);

/** Its value is the text as typed. The contract's amount schemas turn it into a decimal string. */
export function AmountField({ value, onChange, onBlur, ...props }: TextFieldProps): ReactNode {
  return (
    <TextField
      inputMode="decimal"
      placeholder="0"
      style={styles.input}
      leading={
        <Text aria-hidden variant="section" tone="muted">
          ₦
        </Text>
      }
      {...props}
      value={value}
      onChange={(text) =>
        onChange(applyAmountEdit(value, formatWithMask({ text, mask: AMOUNT_MASK }).masked))
      }
      onBlur={() => {
        onChange(normalizeAmountText(value));
        onBlur?.();
      }}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: TEXT_STYLES.section.fontSize, fontWeight: TEXT_STYLES.section.fontWeight },
});
