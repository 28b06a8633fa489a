import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChildOverview } from '@/components/children/child-overview';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createChildQuery } from '@/services/children';
import { getScanPollInterval } from '@/services/documents';

export default function ChildScreen(): ReactNode {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const query = useScreenQuery({
    ...createChildQuery(childId),
    staleTime: 0,
    refetchInterval: ({ state }) => getScanPollInterval(state.data?.documents ?? []),
  });
  return (
    <Screen
      overline="Child's pension"
      title={query.data?.fullName ?? 'Child'}
      size="wide"
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(child) => <ChildOverview child={child} />}</QueryView>
    </Screen>
  );
}
