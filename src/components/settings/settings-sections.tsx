import type { ReactNode } from 'react';
import { LinkSection, type SectionLink } from './link-section';
import { SignOutSection } from './sign-out-section';

const APP_LINKS: SectionLink[] = [
  {
    title: 'Settings',
    subtitle: 'Biometrics, PIN, password and theme',
    icon: 'settings',
    tone: 'neutral',
    href: '/settings',
  },
  {
    title: 'Help and privacy',
    subtitle: 'Call or email us',
    icon: 'help-circle',
    tone: 'neutral',
    href: '/support',
  },
];

/** The end of the More tab, for either role. */
export function SettingsSections({ signOutWarning }: { signOutWarning?: string }): ReactNode {
  return (
    <>
      <LinkSection title="App" links={APP_LINKS} />
      <SignOutSection warning={signOutWarning} />
    </>
  );
}
