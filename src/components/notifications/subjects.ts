import type { Notification, NotificationSubject } from '@rumbu/contract/api/notifications';
import type { Tone } from '@rumbu/contract/design';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui';

interface SubjectDefinition {
  icon: IconName;
  tone: Tone;
  href: Href;
  /** Replaces `href` when the notification names a record. */
  getRecordHref?: (subjectId: string) => Href;
}

export const NOTIFICATION_SUBJECTS: Record<NotificationSubject, SubjectDefinition> = {
  transaction: {
    icon: 'file-text',
    tone: 'info',
    href: '/transactions',
    getRecordHref: (transactionId) => ({ pathname: '/receipt', params: { transactionId } }),
  },
  payment: {
    icon: 'credit-card',
    tone: 'warning',
    href: '/transactions',
    getRecordHref: (paymentId) => ({ pathname: '/payment', params: { paymentId } }),
  },
  kyc: { icon: 'user-check', tone: 'info', href: '/kyc' },
  bankAccount: { icon: 'home', tone: 'info', href: '/bank-account' },
  withdrawal: {
    icon: 'arrow-up-right',
    tone: 'warning',
    href: '/withdraw',
    getRecordHref: (withdrawalId) => ({ pathname: '/withdrawal', params: { withdrawalId } }),
  },
  transfer: { icon: 'shuffle', tone: 'info', href: '/transfers' },
  schedule: { icon: 'repeat', tone: 'info', href: '/schedules' },
  child: {
    icon: 'smile',
    tone: 'success',
    href: '/children',
    getRecordHref: (childId) => ({ pathname: '/child', params: { childId } }),
  },
  referral: { icon: 'gift', tone: 'success', href: '/referrals' },
  employer: { icon: 'briefcase', tone: 'info', href: '/employers' },
  security: { icon: 'shield', tone: 'danger', href: '/devices' },
  profile: { icon: 'user', tone: 'info', href: '/profile' },
  closure: { icon: 'user-x', tone: 'neutral', href: '/close-account' },
  agentMember: {
    icon: 'users',
    tone: 'info',
    href: '/members',
    getRecordHref: (memberId) => ({ pathname: '/member', params: { memberId } }),
  },
  agentKyc: { icon: 'user-check', tone: 'info', href: '/kyc-review' },
  commission: { icon: 'award', tone: 'success', href: '/commissions' },
};

export function getNotificationHref({ subject, subjectId }: Notification): Href {
  const { href, getRecordHref } = NOTIFICATION_SUBJECTS[subject];
  return subjectId && getRecordHref ? getRecordHref(subjectId) : href;
}
