import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/tokens';

interface InlineProps extends ViewProps {
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
}

/** Lays children out side by side, and wraps them when the text is large or the screen narrow. */
export function Inline({ justify = 'flex-start', style, ...props }: InlineProps): ReactNode {
  return <View {...props} style={[styles.inline, { justifyContent: justify }, style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE[2] },
});
