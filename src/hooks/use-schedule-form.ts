import { readTypedDate } from '@rumbu/contract';
import { newPaymentSchema, type Payment } from '@rumbu/contract/api/payments';
import {
  calculateNextRunDate,
  findStartDateError,
  scheduleInputSchema,
  type Schedule,
  type ScheduleInput,
} from '@rumbu/contract/api/schedules';
import { useSchemaForm, type SchemaForm } from '@rumbu/contract/react/use-schema-form';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type * as z from 'zod';
import { showNotice } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { saveSchedule } from '@/services/schedules';
import { useCloseScreen } from './use-close-screen';
import { usePaymentFlow, type PaymentFlow } from './use-payment-flow';

/** A null `cardId` is a new card, which is saved by paying one instalment with it. */
export type ScheduleFormValues = Omit<ScheduleInput, 'cardId'> & { cardId: string | null };

export interface ScheduleFormOptions {
  initialValues: ScheduleFormValues;
  today: string;
  /** The schedule that is being edited. */
  schedule?: Schedule;
}

interface ScheduleFormState {
  form: SchemaForm<ScheduleFormValues>;
  flow: PaymentFlow;
  /** The date of the next automatic charge. Null while the start date is invalid. */
  nextRunDate: string | null;
  finishPayment: (payment: Payment) => void;
}

function createFormSchema(today: string, schedule?: Schedule): z.ZodType<ScheduleFormValues> {
  return scheduleInputSchema.extend({
    cardId: newPaymentSchema.shape.cardId,
    startDate: scheduleInputSchema.shape.startDate.superRefine((startDate, context) => {
      const message = findStartDateError(startDate, today, schedule);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  });
}

export function useScheduleForm({
  initialValues,
  today,
  schedule,
}: ScheduleFormOptions): ScheduleFormState {
  const [scheduleId] = useState(() => schedule?.id ?? randomUUID());
  const [hasSentInstalment, setHasSentInstalment] = useState(false);
  const flow = usePaymentFlow();
  const closeScreen = useCloseScreen();
  const form = useSchemaForm({
    schema: createFormSchema(today, schedule),
    initialValues,
    async onSubmit({ cardId, ...input }) {
      if (cardId === null) {
        const { accountId, type, amount } = input;
        setHasSentInstalment(true);
        await flow.sendPayment({ accountId, type, amount, cardId, savesCard: true });
        return;
      }
      await saveSchedule(scheduleId, { ...input, cardId });
      await invalidateServerData();
      showNotice('Schedule saved');
      closeScreen();
    },
  });

  function findNextRunDate(prepaidRunDate?: string): string | null {
    const { frequency } = form.values;
    const startDate = readTypedDate(form.values.startDate);
    if (!startDate || findStartDateError(startDate, today, schedule)) return null;
    return calculateNextRunDate({ startDate, frequency, prepaidRunDate }, today, schedule);
  }

  const { cardId, prepaidRunDate } = form.values;
  // An instalment paid now replaces a retry that is waiting, or else the next run.
  const payableRunDate = schedule?.retryAt ? today : (findNextRunDate() ?? undefined);

  return {
    form,
    flow,
    nextRunDate: findNextRunDate(cardId === null ? payableRunDate : prepaidRunDate),
    finishPayment({ status, savedCardId }) {
      // The flow also resumes a request that Add Fund left unresolved, which is no instalment.
      if (hasSentInstalment && (status === 'succeeded' || status === 'processing')) {
        form.resetForm({ ...form.values, cardId: savedCardId, prepaidRunDate: payableRunDate });
      }
      flow.returnToForm();
    },
  };
}
