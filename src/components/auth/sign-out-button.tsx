import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui';
import { SignOutDialog } from './sign-out-dialog';

/** `warning` is shown in the confirmation, for example to mention unsent work. */
export function SignOutButton({ warning }: { warning?: string }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        icon="log-out"
        variant="outline"
        tone="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <SignOutDialog
          message="To sign in again you will need your password and a code from your email."
          warning={warning}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
