import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useRequestJournal } from '@/hooks/use-request-journal';
import { WITHDRAWAL_OPERATION } from '@/services/withdrawals';

function JournalBanner(): ReactNode {
  const { unresolvedRequest } = useRequestJournal(WITHDRAWAL_OPERATION);
  if (!unresolvedRequest) return null;
  return (
    <Banner
      tone="warning"
      title="A withdrawal is not confirmed yet"
      message="It will not be sent again unless you ask."
      action={{ label: 'Finish or stop it', onPress: () => router.push('/withdraw') }}
    />
  );
}

/** Remounts on focus, so that it reads the journal again after Withdraw has changed it. */
export function UnresolvedWithdrawalBanner(): ReactNode {
  return useIsFocused() && <JournalBanner />;
}
