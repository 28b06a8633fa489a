import type { Home } from '@rumbu/contract/api/home';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import type { SectionLink } from './link-section';

export const SAVING_LINKS: SectionLink[] = [
  { title: 'Schedules', subtitle: 'Save every week or month', icon: 'repeat', href: '/schedules' },
  {
    title: 'Children',
    subtitle: 'Pensions for your children',
    icon: 'smile',
    tone: 'success',
    href: '/children',
  },
  {
    title: 'Employers',
    subtitle: 'Choose who can pay in for you',
    icon: 'briefcase',
    tone: 'info',
    href: '/employers',
  },
  {
    title: 'Referrals',
    subtitle: 'Invite your friends',
    icon: 'gift',
    tone: 'warning',
    href: '/referrals',
  },
];

export const PENSION_LINKS: SectionLink[] = [
  {
    title: 'Statements',
    subtitle: 'Download a PDF for any dates',
    icon: 'file-text',
    tone: 'info',
    href: '/statements',
  },
  {
    title: 'Withdrawals',
    subtitle: 'Follow money sent to your bank',
    icon: 'arrow-up-right',
    tone: 'warning',
    href: '/withdrawals',
  },
  {
    title: 'Transfer PFA',
    subtitle: 'Move to another administrator',
    icon: 'shuffle',
    href: '/transfers',
  },
  {
    title: 'Retirement',
    subtitle: 'Draw on your whole pension',
    icon: 'sunset',
    tone: 'success',
    href: '/retirement',
  },
];

/** The rows show each status once `home` has loaded. */
export function listAccountLinks(home: Home | undefined): SectionLink[] {
  return [
    {
      title: 'Identity',
      subtitle: home && KYC_STATUS_LABELS[home.kycStatus].label,
      icon: 'user-check',
      tone: 'success',
      href: '/kyc',
    },
    {
      title: 'Bank account',
      subtitle: home && KYC_STATUS_LABELS[home.bankAccountStatus].label,
      icon: 'home',
      tone: 'info',
      href: '/bank-account',
    },
    { title: 'Cards', subtitle: 'See or remove saved cards', icon: 'credit-card', href: '/cards' },
  ];
}
