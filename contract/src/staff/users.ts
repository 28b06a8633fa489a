import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  createPageSchema,
  emailInputSchema,
  emptySchema,
  fullNameInputSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  phoneInputSchema,
  reasonInputSchema,
} from '../schemas';

/** The roles that an administrator invites, suspends and resets. */
const managedRoleSchema = z.enum(['administrator', 'employer', 'agent'], 'Choose a role.');

/** `invited` is an active user who has not yet chosen a password. */
export const userStatusSchema = z.enum(['invited', 'active', 'suspended', 'closed']);
export type UserStatus = z.infer<typeof userStatusSchema>;

export const inviteeSchema = z.object({ fullName: fullNameInputSchema, email: emailInputSchema });

export const invitationSchema = z.discriminatedUnion(
  'role',
  [
    inviteeSchema.extend({ role: z.literal('administrator') }),
    inviteeSchema.extend({ role: z.literal('employer'), employerId: idSchema }),
    inviteeSchema.extend({ role: z.literal('agent'), phone: phoneInputSchema }),
  ],
  'Choose a role.',
);
export type Invitation = z.output<typeof invitationSchema>;

export const managedUserSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  email: z.string(),
  status: userStatusSchema,
  createdAt: instantSchema,
});
export type ManagedUser = z.infer<typeof managedUserSchema>;

const managedUserQuerySchema = pageQuerySchema.extend({
  role: managedRoleSchema,
  employerId: idSchema.optional(),
});
export type ManagedUserQuery = z.output<typeof managedUserQuerySchema>;

const access = ['administrator'] as const;
const params = z.object({ userId: idSchema });

export const staffUsersApi = {
  listUsers: defineEndpoint({
    method: 'GET',
    path: '/staff/users',
    summary: "List administrators, agents or an employer's users, oldest first",
    access,
    query: managedUserQuerySchema,
    response: createPageSchema(managedUserSchema),
  }),
  inviteUser: defineEndpoint({
    method: 'POST',
    path: '/staff/users',
    summary: "Invite an administrator, an agent or an employer's user by email",
    access,
    body: invitationSchema,
    response: z.object({ id: idSchema }),
  }),
  suspendUser: defineEndpoint({
    method: 'POST',
    path: '/staff/users/:userId/suspend',
    summary: 'Suspend a user and end their sessions',
    access,
    params,
    body: z.object({ reason: reasonInputSchema }),
    response: emptySchema,
  }),
  restoreUser: defineEndpoint({
    method: 'POST',
    path: '/staff/users/:userId/restore',
    summary: 'Restore a suspended user',
    access,
    params,
    response: emptySchema,
  }),
  resetUser: defineEndpoint({
    method: 'POST',
    path: '/staff/users/:userId/reset',
    summary: 'Start a password reset, or resend the invitation of a user who has not activated',
    access,
    params,
    response: emptySchema,
  }),
};
