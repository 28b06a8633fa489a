import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import { FieldFrame } from './field-frame';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckboxFieldProps extends FieldBinding<boolean> {
  label: string;
}

export function CheckboxField({ label, error, value, onChange }: CheckboxFieldProps): ReactNode {
  return (
    <FieldFrame error={error}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'check-square' : 'square'}
          size={24}
          tone={value ? 'primary' : 'muted'}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[3],
    paddingHorizontal: SPACE[1],
  },
  label: { flex: 1 },
});
