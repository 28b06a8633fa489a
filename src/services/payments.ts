import { paymentsApi, type NewPayment, type Payment } from '@rumbu/contract/api/payments';
import type { EndpointQuery } from '@rumbu/contract/react/queries';
import type { UnresolvedRequest } from '@/offline/request-journal';
import { callApi, createQuery } from './api';

export const cardsQuery = createQuery(paymentsApi.listCards);
export const pendingPaymentsQuery = createQuery(paymentsApi.listPendingPayments);

export function createPaymentQuery(paymentId: string): EndpointQuery<Payment> {
  return createQuery(paymentsApi.getPayment, { params: { paymentId } });
}

export function createPayment(request: UnresolvedRequest<NewPayment>): Promise<Payment> {
  return callApi(paymentsApi.createPayment, request);
}

export function cancelPayment(paymentId: string): Promise<Payment> {
  return callApi(paymentsApi.cancelPayment, { params: { paymentId } });
}

export async function removeCard(cardId: string): Promise<void> {
  await callApi(paymentsApi.removeCard, { params: { cardId } });
}
