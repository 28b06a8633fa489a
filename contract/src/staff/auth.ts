import * as z from 'zod';
import {
  challengeSchema,
  changePasswordSchema,
  codeFormSchema,
  loginSchema,
  passwordCodeRequestSchema,
  setPasswordFormSchema,
} from '../api/credentials';
import { defineEndpoint } from '../endpoint';
import { emptySchema, idSchema } from '../schemas';

export const STAFF_IDLE_MINUTES = 30;
export const STAFF_SESSION_HOURS = 12;

const access = ['administrator', 'employer'] as const;

export const staffUserSchema = z.object({
  id: idSchema,
  role: z.enum(access),
  email: z.string(),
  fullName: z.string(),
  employerId: idSchema.nullable(),
  employerName: z.string().nullable(),
  /** The time zone of business dates. */
  timeZone: z.string(),
});
export type StaffUser = z.infer<typeof staffUserSchema>;

export const staffAuthApi = {
  login: defineEndpoint({
    method: 'POST',
    path: '/staff/auth/login',
    summary: 'Check a staff email and password, and email a code',
    access: 'public',
    body: loginSchema,
    response: challengeSchema,
  }),
  verifyCode: defineEndpoint({
    method: 'POST',
    path: '/staff/auth/otp/verify',
    summary: 'Exchange the code for a session cookie',
    access: 'public',
    body: challengeSchema.extend(codeFormSchema.shape),
    response: staffUserSchema,
  }),
  resendCode: defineEndpoint({
    method: 'POST',
    path: '/staff/auth/otp/resend',
    summary: 'Email a new code and cancel the previous one',
    access: 'public',
    body: challengeSchema,
    response: emptySchema,
  }),
  requestPasswordCode: defineEndpoint({
    method: 'POST',
    path: '/staff/auth/password/code',
    summary: 'Email a code to staff who were invited, or whose password an administrator reset',
    access: 'public',
    body: passwordCodeRequestSchema,
    response: challengeSchema,
  }),
  setPassword: defineEndpoint({
    method: 'POST',
    path: '/staff/auth/password/set',
    summary: 'Set the password with an emailed code, and get a session cookie',
    access: 'public',
    body: challengeSchema.extend(setPasswordFormSchema.shape),
    response: staffUserSchema,
  }),
  getCurrentUser: defineEndpoint({
    method: 'GET',
    path: '/staff/auth/me',
    summary: 'Get the signed-in staff user',
    access,
    response: staffUserSchema,
  }),
  changePassword: defineEndpoint({
    method: 'POST',
    path: '/staff/auth/password/change',
    summary: 'Change the password and end the other sessions',
    access,
    body: changePasswordSchema,
    response: emptySchema,
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/staff/auth/sign-out',
    summary: 'End the session and clear its cookie',
    access: 'public',
    response: emptySchema,
  }),
};
