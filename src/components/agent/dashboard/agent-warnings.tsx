import { formatCount, formatDateTime } from '@rumbu/contract';
import { differenceInDays } from 'date-fns/differenceInDays';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SignOutDialog } from '@/components/auth/sign-out-dialog';
import { Banner } from '@/components/ui';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useSession } from '@/contexts/session';
import { useQueueCounts } from '@/hooks/use-agent-data';
import { useSignOutWarning } from '@/hooks/use-sign-out-warning';
import { useStoreValue } from '@/hooks/use-store-value';
import { openRecordContribution } from '../navigation';

const EXPIRY_WARNING_DAYS = 3;

function SessionExpiryBanner(): ReactNode {
  const { expiresAt } = useSession();
  const signOutWarning = useSignOutWarning();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!expiresAt || differenceInDays(expiresAt, new Date()) >= EXPIRY_WARNING_DAYS) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="clock"
        title="Your sign-in ends soon"
        message={`After ${formatDateTime(expiresAt)} the app will not open without the internet. Sign in again while you have signal.`}
        action={{ label: 'Sign in again', onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && (
        <SignOutDialog
          message="You will need the internet, your password and a code from your email."
          warning={signOutWarning}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

function UnrecordedContributionBanners(): ReactNode {
  return useStoreValue(useAgentWorkspace().contributionDrafts.store)
    .filter(({ values }) => values.amount !== '')
    .map(({ id, memberName }) => (
      <Banner
        key={id}
        tone="warning"
        icon="edit-3"
        message={`A contribution for ${memberName} is not recorded yet.`}
        action={{ label: 'Finish', onPress: () => openRecordContribution(id) }}
      />
    ));
}

export function AgentWarnings({ rejectedKycCount = 0 }: { rejectedKycCount?: number }): ReactNode {
  const { failed: failedCount } = useQueueCounts();
  return (
    <>
      <SessionExpiryBanner />
      <UnrecordedContributionBanners />
      {failedCount > 0 && (
        <Banner
          tone="danger"
          message={`${formatCount(failedCount, 'item')} could not be sent.`}
          action={{ label: 'Open queue', onPress: () => router.navigate('/queue') }}
        />
      )}
      {rejectedKycCount > 0 && (
        <Banner
          tone="warning"
          message={`KYC was rejected for ${formatCount(rejectedKycCount, 'member')}.`}
          action={{ label: 'Review', onPress: () => router.push('/kyc-review?status=rejected') }}
        />
      )}
    </>
  );
}
