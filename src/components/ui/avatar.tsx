import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { Text } from './text';

interface AvatarProps {
  fullName: string;
  size?: number;
  tone?: 'primary' | 'onGradient';
}

function getInitials(fullName: string): string {
  const [firstName = '', ...otherNames] = fullName.trim().split(/\s+/);
  return [firstName, otherNames.at(-1) ?? ''].map(([letter]) => letter?.toUpperCase()).join('');
}

export function Avatar({ fullName, size = 44, tone = 'primary' }: AvatarProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = tone === 'primary' ? palette.tones.primary.tint : palette.gradientOverlay;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text variant={size > 48 ? 'title' : 'strong'} tone={tone} allowFontScaling={false}>
        {getInitials(fullName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: CORNER.round, alignItems: 'center', justifyContent: 'center' },
});
