import { markNotificationsRead } from '../../server/src/notifications/inbox';
import { payAndSaveCard, payByCard } from '../factories/payments';
import { createMember, type SampleMember } from '../factories/users';
import type { Sample, SeedContext } from '../seed';
import { TEST_CARDS } from '../stand-ins/gateway/cards';

const SAVER = { email: 'ada@example.com', fullName: 'Ada Okafor' };
const RECENT_PAYER = { email: 'history@example.com', fullName: 'Tunde Bakare' };
const HISTORY_MONTHS = 24;
const UNREAD_NOTIFICATION_DAYS = 25;
const DAYS_PER_MONTH = 30.4;

/** Monthly contributions that rise every half year, and a voluntary one every four months. */
function addSaverSteps({ stack, pfaIds: [pfaId], addStep }: SeedContext): void {
  let member: SampleMember;
  let cardId: string;
  const getDaysAgo = (monthIndex: number): number =>
    Math.round((HISTORY_MONTHS - monthIndex) * DAYS_PER_MONTH) + 2;

  addStep(getDaysAgo(0), async () => {
    member = await createMember(stack.dependencies, { ...SAVER, pfaId });
    cardId = await payAndSaveCard(stack, member, { amount: '20000' });
  });
  for (let monthIndex = 1; monthIndex <= HISTORY_MONTHS; monthIndex++) {
    const amount = String(20_000 + Math.floor(monthIndex / 6) * 5000);
    addStep(getDaysAgo(monthIndex), () => payByCard(stack, member, { amount, cardId }));
    if (monthIndex % 4 !== 0) continue;
    addStep(getDaysAgo(monthIndex) + 16, () =>
      payByCard(stack, member, { amount: '50000', type: 'voluntary', cardId }),
    );
  }
  addStep(UNREAD_NOTIFICATION_DAYS, () => markNotificationsRead(stack.dependencies.db, member.id));
}

async function createRecentPayer({ stack, pfaIds: [pfaId] }: SeedContext): Promise<void> {
  const member = await createMember(stack.dependencies, { ...RECENT_PAYER, pfaId });
  await payByCard(stack, member, { amount: '10000' });
  await payByCard(stack, member, { amount: '2500', type: 'voluntary' });
  await payByCard(stack, member, { amount: '9000', cardNumber: TEST_CARDS.declined });
  await payByCard(stack, member, { amount: '5000' });
}

export const sample: Sample = {
  logins: [
    { email: SAVER.email, description: 'Contributor with two years of history and a saved card' },
    {
      email: RECENT_PAYER.email,
      description: 'Three successful contributions and a failed one (checks 4 and 5)',
    },
  ],
  addSteps(context) {
    addSaverSteps(context);
    context.addStep(1, () => createRecentPayer(context));
  },
};
