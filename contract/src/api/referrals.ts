import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  amountSchema,
  createPageSchema,
  createParsedTextSchema,
  emailInputSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../schemas';

export const MAX_INVITATIONS_PER_DAY = 10;

/** A code in any case, with or without spaces and dashes. Empty text means no code. */
export const referralCodeInputSchema = createParsedTextSchema((text) => {
  const code = text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
  return /^([A-Z\d]{8})?$/.test(code) ? code : null;
}, 'A referral code has 8 letters and digits. Check it, or leave it empty.');

export const invitationSchema = z.object({ email: emailInputSchema });

export const referralSchema = z.object({
  id: idSchema,
  maskedEmail: z.string(),
  state: z.enum(['invited', 'joined', 'rewarded']),
  /** Net of reversals. Null until the referral is rewarded. */
  reward: amountSchema.nullable(),
  createdAt: instantSchema,
});
export type Referral = z.infer<typeof referralSchema>;

export const referralSummarySchema = z.object({
  code: z.string(),
  joinedCount: z.number(),
  totalEarned: amountSchema,
  /** Null while rewards are turned off. */
  offer: z.object({ reward: amountSchema, threshold: amountSchema }).nullable(),
  storeUrls: z.array(z.string()),
});
export type ReferralSummary = z.infer<typeof referralSummarySchema>;

const access = ['member'] as const;

export const referralsApi = {
  listReferrals: defineEndpoint({
    method: 'GET',
    path: '/referrals',
    summary: "List referrals, newest first, with the member's code and rewards",
    access,
    query: pageQuerySchema,
    response: createPageSchema(referralSchema).extend({ summary: referralSummarySchema }),
  }),
  inviteFriend: defineEndpoint({
    method: 'POST',
    path: '/referrals/invitations',
    summary: 'Invite a friend by email. The reply does not say whether the email is registered',
    access,
    body: invitationSchema,
    response: emptySchema,
  }),
};
