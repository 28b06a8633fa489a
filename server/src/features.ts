import type { Feature } from './feature';
import { agentsFeature } from './agents';
import { authFeature } from './auth';
import { bankAccountsFeature } from './bank-accounts';
import { childrenFeature } from './children';
import { documentsFeature } from './documents';
import { employersFeature } from './employers';
import { financeFeature } from './finance';
import { homeFeature } from './home';
import { idempotencyFeature } from './idempotency';
import { kycFeature } from './kyc';
import { membersFeature } from './members';
import { notificationsFeature } from './notifications';
import { operationsFeature } from './operations';
import { paymentsFeature } from './payments';
import { pricesFeature } from './prices';
import { profileFeature } from './profile';
import { referenceDataFeature } from './reference-data';
import { referralsFeature } from './referrals';
import { reportsFeature } from './reports';
import { schedulesFeature } from './schedules';
import { staffFeature } from './staff';
import { systemFeature } from './system';
import { transactionsFeature } from './transactions';
import { transfersFeature } from './transfers';
import { withdrawalsFeature } from './withdrawals';

export const features: readonly Feature[] = [
  systemFeature,
  idempotencyFeature,
  notificationsFeature,
  authFeature,
  profileFeature,
  homeFeature,
  transactionsFeature,
  paymentsFeature,
  documentsFeature,
  kycFeature,
  bankAccountsFeature,
  referenceDataFeature,
  staffFeature,
  membersFeature,
  agentsFeature,
  withdrawalsFeature,
  transfersFeature,
  pricesFeature,
  financeFeature,
  schedulesFeature,
  childrenFeature,
  reportsFeature,
  referralsFeature,
  employersFeature,
  operationsFeature,
];
