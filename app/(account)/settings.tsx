import type { ReactNode } from 'react';
import { BiometricsRow } from '@/components/auth/biometrics-row';
import { Screen } from '@/components/common/screen';
import { DisplaySection } from '@/components/settings/display-section';
import { LinkSection, type SectionLink } from '@/components/settings/link-section';
import { SignOutSection } from '@/components/settings/sign-out-section';
import { useCurrentUser } from '@/contexts/session';

const SECURITY_LINKS: SectionLink[] = [
  { title: 'Change PIN', icon: 'hash', href: '/change-pin' },
  { title: 'Change password', icon: 'lock', href: '/change-password' },
  { title: 'Signed-in devices', icon: 'smartphone', href: '/devices' },
];

const MEMBERSHIP_LINKS: SectionLink[] = [
  { title: 'Close account', icon: 'user-x', tone: 'neutral', href: '/close-account' },
];

const QUEUE_WARNING =
  'Anything in your queue stays on this phone, unsent, until you sign in again.';

export default function SettingsScreen(): ReactNode {
  const { role } = useCurrentUser();
  return (
    <Screen overline="Security and display" title="Settings">
      <LinkSection title="Security" links={SECURITY_LINKS}>
        <BiometricsRow />
      </LinkSection>
      <DisplaySection />
      {role === 'member' && <LinkSection title="Membership" links={MEMBERSHIP_LINKS} />}
      <SignOutSection warning={role === 'agent' ? QUEUE_WARNING : undefined} />
    </Screen>
  );
}
