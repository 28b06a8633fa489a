import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { GradientFill } from './gradient-fill';

/** The gradient card that leads a screen. Its text uses the `onGradient` tone only. */
export function HeadlineCard({ style, children, ...props }: ViewProps): ReactNode {
  const { headlineGradient, gradientOverlay: backgroundColor } = usePalette();
  return (
    <View {...props} style={[styles.card, style]}>
      <View style={styles.background}>
        <GradientFill colors={headlineGradient} />
        <View style={[styles.disc, styles.topDisc, { backgroundColor }]} />
        <View style={[styles.disc, styles.bottomDisc, { backgroundColor }]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE[5], gap: SPACE[3] },
  background: { position: 'absolute', inset: 0, borderRadius: CORNER.large, overflow: 'hidden' },
  disc: { position: 'absolute', aspectRatio: 1, borderRadius: CORNER.round },
  topDisc: { width: 208, top: -88, right: -56 },
  bottomDisc: { width: 136, bottom: -56, left: -36 },
});
