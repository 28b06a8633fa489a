import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { ProfileDetails } from '@/components/settings/profile-details';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { profileQuery } from '@/services/profile';

export default function ProfileScreen(): ReactNode {
  const query = useScreenQuery(profileQuery);
  return (
    <Screen overline="Your details" title="Profile" onRefresh={query.refetch}>
      <QueryView query={query}>{(profile) => <ProfileDetails profile={profile} />}</QueryView>
    </Screen>
  );
}
