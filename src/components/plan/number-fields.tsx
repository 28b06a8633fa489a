import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Inline, Text, TextField, type TextFieldProps } from '@/components/ui';
import { SPACE, TEXT_STYLES } from '@/constants/tokens';

const MIN_FIELD_WIDTH = 140;

/** Fields side by side. They stack on a narrow screen or with large text. */
export function FieldPair({ children }: PropsWithChildren): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Inline style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis }]}>{field}</View>
      ))}
    </Inline>
  );
}

function UnitField({ unit, ...props }: TextFieldProps & { unit: string }): ReactNode {
  const unitLabel = (
    <Text aria-hidden tone="muted" style={styles.unit}>
      {unit}
    </Text>
  );
  return <TextField selectTextOnFocus trailing={unitLabel} style={styles.input} {...props} />;
}

export function AgeField(props: TextFieldProps): ReactNode {
  return <UnitField unit="years" inputMode="numeric" {...props} />;
}

export function PercentField(props: TextFieldProps): ReactNode {
  return <UnitField unit="% a year" inputMode="decimal" {...props} />;
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start', gap: SPACE[3] },
  field: { flexGrow: 1, flexShrink: 1 },
  input: { fontSize: TEXT_STYLES.section.fontSize, fontWeight: TEXT_STYLES.section.fontWeight },
  unit: { paddingRight: SPACE[3] },
});
