import type { Generated } from 'kysely';

export interface SessionTable {
  id: string;
  userId: string;
  deviceName: string;
  accessTokenHash: Buffer | null;
  accessExpiresAt: Date;
  pinFailureCount: Generated<number>;
  lastActiveAt: Date;
  expiresAt: Date;
  endedAt: Date | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    sessions: SessionTable;
  }
}
