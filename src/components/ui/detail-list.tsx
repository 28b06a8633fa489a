import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACE } from '@/constants/tokens';
import { Inline } from './inline';
import { Text } from './text';

export interface Detail {
  label: string;
  /** A detail with no value is left out. */
  value: string | null | undefined;
  /** Ruled off and larger, for a total. */
  isTotal?: boolean;
}

/** Labels with their values, for a summary or a receipt. Put it in a `Card`. */
export function DetailList({ details }: { details: readonly Detail[] }): ReactNode {
  return details
    .filter(({ value }) => value)
    .map(({ label, value, isTotal }) => (
      <View
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={styles.detail}
      >
        {isTotal && <Divider />}
        <Inline justify="space-between" style={styles.line}>
          <Text variant={isTotal ? 'section' : 'body'} tone={isTotal ? 'text' : 'muted'}>
            {label}
          </Text>
          <Text selectable variant={isTotal ? 'section' : 'strong'} style={styles.value}>
            {value}
          </Text>
        </Inline>
      </View>
    ));
}

const styles = StyleSheet.create({
  detail: { gap: SPACE[3] },
  line: { rowGap: 0 },
  value: { flexShrink: 1 },
});
