import type { ReactNode } from 'react';
import { SignOutButton } from '@/components/auth/sign-out-button';
import { Text } from '@/components/ui';
import { INSTALLED_VERSION } from '@/services/app-version';

/** Sign out, above the app's version. */
export function SignOutSection({ warning }: { warning?: string }): ReactNode {
  return (
    <>
      <SignOutButton warning={warning} />
      <Text variant="caption" tone="muted" align="center">
        Rumbu version {INSTALLED_VERSION}
      </Text>
    </>
  );
}
