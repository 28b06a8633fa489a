import type { ReactNode } from 'react';
import { Columns } from '@/components/common/columns';
import { Screen } from '@/components/common/screen';
import { LinkSection } from '@/components/settings/link-section';
import { listAccountLinks, PENSION_LINKS, SAVING_LINKS } from '@/components/settings/member-links';
import { ProfileCard } from '@/components/settings/profile-card';
import { SettingsSections } from '@/components/settings/settings-sections';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { homeQuery } from '@/services/home';

export default function MoreScreen(): ReactNode {
  const { data: home } = useScreenQuery(homeQuery);
  return (
    <Screen overline="Your account" title="More" navigation="none" size="wide">
      <Columns
        start={
          <>
            <ProfileCard />
            <LinkSection title="Your pension" links={PENSION_LINKS} />
            <LinkSection title="Saving" links={SAVING_LINKS} />
          </>
        }
        end={
          <>
            <LinkSection title="Account" links={listAccountLinks(home)} />
            <SettingsSections />
          </>
        }
      />
    </Screen>
  );
}
