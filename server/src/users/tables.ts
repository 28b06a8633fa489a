import type { KycStatus, Role } from '@rumbu/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface UserTable {
  id: string;
  role: Role;
  realm: GeneratedAlways<'app' | 'office'>;
  status: Generated<'active' | 'suspended' | 'closed'>;
  email: string;
  phone: string | null;
  fullName: string;
  /** `normalizeForSearch(fullName)`. Update it together with `fullName`. */
  searchName: string;
  dateOfBirth: string | null;
  passwordHash: string | null;
  pinHash: string | null;
  memberNumber: string | null;
  pensionNumber: string | null;
  referralCode: string | null;
  kycStatus: Generated<KycStatus>;
  kycRejectReason: string | null;
  agentId: string | null;
  enrolledByAgentId: string | null;
  employerId: string | null;
  consentedAt: Date | null;
  retiredAt: Date | null;
  withdrawalsHeldUntil: Date | null;
  createdAt: Date;
}

export interface BankAccountTable {
  id: string;
  userId: string;
  bankCode: string;
  number: string;
  name: string;
  status: Generated<'pending' | 'verified' | 'rejected'>;
  rejectReason: string | null;
  replacedAt: Date | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    banks: { code: string; name: string; isActive: Generated<boolean> };
    bankAccounts: BankAccountTable;
  }
}
