import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TEXT_STYLES } from '@/constants/tokens';
import { Text, type TextTone } from './text';

interface FigureProps {
  label: string;
  value: string;
  size?: 'display' | 'figure' | 'title' | 'section';
  tone?: TextTone;
  style?: StyleProp<ViewStyle>;
}

const LONG_VALUE_LENGTH = 14;
const SMALLER_SIZES = {
  display: 'figure',
  figure: 'title',
  title: 'section',
  section: 'section',
} as const;

/** A label over a number. A long number takes the next size down, so that it stays on one line. */
export function Figure({
  label,
  value,
  size = 'section',
  tone = 'text',
  style,
}: FigureProps): ReactNode {
  const variant = value.length >= LONG_VALUE_LENGTH ? SMALLER_SIZES[size] : size;
  // Beyond the display size, an amount would break between its digits.
  const maxScale = TEXT_STYLES.display.fontSize / TEXT_STYLES[variant].fontSize;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={[styles.figure, style]}>
      <Text variant="label" tone={tone === 'onGradient' ? tone : 'muted'}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} maxFontSizeMultiplier={maxScale}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });
