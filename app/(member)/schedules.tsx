import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { ScheduleList } from '@/components/schedules/schedule-list';
import { Button } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { schedulesQuery } from '@/services/schedules';

export default function SchedulesScreen(): ReactNode {
  const query = useScreenQuery(schedulesQuery);
  return (
    <Screen
      overline="Automatic saving"
      title="Schedules"
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            label="New schedule"
            icon="plus"
            size="large"
            onPress={() => router.push('/schedule-form')}
          />
        )
      }
    >
      <QueryView query={query}>{(data) => <ScheduleList {...data} />}</QueryView>
    </Screen>
  );
}
