import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { Text } from './text';

export interface StatusLabelProps {
  label: string;
  tone?: Tone;
}

export function StatusLabel({ label, tone = 'neutral' }: StatusLabelProps): ReactNode {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor }]}>
        <Text variant="small" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', maxWidth: '100%' },
  pill: { borderRadius: CORNER.round, paddingHorizontal: SPACE[3], paddingVertical: SPACE[1] },
});
