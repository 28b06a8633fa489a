import { formatNaira } from '@rumbu/contract';
import type { ReferralSummary } from '@rumbu/contract/api/referrals';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { InvitationForm } from './invitation-form';
import { ReferralCodeCard } from './referral-code-card';

export function ReferralOverview({ summary }: { summary: ReferralSummary }): ReactNode {
  const { offer } = summary;
  return (
    <View style={styles.overview}>
      <ReferralCodeCard summary={summary} />
      {offer && (
        <Banner
          tone="primary"
          icon="gift"
          title={`Earn ${formatNaira(offer.reward)} for each friend`}
          message={`It goes into your pension, for your retirement, once you are both verified and their first ${formatNaira(offer.threshold)} has cleared.`}
        />
      )}
      <InvitationForm />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACE[4], paddingVertical: SPACE[1] } });
