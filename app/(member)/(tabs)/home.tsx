import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { GreetingScreen } from '@/components/home/greeting-screen';
import { HomeContent } from '@/components/home/home-content';
import { invalidateServerData } from '@/config/query-client';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { homeQuery } from '@/services/home';

const PENDING_POLL_INTERVAL_MS = 15_000;

export default function HomeScreen(): ReactNode {
  const query = useScreenQuery({
    ...homeQuery,
    refetchInterval: ({ state }) =>
      state.data?.pendingPaymentCount ? PENDING_POLL_INTERVAL_MS : false,
  });
  return (
    <GreetingScreen onRefresh={invalidateServerData}>
      <QueryView query={query}>{(home) => <HomeContent home={home} />}</QueryView>
    </GreetingScreen>
  );
}
