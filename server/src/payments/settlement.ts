import { CURRENCY, Decimal } from '@rumbu/contract';
import { formatCardReference } from '@rumbu/contract/api/payments';
import { differenceInMilliseconds, differenceInSeconds } from 'date-fns';
import type { Dependencies } from '../dependencies';
import type { GatewayPayment } from '../gateway/gateway';
import { creditPayment } from './crediting';
import { getPayment } from './records';
import { reverseReturnedAmount } from './refunds';
import type { PaymentRecord } from './tables';
import { failPayment, updatePayment, type PaymentChanges } from './transitions';

export const HOSTED_PAGE_EXPIRY_SECONDS = 30 * 60;
/** How long after the request's timeout a charge may still appear at the gateway. */
const DELIVERY_MARGIN_MS = 45_000;
const PROCESSING_STATUS = { status: 'processing', failureReason: null, failedAt: null } as const;

function toGatewayDetails({ rawStatus, card }: GatewayPayment): PaymentChanges {
  return { gatewayStatus: rawStatus, ...(card && { cardReference: formatCardReference(card) }) };
}

async function applySuccess(
  dependencies: Dependencies,
  payment: PaymentRecord,
  gatewayPayment: GatewayPayment,
): Promise<PaymentRecord> {
  const { total, currency, returnedTotal } = gatewayPayment;
  const isExactAmount = total === payment.total && currency === CURRENCY;
  const credited = isExactAmount
    ? await creditPayment(dependencies, payment, gatewayPayment)
    : null;
  const current = credited ?? (await getPayment(dependencies.db, payment.id));
  if (current.status === 'succeeded') return current;

  // The card was charged and the pension cannot be credited: the payment is held until its refund.
  const details = toGatewayDetails(gatewayPayment);
  if (new Decimal(returnedTotal).greaterThanOrEqualTo(total)) {
    return failPayment(dependencies, current, 'refunded', details);
  }
  return updatePayment(dependencies, current, {
    ...details,
    ...PROCESSING_STATUS,
    holdReason: isExactAmount ? 'accountClosed' : 'amountMismatch',
  });
}

function applyState(
  dependencies: Dependencies,
  payment: PaymentRecord,
  gatewayPayment: GatewayPayment,
): Promise<PaymentRecord> {
  const details = toGatewayDetails(gatewayPayment);
  switch (gatewayPayment.state) {
    case 'succeeded':
      return applySuccess(dependencies, payment, gatewayPayment);
    case 'declined':
    case 'cancelled':
      return failPayment(dependencies, payment, gatewayPayment.state, details);
    case 'processing': {
      const status = payment.failureReason === 'closed' ? {} : PROCESSING_STATUS;
      return updatePayment(dependencies, payment, { ...details, ...status });
    }
    case 'awaitingCard': {
      const paymentUrl = payment.paymentUrl ?? gatewayPayment.paymentUrl;
      const isPayable = paymentUrl !== null && payment.status !== 'failed';
      const page: PaymentChanges = isPayable ? { status: 'awaitingCard', paymentUrl } : {};
      return updatePayment(dependencies, payment, { ...details, ...page });
    }
  }
}

/** Brings a payment in line with the gateway's view of it. Safe to repeat and to run concurrently. */
export async function applyGatewayPayment(
  dependencies: Dependencies,
  payment: PaymentRecord,
  gatewayPayment: GatewayPayment,
): Promise<PaymentRecord> {
  const current =
    payment.status === 'succeeded'
      ? payment
      : await applyState(dependencies, payment, gatewayPayment);
  await reverseReturnedAmount(dependencies, current, gatewayPayment);
  return current;
}

/** Looks the payment up at the gateway and applies the answer. */
export async function syncPayment(
  dependencies: Dependencies,
  payment: PaymentRecord,
): Promise<PaymentRecord> {
  const { gateway, clock, settings } = dependencies;
  const gatewayPayment = await gateway.findPayment(payment.gatewayReference);
  if (gatewayPayment) return applyGatewayPayment(dependencies, payment, gatewayPayment);
  if (payment.status === 'succeeded') return payment;

  const ageMs = differenceInMilliseconds(clock.now(), payment.createdAt);
  const mayBeInFlight = ageMs < settings.GATEWAY_TIMEOUT_MS + DELIVERY_MARGIN_MS;
  const wasAcknowledged = payment.status === 'processing' && payment.gatewayStatus !== null;
  if (mayBeInFlight || wasAcknowledged) return updatePayment(dependencies, payment, {});
  return failPayment(dependencies, payment, 'unavailable');
}

/** Closes the payment's hosted page. A payment that was submitted first keeps its outcome. */
export async function cancelPayment(
  dependencies: Dependencies,
  payment: PaymentRecord,
): Promise<PaymentRecord> {
  if (payment.status !== 'awaitingCard') return payment;
  await dependencies.gateway.cancelPayment(payment.gatewayReference);
  return syncPayment(dependencies, payment);
}

/** Like `syncPayment`, but first closes an expired hosted page, which the gateway leaves open. */
export function refreshPayment(
  dependencies: Dependencies,
  payment: PaymentRecord,
): Promise<PaymentRecord> {
  const ageSeconds = differenceInSeconds(dependencies.clock.now(), payment.createdAt);
  const isAbandoned = payment.status === 'awaitingCard' && ageSeconds >= HOSTED_PAGE_EXPIRY_SECONDS;
  return isAbandoned ? cancelPayment(dependencies, payment) : syncPayment(dependencies, payment);
}
