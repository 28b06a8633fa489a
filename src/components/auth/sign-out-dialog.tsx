import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner, QuestionDialog } from '@/components/ui';
import { useDevice } from '@/contexts/device';
import { useSession } from '@/contexts/session';
import { hasUnsentMemberData } from '@/services/member-data';

interface SignOutDialogProps {
  message: string;
  warning?: string;
  onClose: () => void;
}

export function SignOutDialog({ warning, ...dialogProps }: SignOutDialogProps): ReactNode {
  const { signOut } = useSession();
  const device = useDevice();
  const { data: hasUnsentData } = useQuery({
    queryKey: ['hasUnsentMemberData'],
    queryFn: () => hasUnsentMemberData(device),
    gcTime: 0,
  });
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
      {hasUnsentData && (
        <Banner
          tone="warning"
          message="Forms and photos that you have not sent will be removed from this phone."
        />
      )}
    </QuestionDialog>
  );
}
