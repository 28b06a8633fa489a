import { ADULT_AGE } from './dates';

export const PIN_LENGTH = 6;
export const MAX_PIN_FAILURES = 5;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 5;
export const CODE_RESEND_SECONDS = 60;
export const IDLE_LOCK_MINUTES = 5;
export const ACCESS_TOKEN_MINUTES = 10;
export const SESSION_DAYS = 30;

export const CODE_EXPIRED_MESSAGE = 'Code expired';
export const UNDERAGE_MESSAGE = `Members must be ${ADULT_AGE} or over.`;
export const PIN_LOCKOUT_MESSAGE = 'Too many wrong PINs. Sign in with your email and password.';

/** True for a repeated group (111111, 121212, 123123) or a sequence (123456, 654321, 112233). */
export function isTrivialPin(pin: string): boolean {
  const sequences = ['01234567890', '09876543210', '00112233445566778899', '99887766554433221100'];
  return /^(\d{1,3})\1+$/.test(pin) || sequences.some((sequence) => sequence.includes(pin));
}

export function describeWrongPin(failureCount: number): string {
  const remainingCount = MAX_PIN_FAILURES - failureCount;
  return remainingCount === 1
    ? 'Wrong PIN. One more wrong try signs you out.'
    : `Wrong PIN. ${remainingCount} tries left.`;
}
