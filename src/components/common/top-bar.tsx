import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { Wordmark } from './wordmark';

export function TopBar({ children }: PropsWithChildren): ReactNode {
  const { card, hairline } = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: card, borderColor: hairline }]}>
      <Wordmark />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: GUTTER,
    paddingRight: SPACE[2],
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
