import { formatNaira } from '@rumbu/contract';
import type { ReferralSummary } from '@rumbu/contract/api/referrals';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { ResultCard } from '@/components/common/result-card';
import { Button, ErrorBanner, IconButton, showNotice } from '@/components/ui';
import { useDevice } from '@/contexts/device';

function buildShareMessage({ code, storeUrls }: ReferralSummary): string {
  const invitation = `I save for retirement with Rumbu. Open your own pension in the app with my referral code ${code}.`;
  return [invitation, ...storeUrls].join('\n');
}

export function ReferralCodeCard({ summary }: { summary: ReferralSummary }): ReactNode {
  const { sharing } = useDevice();
  const shareCode = useMutation({
    mutationFn: () => sharing.shareText(buildShareMessage(summary)),
  });
  const copyCode = useMutation({
    mutationFn: () => setStringAsync(summary.code),
    onSuccess: () => showNotice('Code copied'),
  });
  const details = [{ label: 'Friends joined', value: String(summary.joinedCount) }];
  if (summary.offer || summary.totalEarned !== '0.00') {
    details.push({ label: 'Rewards earned', value: formatNaira(summary.totalEarned) });
  }
  return (
    <>
      <ResultCard
        headline={{ label: 'Your referral code', value: summary.code }}
        details={details}
        action={
          <IconButton icon="copy" label="Copy code" tone="onGradient" onPress={copyCode.mutate} />
        }
      />
      <ErrorBanner error={shareCode.error ?? copyCode.error} />
      <Button icon="share-2" label="Share your code" onPress={shareCode.mutate} />
    </>
  );
}
