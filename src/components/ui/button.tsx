import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { GradientFill } from './gradient-fill';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text, useToneColor, type TextTone } from './text';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: 'filled' | 'grey' | 'outline' | 'text';
  tone?: 'primary' | 'danger';
  size?: 'regular' | 'large';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, for example to name the row that the button acts on. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, variant = 'filled', tone = 'primary', size = 'regular', icon, isBusy } = props;
  const palette = usePalette();
  const labelTones: Record<typeof variant, TextTone> = {
    filled: 'onGradient',
    grey: tone === 'danger' ? tone : 'text',
    outline: tone,
    text: tone,
  };
  const labelTone = labelTones[variant];
  const labelColor = useToneColor(labelTone);
  return (
    <Touchable
      aria-label={props.accessibleName ?? label}
      aria-busy={isBusy}
      disabled={isBusy || props.isDisabled}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        size === 'large' && styles.large,
        variant === 'text' && styles.text,
        variant === 'grey' && { backgroundColor: palette.tones.neutral.tint },
        variant === 'outline' && [styles.outline, { borderColor: labelColor }],
        props.style,
      ]}
    >
      {variant === 'filled' && (
        <GradientFill
          colors={tone === 'danger' ? palette.dangerGradient : palette.buttonGradient}
        />
      )}
      {isBusy ? (
        <Spinner size={20} tone={labelTone} />
      ) : (
        <>
          {icon && <Icon name={icon} size={18} tone={labelTone} />}
          <Text variant="strong" tone={labelTone} align="center" style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE[2],
    paddingHorizontal: SPACE[5],
    paddingVertical: SPACE[2],
    borderRadius: CORNER.round,
    overflow: 'hidden',
  },
  large: { minHeight: 54 },
  text: { paddingHorizontal: SPACE[3] },
  outline: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
});
