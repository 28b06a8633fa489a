import type { JSONColumnType } from 'kysely';
import type { Dependencies } from '../dependencies';
import { createId } from '../ids';

export type AuditDetails = Record<string, string | null>;

export interface AuditEvent {
  /** Null for an action of the server or of a command-line tool. */
  actorId: string | null;
  /** `subject.pastTenseVerb` in camelCase, such as `bankAccount.verified`. */
  action: `${string}.${string}`;
  /** The user whose record the action concerns. */
  subjectUserId?: string;
  subjectId?: string;
  /** Shown to administrators. Never a secret, a full national ID or a full bank account number. */
  details?: AuditDetails;
}

declare module '../database/tables' {
  interface Tables {
    auditEvents: {
      id: string;
      actorId: string | null;
      action: string;
      subjectUserId: string | null;
      subjectId: string | null;
      details: JSONColumnType<AuditDetails>;
      createdAt: Date;
    };
  }
}

export async function recordAuditEvent(
  { db, clock }: Dependencies,
  event: AuditEvent,
): Promise<void> {
  const details = JSON.stringify(event.details ?? {});
  await db
    .insertInto('auditEvents')
    .values({ ...event, id: createId(), details, createdAt: clock.now() })
    .execute();
}
