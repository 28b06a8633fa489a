import {
  emailInputSchema,
  fullNameInputSchema,
  normalizeForSearch,
  readTypedPhone,
} from '@rumbu/contract';
import { expect, test } from 'vitest';

test.each([
  '0803 123 4567',
  '+234 (0) 803-123-4567',
  '8031234567',
  '2348031234567',
  '00234 803 123 4567',
  '+23408031234567',
])('readTypedPhone reads %j', (text) => {
  expect(readTypedPhone(text)).toBe('+2348031234567');
});

test('readTypedPhone keeps a foreign number', () => {
  expect(readTypedPhone('+44 7700 900123')).toBe('+447700900123');
});

test.each(['', '0803 123 456', '+234 803 123 45678', 'call me'])(
  'readTypedPhone rejects %j',
  (text) => {
    expect(readTypedPhone(text)).toBeNull();
  },
);

test('an email is trimmed and lower-cased', () => {
  expect(emailInputSchema.parse(' Ada@Example.COM ')).toBe('ada@example.com');
});

test('a name keeps its accents and punctuation', () => {
  expect(fullNameInputSchema.parse("  Ọláolúwa   O'Neil-Bello ")).toBe("Ọláolúwa O'Neil-Bello");
});

test('a name with a NUL character is rejected', () => {
  expect(fullNameInputSchema.safeParse('Ada\0Okafor').success).toBe(false);
});

test('search text ignores case, accents and apostrophes', () => {
  expect(normalizeForSearch(' Ọláolúwa  O’Neil ')).toBe('olaoluwa oneil');
});
