import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MessageView } from '@/components/ui';

/** Replaces a screen that needs KYC to have been submitted. */
export function KycRequired({ message }: { message: string }): ReactNode {
  return (
    <MessageView
      icon="shield"
      title="Verify your identity first"
      message={message}
      action={{ label: 'Verify your identity', onPress: () => router.push('/kyc') }}
    />
  );
}
