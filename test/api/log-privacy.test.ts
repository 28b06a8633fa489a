import { bankAccountsApi } from '@rumbu/contract/api/bank-accounts';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createMember, SAMPLE_BANK, SAMPLE_PASSWORD, SAMPLE_PIN } from '../../dev/factories/users';
import { queueMail } from '../../server/src/mail/queue';
import { createApplicant } from '../support/kyc';
import { assertLogsArePrivate } from '../support/log-privacy';
import { openSession, readLatestCode } from '../support/sign-in';
import { startTestStack } from '../support/stack';

/** Runs `causeError` on a stack of its own, whose stop checks the logs. Returns the logged error. */
async function captureLoggedError(causeError) {
  const stack = await startTestStack({ LOG_LEVEL: 'debug' });
  await causeError(stack).finally(stack.stop);
  return stack.logLines.map((line) => JSON.parse(line)).find((entry) => entry.err).err;
}

describe('the check at the stop of a test stack', () => {
  test('fails for each kind of value that the test used', async () => {
    const stack = await startTestStack();
    const { member, submission, submitKyc } = await createApplicant(stack);
    await submitKyc();
    const { accessToken, refreshToken } = await openSession(stack, member);
    const usedValues = {
      password: SAMPLE_PASSWORD,
      pin: SAMPLE_PIN,
      code: await readLatestCode(stack, member.email),
      accessToken,
      refreshToken,
      nationalId: submission.nationalId,
      accountNumber: submission.accountNumber,
      email: member.email,
    };
    stack.dependencies.logger.info(usedValues);

    const { message } = await stack.stop().catch((error) => error);

    for (const [name, value] of Object.entries(usedValues)) {
      expect(message).toContain(`${name} ${value} in`);
    }
  });

  test('ignores the digits of timestamps and ids', () => {
    const entry = { time: 1799482915000, pid: 482915, id: '01900000-0000-7000-8000-000000482915' };
    const values = new Map([['482915', 'pin']]);
    expect(() => assertLogsArePrivate([JSON.stringify(entry)], values)).not.toThrow();
  });
});

describe('a logged error', () => {
  test('omits the row that the database refused', async () => {
    const loggedError = await captureLoggedError(async (stack) => {
      const member = await createMember(stack.dependencies);
      await sql`alter table bank_accounts add constraint refuses_pending check (status <> 'pending')`.execute(
        stack.db,
      );
      const details = { bankCode: SAMPLE_BANK.code, accountNumber: '7301948265' };
      const body = { ...details, accountName: member.fullName, pin: SAMPLE_PIN };
      const request = stack.createClient(member)(bankAccountsApi.changeBankAccount, { body });
      await expect(request).rejects.toMatchObject({ status: 500 });
    });
    expect(loggedError).toEqual({
      type: 'error',
      code: '23514',
      constraint: 'refuses_pending',
      message: 'new row for relation [redacted]',
      stack: expect.stringContaining('    at '),
    });
  });

  test('omits a quoted value that itself holds quotes', async () => {
    const loggedError = await captureLoggedError(({ db, dependencies }) =>
      sql`select ${'my "secret" words'}::uuid`
        .execute(db)
        .catch((error) => dependencies.logger.error({ err: error }, 'query failed')),
    );
    expect(loggedError.message).toBe('invalid input syntax for type uuid: [redacted]');
  });

  test('omits the recipient that the mail server refused', async () => {
    const loggedError = await captureLoggedError(async (stack) => {
      const { email } = await createMember(stack.dependencies);
      stack.mail.unknownRecipients.add(email);
      await queueMail(stack.dependencies, { to: email, subject: 'Hello', text: 'Hello' });
      await stack.runJobs();
    });
    expect(loggedError.message).toContain('550 [redacted] User unknown');
  });
});
