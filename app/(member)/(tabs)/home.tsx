import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { HomeContent } from '@/components/home/home-content';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { homeQuery } from '@/services/home';

export default function HomeScreen(): ReactNode {
  const query = useScreenQuery(homeQuery);
  return (
    <Screen title="Home" navigation="none" size="wide" onRefresh={query.refetch}>
      <QueryView query={query}>{(home) => <HomeContent home={home} />}</QueryView>
    </Screen>
  );
}
