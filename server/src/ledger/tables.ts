import type { ContributionType, TransactionKind } from '@rumbu/contract';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export type HouseAccount =
  'clearing' | 'fees' | 'rewards' | 'payouts' | 'transfers' | 'differences';

export interface AccountTable {
  id: string;
  /** The parent, for a child's account. */
  ownerUserId: string;
  childId: string | null;
  pfaId: string;
  units: Generated<string>;
  paidIn: Generated<string>;
  withdrawn: Generated<string>;
  closedAt: Date | null;
  createdAt: Date;
}

/** An account valued at its PFA's latest price. */
export interface AccountValue extends Selectable<AccountTable> {
  pfaName: string;
  priceId: string;
  price: string;
  priceDate: string;
  totalValue: string;
  balance: string;
  growth: string;
}

export interface TransactionTable {
  id: string;
  sequenceNumber: GeneratedAlways<number>;
  reference: string;
  accountId: string;
  kind: TransactionKind;
  /** The sign of `amount` and `units`, which are never negative. */
  direction: 'in' | 'out';
  contributionType: ContributionType | null;
  amount: string;
  fee: Generated<string>;
  /** As posted. A price correction appends entries and leaves `units` and `price` unchanged. */
  units: string;
  paidInChange: string;
  withdrawnChange: Generated<string>;
  pfaId: string;
  priceId: string;
  price: string;
  /** What the row shows: the card, the agent's reference, the employer, the bank or the other PFA. */
  sourceReference: string | null;
  recordedByAgentId: string | null;
  reversedTransactionId: string | null;
  reversalReason: string | null;
  clearsAt: Date | null;
  createdAt: Date;
}
export type LedgerTransaction = Selectable<TransactionTable>;

export interface LedgerEntryTable {
  id: GeneratedAlways<number>;
  transactionId: string;
  accountId: string | null;
  houseAccount: HouseAccount | null;
  pfaId: string | null;
  amount: string;
  units: Generated<string>;
  createdAt: Date;
}

export interface ChildTable {
  id: string;
  parentUserId: string;
  fullName: string;
  dateOfBirth: string;
  createdAt: Date;
}

export interface BankMatchTable {
  transactionId: string;
  bankReference: string;
  matchedByUserId: string;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    pfas: { id: string; name: string; isActive: Generated<boolean>; latestPriceId: string | null };
    unitPrices: { id: string; pfaId: string; priceDate: string; price: string; createdAt: Date };
    children: ChildTable;
    accounts: AccountTable;
    accountValues: AccountValue;
    transactions: TransactionTable;
    ledgerEntries: LedgerEntryTable;
    bankMatches: BankMatchTable;
  }
}
