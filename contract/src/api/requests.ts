import * as z from 'zod';
import { dateSchema, instantSchema, ROLES } from '../schemas';

// What withdrawals and PFA transfers share: both are requests that the back office decides.

/** One reason why a member cannot withdraw, transfer or retire now. */
export const restrictionSchema = z.object({
  /** For programs; never shown to a user. */
  code: z.string(),
  title: z.string(),
  /** What the member can do about it. */
  advice: z.string(),
  /** The business date, or the instant, from which it no longer applies. Null when time alone does not end it. */
  endsAt: z.union([dateSchema, instantSchema]).nullable(),
  /** The screen on which the member can fix it. */
  remedy: z.enum(['kyc', 'bankAccount', 'addFund', 'transfers', 'support']).nullable(),
});
export type Restriction = z.infer<typeof restrictionSchema>;

export const stateChangeSchema = z.object({
  actorRole: z.enum(ROLES),
  /** The reason for a rejection or for overruling one. */
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type StateChange<State extends string> = z.infer<typeof stateChangeSchema> & {
  state: State;
};
