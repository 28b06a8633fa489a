import * as z from 'zod';
import type { Tone } from '../design';
import { defineEndpoint } from '../endpoint';
import { Decimal, formatNaira } from '../rules/money';
import {
  amountInputSchema,
  amountSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../schemas';
import { pinSchema } from './auth';
import { restrictionSchema, stateChangeSchema } from './requests';

const MIN_WITHDRAWAL = '500.00';

/** The error code for a request without a PIN whose idempotency key the server has not seen. */
export const PIN_REQUIRED_CODE = 'pin_required';

export const withdrawalStateSchema = z.enum(['submitted', 'processing', 'paid', 'rejected']);
export type WithdrawalState = z.infer<typeof withdrawalStateSchema>;

export const WITHDRAWAL_STATUSES: Record<WithdrawalState, { label: string; tone: Tone }> = {
  submitted: { label: 'Submitted', tone: 'info' },
  processing: { label: 'Processing', tone: 'primary' },
  paid: { label: 'Paid', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

/** Why `amount` cannot be withdrawn out of `withdrawableBalance`, or null when it can. */
export function getWithdrawalAmountError(
  amount: string,
  withdrawableBalance: string,
): string | null {
  const requested = new Decimal(amount);
  if (requested.greaterThan(withdrawableBalance)) {
    return `The most you can withdraw is ${formatNaira(withdrawableBalance)}.`;
  }
  if (requested.greaterThanOrEqualTo(MIN_WITHDRAWAL) || requested.equals(withdrawableBalance)) {
    return null;
  }
  return new Decimal(withdrawableBalance).lessThan(MIN_WITHDRAWAL)
    ? `Only ${formatNaira(withdrawableBalance)} is left, so please withdraw all of it.`
    : `The smallest withdrawal is ${formatNaira(MIN_WITHDRAWAL)}.`;
}

export const payoutAccountSchema = z.object({
  bankName: z.string(),
  accountName: z.string(),
  lastDigits: z.string(),
});
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

export function formatPayoutAccount({ bankName, lastDigits }: PayoutAccount): string {
  return `${bankName} •••• ${lastDigits}`;
}

export const withdrawalEligibilitySchema = z.object({
  isEligible: z.boolean(),
  restrictions: z.array(restrictionSchema),
  isPensioner: z.boolean(),
  canDeclareRetirement: z.boolean(),
  /** The limit on the amount. It can be above zero while a restriction applies. */
  withdrawableBalance: amountSchema,
  totalValue: amountSchema,
  clearedValue: amountSchema,
  clearedContributions: amountSchema,
  unclearedAmount: amountSchema,
  withdrawn: amountSchema,
  earlyWithdrawalPercent: z.number(),
  withdrawalIntervalMonths: z.number(),
  /** Null until the member's bank account is verified. */
  payoutAccount: payoutAccountSchema.nullable(),
});
export type WithdrawalEligibility = z.infer<typeof withdrawalEligibilitySchema>;

export const withdrawalSchema = z.object({
  id: idSchema,
  reference: z.string(),
  amount: amountSchema,
  state: withdrawalStateSchema,
  payoutAccount: payoutAccountSchema,
  createdAt: instantSchema,
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

export const withdrawalDetailSchema = withdrawalSchema.extend({
  transactionId: idSchema,
  bankReference: z.string().nullable(),
  isRefusedByBank: z.boolean(),
  timeline: z.array(stateChangeSchema.extend({ state: withdrawalStateSchema })),
});
export type WithdrawalDetail = z.infer<typeof withdrawalDetailSchema>;

export const pensionerSummarySchema = withdrawalEligibilitySchema
  .pick({ withdrawableBalance: true, restrictions: true })
  .extend({ recentWithdrawals: z.array(withdrawalSchema) });
export type PensionerSummary = z.infer<typeof pensionerSummarySchema>;

export const retirementSchema = z.object({
  retiredAt: instantSchema.nullable(),
  /** Why the member cannot declare retirement now. */
  restrictions: z.array(restrictionSchema),
});
export type Retirement = z.infer<typeof retirementSchema>;

const access = ['member'] as const;

export const withdrawalsApi = {
  getEligibility: defineEndpoint({
    method: 'GET',
    path: '/withdrawals/eligibility',
    summary: 'Get the withdrawable balance and every restriction on withdrawing',
    access,
    response: withdrawalEligibilitySchema,
  }),
  submitWithdrawal: defineEndpoint({
    method: 'POST',
    path: '/withdrawals',
    summary: 'Withdraw to the verified bank account. Only a repeat of a stored key needs no PIN',
    access,
    idempotent: true,
    body: z.object({ amount: amountInputSchema, pin: pinSchema.optional() }),
    response: withdrawalDetailSchema,
  }),
  listWithdrawals: defineEndpoint({
    method: 'GET',
    path: '/withdrawals',
    summary: 'List withdrawals, newest first',
    access,
    query: pageQuerySchema,
    response: createPageSchema(withdrawalSchema),
  }),
  getWithdrawal: defineEndpoint({
    method: 'GET',
    path: '/withdrawals/:withdrawalId',
    summary: 'Get a withdrawal with its timeline',
    access,
    params: z.object({ withdrawalId: idSchema }),
    response: withdrawalDetailSchema,
  }),
  getRetirement: defineEndpoint({
    method: 'GET',
    path: '/retirement',
    summary: 'Get whether the member has declared retirement, or can',
    access,
    response: retirementSchema,
  }),
  declareRetirement: defineEndpoint({
    method: 'POST',
    path: '/retirement',
    summary: 'Declare retirement. A repeat changes nothing',
    access,
    response: retirementSchema,
  }),
};
