import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/use-is-tablet';

/** Two cards to a row on a tablet, and one on a phone. */
export function CardGrid({ children }: PropsWithChildren): ReactNode {
  const width = useIsTablet() ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (card) => (
        <View style={[styles.cell, { width }]}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE[2] },
  cell: { padding: SPACE[2] },
});
