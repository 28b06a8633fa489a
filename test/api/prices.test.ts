import { pricesApi, readTypedPrice } from '@rumbu/contract/staff/prices';
import { describe, expect } from 'vitest';
import { createSampleUser } from '../../dev/factories/users';
import { test } from '../support/api-test';
import { createLedgerAccount } from '../support/ledger-account';

/** An account at a PFA priced at 3.0000, and an administrator's price actions on that PFA. */
async function createPricedAccount(stack) {
  const account = await createLedgerAccount(stack);
  const { pfaId, priceId: openingPriceId } = await account.getValue();
  const callApi = stack.createClient(await createSampleUser(stack.dependencies, 'administrator'));
  return {
    account,
    listPrices: (query) => callApi(pricesApi.listPrices, { params: { pfaId }, query }),
    publishPrice: (body) =>
      callApi(pricesApi.publishPrice, {
        params: { pfaId },
        body: { priceDate: '2021-06-01', ...body },
      }),
    correctPrice: (price, priceId = openingPriceId) =>
      callApi(pricesApi.correctPrice, {
        params: { priceId },
        body: { price, reason: 'Mistyped', isLargeMoveConfirmed: true },
      }),
  };
}

test.for([
  ['2.4518', '2.4518'],
  [' ₦2,4518 ', '2.4518'],
  ['1,204.5', '1204.5000'],
  ['1,204', null],
  ['0', null],
  ['2.45181', null],
])('readTypedPrice reads %j as %s', ([text, expected]) => {
  expect(readTypedPrice(text)).toBe(expected);
});

describe('publishing', () => {
  test('a move of exactly 5% revalues the account', async ({ stack }) => {
    const { account, publishPrice } = await createPricedAccount(stack);
    await account.postContribution('3000');
    await publishPrice({ price: '3.15' });
    expect((await account.getValue()).totalValue).toBe('3150.00');
  });

  test.for(['3.1501', '2.8499'])('a move to %s needs confirming', async (price, { stack }) => {
    const { account, publishPrice } = await createPricedAccount(stack);
    await expect(publishPrice({ price })).rejects.toMatchObject({ code: 'large_price_move' });
    await publishPrice({ price, isLargeMoveConfirmed: true });
    expect((await account.getValue()).price).toBe(price);
  });

  test('a back-dated price does not replace a later one', async ({ stack }) => {
    const { account, publishPrice } = await createPricedAccount(stack);
    await publishPrice({ price: '3.1', priceDate: '2021-06-02' });
    await publishPrice({ price: '3.05', priceDate: '2021-06-01' });
    expect((await account.getValue()).price).toBe('3.1000');
  });

  test('a date takes one price', async ({ stack }) => {
    const { publishPrice } = await createPricedAccount(stack);
    await publishPrice({ price: '3.1' });
    await expect(publishPrice({ price: '3.11' })).rejects.toMatchObject({ code: 'price_exists' });
  });

  test('a future date is refused', async ({ stack }) => {
    const { publishPrice } = await createPricedAccount(stack);
    await expect(publishPrice({ price: '3', priceDate: '2150-01-01' })).rejects.toMatchObject({
      code: 'future_price',
    });
  });

  test('the history pages by date', async ({ stack }) => {
    const { publishPrice, listPrices } = await createPricedAccount(stack);
    await publishPrice({ price: '3.1' });
    const firstPage = await listPrices({ limit: 1 });
    expect(firstPage.items).toMatchObject([{ price: '3.1000', previousPrice: '3.0000' }]);
    expect(await listPrices({ cursor: firstPage.nextCursor })).toMatchObject({
      items: [{ price: '3.0000' }],
      nextCursor: null,
    });
  });
});

describe('correcting', () => {
  test('adjusts only the units bought at that price', async ({ stack }) => {
    const { account, correctPrice } = await createPricedAccount(stack);
    await account.postContribution('3000');
    await account.publishPrice('4.0000');
    await account.postContribution('4000');
    await correctPrice('2.5');
    expect(await account.getValue()).toMatchObject({ units: '2200.000000', paidIn: '7000.00' });
  });

  test('leaves nothing behind for a reversed contribution', async ({ stack }) => {
    const { account, correctPrice } = await createPricedAccount(stack);
    await account.postReversal((await account.postContribution('1000')).id);
    await correctPrice('0.3');
    expect((await account.getValue()).units).toBe('0.000000');
  });

  test('gives no gain to a member who paid in and withdrew at the wrong price', async ({
    stack,
  }) => {
    const { account, correctPrice } = await createPricedAccount(stack);
    await account.postContribution('1000');
    await account.postWithdrawal('1000.00');
    await correctPrice('0.3');
    expect((await account.getValue()).units).toBe('0.000000');
  });

  test('follows the units through a later transfer', async ({ stack }) => {
    const { account, correctPrice } = await createPricedAccount(stack);
    await account.postContribution('3000');
    await account.publishPrice('4.0000');
    await account.postTransfer('8.0000');
    await correctPrice('2');
    expect(await account.getValue()).toMatchObject({ units: '750.000000', totalValue: '6000.00' });
  });

  test('never takes an account below zero', async ({ stack }) => {
    const { account, correctPrice } = await createPricedAccount(stack);
    await account.postContribution('3000');
    await account.publishPrice('3.0000');
    await account.postWithdrawal('2700.00');
    await correctPrice('6');
    expect((await account.getValue()).units).toBe('0.000000');
  });

  test('misses no contribution that posts at the same time', async ({ stack }) => {
    const { account, correctPrice } = await createPricedAccount(stack);
    async function postTenContributions() {
      for (let count = 0; count < 10; count++) await account.postContribution('600');
    }
    await Promise.all([correctPrice('2'), ...Array.from({ length: 6 }, postTenContributions)]);
    expect((await account.getValue()).units).toBe('18000.000000');
  });

  test('emails the affected member', async ({ stack }) => {
    const { account, correctPrice } = await createPricedAccount(stack);
    await account.postContribution('3000');
    await correctPrice('2.9');
    await stack.runSweeps();
    expect(stack.listMailTo(account.member.email)).toMatchObject([
      { subject: 'A unit price was corrected' },
    ]);
  });
});
