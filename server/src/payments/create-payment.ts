import type { NewPayment } from '@rumbu/contract/api/payments';
import { subHours } from 'date-fns';
import type { Dependencies, TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import { runIdempotently } from '../idempotency/service';
import { findSavedCard, getSavedCard, listCards, type ChargeableCard } from './cards';
import { assertAccountFundable } from './funding-rules';
import { getPayment, insertPayment } from './records';
import { submitPayment } from './submission';
import type { PaymentRecord } from './tables';

const MAX_SAVED_CARDS = 10;
/** Stops the hosted page from being used to test stolen cards. */
const MAX_UNPAID_PAGES_PER_HOUR = 15;

export interface StoredPayment {
  payment: PaymentRecord;
  card: ChargeableCard | null;
}

async function assertNewCardAllowed(
  { db, clock }: TransactionScope,
  memberId: string,
  savesCard: boolean,
): Promise<void> {
  const { unpaidCount } = await db
    .selectFrom('payments')
    .select(({ fn }) => fn.countAll<number>().as('unpaidCount'))
    .where('userId', '=', memberId)
    .where('status', '<>', 'succeeded')
    .where('cardId', 'is', null)
    .where('createdAt', '>', subHours(clock.now(), 1))
    .executeTakeFirstOrThrow();
  if (unpaidCount >= MAX_UNPAID_PAGES_PER_HOUR) {
    const message = 'Too many attempts with a new card. Please try again in an hour.';
    throw new RefusalError('too_many_card_attempts', message);
  }
  if (savesCard && (await listCards(db, memberId)).length >= MAX_SAVED_CARDS) {
    const message = `You can save up to ${MAX_SAVED_CARDS} cards. Remove one to save another.`;
    throw new RefusalError('too_many_cards', message);
  }
}

async function storePayment(
  scope: TransactionScope,
  id: string,
  userId: string,
  { cardId, ...details }: NewPayment,
): Promise<StoredPayment> {
  await assertAccountFundable(scope, userId, details.accountId);
  const card = cardId ? await getSavedCard(scope.db, userId, cardId) : null;
  const savesCard = details.savesCard && !card;
  if (!card) await assertNewCardAllowed(scope, userId, savesCard);
  return { card, payment: await insertPayment(scope, { ...details, id, userId, savesCard }, card) };
}

/** Answers a repeated request. A payment that the gateway never acknowledged is submitted again. */
async function replayPayment(
  dependencies: Dependencies,
  paymentId: string,
): Promise<PaymentRecord> {
  const payment = await getPayment(dependencies.db, paymentId);
  if (payment.status !== 'processing' || payment.gatewayStatus !== null) return payment;
  if (!payment.cardId) return submitPayment(dependencies, payment, null);
  const card = await findSavedCard(dependencies.db, payment.userId, payment.cardId);
  return card ? submitPayment(dependencies, payment, card) : payment;
}

export async function createPayment(
  dependencies: Dependencies,
  memberId: string,
  idempotencyKey: string,
  newPayment: NewPayment,
): Promise<PaymentRecord> {
  let stored: StoredPayment | undefined;
  const { recordId } = await runIdempotently(
    dependencies,
    { userId: memberId, key: idempotencyKey, operation: 'payment', body: newPayment },
    async (scope, paymentId) => {
      stored = await storePayment(scope, paymentId, memberId, newPayment);
    },
  );
  if (!stored) return replayPayment(dependencies, recordId);
  return submitPayment(dependencies, stored.payment, stored.card);
}
