import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MessageView, type MessageViewProps } from '@/components/ui';

/** The empty state for a member who has not submitted KYC, and so has no account. */
export function NoAccountView(props: Pick<MessageViewProps, 'icon' | 'title'>): ReactNode {
  return (
    <MessageView
      {...props}
      message="Verify your identity to open your pension account."
      action={{ label: 'Verify your identity', onPress: () => router.push('/kyc') }}
    />
  );
}
