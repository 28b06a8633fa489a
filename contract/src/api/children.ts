import * as z from 'zod';
import type { Tone } from '../design';
import { defineEndpoint } from '../endpoint';
import { readTypedMemberNumber } from '../rules/member-numbers';
import {
  createParsedTextSchema,
  dateInputSchema,
  dateSchema,
  emptySchema,
  fullNameInputSchema,
  idSchema,
  instantSchema,
} from '../schemas';
import { accountFiguresSchema } from './accounts';
import { documentSchema } from './documents';
import { pfaChoiceSchema } from './kyc';

export const childDetailsSchema = z.object({
  fullName: fullNameInputSchema,
  dateOfBirth: dateInputSchema,
});
export type ChildDetails = z.output<typeof childDetailsSchema>;

export const newChildSchema = childDetailsSchema.extend(pfaChoiceSchema.shape);
export type NewChild = z.output<typeof newChildSchema>;

export const handoverRequestSchema = z.object({
  memberNumber: createParsedTextSchema(
    readTypedMemberNumber,
    'Enter a member number, such as RM10000001.',
  ),
});

export const handoverSchema = z.object({
  id: idSchema,
  state: z.enum(['requested', 'completed', 'rejected']),
  rejectReason: z.string().nullable(),
  createdAt: instantSchema,
});
export type Handover = z.infer<typeof handoverSchema>;

const childStatusSchema = z.enum([
  'certificateNeeded',
  'certificateInScan',
  'active',
  'handoverDue',
  'handoverRequested',
  'handedOver',
]);
export type ChildStatus = z.infer<typeof childStatusSchema>;

export const CHILD_STATUS_LABELS: Record<ChildStatus, { label: string; tone: Tone }> = {
  certificateNeeded: { label: 'Certificate needed', tone: 'warning' },
  certificateInScan: { label: 'Checking certificate', tone: 'info' },
  active: { label: 'Active', tone: 'success' },
  handoverDue: { label: 'Ready to hand over', tone: 'warning' },
  handoverRequested: { label: 'Handover requested', tone: 'info' },
  handedOver: { label: 'Handed over', tone: 'neutral' },
};

export const childSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  dateOfBirth: dateSchema,
  age: z.number(),
  status: childStatusSchema,
  /** True until the account has a transaction or the child comes of age. */
  canEditDetails: z.boolean(),
  account: accountFiguresSchema,
  /** Newest first. */
  documents: z.array(documentSchema),
  latestHandover: handoverSchema.nullable(),
});
export type Child = z.infer<typeof childSchema>;

const access = ['member'] as const;
const params = z.object({ childId: idSchema });

export const childrenApi = {
  listChildren: defineEndpoint({
    method: 'GET',
    path: '/children',
    summary: "List the member's children with their accounts and documents",
    access,
    response: z.object({ children: z.array(childSchema) }),
  }),
  addChild: defineEndpoint({
    method: 'POST',
    path: '/children',
    summary: "Open a child's account. The same name and birth date again return the same child",
    access,
    body: newChildSchema,
    response: childSchema,
  }),
  getChild: defineEndpoint({
    method: 'GET',
    path: '/children/:childId',
    summary: 'Get one child',
    access,
    params,
    response: childSchema,
  }),
  updateChild: defineEndpoint({
    method: 'PUT',
    path: '/children/:childId',
    summary: "Correct a child's name or birth date before the first payment",
    access,
    params,
    body: childDetailsSchema,
    response: emptySchema,
  }),
  requestHandover: defineEndpoint({
    method: 'POST',
    path: '/children/:childId/handovers',
    summary: "Ask to move an adult child's pension to their own membership",
    access,
    params,
    body: handoverRequestSchema,
    response: emptySchema,
  }),
};
