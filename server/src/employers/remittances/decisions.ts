import { formatMonth, formatNaira } from '@rumbu/contract';
import type { BankCredit, Remittance } from '@rumbu/contract/staff/remittances';
import { recordAuditEvent } from '../../audit/record';
import type { Actor } from '../../auth/actor';
import { isUniqueViolation } from '../../database/connection';
import type { TransactionScope } from '../../dependencies';
import { ConflictError, RefusalError } from '../../errors';
import { queueMail } from '../../mail/queue';
import { postRemittance } from './posting';
import { getRemittance } from './queries';

type Outcome =
  | { state: 'cancelled' }
  | { state: 'rejected'; rejectReason: string }
  | { state: 'posted'; bankReference: string };

function rethrowBankReferenceConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'remittances_bank_reference_key')) throw error;
  const message = 'This bank credit has already paid for another remittance.';
  throw new ConflictError('bank_credit_used', message, { field: 'bankReference' });
}

/** Of concurrent decisions, the conditional update lets exactly one through. */
async function recordOutcome(
  scope: TransactionScope,
  actor: Actor,
  remittance: Remittance,
  outcome: Outcome,
): Promise<void> {
  const { id, reference, employerName, total } = remittance;
  const updated = await scope.db
    .updateTable('remittances')
    .set({ ...outcome, decidedAt: scope.clock.now() })
    .where('id', '=', id)
    .where('state', '=', 'awaitingPayment')
    .returning(['bankReference', 'rejectReason as reason'])
    .executeTakeFirst()
    .catch(rethrowBankReferenceConflict);
  if (!updated) {
    const { state } = await getRemittance(scope.db, actor, id);
    throw new ConflictError('already_decided', `This remittance has already been ${state}.`);
  }
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: `remittance.${outcome.state}`,
    subjectId: id,
    details: { ...updated, reference, employer: employerName, total },
  });
}

async function mailEmployerUsers(
  scope: TransactionScope,
  remittance: Remittance,
  state: Outcome['state'],
  explanation: string,
): Promise<void> {
  const { id, reference, month, total } = remittance;
  const recipients = await scope.db
    .selectFrom('remittances')
    .innerJoin('users', 'users.employerId', 'remittances.employerId')
    .select(['email', 'fullName'])
    .where('remittances.id', '=', id)
    .where('status', '=', 'active')
    .where('passwordHash', 'is not', null)
    .execute();
  for (const { email, fullName } of recipients) {
    await queueMail(scope, {
      to: email,
      subject: `Remittance ${reference} was ${state}`,
      text: [
        `Hello ${fullName},`,
        `Your remittance of ${formatNaira(total)} for ${formatMonth(month)} was ${state}. ${explanation}`,
        `${scope.settings.PUBLIC_URL}/office/remittances/${id}`,
      ].join('\n\n'),
    });
  }
}

export async function cancelRemittance(
  scope: TransactionScope,
  actor: Actor,
  remittanceId: string,
): Promise<void> {
  const remittance = await getRemittance(scope.db, actor, remittanceId);
  await recordOutcome(scope, actor, remittance, { state: 'cancelled' });
}

export async function rejectRemittance(
  scope: TransactionScope,
  actor: Actor,
  remittanceId: string,
  reason: string,
): Promise<void> {
  const remittance = await getRemittance(scope.db, actor, remittanceId);
  await recordOutcome(scope, actor, remittance, { state: 'rejected', rejectReason: reason });
  await mailEmployerUsers(scope, remittance, 'rejected', `Reason: ${reason}`);
}

export async function confirmRemittance(
  scope: TransactionScope,
  actor: Actor,
  remittanceId: string,
  { bankReference, amountReceived }: BankCredit,
): Promise<void> {
  const remittance = await getRemittance(scope.db, actor, remittanceId);
  if (amountReceived !== remittance.total) {
    const message = `The bank credit must be exactly ${formatNaira(remittance.total)}.`;
    throw new RefusalError('amount_mismatch', message, { field: 'amountReceived' });
  }
  await recordOutcome(scope, actor, remittance, { state: 'posted', bankReference });
  await postRemittance(scope, remittance, { bankReference, matchedByUserId: actor.userId });
  await mailEmployerUsers(scope, remittance, 'posted', 'Your staff can see it in their pensions.');
}
