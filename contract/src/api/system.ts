import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { amountSchema } from '../schemas';

export const paymentChannelSchema = z.enum(
  ['bankTransfer', 'pos', 'ussd', 'cash'],
  'Choose how the member paid.',
);
export type PaymentChannel = z.infer<typeof paymentChannelSchema>;

/** The operator's settings that clients display or apply. */
export const policySchema = z.object({
  timeZone: z.string(),
  cardClearingDays: z.number(),
  securityHoldHours: z.number(),
  pensionAge: z.number(),
  earlyWithdrawalPercent: z.number(),
  firstWithdrawalAfterMonths: z.number(),
  withdrawalIntervalMonths: z.number(),
  transferIntervalDays: z.number(),
  referralThreshold: amountSchema,
  referralReward: amountSchema,
  contributionCommission: amountSchema,
  enrolmentCommission: amountSchema,
  agentChannels: z.array(paymentChannelSchema),
  collectionAccount: z.object({ bankName: z.string(), number: z.string(), name: z.string() }),
  support: z.object({ email: z.string(), phone: z.string(), privacyNoticeUrl: z.string() }),
});
export type Policy = z.infer<typeof policySchema>;

const statusSchema = z.object({ status: z.literal('ok') });

export const systemApi = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Report that the process is running',
    access: 'public',
    response: statusSchema,
  }),
  getReadiness: defineEndpoint({
    method: 'GET',
    path: '/ready',
    summary: 'Report that the process can reach its database',
    access: 'public',
    response: statusSchema,
  }),
  getPolicy: defineEndpoint({
    method: 'GET',
    path: '/app/policy',
    summary: "Get the operator's settings that clients apply",
    access: 'public',
    response: policySchema,
  }),
  getVersion: defineEndpoint({
    method: 'GET',
    path: '/app/version',
    summary: 'Get the minimum and latest app versions',
    access: 'public',
    response: z.object({
      minimum: z.string(),
      latest: z.string(),
      androidStoreUrl: z.string().nullable(),
      iosStoreUrl: z.string().nullable(),
    }),
  }),
};
