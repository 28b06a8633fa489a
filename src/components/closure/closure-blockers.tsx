import { CLOSURE_BLOCKER_LABELS, type ClosureBlocker } from '@rumbu/contract/api/closure';
import type { ReactNode } from 'react';
import { LinkSection, type SectionLink } from '@/components/settings/link-section';

const NEXT_STEPS: Record<ClosureBlocker, Pick<SectionLink, 'icon' | 'subtitle' | 'href'>> = {
  ownFunds: { icon: 'pie-chart', subtitle: 'See what you can withdraw', href: '/withdraw' },
  childFunds: { icon: 'smile', subtitle: 'It can move to them at 18', href: '/children' },
  payment: { icon: 'credit-card', subtitle: 'Wait for its result', href: '/transactions' },
  agentPayment: {
    icon: 'user-check',
    subtitle: 'We will tell you the result',
    href: '/notifications',
  },
  employerPayment: {
    icon: 'briefcase',
    subtitle: 'Ask your employer about it',
    href: '/employers',
  },
  withdrawal: { icon: 'arrow-up-right', subtitle: 'Follow its progress', href: '/withdrawals' },
  transfer: { icon: 'shuffle', subtitle: 'Follow or cancel it', href: '/transfers' },
  handover: { icon: 'gift', subtitle: 'We will tell you the result', href: '/notifications' },
  shortfall: { icon: 'rotate-ccw', subtitle: 'Contact us to settle it', href: '/support' },
};

export function ClosureBlockers({ blockers }: { blockers: ClosureBlocker[] }): ReactNode {
  if (blockers.length === 0) return null;
  return (
    <LinkSection
      title="Before we can close it"
      links={blockers.map((blocker) => ({
        ...NEXT_STEPS[blocker],
        tone: 'warning',
        title: CLOSURE_BLOCKER_LABELS[blocker],
      }))}
    />
  );
}
