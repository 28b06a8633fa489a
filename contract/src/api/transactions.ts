import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  amountSchema,
  contributionTypeSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  priceSchema,
  searchInputSchema,
  transactionKindSchema,
  unitsSchema,
  type TransactionKind,
} from '../schemas';

export const TRANSACTION_KIND_LABELS: Record<TransactionKind, string> = {
  self: 'Self contribution',
  voluntary: 'Voluntary contribution',
  agentRecorded: 'Contribution recorded by agent',
  withdrawal: 'Withdrawal',
  transferIn: 'Transfer in',
  transferOut: 'Transfer out',
  reward: 'Referral reward',
  reversal: 'Reversal',
};

/** A posted transaction. A pending or failed payment never becomes one. */
export const transactionSchema = z.object({
  id: idSchema,
  reference: z.string(),
  kind: transactionKindSchema,
  direction: z.enum(['in', 'out']),
  contributionType: contributionTypeSchema.nullable(),
  amount: amountSchema,
  /** The part of `amount` that reversals have undone. Null when there is none. */
  reversedAmount: amountSchema.nullable(),
  /** The card, the agent's reference, the employer, the bank or the other PFA. */
  sourceReference: z.string().nullable(),
  createdAt: instantSchema,
});
export type Transaction = z.infer<typeof transactionSchema>;

export const receiptSchema = transactionSchema.extend({
  fee: amountSchema,
  /** `units` and `price` include any later price correction. */
  units: unitsSchema,
  price: priceSchema,
  pfaName: z.string(),
  memberName: z.string(),
  memberNumber: z.string().nullable(),
  childName: z.string().nullable(),
  agentName: z.string().nullable(),
  reversalReason: z.string().nullable(),
  /** False for a contribution that has not cleared. */
  isCleared: z.boolean(),
  clearsAt: instantSchema.nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const transactionFilterSchema = z.enum(
  [
    'contributions',
    'all',
    'self',
    'voluntary',
    'agentRecorded',
    'withdrawal',
    'transfer',
    'reward',
    'reversal',
  ],
  'Choose a transaction type from the list.',
);
export type TransactionFilter = z.infer<typeof transactionFilterSchema>;

export const transactionQuerySchema = pageQuerySchema.extend({
  filter: transactionFilterSchema.default('contributions'),
  search: searchInputSchema.optional(),
});
export type TransactionQuery = z.output<typeof transactionQuerySchema>;

/** An agent's record is titled by its type, like any other contribution. */
export function getTransactionTitle(
  transaction: Pick<Transaction, 'kind' | 'contributionType'>,
): string {
  return TRANSACTION_KIND_LABELS[transaction.contributionType ?? transaction.kind];
}

/** The amount, negative for money that left the account. */
export function getSignedAmount(transaction: Pick<Transaction, 'direction' | 'amount'>): string {
  return transaction.direction === 'in' ? transaction.amount : `-${transaction.amount}`;
}

export const transactionsApi = {
  listTransactions: defineEndpoint({
    method: 'GET',
    path: '/transactions',
    summary: "List the transactions of the member's own account or a child's, newest first",
    access: ['member'],
    query: transactionQuerySchema.extend({ accountId: idSchema.optional() }),
    response: createPageSchema(transactionSchema),
  }),
  getReceipt: defineEndpoint({
    method: 'GET',
    path: '/transactions/:transactionId',
    summary: "Get a transaction's receipt",
    access: ['member'],
    params: z.object({ transactionId: idSchema }),
    response: receiptSchema,
  }),
};
