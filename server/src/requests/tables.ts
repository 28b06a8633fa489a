import type { GeneratedAlways } from 'kysely';

/** The columns that `withdrawals` and `pfaTransfers` share. */
export interface RequestColumns {
  id: string;
  memberId: string;
  /** The employer that approved or rejected the request. It stays set if an administrator overrules. */
  decidingEmployerId: string | null;
  /** Set while an employer's rejection stands. */
  employerRejectedAt: Date | null;
  createdAt: Date;
}

export type RequestTableName = 'withdrawals' | 'pfaTransfers';

declare module '../database/tables' {
  interface Tables {
    requestStateChanges: {
      id: GeneratedAlways<number>;
      requestId: string;
      state: string;
      actorId: string;
      reason: string | null;
      createdAt: Date;
    };
  }
}
