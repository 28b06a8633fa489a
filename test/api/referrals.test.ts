import {
  MAX_INVITATIONS_PER_DAY,
  referralCodeInputSchema,
  referralsApi,
} from '@rumbu/contract/api/referrals';
import { addDays } from 'date-fns';
import { describe, expect } from 'vitest';
import { postContribution } from '../../dev/factories/contributions';
import { createReferredMember } from '../../dev/factories/referrals';
import { createMember } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { getAccount } from '../../server/src/ledger/accounts';
import { reverseTransaction } from '../../server/src/ledger/reversals';
import { assertReferralCodeValid, recordReferral } from '../../server/src/referrals/record';
import { payReferralRewards } from '../../server/src/referrals/rewards';
import { test } from '../support/api-test';
import { startTestStack } from '../support/stack';

async function createReferrer(stack, options = {}) {
  const referrer = await createMember(stack.dependencies, options);
  const callApi = stack.createClient(referrer);
  return {
    referrer,
    inviteFriend: (email) => callApi(referralsApi.inviteFriend, { body: { email } }),
    listReferrals: () => callApi(referralsApi.listReferrals, { query: {} }),
    async addSavingFriend(amount, { clearsAt = stack.clock.now(), ...friendOptions } = {}) {
      const friend = await createReferredMember(stack.dependencies, referrer, friendOptions);
      return postContribution(stack.dependencies, friend.accountId, amount, { clearsAt });
    },
    async getValueAfterSweep() {
      await stack.runSweeps();
      return (await getAccount(stack.db, referrer.accountId)).totalValue;
    },
  };
}

describe('codes', () => {
  test('case, spaces and dashes in a code are ignored', () => {
    expect(referralCodeInputSchema.parse(' ab23-cd 45 ')).toBe('AB23CD45');
  });

  test('an unknown code is refused', async ({ stack }) => {
    await expect(assertReferralCodeValid(stack.db, '00000000')).rejects.toMatchObject({
      code: 'unknown_referral_code',
    });
  });

  test('a member cannot use their own code', async ({ stack }) => {
    const { referrer, listReferrals } = await createReferrer(stack);
    await runInTransaction(stack.dependencies, (scope) =>
      recordReferral(scope, referrer, referrer.referralCode),
    );
    expect((await listReferrals()).items).toEqual([]);
  });

  test('a member is referred only once', async ({ stack }) => {
    const first = await createReferrer(stack);
    const second = await createReferrer(stack);
    const friend = await createReferredMember(stack.dependencies, first.referrer);
    await runInTransaction(stack.dependencies, (scope) =>
      recordReferral(scope, friend, second.referrer.referralCode),
    );
    expect((await second.listReferrals()).items).toEqual([]);
  });
});

describe('invitations', () => {
  test('a repeated invitation sends the code once', async ({ stack }) => {
    const { referrer, inviteFriend } = await createReferrer(stack);
    await Promise.all([inviteFriend('ngozi@example.com'), inviteFriend(' Ngozi@Example.com ')]);
    await stack.runJobs();
    expect(stack.listMailTo('ngozi@example.com')).toMatchObject([
      {
        subject: 'Ada Okafor invited you to Rumbu',
        text: expect.stringContaining(referrer.referralCode),
      },
    ]);
  });

  test('an unverified name is left out of the mail', async ({ stack }) => {
    const options = { kycStatus: 'pending', fullName: 'Claim your prize' };
    const { inviteFriend } = await createReferrer(stack, options);
    await inviteFriend('bola@example.com');
    await stack.runJobs();
    const [{ subject, text }] = stack.listMailTo('bola@example.com');
    expect(subject).toBe('A friend invited you to Rumbu');
    expect(text).not.toContain('prize');
  });

  test('a registered address looks invited but gets no mail', async ({ stack }) => {
    const { email } = await createMember(stack.dependencies, { email: 'sade@example.com' });
    const { inviteFriend, listReferrals } = await createReferrer(stack);
    await inviteFriend(email);
    await stack.runJobs();
    expect((await listReferrals()).items).toMatchObject([{ state: 'invited' }]);
    expect(stack.listMailTo(email)).toEqual([]);
  });

  test('a member cannot invite their own address', async ({ stack }) => {
    const { referrer, inviteFriend } = await createReferrer(stack);
    await expect(inviteFriend(referrer.email)).rejects.toMatchObject({ code: 'self_referral' });
  });

  test('invitations over the daily limit wait for the next day', async ({ stack }) => {
    const { inviteFriend } = await createReferrer(stack);
    for (let index = 0; index < MAX_INVITATIONS_PER_DAY; index++) {
      await inviteFriend(`friend${index}@example.com`);
    }
    await expect(inviteFriend('late@example.com')).rejects.toThrow('10 invitations a day');
    stack.clock.advanceBy({ hours: 24 });
    await expect(inviteFriend('late@example.com')).resolves.toEqual({});
  });

  test('joining replaces the invitation, with the email masked', async ({ stack }) => {
    const { referrer, inviteFriend, listReferrals } = await createReferrer(stack);
    await inviteFriend('chidi@example.com');
    await createReferredMember(stack.dependencies, referrer, { email: 'chidi@example.com' });
    expect((await listReferrals()).items).toMatchObject([
      { state: 'joined', maskedEmail: 'ch•••@example.com', reward: null },
    ]);
  });
});

describe('rewards', () => {
  test('concurrent sweeps pay a reward once', async ({ stack }) => {
    const { addSavingFriend, getValueAfterSweep } = await createReferrer(stack);
    await addSavingFriend('1000');
    await Promise.all(Array.from({ length: 5 }, () => payReferralRewards(stack.dependencies)));
    expect(await getValueAfterSweep()).toBe('500.00');
  });

  test('the list shows a paid reward', async ({ stack }) => {
    const { addSavingFriend, listReferrals } = await createReferrer(stack);
    await addSavingFriend('1000');
    await stack.runSweeps();
    expect(await listReferrals()).toMatchObject({
      items: [{ state: 'rewarded', reward: '500.00' }],
      summary: { joinedCount: 1, totalEarned: '500.00' },
    });
  });

  test('the referrer is told of a reward', async ({ stack }) => {
    const { referrer, addSavingFriend } = await createReferrer(stack);
    await addSavingFriend('1000');
    await stack.runSweeps();
    expect(stack.listMailTo(referrer.email)).toMatchObject([
      { subject: 'You earned a referral reward' },
    ]);
  });

  test('a reward waits until the money clears', async ({ stack }) => {
    const { addSavingFriend, getValueAfterSweep } = await createReferrer(stack);
    await addSavingFriend('1000', { clearsAt: addDays(stack.clock.now(), 3) });
    expect(await getValueAfterSweep()).toBe('0.00');
    stack.clock.advanceBy({ days: 3 });
    expect(await getValueAfterSweep()).toBe('500.00');
  });

  test.for([
    { reason: 'the friend is below the threshold', amount: '999.99' },
    { reason: 'the friend is unverified', friend: { kycStatus: 'pending' } },
    { reason: 'the referrer is unverified', referrer: { kycStatus: 'pending' } },
  ])(
    'no reward is paid while $reason',
    async ({ amount = '1000', friend, referrer }, { stack }) => {
      const { addSavingFriend, getValueAfterSweep } = await createReferrer(stack, referrer);
      await addSavingFriend(amount, friend);
      expect(await getValueAfterSweep()).toBe('0.00');
    },
  );

  test('a reversed contribution earns no reward', async ({ stack }) => {
    const { addSavingFriend, getValueAfterSweep } = await createReferrer(stack);
    const { id: transactionId, accountId } = await addSavingFriend('1000');
    await postContribution(stack.dependencies, accountId, '1000', { clearsAt: null });
    await runInTransaction(stack.dependencies, (scope) =>
      reverseTransaction(scope, { transactionId, reason: 'Refund' }),
    );
    expect(await getValueAfterSweep()).toBe('0.00');
  });

  test('REFERRAL_REWARD=0 turns rewards off', async ({ onTestFinished }) => {
    const stack = await startTestStack({ REFERRAL_REWARD: '0' });
    onTestFinished(stack.stop);
    const { addSavingFriend, listReferrals } = await createReferrer(stack);
    await addSavingFriend('1000');
    await stack.runSweeps();
    expect(await listReferrals()).toMatchObject({
      items: [{ state: 'joined' }],
      summary: { offer: null, totalEarned: '0.00' },
    });
  });
});
