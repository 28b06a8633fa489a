import { amountSchema, contributionTypeSchema, instantSchema } from '@rumbu/contract';
import { agentContributionOutcomeSchema } from '@rumbu/contract/api/agent-contributions';
import { documentKindSchema } from '@rumbu/contract/api/documents';
import { paymentChannelSchema } from '@rumbu/contract/api/system';
import * as z from 'zod';

// Version 1 of the stored format. It holds no business rule, so a changed limit cannot make a
// stored item unreadable.

const localDocumentSchema = z.object({
  id: z.string(),
  kind: documentKindSchema,
  fileName: z.string(),
  totalBytes: z.number(),
  sha256: z.string(),
});

/** The registration form's fields, as typed. */
const registrationValuesSchema = z.object({
  fullName: z.string().default(''),
  email: z.string().default(''),
  phone: z.string().default(''),
  dateOfBirth: z.string().default(''),
  nationalId: z.string().default(''),
  idPhoto: localDocumentSchema.nullable().default(null),
  selfie: localDocumentSchema.nullable().default(null),
  bankCode: z.string().default(''),
  accountNumber: z.string().default(''),
  accountName: z.string().default(''),
  pfaId: z.string().default(''),
  hasConsented: z.boolean().default(false),
});
export type RegistrationValues = z.output<typeof registrationValuesSchema>;
export const EMPTY_REGISTRATION = registrationValuesSchema.parse({});

const deliverySchema = z.object({
  sequenceNumber: z.number(),
  /** `sending` is not stored: after a restart, such an item is simply queued. */
  state: z.enum(['draft', 'queued', 'sent', 'failed']),
  idempotencyKey: z.string(),
  /** True once a request with `idempotencyKey` may have reached the server. */
  isKeyUsed: z.boolean(),
  serverErrorCount: z.number(),
  lastError: z.string().nullable(),
  fieldErrors: z.record(z.string(), z.string()),
  createdAt: instantSchema,
  sentAt: instantSchema.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

const contributionItemSchema = deliverySchema.extend({
  kind: z.literal('contribution'),
  /** The payment reference. */
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  memberNumber: z.string().nullable(),
  type: contributionTypeSchema,
  amount: amountSchema,
  channel: paymentChannelSchema,
  outcome: agentContributionOutcomeSchema.nullable(),
});
export type ContributionItem = z.infer<typeof contributionItemSchema>;

const registrationItemSchema = deliverySchema.extend({
  kind: z.literal('registration'),
  /** The id that the member will have. */
  id: z.string(),
  values: registrationValuesSchema,
});
export type RegistrationItem = z.infer<typeof registrationItemSchema>;

export const queueItemSchema = z.discriminatedUnion('kind', [
  contributionItemSchema,
  registrationItemSchema,
]);
export type QueueItem = z.infer<typeof queueItemSchema>;

export const NO_ERROR = { serverErrorCount: 0, lastError: null, fieldErrors: {} };

export function compareBySequence(first: QueueItem, second: QueueItem): number {
  return first.sequenceNumber - second.sequenceNumber;
}

export function listContributionsOf(
  items: readonly QueueItem[],
  memberId: string,
): ContributionItem[] {
  return items
    .filter((item) => item.kind === 'contribution')
    .filter((item) => item.memberId === memberId);
}

export function countItemsByState(items: readonly QueueItem[]): Record<QueueItem['state'], number> {
  const counts = { draft: 0, queued: 0, sent: 0, failed: 0 };
  for (const item of items) counts[item.state] += 1;
  return counts;
}
