import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_STYLES } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';

export type TextTone = Tone | 'text' | 'muted' | 'onGradient' | 'onPrimary';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: TextTone;
  align?: 'center' | 'right';
}

export function useToneColor(tone: TextTone): string {
  const palette = usePalette();
  const isTextColor =
    tone === 'text' || tone === 'muted' || tone === 'onGradient' || tone === 'onPrimary';
  return isTextColor ? palette[tone] : palette.tones[tone].color;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const color = useToneColor(tone);
  return (
    <NativeText {...props} style={[TEXT_STYLES[variant], { color, textAlign: align }, style]} />
  );
}
