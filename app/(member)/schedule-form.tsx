import { frequencySchema, type Schedule } from '@rumbu/contract/api/schedules';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryFallback } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { FundingGate, type FundingOptions } from '@/components/payments/funding-gate';
import { ScheduleForm } from '@/components/schedules/schedule-form';
import type { ScheduleFormValues } from '@/hooks/use-schedule-form';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { schedulesQuery } from '@/services/schedules';
import { normalizeAmountText } from '@/utils/amount-text';

type Params = Partial<Record<'scheduleId' | 'accountId' | 'amount' | 'frequency', string>>;

function toFormValues(schedule: Schedule): ScheduleFormValues {
  const { accountId, type, amount, frequency, startDate, cardId } = schedule;
  return { accountId, type, amount: normalizeAmountText(amount), frequency, startDate, cardId };
}

function createFormValues(
  params: Params,
  options: FundingOptions,
  today: string,
): ScheduleFormValues {
  return {
    accountId: params.accountId ?? options.ownAccountId,
    type: 'self',
    amount: normalizeAmountText(params.amount ?? ''),
    frequency: frequencySchema.catch('monthly').parse(params.frequency),
    startDate: today,
    cardId: options.cards[0]?.id ?? null,
  };
}

export default function ScheduleFormScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const query = useScreenQuery(schedulesQuery);
  const header = {
    overline: 'Schedules',
    title: params.scheduleId ? 'Edit schedule' : 'New schedule',
  };
  if (!query.data) {
    return (
      <Screen {...header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { schedules, today } = query.data;
  const schedule = schedules.find(({ id }) => id === params.scheduleId);
  if (params.scheduleId && !schedule) return <Redirect href="/schedules" />;
  return (
    <FundingGate {...header}>
      {(options) => (
        <ScheduleForm
          {...options}
          header={header}
          today={today}
          schedule={schedule}
          initialValues={
            schedule ? toFormValues(schedule) : createFormValues(params, options, today)
          }
        />
      )}
    </FundingGate>
  );
}
