import type { WithdrawalState } from '@rumbu/contract/api/withdrawals';
import type { Generated } from 'kysely';
import type { RequestColumns } from '../requests/tables';

export interface WithdrawalTable extends RequestColumns {
  accountId: string;
  bankAccountId: string;
  transactionId: string;
  amount: string;
  state: Generated<WithdrawalState>;
  /** The administrator who approved it or, after an employer's approval, issued its payment file. */
  authorisedByUserId: string | null;
  paymentFileId: string | null;
  /** The administrator who recorded the bank's answer. */
  recordedByUserId: string | null;
  bankReference: string | null;
}

declare module '../database/tables' {
  interface Tables {
    withdrawals: WithdrawalTable;
    paymentFiles: { id: string; reference: string; issuedByUserId: string; createdAt: Date };
  }
}
