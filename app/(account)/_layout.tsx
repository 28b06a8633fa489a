import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStackOptions } from '@/hooks/use-stack-options';

export default function AccountLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />;
}
