import type { TransferState } from '@rumbu/contract/api/transfers';
import type { Generated } from 'kysely';
import type { RequestColumns } from '../requests/tables';

export interface PfaTransferTable extends RequestColumns {
  fromPfaId: string;
  toPfaId: string;
  reason: string;
  state: Generated<TransferState>;
  isCancelled: Generated<boolean>;
  expectedDate: string;
  completedAt: Date | null;
}

declare module '../database/tables' {
  interface Tables {
    pfaTransfers: PfaTransferTable;
  }
}
