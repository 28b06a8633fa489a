import { notificationsApi } from '@rumbu/contract/api/notifications';
import { paymentsApi } from '@rumbu/contract/api/payments';
import { payAndSaveCard } from '../../dev/factories/payments';
import { createMember, type MemberOptions } from '../../dev/factories/users';
import { getAccount } from '../../server/src/ledger/accounts';
import type { TestStack } from './stack';

/** A new member, with readers of what the server and the gateway hold for them. */
export async function createPayer(stack: TestStack, options: MemberOptions = {}) {
  const member = await createMember(stack.dependencies, options);
  const callApi = stack.createClient(member);
  return {
    ...member,
    callApi,
    getBalance: async () => (await getAccount(stack.db, member.accountId)).balance,
    getPayment: (paymentId: string) => callApi(paymentsApi.getPayment, { params: { paymentId } }),
    listCards: async () => (await callApi(paymentsApi.listCards)).cards,
    listChargedTotals: () => stack.gateway.listCharges(member.id).map(({ total }) => total),
    async listNotificationTitles() {
      const { items } = await callApi(notificationsApi.listNotifications, { query: {} });
      return items.map(({ title }) => title);
    },
  };
}

/** A payer who saved a card by contributing 1,000, for which it was charged 1,015.00. */
export async function createPayerWithCard(stack: TestStack, cardNumber?: string) {
  const payer = await createPayer(stack);
  return { ...payer, cardId: await payAndSaveCard(stack, payer, { amount: '1000', cardNumber }) };
}

export function getGatewayReference(stack: TestStack, payment: { id: string }) {
  return stack.dependencies.gateway.createReference(payment.id);
}
