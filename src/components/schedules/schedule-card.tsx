import { formatDate, formatDateTime, formatNaira } from '@rumbu/contract';
import { getAccountLabel } from '@rumbu/contract/api/accounts';
import { FREQUENCY_LABELS, type Schedule } from '@rumbu/contract/api/schedules';
import { TRANSACTION_KIND_LABELS } from '@rumbu/contract/api/transactions';
import { useMutation } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  IconButton,
  IconDisc,
  Inline,
  QuestionDialog,
  StatusLabel,
  Text,
} from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { SPACE } from '@/constants/tokens';
import { deleteSchedule, pauseSchedule, resumeSchedule } from '@/services/schedules';

interface ScheduleCardProps {
  schedule: Schedule;
  today: string;
}

function formatCountdown(date: string, today: string): string {
  const dayCount = differenceInCalendarDays(parseISO(date), parseISO(today));
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

function NextRunLine({ schedule, today }: ScheduleCardProps): ReactNode {
  const { state, pauseReason, retryAt, nextRunDate } = schedule;
  if (pauseReason) return <Banner tone="warning" message={pauseReason} />;
  if (state === 'paused') return <Text tone="muted">Nothing is charged until you resume.</Text>;
  if (retryAt) {
    const message = `The last payment failed. We will try once more on ${formatDateTime(retryAt)}.`;
    return <Banner tone="warning" message={message} />;
  }
  return (
    <Inline justify="space-between">
      <Text tone="muted">Next payment: {formatDate(nextRunDate)}</Text>
      <Text variant="label" tone="primary">
        {formatCountdown(nextRunDate, today)}
      </Text>
    </Inline>
  );
}

export function ScheduleCard({ schedule, today }: ScheduleCardProps): ReactNode {
  const { id: scheduleId, frequency } = schedule;
  const [isDeleting, setIsDeleting] = useState(false);
  const isActive = schedule.state === 'active';
  const description = `${formatNaira(schedule.amount)} ${frequency}`;
  const stateChange = useMutation({
    mutationFn: () => (isActive ? pauseSchedule(scheduleId) : resumeSchedule(scheduleId)),
    onSuccess: invalidateServerData,
  });
  return (
    <Card>
      <View style={styles.heading}>
        <IconDisc icon={isActive ? 'repeat' : 'pause'} tone={isActive ? 'primary' : 'neutral'} />
        <View style={styles.titles}>
          <Inline justify="space-between">
            <Text role="heading" variant="strong" style={styles.title}>
              {getAccountLabel(schedule)}
            </Text>
            <Text variant="section">{formatNaira(schedule.amount)}</Text>
          </Inline>
          <Text variant="caption" tone="muted">
            {schedule.cardReference}
          </Text>
        </View>
      </View>
      <Inline>
        <StatusLabel
          label={isActive ? 'Active' : 'Paused'}
          tone={isActive ? 'success' : 'warning'}
        />
        <StatusLabel label={FREQUENCY_LABELS[frequency]} tone="primary" />
        <StatusLabel label={TRANSACTION_KIND_LABELS[schedule.type]} />
      </Inline>
      <Divider />
      <NextRunLine schedule={schedule} today={today} />
      <ErrorBanner error={stateChange.error} onRetry={stateChange.mutate} />
      <Inline>
        {schedule.cardId !== null && (
          <Button
            label={isActive ? 'Pause' : 'Resume'}
            accessibleName={`${isActive ? 'Pause' : 'Resume'} ${description}`}
            icon={isActive ? 'pause' : 'play'}
            variant="grey"
            isBusy={stateChange.isPending}
            onPress={stateChange.mutate}
            style={styles.action}
          />
        )}
        <Button
          label="Edit"
          accessibleName={`Edit ${description}`}
          icon="edit-2"
          variant="grey"
          onPress={() => router.push({ pathname: '/schedule-form', params: { scheduleId } })}
          style={styles.action}
        />
        <IconButton
          icon="trash-2"
          tone="danger"
          label={`Delete ${description}`}
          onPress={() => setIsDeleting(true)}
        />
      </Inline>
      {isDeleting && (
        <QuestionDialog
          icon="trash-2"
          tone="danger"
          title="Delete this schedule?"
          message={`Saving ${description} will stop. Money already paid in stays in the pension.`}
          confirmLabel="Delete schedule"
          onConfirm={() => deleteSchedule(scheduleId).then(invalidateServerData)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE[3] },
  titles: { flex: 1 },
  title: { flexShrink: 1 },
  action: { flexGrow: 1 },
});
