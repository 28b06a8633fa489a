import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useToneColor, type TextTone } from './text';

interface SpinnerProps {
  /** Without it, the spinner is hidden from screen readers. */
  label?: string;
  size?: number;
  tone?: TextTone;
}

export function Spinner({ label, size = 24, tone = 'primary' }: SpinnerProps): ReactNode {
  const color = useToneColor(tone);
  return <ActivityIndicator aria-label={label} aria-hidden={!label} size={size} color={color} />;
}
