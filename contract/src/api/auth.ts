import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  createTextSchema,
  dateInputSchema,
  dateSchema,
  emailInputSchema,
  emptySchema,
  fullNameInputSchema,
  idSchema,
  instantSchema,
  phoneInputSchema,
} from '../schemas';
import {
  challengeSchema,
  changePasswordSchema,
  codeFormSchema,
  loginSchema,
  newPasswordSchema,
  newPinSchema,
  passwordCodeRequestSchema,
  pinSchema,
  setPasswordFormSchema,
  tokenSchema,
} from './credentials';
import { referralCodeInputSchema } from './referrals';

export * from './credentials';

/** The server checks the minimum age, because it depends on the business date. */
export const personalDetailsSchema = z.object({
  fullName: fullNameInputSchema,
  email: emailInputSchema,
  phone: phoneInputSchema,
  dateOfBirth: dateInputSchema,
});
export type PersonalDetails = z.output<typeof personalDetailsSchema>;

export const registrationSchema = personalDetailsSchema.extend({
  password: newPasswordSchema,
  referralCode: referralCodeInputSchema.optional(),
  hasConsented: z.boolean().refine(Boolean, 'Tick the box to agree before you continue.'),
});
export type Registration = z.output<typeof registrationSchema>;

export const changePinSchema = z.object({ pin: pinSchema, newPin: newPinSchema });
export type PinChange = z.output<typeof changePinSchema>;

export const currentUserSchema = z.object({
  id: idSchema,
  role: z.enum(['member', 'agent']),
  email: z.string(),
  fullName: z.string(),
  phone: z.string().nullable(),
  dateOfBirth: dateSchema.nullable(),
  memberNumber: z.string().nullable(),
});
export type CurrentUser = z.infer<typeof currentUserSchema>;

/** A session that can do nothing but `unlock` with the existing PIN, or `setPin`. */
const pendingSessionSchema = z.object({ refreshToken: tokenSchema, hasPin: z.boolean() });
export type PendingSession = z.infer<typeof pendingSessionSchema>;

const tokenPairSchema = z.object({ accessToken: tokenSchema, refreshToken: tokenSchema });
export type TokenPair = z.infer<typeof tokenPairSchema>;

const unlockedSessionSchema = tokenPairSchema.extend({
  sessionId: idSchema,
  expiresAt: instantSchema,
  user: currentUserSchema,
});
export type UnlockedSession = z.infer<typeof unlockedSessionSchema>;

const unlockProofSchema = z.union(
  [z.object({ pin: pinSchema }), z.object({ deviceSecret: tokenSchema })],
  'Enter your 6-digit PIN.',
);
export type UnlockProof = z.output<typeof unlockProofSchema>;

export const signedInDeviceSchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  createdAt: instantSchema,
  lastActiveAt: instantSchema,
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

const refreshTokenSchema = z.object({ refreshToken: tokenSchema });
const deviceChallengeSchema = challengeSchema.extend({
  deviceName: createTextSchema(100, 'Name this device.').default('Unnamed device'),
});
const access = ['member', 'agent'] as const;

export const authApi = {
  login: defineEndpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Check an email and password, and email a code',
    access: 'public',
    body: loginSchema,
    response: challengeSchema,
  }),
  register: defineEndpoint({
    method: 'POST',
    path: '/auth/register',
    summary: 'Start a registration, and email a code',
    access: 'public',
    body: registrationSchema,
    response: challengeSchema,
  }),
  verifyCode: defineEndpoint({
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Exchange the code of a sign-in or registration for a session that awaits its PIN',
    access: 'public',
    body: deviceChallengeSchema.extend(codeFormSchema.shape),
    response: pendingSessionSchema,
  }),
  resendCode: defineEndpoint({
    method: 'POST',
    path: '/auth/otp/resend',
    summary: 'Email a new code and cancel the previous one',
    access: 'public',
    body: challengeSchema,
    response: emptySchema,
  }),
  requestPasswordCode: defineEndpoint({
    method: 'POST',
    path: '/auth/password/code',
    summary: 'Email a code for activating a sign-in or resetting its password',
    access: 'public',
    body: passwordCodeRequestSchema,
    response: challengeSchema,
  }),
  setPassword: defineEndpoint({
    method: 'POST',
    path: '/auth/password/set',
    summary: 'Set the password with an emailed code, and open a session that awaits its PIN',
    access: 'public',
    body: deviceChallengeSchema.extend(setPasswordFormSchema.shape),
    response: pendingSessionSchema,
  }),
  setPin: defineEndpoint({
    method: 'POST',
    path: '/auth/pin/set',
    summary: 'Finish a sign-in by setting a first PIN or replacing a forgotten one',
    access: 'public',
    body: refreshTokenSchema.extend({ pin: newPinSchema }),
    response: unlockedSessionSchema,
  }),
  unlock: defineEndpoint({
    method: 'POST',
    path: '/auth/unlock',
    summary: 'Get an access token with the PIN or the device secret',
    access: 'public',
    body: refreshTokenSchema.extend({ proof: unlockProofSchema }),
    response: unlockedSessionSchema,
  }),
  refresh: defineEndpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Renew the tokens of an unlocked, recently active session',
    access: 'public',
    body: refreshTokenSchema,
    response: tokenPairSchema,
  }),
  lock: defineEndpoint({
    method: 'POST',
    path: '/auth/lock',
    summary: 'Revoke the access token until the next unlock',
    access: 'public',
    body: refreshTokenSchema,
    response: emptySchema,
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session',
    access: 'public',
    body: refreshTokenSchema,
    response: emptySchema,
  }),
  changePin: defineEndpoint({
    method: 'POST',
    path: '/auth/pin/change',
    summary: 'Change the PIN and end the other sessions',
    access,
    body: changePinSchema,
    response: emptySchema,
  }),
  changePassword: defineEndpoint({
    method: 'POST',
    path: '/auth/password/change',
    summary: 'Change the password and end the other sessions',
    access,
    body: changePasswordSchema,
    response: emptySchema,
  }),
  createDeviceSecret: defineEndpoint({
    method: 'POST',
    path: '/auth/device-secret',
    summary: 'Issue the secret that biometrics release to unlock this session',
    access,
    response: z.object({ deviceSecret: tokenSchema }),
  }),
  deleteDeviceSecret: defineEndpoint({
    method: 'DELETE',
    path: '/auth/device-secret',
    summary: "Revoke this session's device secret",
    access,
    response: emptySchema,
  }),
  listDevices: defineEndpoint({
    method: 'GET',
    path: '/auth/devices',
    summary: 'List the signed-in devices, most recently active first',
    access,
    response: z.object({ currentSessionId: idSchema, items: z.array(signedInDeviceSchema) }),
  }),
  revokeDevice: defineEndpoint({
    method: 'DELETE',
    path: '/auth/devices/:sessionId',
    summary: 'Sign one device out',
    access,
    params: z.object({ sessionId: idSchema }),
    response: emptySchema,
  }),
  revokeOtherDevices: defineEndpoint({
    method: 'DELETE',
    path: '/auth/devices',
    summary: 'Sign every other device out',
    access,
    response: emptySchema,
  }),
};
