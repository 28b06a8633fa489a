import type { ReactNode } from 'react';
import { PasswordCodeFlow } from '@/components/auth/password-code-flow';

export default function ActivateScreen(): ReactNode {
  return (
    <PasswordCodeFlow
      icon="user-check"
      title="Activate your account"
      message="Enter the email that your invitation came to. We will send a code, and you choose your own password."
    />
  );
}
