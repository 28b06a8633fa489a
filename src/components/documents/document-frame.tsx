import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';

// Leaves room for the buttons below it on a small phone.
const WINDOW_HEIGHT_FRACTION = 0.42;

/** The box that holds the viewfinder, a photo or a hint. */
export function DocumentFrame({
  isCompact = false,
  children,
}: PropsWithChildren<{ isCompact?: boolean }>): ReactNode {
  const backgroundColor = usePalette().inset;
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <View style={[styles.frame, { backgroundColor }, !isCompact && { minHeight }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE[3],
    padding: SPACE[4],
    borderRadius: CORNER.field,
    overflow: 'hidden',
  },
});
