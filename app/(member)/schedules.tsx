import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { ScheduleList } from '@/components/schedules/schedule-list';
import type { ButtonProps } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { schedulesQuery } from '@/services/schedules';

const NEW_SCHEDULE_ACTION: ButtonProps = {
  label: 'New schedule',
  icon: 'plus',
  onPress: () => router.push('/schedule-form'),
};

export default function SchedulesScreen(): ReactNode {
  const query = useScreenQuery(schedulesQuery);
  return (
    <Screen
      overline="Automatic saving"
      title="Schedules"
      onRefresh={query.refetch}
      size="wide"
      mainAction={query.data && NEW_SCHEDULE_ACTION}
    >
      <QueryView query={query}>{(data) => <ScheduleList {...data} />}</QueryView>
    </Screen>
  );
}
