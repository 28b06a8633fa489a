import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/use-is-tablet';

/** Two columns on a tablet; `start` above `end` on a phone. */
export function Columns({ start, end }: { start: ReactNode; end: ReactNode }): ReactNode {
  const isTablet = useIsTablet();
  const columnStyle = [styles.stack, isTablet && styles.column];
  return (
    <View style={[styles.stack, isTablet && styles.row]}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE[4] },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE[6] },
  column: { flex: 1 },
});
