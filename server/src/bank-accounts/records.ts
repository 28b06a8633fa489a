import type { BankAccount, BankAccountInput } from '@rumbu/contract/api/bank-accounts';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import type { TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import { createId } from '../ids';
import { startSecurityHold } from '../users/security-hold';
import type { StoredBankAccount } from './tables';

export async function findBankAccount(
  db: Database,
  condition: ExpressionOrFactory<Tables, 'bankAccounts', SqlBool>,
): Promise<StoredBankAccount | undefined> {
  const row = await db
    .selectFrom('bankAccounts')
    .where(condition)
    .innerJoin('banks', 'banks.code', 'bankAccounts.bankCode')
    .selectAll('bankAccounts')
    .select([
      'banks.name as bankName',
      'number as accountNumber',
      'bankAccounts.name as accountName',
    ])
    .executeTakeFirst();
  return row && { ...row, createdAt: row.createdAt.toISOString() };
}

/** The member's bank account, which exists once KYC has been submitted. */
export function findCurrentBankAccount(
  db: Database,
  memberId: string,
): Promise<StoredBankAccount | undefined> {
  return findBankAccount(db, (eb) => eb('userId', '=', memberId).and('replacedAt', 'is', null));
}

export function hasSameDetails(bankAccount: BankAccount, details: BankAccountInput): boolean {
  return (
    bankAccount.bankCode === details.bankCode &&
    bankAccount.accountNumber === details.accountNumber &&
    bankAccount.accountName === details.accountName
  );
}

async function assertBankSelectable(db: Database, bankCode: string): Promise<void> {
  const bank = await db
    .selectFrom('banks')
    .selectAll()
    .where('code', '=', bankCode)
    .executeTakeFirst();
  if (bank?.isActive) return;
  throw new RefusalError('bank_unavailable', 'Choose a bank from the list.', { field: 'bankCode' });
}

interface BankAccountReplacement {
  memberId: string;
  current: StoredBankAccount | undefined;
  details: BankAccountInput;
  /** The agent who typed `details`, or null for the member. */
  agentId: string | null;
}

/**
 * Makes `details` the member's bank account, pending verification, and starts the security hold if
 * they differ from `current`. The member's row must be locked.
 */
export async function replaceBankAccount(
  scope: TransactionScope,
  { memberId, current, details, agentId }: BankAccountReplacement,
): Promise<void> {
  const { db, clock } = scope;
  const isUnchanged = current !== undefined && hasSameDetails(current, details);
  if (!isUnchanged) await assertBankSelectable(db, details.bankCode);
  if (current) {
    await db
      .updateTable('bankAccounts')
      .set({ replacedAt: clock.now() })
      .where('id', '=', current.id)
      .execute();
  }
  await db
    .insertInto('bankAccounts')
    .values({
      id: createId(),
      userId: memberId,
      bankCode: details.bankCode,
      number: details.accountNumber,
      name: details.accountName,
      enteredByAgentId: isUnchanged ? current.enteredByAgentId : agentId,
      createdAt: clock.now(),
    })
    .execute();
  if (current && !isUnchanged) {
    await startSecurityHold(scope, memberId, 'Your bank account was changed');
  }
}
