import { childrenApi, type Child } from '@rumbu/contract/api/children';
import { closureApi } from '@rumbu/contract/api/closure';
import { transfersApi } from '@rumbu/contract/api/transfers';
import { staffTransfersApi } from '@rumbu/contract/staff/transfers';
import { staffWithdrawalsApi } from '@rumbu/contract/staff/withdrawals';
import { sql } from 'kysely';
import { runInTransaction } from '../../server/src/dependencies';
import { runDueDailyReport } from '../../server/src/finance/daily-reports';
import { reverseOrRecordShortfall } from '../../server/src/ledger/shortfalls';
import { queueMail } from '../../server/src/mail/queue';
import { createChild, getBirthDateForAge } from '../factories/children';
import { createClient, createClientByEmail } from '../factories/clients';
import { postContribution } from '../factories/contributions';
import { linkMemberToEmployer } from '../factories/employers';
import { createMember, type SampleMember } from '../factories/users';
import {
  approveAndIssue,
  createEligibleMember,
  createPensioner,
  submitWithdrawal,
} from '../factories/withdrawals';
import type { Sample, SeedContext } from '../seed';

const CLOSING_MEMBER = { email: 'closing@example.com', fullName: 'Dayo Akande' };
const DAILY_REPORT_COUNT = 5;

async function requestClosure({ stack, pfaIds: [pfaId] }: SeedContext): Promise<void> {
  const member = await createMember(stack.dependencies, { ...CLOSING_MEMBER, pfaId });
  await createClient(stack, member)(closureApi.requestClosure, {
    body: { reason: 'My new job has its own pension scheme.' },
  });
}

function addHandoverSteps({ stack, pfaIds: [pfaId], addStep }: SeedContext): void {
  const { dependencies } = stack;
  let parent: SampleMember;
  let child: Child;
  addStep(420, async () => {
    parent = await createMember(dependencies, {
      email: 'maryam.idris@example.com',
      fullName: 'Maryam Idris',
      dateOfBirth: '1979-11-02',
      pfaId,
    });
    const dateOfBirth = getBirthDateForAge(stack, 17);
    child = await createChild(stack, parent, { fullName: 'Aisha Idris', dateOfBirth });
    await postContribution(dependencies, child.account.id, '120000');
  });
  addStep(3, async () => {
    const { fullName, dateOfBirth } = child;
    const recipient = await createMember(dependencies, {
      email: 'aisha.idris@example.com',
      fullName,
      dateOfBirth,
      pfaId,
    });
    await createClient(stack, parent)(childrenApi.requestHandover, {
      params: { childId: child.id },
      body: { memberNumber: String(recipient.memberNumber) },
    });
  });
}

/** A card payment is refunded after a withdrawal has reserved its money. */
async function recordShortfall({ stack, pfaIds: [pfaId] }: SeedContext): Promise<void> {
  const { dependencies } = stack;
  const member = await createPensioner(stack, '10000', {
    email: 'peter.okon@example.com',
    fullName: 'Peter Okon',
    pfaId,
  });
  const { id: transactionId } = await postContribution(dependencies, member.accountId, '40000');
  await submitWithdrawal(createClient(stack, member), '35000');
  await runInTransaction(dependencies, (scope) =>
    reverseOrRecordShortfall(scope, {
      transactionId,
      returnedAmount: '40000',
      reason: 'The card issuer returned the payment',
    }),
  );
}

async function submitEmployeeWithdrawal({ stack, pfaIds: [pfaId] }: SeedContext): Promise<void> {
  const member = await createEligibleMember(stack, '180000', {
    email: 'rukayat.salami@example.com',
    fullName: 'Rukayat Salami',
    pfaId,
  });
  const employer = await stack.dependencies.db
    .selectFrom('employers')
    .select('id')
    .orderBy('createdAt')
    .executeTakeFirstOrThrow();
  await linkMemberToEmployer(stack.dependencies, member.id, employer.id);
  await submitWithdrawal(createClient(stack, member), '45000');
}

/** The second administrator issues it, so the first can record the bank's answer. */
async function issueWithdrawal({ stack, pfaIds: [pfaId] }: SeedContext): Promise<void> {
  const member = await createPensioner(stack, '960000', {
    email: 'samuel.ojo@example.com',
    fullName: 'Samuel Ojo',
    pfaId,
  });
  const { id } = await submitWithdrawal(createClient(stack, member), '75000');
  await approveAndIssue(await createClientByEmail(stack, 'admin2@example.com'), id);
}

/** Must run after every step that issues a payment file, which would include this withdrawal. */
async function approveWithdrawal({ stack, pfaIds: [pfaId] }: SeedContext): Promise<void> {
  const member = await createPensioner(stack, '1400000', {
    email: 'victoria.etim@example.com',
    fullName: 'Victoria Etim',
    pfaId,
  });
  const { id: withdrawalId } = await submitWithdrawal(createClient(stack, member), '120000');
  const callAsAdministrator = await createClientByEmail(stack, 'admin@example.com');
  await callAsAdministrator(staffWithdrawalsApi.approveWithdrawal, { params: { withdrawalId } });
}

async function approveTransfer({ stack, pfaIds: [pfaId, toPfaId] }: SeedContext): Promise<void> {
  const member = await createEligibleMember(stack, '310000', {
    email: 'ifeanyi.obi@example.com',
    fullName: 'Ifeanyi Obi',
    pfaId,
  });
  const { id: transferId } = await createClient(stack, member)(transfersApi.requestTransfer, {
    body: { toPfaId, reason: 'My cooperative saves with them.' },
  });
  const callAsAdministrator = await createClientByEmail(stack, 'admin@example.com');
  await callAsAdministrator(staffTransfersApi.approveTransfer, { params: { transferId } });
}

async function createFailedMailJob({ stack: { dependencies } }: SeedContext): Promise<void> {
  await queueMail(dependencies, {
    to: CLOSING_MEMBER.email,
    subject: 'A delayed email',
    text: 'An administrator retried this email from Failed jobs.',
  });
  await sql`
    select from graphile_worker.permanently_fail_jobs(
      array(select max(id) from graphile_worker.jobs), '451 The mail server is unavailable'
    )
  `.execute(dependencies.db);
}

/** Fills the back office's queues that the other samples leave empty. */
export const sample: Sample = {
  logins: [{ ...CLOSING_MEMBER, description: 'Has asked to close the account' }],
  addSteps(context) {
    const { stack, addStep } = context;
    addHandoverSteps(context);
    addStep(5, () => recordShortfall(context));
    addStep(3, () => requestClosure(context));
    addStep(2, () => submitEmployeeWithdrawal(context));
    addStep(2, () => issueWithdrawal(context));
    addStep(1, () => approveWithdrawal(context));
    addStep(1, () => approveTransfer(context));
    addStep(0, () => createFailedMailJob(context));
    for (let daysAgo = 0; daysAgo < DAILY_REPORT_COUNT; daysAgo++) {
      addStep(daysAgo, () => runDueDailyReport(stack.dependencies));
    }
  },
};
