import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent diagonally. The parent clips it with `overflow: 'hidden'`. */
export function GradientFill({ colors }: { colors: readonly [string, string] }): ReactNode {
  return (
    <LinearGradient colors={colors} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
  );
}
