import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useToneColor, type TextTone } from './text';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decorative: the control or the text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={useToneColor(tone)} />;
}
