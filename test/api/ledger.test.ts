import { addDays } from 'date-fns';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { getClearedFunds } from '../../server/src/ledger/clearing';
import { test } from '../support/api-test';
import { createLedgerAccount } from '../support/ledger-account';

describe('contributions', () => {
  test('value and growth follow the latest price', async ({ stack }) => {
    const account = await createLedgerAccount(stack);
    await account.postContribution('10000');
    await account.publishPrice('3.3000');
    expect(await account.getValue()).toMatchObject({
      units: '3333.333333',
      totalValue: '11000.00',
      balance: '10000.00',
      growth: '1000.00',
    });
  });

  test('concurrent contributions all reach the running totals', async ({ stack }) => {
    const account = await createLedgerAccount(stack);
    await Promise.all(Array.from({ length: 40 }, () => account.postContribution('600')));
    expect(await account.getValue()).toMatchObject({ units: '8000.000000', paidIn: '24000.00' });
  });

  test('a contribution is outside the cleared value until it clears', async ({ stack }) => {
    const account = await createLedgerAccount(stack);
    await account.postContribution('900');
    await account.postContribution('600', { clearsAt: addDays(stack.clock.now(), 3) });
    const funds = await getClearedFunds(stack.dependencies, await account.getValue());
    expect(funds).toMatchObject({ clearedValue: '900.00', unclearedAmount: '600.00' });
  });
});

test('withdrawing the whole value leaves no units', async ({ stack }) => {
  const account = await createLedgerAccount(stack);
  await account.postContribution('10000');
  await account.publishPrice('3.1237');
  await account.postWithdrawal('10412.33');
  expect(await account.getValue()).toMatchObject({ units: '0.000000', balance: '0.00' });
});

describe('reversals', () => {
  test('a reversed withdrawal restores its units after a price move', async ({ stack }) => {
    const account = await createLedgerAccount(stack);
    await account.postContribution('10000');
    const withdrawal = await account.postWithdrawal('2000.00');
    await account.publishPrice('4.0000');
    await account.postReversal(withdrawal.id);
    expect(await account.getValue()).toMatchObject({ units: '3333.333333', withdrawn: '0.00' });
  });

  test('partial reversals add up to the original units', async ({ stack }) => {
    const account = await createLedgerAccount(stack);
    await account.postContribution('600');
    const { id } = await account.postContribution('1000');
    for (const amount of ['100.00', '100.00', '800.00']) await account.postReversal(id, amount);
    expect(await account.getValue()).toMatchObject({ units: '200.000000', paidIn: '600.00' });
  });

  test('a reversal after a transfer takes the converted units', async ({ stack }) => {
    const account = await createLedgerAccount(stack);
    await account.postContribution('3000');
    const { id } = await account.postContribution('6000');
    await account.publishPrice('4.0000');
    await account.postTransfer('8.0000');
    await account.postReversal(id);
    expect(await account.getValue()).toMatchObject({ units: '500.000000', totalValue: '4000.00' });
  });

  test('a transaction is reversed once', async ({ stack }) => {
    const account = await createLedgerAccount(stack);
    const { id } = await account.postContribution('1000');
    await account.postReversal(id);
    await expect(account.postReversal(id)).rejects.toMatchObject({ code: 'already_reversed' });
  });

  test('money that was withdrawn cannot be reversed', async ({ stack }) => {
    const account = await createLedgerAccount(stack);
    const { id } = await account.postContribution('1000');
    await account.postWithdrawal('600.00');
    await expect(account.postReversal(id)).rejects.toMatchObject({ code: 'insufficient_units' });
  });
});

describe('database constraints', () => {
  test.for([
    'update transactions set amount = 1',
    'delete from ledger_entries',
    'truncate idempotency_keys',
    'delete from audit_events',
  ])('refuses "%s"', async (statement, { stack }) => {
    await expect(sql.raw(statement).execute(stack.db)).rejects.toThrow('append-only');
  });

  test('refuses entries that do not sum to zero', async ({ stack }) => {
    const account = await createLedgerAccount(stack);
    const { id } = await account.postContribution('1000');
    const insert = stack.db
      .insertInto('ledgerEntries')
      .values({ transactionId: id, houseAccount: 'fees', amount: '1.00', createdAt: new Date() });
    await expect(insert.execute()).rejects.toThrow('sum to zero');
  });
});
