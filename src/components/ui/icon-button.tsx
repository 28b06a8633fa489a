import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import type { TextTone } from './text';
import { Touchable } from './touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: 'plain' | 'grey';
  tone?: TextTone;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
}: IconButtonProps): ReactNode {
  const backgroundColor = usePalette().tones.neutral.tint;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant === 'grey' && { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
