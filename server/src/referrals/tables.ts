import type { Referral } from '@rumbu/contract/api/referrals';
import type { GeneratedAlways } from 'kysely';

export interface ReferralTable {
  id: string;
  referrerId: string;
  /** The address that was invited or registered. A later change of email leaves it. */
  referredEmail: string;
  referredUserId: string | null;
  rewardTransactionId: string | null;
  /** Derived from `referredUserId` and `rewardTransactionId`. */
  state: GeneratedAlways<Referral['state']>;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    referrals: ReferralTable;
  }
}
