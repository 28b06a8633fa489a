import {
  Decimal,
  formatCount,
  formatNaira,
  sumAmounts,
  toAmount,
  type ScheduleFrequency,
} from '@rumbu/contract';
import type { Schedule } from '@rumbu/contract/api/schedules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardGrid } from '@/components/common/card-grid';
import { Card, Figure, Icon, MessageView, Text } from '@/components/ui';
import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { ScheduleCard } from './schedule-card';

const RUNS_PER_YEAR: Record<ScheduleFrequency, number> = { weekly: 52, monthly: 12 };

export function ScheduleList({
  schedules,
  today,
}: {
  schedules: Schedule[];
  today: string;
}): ReactNode {
  const backgroundColor = usePalette().card;
  if (schedules.length === 0) {
    return (
      <MessageView
        icon="repeat"
        title="No schedules yet"
        message="Choose an amount and a day, and we will pay it in from your card every week or month."
      />
    );
  }
  const yearlyAmounts = schedules
    .filter(({ state }) => state === 'active')
    .map(({ amount, frequency }) => toAmount(Decimal.mul(amount, RUNS_PER_YEAR[frequency])));
  return (
    <>
      <Card tone="primary" style={styles.summary}>
        <View style={[styles.disc, { backgroundColor }]}>
          <Icon name="trending-up" tone="primary" size={24} />
        </View>
        <View style={styles.figures}>
          <Figure
            label="Scheduled over a year"
            value={formatNaira(sumAmounts(yearlyAmounts))}
            size="title"
            tone="primary"
          />
          <Text variant="caption" tone="muted">
            {formatCount(yearlyAmounts.length, 'active schedule')}
          </Text>
        </View>
      </Card>
      <CardGrid>
        {schedules.map((schedule) => (
          <ScheduleCard key={schedule.id} schedule={schedule} today={today} />
        ))}
      </CardGrid>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  disc: { padding: SPACE[4], borderRadius: CORNER.round },
  figures: { flex: 1 },
});
