import * as z from 'zod';
import { closureBlockerSchema, closureRequestSchema, closureStateSchema } from '../api/closure';
import { defineEndpoint } from '../endpoint';
import {
  createPageSchema,
  emptySchema,
  idSchema,
  pageQuerySchema,
  reasonInputSchema,
} from '../schemas';

const queuedClosureSchema = closureRequestSchema.extend({
  member: z.object({ id: idSchema, fullName: z.string(), memberNumber: z.string().nullable() }),
  blockers: z.array(closureBlockerSchema),
});
export type QueuedClosure = z.infer<typeof queuedClosureSchema>;

const access = ['administrator'] as const;
const params = z.object({ requestId: idSchema });

export const staffClosuresApi = {
  listClosures: defineEndpoint({
    method: 'GET',
    path: '/staff/closures',
    summary: 'List requests to close an account: open ones oldest first, others newest first',
    access,
    query: pageQuerySchema.extend({ state: closureStateSchema.default('open') }),
    response: createPageSchema(queuedClosureSchema).extend({ openCount: z.number() }),
  }),
  closeAccount: defineEndpoint({
    method: 'POST',
    path: '/staff/closures/:requestId/close',
    summary: 'Close an emptied account that has nothing open, and keep its records',
    access,
    params,
    response: emptySchema,
  }),
  declineClosure: defineEndpoint({
    method: 'POST',
    path: '/staff/closures/:requestId/decline',
    summary: 'Decline a request to close an account',
    access,
    params,
    body: z.object({ reason: reasonInputSchema }),
    response: emptySchema,
  }),
};
