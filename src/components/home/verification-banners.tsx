import type { KycStatus } from '@rumbu/contract';
import type { Home } from '@rumbu/contract/api/home';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, type BannerProps } from '@/components/ui';

type BannersByStatus = Partial<Record<KycStatus, BannerProps>>;

const openKyc = (): void => router.push('/kyc');
const openBankAccount = (): void => router.push('/bank-account');

const KYC_BANNERS: BannersByStatus = {
  pending: {
    icon: 'clock',
    message: 'We are checking your identity. You can already add funds.',
    action: { label: 'View', onPress: openKyc },
  },
  rejected: {
    tone: 'warning',
    title: 'We could not verify your identity',
    message: 'See the reason, correct your details and send them again.',
    action: { label: 'See what to correct', onPress: openKyc },
  },
};

const BANK_ACCOUNT_BANNERS: BannersByStatus = {
  none: {
    tone: 'warning',
    message: 'Add a bank account to receive withdrawals.',
    action: { label: 'Add', onPress: openBankAccount },
  },
  pending: {
    icon: 'clock',
    message: 'We are checking your bank account. Withdrawals wait until it is verified.',
    action: { label: 'View', onPress: openBankAccount },
  },
  rejected: {
    tone: 'warning',
    title: 'We could not verify your bank account',
    message: 'Withdrawals need a bank account in your own name.',
    action: { label: 'Change bank account', onPress: openBankAccount },
  },
};

/** Says what KYC and the bank account still need. */
export function VerificationBanners({ home }: { home: Home }): ReactNode {
  const kycBanner = KYC_BANNERS[home.kycStatus];
  const bankAccountBanner = BANK_ACCOUNT_BANNERS[home.bankAccountStatus];
  // A first bank account is reviewed together with KYC, so one banner covers both.
  const isReviewedWithKyc = home.kycStatus !== 'verified' && home.bankAccountStatus === 'pending';
  return (
    <>
      {kycBanner && <Banner {...kycBanner} />}
      {bankAccountBanner && !isReviewedWithKyc && <Banner {...bankAccountBanner} />}
    </>
  );
}
