import { formatNaira } from '@rumbu/contract';
import { formatCardReference } from '@rumbu/contract/api/payments';
import { addHours } from 'date-fns';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import type { GatewayPayment } from '../gateway/gateway';
import { createId } from '../ids';
import { POST_CREDIT_CTES } from '../ledger/credits';
import { createTransactionReference } from '../ledger/reference';
import { saveCard } from './cards';
import { PAYMENT_COLUMNS } from './records';
import type { PaymentRecord } from './tables';

interface CreditParameters {
  paymentId: string;
  accountId: string;
  transactionId: string;
  reference: string;
  gatewayStatus: string;
  cardReference: string;
  savedCardId: string | null;
  notificationBody: string;
  clearsAt: Date;
  now: Date;
}

const creditPaymentOnce = definePreparedStatement<CreditParameters, PaymentRecord>(
  'credit_payment',
  `with open_account as materialized (
     select id from accounts where id = $accountId and closed_at is null for no key update
   ),
   credited_payment as (
     update payments
     set status = 'succeeded', transaction_id = $transactionId, gateway_status = $gatewayStatus,
       card_reference = $cardReference, saved_card_id = $savedCardId, next_check_at = $clearsAt,
       failure_reason = null, failed_at = null, hold_reason = null, payment_url = null
     where id = $paymentId and transaction_id is null and exists (select from open_account)
     returning ${PAYMENT_COLUMNS}
   ),
   credit_input as (
     select
       transaction_id as id, $reference::text as reference, account_id, type as kind,
       type as contribution_type, amount, fee, card_reference as source_reference,
       null::uuid as recorded_by_agent_id, $clearsAt::timestamptz as clears_at,
       $now::timestamptz as created_at
     from credited_payment
   ),
   ${POST_CREDIT_CTES},
   notification as (
     insert into notifications (user_id, title, body, subject, subject_id, created_at)
     select user_id, 'Payment received', $notificationBody, 'transaction', transaction_id, $now
     from credited_payment
   )
   select * from credited_payment`,
);

async function saveConsentedCard(
  dependencies: Dependencies,
  { userId, savesCard }: PaymentRecord,
  { card }: GatewayPayment,
): Promise<string | null> {
  if (!savesCard || !card?.token) return null;
  // A failed payment can succeed late, after its member has left.
  const { status } = await dependencies.db
    .selectFrom('users')
    .select('status')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (status === 'closed') return null;
  const { brand, last4, token } = card;
  return saveCard(dependencies, { userId, brand, last4, providerToken: token });
}

/**
 * Marks the payment as succeeded, posts its credit and notifies the member, in one statement.
 * Returns undefined, having posted nothing, when it is already credited or its account is closed.
 */
export async function creditPayment(
  dependencies: Dependencies,
  payment: PaymentRecord,
  gatewayPayment: GatewayPayment,
): Promise<PaymentRecord | undefined> {
  const { db, clock, settings } = dependencies;
  const { card, rawStatus } = gatewayPayment;
  const cardReference = payment.cardReference ?? (card ? formatCardReference(card) : 'Card');
  const reference = createTransactionReference();
  const now = clock.now();
  const [creditedPayment] = await creditPaymentOnce(db, {
    paymentId: payment.id,
    accountId: payment.accountId,
    transactionId: createId(),
    reference,
    gatewayStatus: rawStatus,
    cardReference,
    savedCardId: await saveConsentedCard(dependencies, payment, gatewayPayment),
    notificationBody:
      `Your contribution of ${formatNaira(payment.amount)} has been added. ${cardReference} was ` +
      `charged ${formatNaira(payment.total)}, including the fee. Reference ${reference}.`,
    clearsAt: addHours(now, settings.policy.cardClearingDays * 24),
    now,
  });
  return creditedPayment;
}
