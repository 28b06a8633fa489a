import { codeSchema, newPasswordSchema, personalDetailsSchema } from '@rumbu/contract/api/auth';
import { isTrivialPin } from '@rumbu/contract/rules/sign-in';
import { expect, test } from 'vitest';

test.each(['111111', '123456', '654321', '567890', '121212', '123123', '112233'])(
  '%s is a trivial PIN',
  (pin) => {
    expect(isTrivialPin(pin)).toBe(true);
  },
);

test.each(['482915', '007341', '123457'])('%s is not a trivial PIN', (pin) => {
  expect(isTrivialPin(pin)).toBe(false);
});

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('a password of %i characters is valid: %s', (length, expected) => {
  expect(newPasswordSchema.safeParse('a'.repeat(length)).success).toBe(expected);
});

test('a code may hold spaces and keeps its leading zero', () => {
  expect(codeSchema.parse(' 012 345 ')).toBe('012345');
});

test.each(['0803 123 4567', '+234 (0) 803-123-4567'])(
  'the phone number %s is normalised',
  (phone) => {
    expect(personalDetailsSchema.shape.phone.parse(phone)).toBe('+2348031234567');
  },
);
