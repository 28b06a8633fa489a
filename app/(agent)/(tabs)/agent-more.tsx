import type { ReactNode } from 'react';
import { WORK_LINKS } from '@/components/agent/navigation';
import { Columns } from '@/components/common/columns';
import { Screen } from '@/components/common/screen';
import { LinkSection } from '@/components/settings/link-section';
import { ProfileCard } from '@/components/settings/profile-card';
import { SettingsSections } from '@/components/settings/settings-sections';
import { useSignOutWarning } from '@/hooks/use-sign-out-warning';

export default function AgentMoreScreen(): ReactNode {
  const signOutWarning = useSignOutWarning();
  return (
    <Screen overline="Tools and settings" title="More" navigation="none" size="wide">
      <Columns
        start={
          <>
            <ProfileCard />
            <LinkSection title="Your work" links={WORK_LINKS} />
          </>
        }
        end={<SettingsSections signOutWarning={signOutWarning} />}
      />
    </Screen>
  );
}
