import type { ReactNode } from 'react';
import { PasswordCodeFlow } from '@/components/auth/password-code-flow';
import { SecurityHoldNotice } from '@/components/auth/security-hold-notice';

export default function ForgotPasswordScreen(): ReactNode {
  return (
    <PasswordCodeFlow
      icon="key"
      title="Reset your password"
      message="We will email you a code. Agents first ask the office to start the reset."
    >
      <SecurityHoldNotice />
    </PasswordCodeFlow>
  );
}
