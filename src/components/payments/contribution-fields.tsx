import type { ContributionType } from '@rumbu/contract';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountField, ChipGroup, FieldFrame, SegmentedControl, type Option } from '@/components/ui';
import { SPACE } from '@/constants/tokens';

const TYPE_OPTIONS: Option<ContributionType>[] = [
  { value: 'self', label: 'Self' },
  { value: 'voluntary', label: 'Voluntary' },
];

const TYPE_HELP: Record<ContributionType, string> = {
  self: 'Regular saving into the pension.',
  voluntary: 'An extra amount, on top of regular saving.',
};

const QUICK_AMOUNT_OPTIONS = ['1,000', '5,000', '10,000', '50,000'].map((value) => ({
  value,
  label: `₦${value}`,
}));

interface ContributionFieldsProps {
  type: FieldBinding<ContributionType>;
  amount: FieldBinding<string>;
}

export function ContributionFields({ type, amount }: ContributionFieldsProps): ReactNode {
  return (
    <>
      <FieldFrame help={TYPE_HELP[type.value]} error={type.error}>
        <SegmentedControl
          label="Contribution type"
          options={TYPE_OPTIONS}
          value={type.value}
          onChange={type.onChange}
        />
      </FieldFrame>
      <View style={styles.amount}>
        <AmountField label="Amount" {...amount} />
        <ChipGroup
          label="Quick amounts"
          options={QUICK_AMOUNT_OPTIONS}
          value={amount.value}
          onChange={amount.onChange}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ amount: { gap: SPACE[1] } });
