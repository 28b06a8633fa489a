import { expect, test } from 'vitest';
import { getUpdateStatus } from '@/utils/version';

test.for([
  ['1.0.0', '1.0.0', '1.0.0', 'current'],
  ['1.9.0', '1.0.0', '1.10.0', 'available'],
  ['1.9.0', '1.10.0', '1.10.0', 'required'],
  ['1.10.0', '1.9.0', '1.9.5', 'current'],
  ['2.0.0', '1.99.99', '2.0.1', 'available'],
  ['1.2', '1.2.0', '1.2.0', 'current'],
  ['1.0.0', 'unknown', '', 'current'],
])('%s with minimum %s and latest %s is %s', ([installedVersion, minimum, latest, expected]) => {
  expect(getUpdateStatus(installedVersion, { minimum, latest })).toBe(expected);
});
