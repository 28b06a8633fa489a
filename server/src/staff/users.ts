import type { Page } from '@rumbu/contract';
import type { Invitation, ManagedUser, ManagedUserQuery } from '@rumbu/contract/staff/users';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import { sendActivationMail, startPasswordReset } from '../auth/invitations';
import { endUserSessions } from '../auth/sessions';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError, RefusalError } from '../errors';
import { createUser, type User } from '../users/create-user';
import { getUserStatus } from '../users/status';

// These services manage every role but `member`. A null `actorId` is a command-line tool.

export function toManagedUser(user: User): ManagedUser {
  const { id, fullName, email, createdAt } = user;
  return { id, fullName, email, status: getUserStatus(user), createdAt: createdAt.toISOString() };
}

export async function listUsers(db: Database, query: ManagedUserQuery): Promise<Page<ManagedUser>> {
  let users = db.selectFrom('users').selectAll().where('role', '=', query.role);
  if (query.employerId) users = users.where('employerId', '=', query.employerId);
  return mapPage(await fetchPage(users, query, { table: 'users', order: 'asc' }), toManagedUser);
}

export async function inviteUser(
  scope: TransactionScope,
  actorId: string | null,
  invitation: Invitation,
): Promise<User> {
  if (invitation.role === 'employer') {
    await scope.db
      .selectFrom('employers')
      .select('id')
      .where('id', '=', invitation.employerId)
      .executeTakeFirstOrThrow(() => new NotFoundError('employer'));
  }
  const user = await createUser(scope, invitation);
  await sendActivationMail(scope, user);
  await recordAuditEvent(scope, {
    actorId,
    action: 'user.invited',
    subjectUserId: user.id,
    details: { role: user.role, email: user.email },
  });
  return user;
}

async function lockManagedUser(
  { db }: TransactionScope,
  actorId: string | null,
  userId: string,
): Promise<User> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('role', '!=', 'member')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('user'));
  if (user.id === actorId) {
    throw new RefusalError('own_account', 'Ask another administrator to do that to your account.');
  }
  return user;
}

async function assertAnotherAdministratorRemains(
  { db }: TransactionScope,
  userId: string,
): Promise<void> {
  // Serialises the check, so that two administrators cannot suspend each other concurrently.
  await sql`select pg_advisory_xact_lock(hashtext('suspend_administrator'))`.execute(db);
  await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'administrator')
    .where('status', '=', 'active')
    .where('passwordHash', 'is not', null)
    .where('id', '!=', userId)
    .executeTakeFirstOrThrow(
      () => new ConflictError('last_administrator', 'The last administrator cannot be suspended.'),
    );
}

export async function suspendUser(
  scope: TransactionScope,
  actorId: string,
  userId: string,
  reason: string,
): Promise<void> {
  const user = await lockManagedUser(scope, actorId, userId);
  if (user.status !== 'active') {
    throw new ConflictError('already_suspended', `${user.fullName} is already suspended.`);
  }
  if (user.role === 'administrator') await assertAnotherAdministratorRemains(scope, userId);
  await scope.db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('id', '=', userId)
    .execute();
  await endUserSessions(scope, userId);
  await recordAuditEvent(scope, {
    actorId,
    action: 'user.suspended',
    subjectUserId: userId,
    details: { reason },
  });
}

export async function restoreUser(
  scope: TransactionScope,
  actorId: string,
  userId: string,
): Promise<void> {
  const user = await lockManagedUser(scope, actorId, userId);
  if (user.status !== 'suspended') {
    throw new ConflictError('not_suspended', `${user.fullName} is not suspended.`);
  }
  await scope.db.updateTable('users').set({ status: 'active' }).where('id', '=', userId).execute();
  await recordAuditEvent(scope, { actorId, action: 'user.restored', subjectUserId: userId });
}

export async function resetUser(
  scope: TransactionScope,
  actorId: string | null,
  userId: string,
): Promise<void> {
  const user = await lockManagedUser(scope, actorId, userId);
  if (user.status !== 'active') {
    throw new ConflictError('user_suspended', `${user.fullName} is suspended. Restore them first.`);
  }
  await startPasswordReset(scope, userId);
  const action = user.passwordHash === null ? 'user.reinvited' : 'user.passwordReset';
  await recordAuditEvent(scope, { actorId, action, subjectUserId: userId });
}
