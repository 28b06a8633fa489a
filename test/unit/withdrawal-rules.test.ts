import { getWithdrawalAmountError } from '@rumbu/contract/api/withdrawals';
import { expect, test } from 'vitest';
import { getExpectedTransferDate } from '../../server/src/transfers/eligibility';

test.for([
  ['500.00', '25000.00', null],
  ['25000.00', '25000.00', null],
  ['120.55', '120.55', null],
  ['499.99', '25000.00', 'The smallest withdrawal is ₦500.00.'],
  ['0.00', '25000.00', 'The smallest withdrawal is ₦500.00.'],
  ['25000.01', '25000.00', 'The most you can withdraw is ₦25,000.00.'],
  ['120.54', '120.55', 'Only ₦120.55 is left, so please withdraw all of it.'],
])('withdrawing %s out of %s gives the error %s', ([amount, withdrawableBalance, expected]) => {
  expect(getWithdrawalAmountError(amount, withdrawableBalance)).toBe(expected);
});

test.for([
  ['2027-01-01', '2027-03-31'],
  ['2027-02-28', '2027-03-31'],
  ['2027-03-01', '2027-06-30'],
  ['2027-05-31', '2027-06-30'],
  ['2027-11-30', '2027-12-31'],
  ['2027-12-31', '2028-03-31'],
])('a transfer requested on %s is expected by %s', ([requestDate, expected]) => {
  expect(getExpectedTransferDate(requestDate)).toBe(expected);
});
