import type { ContributionType } from '@rumbu/contract';
import type { PaymentFailureReason, PaymentStatus } from '@rumbu/contract/api/payments';
import type { PaymentHoldReason } from '@rumbu/contract/staff/payments';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface CardTable {
  id: string;
  userId: string;
  brand: string;
  last4: string;
  providerToken: string;
  removedAt: Date | null;
  createdAt: Date;
}

export interface PaymentTable {
  id: string;
  userId: string;
  accountId: string;
  type: ContributionType;
  amount: string;
  fee: string;
  total: GeneratedAlways<string>;
  status: Generated<PaymentStatus>;
  failureReason: PaymentFailureReason | null;
  holdReason: PaymentHoldReason | null;
  cardId: string | null;
  savesCard: boolean;
  savedCardId: string | null;
  cardReference: string | null;
  gatewayReference: string;
  gatewayStatus: string | null;
  paymentUrl: string | null;
  transactionId: string | null;
  scheduleId: string | null;
  scheduleRunDate: string | null;
  isRetry: Generated<boolean>;
  failedAt: Date | null;
  /** When the sweep next asks the gateway about this payment. */
  nextCheckAt: Date | null;
  createdAt: Date;
}
export type PaymentRecord = Selectable<PaymentTable>;

declare module '../database/tables' {
  interface Tables {
    cards: CardTable;
    payments: PaymentTable;
  }
}
