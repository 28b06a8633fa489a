import type { EmployeeDetails } from '@rumbu/contract/staff/employees';
import type {
  ContributionRow,
  RemittanceState,
  RemittanceTotals,
} from '@rumbu/contract/staff/remittances';
import type { Generated } from 'kysely';

export interface EmployerLinkTable {
  id: string;
  employerId: string;
  memberId: string;
  endedAt: Date | null;
  createdAt: Date;
}

export interface EmployeeTable extends EmployeeDetails {
  id: string;
  employerId: string;
  searchName: string;
  linkId: string | null;
  isDeclined: Generated<boolean>;
  /** True until `sendInvitationsJob` has queued the email. */
  isInvitationPending: Generated<boolean>;
  invitedAt: Date;
  createdAt: Date;
}

export interface RemittanceTable extends RemittanceTotals {
  id: string;
  reference: string;
  employerId: string;
  /** YYYY-MM. */
  month: string;
  contentHash: Buffer;
  state: Generated<RemittanceState>;
  bankReference: string | null;
  rejectReason: string | null;
  submittedByUserId: string;
  decidedAt: Date | null;
  createdAt: Date;
}

export interface RemittanceRowTable extends ContributionRow {
  id: string;
  remittanceId: string;
  accountId: string;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    employers: { id: string; name: string; createdAt: Date };
    employerLinks: EmployerLinkTable;
    employees: EmployeeTable;
    remittances: RemittanceTable;
    remittanceRows: RemittanceRowTable;
    remittancePostings: { rowId: string; transactionId: string };
  }
}
