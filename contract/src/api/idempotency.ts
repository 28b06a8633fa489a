import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idSchema } from '../schemas';

const KEY_MESSAGE = 'This request needs an Idempotency-Key header of 8 to 100 letters and digits.';
export const idempotencyKeySchema = z.string(KEY_MESSAGE).regex(/^[\w-]{8,100}$/, KEY_MESSAGE);

export const voidResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('voided') }),
  z.object({ outcome: z.literal('completed'), recordId: idSchema }),
]);
export type VoidResult = z.infer<typeof voidResultSchema>;

export const idempotencyApi = {
  voidKey: defineEndpoint({
    method: 'POST',
    path: '/idempotency-keys/:key/void',
    summary: 'Stop a key from ever taking effect, or learn that it already has',
    access: ['member', 'agent'],
    params: z.object({ key: idempotencyKeySchema }),
    response: voidResultSchema,
  }),
};
