import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { Icon, type IconName } from './icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 44 }: IconDiscProps): ReactNode {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: CORNER.round, alignItems: 'center', justifyContent: 'center' },
});
