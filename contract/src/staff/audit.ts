import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  createOptionalTextSchema,
  createPageSchema,
  dateInputSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  ROLES,
  searchInputSchema,
} from '../schemas';

const auditEntrySchema = z.object({
  id: idSchema,
  action: z.string(),
  /** Null for an action of the server or of a command. */
  actorName: z.string().nullable(),
  actorEmail: z.string().nullable(),
  subjectUser: z
    .object({
      id: idSchema,
      fullName: z.string(),
      role: z.enum(ROLES),
      memberNumber: z.string().nullable(),
    })
    .nullable(),
  details: z.record(z.string(), z.string().nullable()),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

const auditQuerySchema = pageQuerySchema.extend({
  action: createOptionalTextSchema(100).optional(),
  /** Matches the name or email of the user who acted. */
  actor: searchInputSchema.optional(),
  subjectUserId: idSchema.optional(),
  from: dateInputSchema.optional(),
  to: dateInputSchema.optional(),
});
export type AuditQuery = z.output<typeof auditQuerySchema>;

const access = ['administrator'] as const;

export const auditApi = {
  listEntries: defineEndpoint({
    method: 'GET',
    path: '/staff/audit',
    summary: 'List audit events, newest first',
    access,
    query: auditQuerySchema,
    response: createPageSchema(auditEntrySchema),
  }),
  listActions: defineEndpoint({
    method: 'GET',
    path: '/staff/audit/actions',
    summary: 'List the distinct actions in the audit log',
    access,
    response: z.object({ actions: z.array(z.string()) }),
  }),
};
