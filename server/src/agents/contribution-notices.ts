import { formatNaira } from '@rumbu/contract';
import type { NewNotification } from '../notifications/notify';
import type { AgentContribution } from './tables';

type Payment = Pick<AgentContribution, 'amount' | 'reference'>;
type Notice = Pick<NewNotification, 'title' | 'body'>;

export function describePayment({ amount, reference }: Payment): string {
  return `contribution of ${formatNaira(amount)} (reference ${reference})`;
}

export function buildCreditedNotice(payment: Payment): Notice {
  return {
    title: 'Contribution recorded by your agent',
    body: `Your ${describePayment(payment)} has been added to your pension. If that is not what you paid, contact us.`,
  };
}

export function buildHeldNotice(payment: Payment): Notice {
  return {
    title: 'We are checking a contribution',
    body: `Your previous agent recorded a ${describePayment(payment)}. We will tell you when we have checked it.`,
  };
}
