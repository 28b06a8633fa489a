import { quoteContribution } from '@rumbu/contract';
import { formatCardReference } from '@rumbu/contract/api/payments';
import { addMinutes } from 'date-fns';
import type { Database } from '../database/connection';
import { definePreparedStatement } from '../database/prepared';
import type { TransactionScope } from '../dependencies';
import { NotFoundError } from '../errors';
import { IS_PAYMENT_PENDING } from './pending';
import type { CardTable, PaymentRecord } from './tables';

const MAX_LISTED_PAYMENTS = 10;

/** Prepared statements name their columns: with `*`, a migration that adds one would break them. */
export const PAYMENT_COLUMNS = `
  id, user_id, account_id, type, amount, fee, total, status, failure_reason, hold_reason, card_id,
  saves_card, saved_card_id, card_reference, gateway_reference, gateway_status, payment_url,
  transaction_id, schedule_id, schedule_run_date, is_retry, failed_at, next_check_at, created_at`;

type PaymentDetails = Pick<PaymentRecord, 'id' | 'userId' | 'accountId' | 'type' | 'amount'> &
  Partial<Pick<PaymentRecord, 'savesCard' | 'scheduleId' | 'scheduleRunDate' | 'isRetry'>>;

const insertPaymentRow = definePreparedStatement<Partial<PaymentRecord>, PaymentRecord>(
  'insert_payment',
  `insert into payments (
     id, user_id, account_id, type, amount, fee, card_id, saves_card, card_reference,
     gateway_reference, schedule_id, schedule_run_date, is_retry, next_check_at, created_at
   ) values (
     $id, $userId, $accountId, $type, $amount, $fee, $cardId, $savesCard, $cardReference,
     $gatewayReference, $scheduleId, $scheduleRunDate, $isRetry, $nextCheckAt, $createdAt
   ) returning ${PAYMENT_COLUMNS}`,
);

/** Stores a payment before the gateway hears of it. A null `card` means the hosted page. */
export async function insertPayment(
  { db, clock, gateway }: TransactionScope,
  details: PaymentDetails,
  card: Pick<CardTable, 'id' | 'brand' | 'last4'> | null,
): Promise<PaymentRecord> {
  const createdAt = clock.now();
  const [payment] = await insertPaymentRow(db, {
    savesCard: false,
    isRetry: false,
    ...details,
    fee: quoteContribution(details.amount).fee,
    cardId: card?.id ?? null,
    cardReference: card && formatCardReference(card),
    gatewayReference: gateway.createReference(details.id),
    nextCheckAt: addMinutes(createdAt, 1),
    createdAt,
  });
  if (!payment) throw new Error('insert_payment returned no row');
  return payment;
}

export function getPayment(db: Database, paymentId: string): Promise<PaymentRecord> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('payment'));
}

export async function getOwnedPayment(
  db: Database,
  memberId: string,
  paymentId: string,
): Promise<PaymentRecord> {
  const payment = await getPayment(db, paymentId);
  if (payment.userId !== memberId) throw new NotFoundError('payment');
  return payment;
}

export function findPaymentByReference(
  db: Database,
  gatewayReference: string,
): Promise<PaymentRecord | undefined> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('gatewayReference', '=', gatewayReference)
    .executeTakeFirst();
}

export function listPendingPayments(db: Database, memberId: string): Promise<PaymentRecord[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('userId', '=', memberId)
    .where(IS_PAYMENT_PENDING)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_PAYMENTS)
    .execute();
}

/** Whether a payment into the account has no outcome yet. Lock the account first. */
export async function hasPendingPayment(db: Database, accountId: string): Promise<boolean> {
  const payment = await db
    .selectFrom('payments')
    .select('id')
    .where('accountId', '=', accountId)
    .where(IS_PAYMENT_PENDING)
    .limit(1)
    .executeTakeFirst();
  return payment !== undefined;
}
