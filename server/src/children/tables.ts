import type { Handover } from '@rumbu/contract/api/children';
import type { Generated } from 'kysely';

export interface ChildHandoverTable {
  id: string;
  childId: string;
  recipientUserId: string;
  state: Generated<Handover['state']>;
  rejectReason: string | null;
  createdAt: Date;
}

declare module '../ledger/tables' {
  interface ChildTable {
    cameOfAgeAt: Date | null;
  }
}

declare module '../database/tables' {
  interface Tables {
    childHandovers: ChildHandoverTable;
  }
}
