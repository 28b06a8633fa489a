import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStackProps } from '@/hooks/use-stack-props';

/** Keeps the tabs below a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactNode {
  return <Stack {...useStackProps()} />;
}
