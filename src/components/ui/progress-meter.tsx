import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';

/** `fraction` runs from 0 to 1. `label` names the bar for screen readers. */
export function ProgressMeter({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { color, tint } = usePalette().tones.primary;
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: tint }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: CORNER.round } });
