import { addCalendarDays } from '@rumbu/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { postContribution } from '../../dev/factories/contributions';
import { createPfa } from '../../dev/factories/pfas';
import { createMember } from '../../dev/factories/users';
import { getToday } from '../../server/src/clock';
import { runInTransaction } from '../../server/src/dependencies';
import { runDailyReport } from '../../server/src/finance/daily-reports';
import { getAccount } from '../../server/src/ledger/accounts';
import { correctPrice } from '../../server/src/ledger/price-corrections';
import { publishPrice } from '../../server/src/ledger/prices';
import { reverseTransaction } from '../../server/src/ledger/reversals';
import { postPfaTransfer } from '../../server/src/ledger/transfers';
import { postWithdrawal } from '../../server/src/ledger/withdrawals';
import { test } from '../support/api-test';

// The model has no units. It keeps each payment's present value in naira as a float, scales the
// values when a price moves, and removes a payment's share when it is reversed.

const sumValues = (model) => model.payments.reduce((sum, payment) => sum + payment.value, 0);

const OPERATIONS = {
  async contributeAmount({ dependencies }, model, { kobo }) {
    const amount = kobo / 100;
    const { id } = await postContribution(dependencies, model.accountId, amount.toFixed(2));
    model.payments.push({ id, amount, value: amount });
  },
  async movePrice({ runScoped, models }, { pfa }, { percent }) {
    const price = (pfa.price * (0.85 + percent * 0.0035)).toFixed(4);
    pfa.priceDate = addCalendarDays(pfa.priceDate, 1);
    await runScoped((scope) =>
      publishPrice(scope, { pfaId: pfa.id, priceDate: pfa.priceDate, price }),
    );
    for (const payment of models
      .filter((model) => model.pfa === pfa)
      .flatMap((model) => model.payments)) {
      payment.value *= Number(price) / pfa.price;
    }
    pfa.price = Number(price);
  },
  async withdrawShare({ runScoped }, model, { percent }) {
    const amount = Math.floor(sumValues(model) * percent * 0.9) / 100;
    if (amount < 1) return;
    const withdrawal = {
      accountId: model.accountId,
      amount: amount.toFixed(2),
      sourceReference: 'Bank',
    };
    const { id } = await runScoped((scope) => postWithdrawal(scope, withdrawal));
    model.payments.push({ id, amount, value: -amount });
  },
  async reverseShare({ runScoped }, model, { index, percent }) {
    const payment = model.payments[index % model.payments.length];
    if (!payment || payment.amount < 1) return;
    const amount = percent > 50 ? payment.amount : Math.ceil(payment.amount * percent) / 100;
    const value = (payment.value * amount) / payment.amount;
    if (value > sumValues(model)) return;
    const reversal = { transactionId: payment.id, amount: amount.toFixed(2), reason: 'Test' };
    await runScoped((scope) => reverseTransaction(scope, reversal));
    payment.value -= value;
    payment.amount -= amount;
  },
  async transferPension({ runScoped, pfas }, model) {
    model.pfa = pfas.find((pfa) => pfa !== model.pfa);
    model.transferCount += 1;
    await runScoped((scope) => postPfaTransfer(scope, model.accountId, model.pfa.id));
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom('contributeAmount', ...Object.keys(OPERATIONS)),
    memberIndex: fc.nat(1),
    index: fc.nat(50),
    kobo: fc.integer({ min: 50_000, max: 500_000_000 }),
    percent: fc.integer({ min: 1, max: 100 }),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

/** Applies random steps to two members in both the ledger and the model, then calls `checkMember`. */
async function checkRandomHistories(stack, seed, checkMember) {
  const { dependencies } = stack;
  const runScoped = (work) => runInTransaction(dependencies, work);
  async function runSteps(steps) {
    const pfas = [];
    const models = [];
    for (const price of [1.2345, 47.0913]) {
      const { id } = await createPfa(dependencies, { price: String(price) });
      const pfa = { id, price, priceDate: '2020-01-01' };
      const { accountId } = await createMember(dependencies, { pfaId: id });
      pfas.push(pfa);
      models.push({ accountId, pfa, payments: [], transferCount: 0 });
    }
    for (const step of steps) {
      await OPERATIONS[step.operation](
        { dependencies, runScoped, pfas, models },
        models[step.memberIndex],
        step,
      );
    }
    for (const model of models) {
      await checkMember({
        model,
        runScoped,
        getValue: () => getAccount(stack.db, model.accountId),
      });
    }
  }
  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
    seed,
    numRuns: 30,
    endOnFailure: true,
  });
  expect((await runDailyReport(dependencies, getToday(dependencies))).isBalanced).toBe(true);
}

test("each member's value equals the model's", ({ stack }) =>
  checkRandomHistories(stack, 11, async ({ model, getValue }) => {
    // The value is rounded to the kobo, and so is each transfer.
    const tolerance = 0.006 + 0.01 * model.transferCount;
    expect(Math.abs(Number((await getValue()).totalValue) - sumValues(model))).toBeLessThan(
      tolerance,
    );
  }));

test('withdrawing everything leaves no units', ({ stack }) =>
  checkRandomHistories(stack, 12, async ({ runScoped, getValue }) => {
    const { id: accountId, totalValue: amount } = await getValue();
    await runScoped((scope) =>
      postWithdrawal(scope, { accountId, amount, sourceReference: 'Bank' }),
    );
    expect((await getValue()).units).toBe('0.000000');
  }));

test('correcting a price and correcting it back restores the units', ({ stack }) =>
  checkRandomHistories(stack, 13, async ({ runScoped, getValue }) => {
    const { priceId, price, units } = await getValue();
    await runScoped((scope) => correctPrice(scope, priceId, '9.8765'));
    await runScoped((scope) => correctPrice(scope, priceId, price));
    expect((await getValue()).units).toBe(units);
  }));
