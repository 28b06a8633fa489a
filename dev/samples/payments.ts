import { addCalendarDays } from '@rumbu/contract';
import { getToday } from '../../server/src/clock';
import { chargeDueSchedules } from '../../server/src/schedules/sweep';
import { createSchedule, payAndSaveCard, payByCard } from '../factories/payments';
import { createMember } from '../factories/users';
import type { Sample, SeedContext } from '../seed';
import { TEST_CARDS } from '../stand-ins/gateway/cards';

const FIRST_PAYER = { email: 'fund@example.com', fullName: 'Kemi Balogun' };
const SCHEDULED_SAVER = { email: 'schedules@example.com', fullName: 'Yusuf Abubakar' };
const STUCK_PAYER = { email: 'stuck@example.com', fullName: 'Efe Oghene' };
const SCHEDULE_HISTORY_DAYS = 45;

async function createScheduledSaver({ stack, pfaIds }: SeedContext): Promise<void> {
  const member = await createMember(stack.dependencies, { ...SCHEDULED_SAVER, pfaId: pfaIds[1] });
  const declinedCardId = await payAndSaveCard(stack, member, {
    cardNumber: TEST_CARDS.declinedOnceSaved,
  });
  const cardId = await payAndSaveCard(stack, member, { cardNumber: TEST_CARDS.mastercard });
  const startDate = addCalendarDays(getToday(stack.dependencies), 1);
  await createSchedule(stack, member, { cardId, startDate, amount: '25000' });
  await createSchedule(stack, member, { cardId, startDate, amount: '2000', frequency: 'weekly' });
  await createSchedule(stack, member, { cardId: declinedCardId, startDate, type: 'voluntary' });
}

async function createStuckPayer({ stack, pfaIds }: SeedContext): Promise<void> {
  const member = await createMember(stack.dependencies, { ...STUCK_PAYER, pfaId: pfaIds[2] });
  stack.gateway.faults.forcedStatus = 'processing';
  await payByCard(stack, member, { amount: '15000' });
  stack.gateway.resetFaults();
}

export const sample: Sample = {
  logins: [
    { ...FIRST_PAYER, description: 'Verified, with no money and no card yet (check 1)' },
    { ...SCHEDULED_SAVER, description: 'Two saved cards, two active schedules and a paused one' },
    { ...STUCK_PAYER, description: 'Has a payment stuck at the gateway' },
  ],
  addSteps(context) {
    const { stack, pfaIds, addStep } = context;
    addStep(3, () => createMember(stack.dependencies, { ...FIRST_PAYER, pfaId: pfaIds[0] }));
    addStep(1, () => createStuckPayer(context));
    addStep(SCHEDULE_HISTORY_DAYS, () => createScheduledSaver(context));
    for (let daysAgo = 0; daysAgo < SCHEDULE_HISTORY_DAYS; daysAgo++) {
      addStep(daysAgo, () => chargeDueSchedules(stack.dependencies));
    }
  },
};
