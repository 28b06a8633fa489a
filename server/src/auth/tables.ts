import type { Generated } from 'kysely';
import type { User } from '../users/create-user';

export type Realm = User['realm'];

export interface SessionTable {
  id: string;
  userId: string;
  deviceName: string;
  isPinPending: Generated<boolean>;
  accessTokenHash: Buffer | null;
  accessExpiresAt: Date;
  refreshTokenHash: Buffer | null;
  previousRefreshTokenHash: Buffer | null;
  deviceSecretHash: Buffer | null;
  pinFailureCount: Generated<number>;
  lastActiveAt: Date;
  expiresAt: Date;
  endedAt: Date | null;
  createdAt: Date;
}

export interface ChallengeTable {
  tokenHash: Buffer;
  purpose: 'signIn' | 'register' | 'setPassword';
  realm: Realm;
  email: string;
  userId: string | null;
  encryptedRegistration: Buffer | null;
  codeHash: Buffer | null;
  codeSentAt: Date;
  guessCount: number;
  expiresAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    sessions: SessionTable;
    challenges: ChallengeTable;
    passwordResets: { userId: string; createdAt: Date };
  }
}
