import { router } from 'expo-router';
import type { SectionLink } from '@/components/settings/link-section';

/** The Dashboard's shortcuts, which More also lists. */
export const WORK_LINKS = [
  {
    title: 'Add member',
    subtitle: 'Enrol someone, even offline',
    icon: 'user-plus',
    tone: 'primary',
    href: '/add-member',
  },
  {
    title: 'Day sheet',
    subtitle: 'What you recorded each day',
    icon: 'clipboard',
    tone: 'info',
    href: '/day-sheet',
  },
  {
    title: 'Commissions',
    subtitle: 'What you earned each month',
    icon: 'award',
    tone: 'success',
    href: '/commissions',
  },
  {
    title: 'KYC review',
    subtitle: 'Follow your members’ checks',
    icon: 'user-check',
    tone: 'warning',
    href: '/kyc-review',
  },
] as const satisfies readonly SectionLink[];

export function openMember(memberId: string): void {
  router.push({ pathname: '/member', params: { memberId } });
}

export function openMemberKyc(memberId: string): void {
  router.push({ pathname: '/member-kyc', params: { memberId } });
}

export function openRecordContribution(memberId: string): void {
  router.push({ pathname: '/record-contribution', params: { memberId } });
}

export function openQueueItem(itemId: string): void {
  router.push({ pathname: '/queue-item', params: { itemId } });
}

export function openDraft(draftId: string): void {
  router.navigate({ pathname: '/add-member', params: { draftId } });
}

export function openMemberKycForm(memberId: string): void {
  router.push({ pathname: '/member-kyc-form', params: { memberId } });
}
