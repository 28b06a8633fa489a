import { formatDate, formatSignedNaira } from '@rumbu/contract';
import type { Referral } from '@rumbu/contract/api/referrals';
import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import { Row, type IconName } from '@/components/ui';

const STATE_STYLES: Record<Referral['state'], { label: string; tone: Tone; icon: IconName }> = {
  invited: { label: 'Invited', tone: 'neutral', icon: 'mail' },
  joined: { label: 'Joined', tone: 'info', icon: 'user-check' },
  rewarded: { label: 'Rewarded · Joined', tone: 'success', icon: 'gift' },
};

export function ReferralRow({ referral }: { referral: Referral }): ReactNode {
  const { label, tone, icon } = STATE_STYLES[referral.state];
  return (
    <Row
      icon={icon}
      tone={tone}
      title={referral.maskedEmail}
      subtitle={`${label} ${formatDate(referral.createdAt)}`}
      value={referral.reward ? formatSignedNaira(referral.reward) : undefined}
      valueTone="success"
    />
  );
}
