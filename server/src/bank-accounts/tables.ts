import type { BankAccount } from '@rumbu/contract/api/bank-accounts';

export interface StoredBankAccount extends BankAccount {
  userId: string;
  enteredByAgentId: string | null;
  replacedAt: Date | null;
}

declare module '../users/tables' {
  interface BankAccountTable {
    /** Set when an agent typed the details, which the member must then confirm. */
    enteredByAgentId: string | null;
  }
}
