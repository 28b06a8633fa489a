import {
  addCalendarDays,
  getAge,
  nextScheduledRun,
  readTypedDate,
  toBusinessDate,
} from '@rumbu/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getStartOfBusinessDate } from '../../server/src/clock';

describe('readTypedDate', () => {
  test.each([
    '1990-05-14',
    '14/05/1990',
    ' 14.5.1990 ',
    '14051990',
    '14th of May 1990',
    'MAY 14, 1990',
  ])('reads %j', (text) => {
    expect(readTypedDate(text)).toBe('1990-05-14');
  });

  test.each(['', '14/05/90', '30/02/1990', '05/14/1990', '14 Ma 1990'])(
    'returns null for %j',
    (text) => {
      expect(readTypedDate(text)).toBeNull();
    },
  );
});

test.each([
  ['2009-01-08', '2027-01-07', 17],
  ['2009-01-08', '2027-01-08', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('getAge of someone born on %s is, on %s, %i', (dateOfBirth, today, expected) => {
  expect(getAge(dateOfBirth, today)).toBe(expected);
});

describe('nextScheduledRun', () => {
  test.each([
    ['monthly', '2027-01-30', '2027-01-31'],
    ['monthly', '2027-01-31', '2027-02-28'],
    ['monthly', '2027-02-28', '2027-03-31'],
    ['weekly', '2027-01-31', '2027-02-07'],
    ['weekly', '2027-02-20', '2027-02-21'],
  ] as const)('%s from 31 January, after %s, is %s', (frequency, after, expected) => {
    expect(nextScheduledRun({ startDate: '2027-01-31', frequency, after })).toBe(expected);
  });

  test('a monthly run is always within the 31 days after the given date', () => {
    fc.assert(
      fc.property(fc.nat(1500), fc.nat(1500), (startOffset, elapsedDays) => {
        const startDate = addCalendarDays('2024-01-01', startOffset);
        const after = addCalendarDays(startDate, elapsedDays);
        const nextRun = nextScheduledRun({ startDate, frequency: 'monthly', after });
        expect(nextRun > after && nextRun <= addCalendarDays(after, 31)).toBe(true);
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});

test('23:30 UTC on 31 December is 1 January in Lagos', () => {
  expect(toBusinessDate(new Date('2026-12-31T23:30:00Z'), 'Africa/Lagos')).toBe('2027-01-01');
});

test('a Lagos date starts at 23:00 UTC on the previous date', () => {
  const start = getStartOfBusinessDate('2027-01-01', 'Africa/Lagos');
  expect(start.toISOString()).toBe('2026-12-31T23:00:00.000Z');
});
