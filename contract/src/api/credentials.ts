import * as z from 'zod';
import { CODE_LENGTH, isTrivialPin, PIN_LENGTH } from '../rules/sign-in';
import { createDigitsSchema, emailInputSchema } from '../schemas';

// The inputs that the app and the back office share.

export const tokenSchema = z.string().min(1).max(100);

/** An existing PIN. */
export const pinSchema = createDigitsSchema(PIN_LENGTH, `Enter your ${PIN_LENGTH}-digit PIN.`);
export const newPinSchema = pinSchema.refine(
  (pin) => !isTrivialPin(pin),
  'That PIN is too easy to guess. Avoid repeats and runs such as 123456.',
);

const PASSWORD_TOO_LONG_MESSAGE = 'Use at most 128 characters.';
const passwordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(128, PASSWORD_TOO_LONG_MESSAGE);
export const newPasswordSchema = z
  .string('Choose a password.')
  .min(8, 'Use at least 8 characters.')
  .max(128, PASSWORD_TOO_LONG_MESSAGE);

export const codeSchema = createDigitsSchema(
  CODE_LENGTH,
  `Enter the ${CODE_LENGTH}-digit code from the email.`,
);

export const loginSchema = z.object({ email: emailInputSchema, password: passwordSchema });
export const passwordCodeRequestSchema = z.object({ email: emailInputSchema });
export const codeFormSchema = z.object({ code: codeSchema });
export const setPasswordFormSchema = z.object({ code: codeSchema, password: newPasswordSchema });
export const changePasswordSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.output<typeof changePasswordSchema>;

/** Identifies one attempt that is waiting for its emailed code. */
export const challengeSchema = z.object({ challengeToken: tokenSchema });
export type Challenge = z.infer<typeof challengeSchema>;
