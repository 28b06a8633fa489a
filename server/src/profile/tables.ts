import type { ClosureState } from '@rumbu/contract/api/closure';
import type { Generated } from 'kysely';

export interface ClosureRequestTable {
  id: string;
  memberId: string;
  reason: string | null;
  state: Generated<ClosureState>;
  declineReason: string | null;
  resolvedAt: Date | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    closureRequests: ClosureRequestTable;
  }
}
