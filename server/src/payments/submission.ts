import type { Dependencies } from '../dependencies';
import { GatewayUnavailableError, type GatewayPayment } from '../gateway/gateway';
import type { ChargeableCard } from './cards';
import { getReturnUrl } from './gateway-routes';
import { getPayment } from './records';
import { applyGatewayPayment, HOSTED_PAGE_EXPIRY_SECONDS } from './settlement';
import type { PaymentRecord } from './tables';
import { failPayment } from './transitions';

function sendToGateway(
  { gateway, settings }: Dependencies,
  { gatewayReference, userId, total, savesCard }: PaymentRecord,
  card: ChargeableCard | null,
): Promise<GatewayPayment | null> {
  const charge = { reference: gatewayReference, customerId: userId, total };
  if (card) return gateway.chargeSavedCard(charge, card.providerToken);
  return gateway.createHostedPayment({
    ...charge,
    savesCard,
    returnUrl: getReturnUrl(settings),
    expirySeconds: HOSTED_PAGE_EXPIRY_SECONDS,
  });
}

/**
 * Charges `card`, or opens the hosted page when it is null. Safe to repeat. A charge that gets no
 * reply stays `processing` until a webhook or a lookup gives its outcome.
 */
export async function submitPayment(
  dependencies: Dependencies,
  payment: PaymentRecord,
  card: ChargeableCard | null,
): Promise<PaymentRecord> {
  let gatewayPayment: GatewayPayment | null = null;
  try {
    gatewayPayment = await sendToGateway(dependencies, payment, card);
  } catch (error) {
    if (!(error instanceof GatewayUnavailableError)) throw error;
    // A hosted page whose URL never arrived cannot be paid, so only a card's outcome is unknown.
    if (card) return getPayment(dependencies.db, payment.id);
  }
  if (!gatewayPayment) return failPayment(dependencies, payment, 'unavailable');
  return applyGatewayPayment(dependencies, payment, gatewayPayment);
}
