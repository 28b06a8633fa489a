import { expect, test } from 'vitest';
import { formatDetails } from '../../office/src/audit/labels';

test.each([
  [{ amount: '120000.00' }, 'Amount: ₦120,000.00'],
  [{ month: '2027-01' }, 'Month: January 2027'],
  [{ priceDate: '2027-01-08' }, 'Price date: 8 Jan 2027'],
  [{ kind: 'birthCert' }, 'Kind: Birth certificate'],
  [{ pfa: 'Iroko', reason: null, status: 'active' }, 'PFA: Iroko · Status: active'],
])('formats the audit details %o as "%s"', (details, expected) => {
  expect(formatDetails(details)).toBe(expected);
});
