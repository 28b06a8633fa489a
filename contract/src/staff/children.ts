import * as z from 'zod';
import { childDetailsSchema, childSchema, handoverSchema } from '../api/children';
import { defineEndpoint } from '../endpoint';
import {
  createPageSchema,
  dateSchema,
  emptySchema,
  idSchema,
  kycStatusSchema,
  pageQuerySchema,
  reasonInputSchema,
} from '../schemas';

const partySchema = z.object({
  id: idSchema,
  fullName: z.string(),
  memberNumber: z.string().nullable(),
  dateOfBirth: dateSchema.nullable(),
  kycStatus: kycStatusSchema,
});

const queuedHandoverSchema = handoverSchema.extend({
  childName: z.string(),
  parentName: z.string(),
  recipientName: z.string(),
});
export type QueuedHandover = z.infer<typeof queuedHandoverSchema>;

const handoverReviewSchema = handoverSchema.extend({
  child: childSchema,
  parent: partySchema,
  recipient: partySchema,
});
export type HandoverReview = z.infer<typeof handoverReviewSchema>;

export const childCorrectionSchema = childDetailsSchema.extend({ reason: reasonInputSchema });
export type ChildCorrection = z.output<typeof childCorrectionSchema>;

const access = ['administrator'] as const;
const params = z.object({ handoverId: idSchema });

export const staffChildrenApi = {
  correctChild: defineEndpoint({
    method: 'PUT',
    path: '/staff/members/:memberId/children/:childId',
    summary: "Correct a child's name or birth date",
    access,
    params: z.object({ memberId: idSchema, childId: idSchema }),
    body: childCorrectionSchema,
    response: emptySchema,
  }),
  listHandovers: defineEndpoint({
    method: 'GET',
    path: '/staff/handovers',
    summary: 'List the requested handovers, oldest first',
    access,
    query: pageQuerySchema,
    response: createPageSchema(queuedHandoverSchema).extend({ waitingCount: z.number() }),
  }),
  getHandover: defineEndpoint({
    method: 'GET',
    path: '/staff/handovers/:handoverId',
    summary: 'Get a handover with the child, the parent and the receiving member',
    access,
    params,
    response: handoverReviewSchema,
  }),
  completeHandover: defineEndpoint({
    method: 'POST',
    path: '/staff/handovers/:handoverId/complete',
    summary: "Move the child's pension to the receiving member",
    access,
    params,
    response: emptySchema,
  }),
  rejectHandover: defineEndpoint({
    method: 'POST',
    path: '/staff/handovers/:handoverId/reject',
    summary: 'Reject a handover',
    access,
    params,
    body: z.object({ reason: reasonInputSchema }),
    response: emptySchema,
  }),
};
