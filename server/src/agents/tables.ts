import type { ContributionType } from '@rumbu/contract';
import type { AgentContributionStatus } from '@rumbu/contract/api/agent-contributions';
import type { Commission } from '@rumbu/contract/api/commissions';
import type { PaymentChannel } from '@rumbu/contract/api/system';
import type { Generated, Selectable } from 'kysely';

export interface AgentContributionTable {
  id: string;
  agentId: string;
  memberId: string;
  reference: string;
  contributionType: ContributionType;
  channel: PaymentChannel;
  amount: string;
  fee: string;
  /** A reversal is read from the ledger: see `contributionStatus`. */
  state: Exclude<AgentContributionStatus, 'reversed'>;
  transactionId: string | null;
  declineReason: string | null;
  recordedAt: Date;
  createdAt: Date;
}
export type AgentContribution = Selectable<AgentContributionTable>;

export interface AgentEnrolmentTable {
  id: string;
  agentId: string;
  memberId: string;
  isCommissionPending: Generated<boolean>;
  createdAt: Date;
}

export interface CommissionTable {
  id: Generated<string>;
  agentId: string;
  memberId: string;
  transactionId: string;
  kind: Commission['kind'];
  amount: string;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    agentContributions: AgentContributionTable;
    agentEnrolments: AgentEnrolmentTable;
    commissions: CommissionTable;
    formerAssignments: { memberId: string; agentId: string };
  }
}
