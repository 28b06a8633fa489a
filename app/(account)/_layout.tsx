import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStackProps } from '@/hooks/use-stack-props';

export default function AccountLayout(): ReactNode {
  return <Stack {...useStackProps()} />;
}
