import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MessageView } from '@/components/ui';

interface KycRequiredProps {
  message: string;
  /** Add Fund passes `replace`, because the end of KYC opens Add Fund again. */
  navigationMethod?: 'push' | 'replace';
}

/** Replaces a screen that needs KYC to have been submitted. */
export function KycRequired({ message, navigationMethod = 'push' }: KycRequiredProps): ReactNode {
  return (
    <MessageView
      icon="user-check"
      title="Open your pension first"
      message={message}
      action={{ label: 'Verify your identity', onPress: () => router[navigationMethod]('/kyc') }}
    />
  );
}
