import { referralsApi } from '@rumbu/contract/api/referrals';
import { payReferralRewards } from '../../server/src/referrals/rewards';
import { createClient } from '../factories/clients';
import { postContribution } from '../factories/contributions';
import { createReferredMember } from '../factories/referrals';
import { createMember, type SampleMember } from '../factories/users';
import type { Sample } from '../seed';

const EMAIL = 'planner@example.com';
const MONTH_COUNT = 24;
const SKIPPED_MONTHS = [8, 17];

export const sample: Sample = {
  logins: [
    { email: EMAIL, description: 'Check 6; two years of savings and a referral in each state' },
  ],
  addSteps({ stack, pfaIds: [, pfaId], addStep }) {
    const { dependencies } = stack;
    let planner: SampleMember;
    addStep(730, async () => {
      planner = await createMember(dependencies, { email: EMAIL, fullName: 'Zainab Bello', pfaId });
    });

    for (let month = 0; month < MONTH_COUNT; month++) {
      if (SKIPPED_MONTHS.includes(month)) continue;
      addStep((MONTH_COUNT - month) * 30 - 26, async () => {
        await postContribution(dependencies, planner.accountId, String(12_000 + month * 500));
        if (month % 3 !== 1) return;
        await postContribution(dependencies, planner.accountId, '15000', { type: 'voluntary' });
      });
    }

    addStep(45, async () => {
      const friend = await createReferredMember(dependencies, planner, {
        email: 'tunde.friend@example.com',
        fullName: 'Tunde Alabi',
        pfaId,
      });
      await postContribution(dependencies, friend.accountId, '5000');
      await payReferralRewards(dependencies);
    });
    addStep(12, () =>
      createReferredMember(dependencies, planner, {
        email: 'halima.friend@example.com',
        fullName: 'Halima Yusuf',
        pfaId,
      }),
    );
    addStep(2, () =>
      createClient(stack, planner)(referralsApi.inviteFriend, {
        body: { email: 'emeka.friend@example.com' },
      }),
    );
  },
};
