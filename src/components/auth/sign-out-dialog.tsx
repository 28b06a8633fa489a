import type { ReactNode } from 'react';
import { Banner, QuestionDialog } from '@/components/ui';
import { useSession } from '@/contexts/session';

interface SignOutDialogProps {
  message: string;
  warning?: string;
  onClose: () => void;
}

export function SignOutDialog({ warning, ...dialogProps }: SignOutDialogProps): ReactNode {
  const { signOut } = useSession();
  return (
    <QuestionDialog
      icon="log-out"
      tone="danger"
      title="Sign out?"
      confirmLabel="Sign out"
      onConfirm={signOut}
      {...dialogProps}
    >
      {warning !== undefined && <Banner tone="warning" message={warning} />}
    </QuestionDialog>
  );
}
