import { randomInt } from 'node:crypto';
import { addCalendarDays, type Role } from '@rumbu/contract';
import { childrenApi } from '@rumbu/contract/api/children';
import { closureApi } from '@rumbu/contract/api/closure';
import { staffAgentsApi } from '@rumbu/contract/staff/agents';
import { employeesApi } from '@rumbu/contract/staff/employees';
import { financeApi } from '@rumbu/contract/staff/finance';
import { staffKycApi } from '@rumbu/contract/staff/kyc';
import { staffTransfersApi } from '@rumbu/contract/staff/transfers';
import { staffUsersApi } from '@rumbu/contract/staff/users';
import { staffWithdrawalsApi } from '@rumbu/contract/staff/withdrawals';
import { subDays } from 'date-fns';
import { createSampleUser } from '../../../dev/factories/users';
import { approveAndIssue } from '../../../dev/factories/withdrawals';
import { getToday } from '../../../server/src/clock';
import { runInTransaction } from '../../../server/src/dependencies';
import { reverseOrRecordShortfall } from '../../../server/src/ledger/shortfalls';
import { toCsv, toPayroll } from '../employers';
import { createAdministratorClient } from '../requests';
import { createAdultChild } from './app-samples';
import { getOwnedValue } from './owned-values';
import { createUniqueName, type Party } from './party';
import { createUniqueEmail } from './plain-values';
import type { RouteSamples } from './sample-request';

/** A sample whose record has first been through `endpoint`, called by the party's `role`. */
function createEarlierDecision(role: Role, endpoint) {
  const [, name] = /:(\w+)/.exec(endpoint.path);
  return async (party: Party) => {
    const params = { [name]: await getOwnedValue(party, role, name) };
    await party[role].callApi(endpoint, { params, body: endpoint.body && { reason: 'A mistake' } });
  };
}

async function issueWithdrawal(party: Party) {
  const withdrawalId = await getOwnedValue(party, 'member', 'withdrawalId');
  const { id } = await approveAndIssue(await createAdministratorClient(party.stack), withdrawalId);
  return { paymentFileId: id };
}

function buildReportRequest({ stack }: Party) {
  return { reportDate: addCalendarDays(getToday(stack.dependencies), -1) };
}

function buildBank() {
  return { code: String(randomInt(100_000, 999_999)), name: createUniqueName() };
}

function buildStaffFile() {
  return { bytes: toCsv('Name,Email', `Bola Ade,${createUniqueEmail()}`) };
}

async function requestClosure({ stack }: Party) {
  const callApi = stack.createClient(await createSampleUser(stack.dependencies, 'member'));
  const { latestRequest } = await callApi(closureApi.requestClosure, { body: { reason: '' } });
  return { requestId: latestRequest.id };
}

async function createAgentId({ stack }: Party) {
  return (await createSampleUser(stack.dependencies, 'agent')).id;
}

async function requestHandover(party: Party) {
  const { childId, memberNumber } = await createAdultChild(party);
  await party.member.callApi(childrenApi.requestHandover, {
    params: { childId },
    body: { memberNumber },
  });
  return { handoverId: await party.findRowId('childHandovers', { childId }) };
}

/** Unassigns the member, so that the payment which their agent records next is held. */
async function holdAgentPayment({ administrator, agent, member }: Party) {
  await administrator.callApi(staffAgentsApi.assignMember, {
    params: { memberId: member.id },
    body: { agentId: null, previousAgentId: agent.id },
  });
}

const approveWithdrawal = createEarlierDecision('employer', staffWithdrawalsApi.approveWithdrawal);
const approveTransfer = createEarlierDecision('employer', staffTransfersApi.approveTransfer);

export const OFFICE_SAMPLES: RouteSamples = {
  'POST /staff/closures/:requestId/close': requestClosure,
  'POST /staff/closures/:requestId/decline': requestClosure,
  async 'POST /staff/kyc/:submissionId/overrule'(party, role, fields) {
    const submissionId = await getOwnedValue(party, role, 'submissionId');
    const isRejection = fields.some(({ name }) => name === 'reason');
    const body = isRejection ? { status: 'verified' } : { status: 'rejected', reason: 'Blurred' };
    await party.employer.callApi(staffKycApi.decideKyc, { params: { submissionId }, body });
  },
  'POST /staff/bank-accounts/:bankAccountId/decision': async ({ addMember }) => ({
    bankAccountId: (await addMember({ kycStatus: 'pending' })).bankAccountId,
  }),
  'POST /staff/reference-data/banks': buildBank,
  async 'PUT /staff/reference-data/banks/:code'({ stack }) {
    const bank = buildBank();
    await stack.db.insertInto('banks').values(bank).execute();
    return bank;
  },
  'POST /staff/users/:userId/restore': createEarlierDecision(
    'administrator',
    staffUsersApi.suspendUser,
  ),
  'DELETE /staff/agents/:agentId/devices/:sessionId': async (party) => ({
    sessionId: await getOwnedValue(party, 'agent', 'sessionId'),
  }),
  'POST /staff/agents/:agentId/reassignments': async (party) => ({
    'body.agentId': await createAgentId(party),
  }),
  'PUT /staff/members/:memberId/agent': async (party) => ({ agentId: await createAgentId(party) }),
  'POST /staff/agent-payments/:contributionId/credit': holdAgentPayment,
  'POST /staff/agent-payments/:contributionId/decline': holdAgentPayment,
  'POST /staff/withdrawals/:withdrawalId/revoke': approveWithdrawal,
  'POST /staff/withdrawals/:withdrawalId/reinstate': createEarlierDecision(
    'employer',
    staffWithdrawalsApi.rejectWithdrawal,
  ),
  'POST /staff/withdrawals/:withdrawalId/payment': issueWithdrawal,
  'POST /staff/withdrawals/:withdrawalId/refusal': issueWithdrawal,
  'POST /staff/payment-files': approveWithdrawal,
  'GET /staff/payment-files/:paymentFileId/csv': issueWithdrawal,
  'POST /staff/transfers/:transferId/complete': approveTransfer,
  'POST /staff/transfers/:transferId/revoke': approveTransfer,
  'POST /staff/transfers/:transferId/reinstate': createEarlierDecision(
    'employer',
    staffTransfersApi.rejectTransfer,
  ),
  'GET /staff/reversible-transaction': ({ stack, member }) =>
    stack.db
      .selectFrom('transactions')
      .select('reference')
      .where('accountId', '=', member.accountId)
      .executeTakeFirstOrThrow(),
  async 'POST /staff/shortfalls/:shortfallId/resolution'(party, role) {
    const transactionId = await getOwnedValue(party, role, 'transactionId');
    await getOwnedValue(party, role, 'withdrawalId');
    await runInTransaction(party.stack.dependencies, (scope) =>
      reverseOrRecordShortfall(scope, {
        transactionId,
        returnedAmount: '50000.00',
        reason: 'Refunded',
      }),
    );
    return {
      shortfallId: await party.findRowId('shortfalls', { transactionId }),
      resolution: 'writtenOff',
    };
  },
  'POST /staff/daily-reports': buildReportRequest,
  async 'GET /staff/daily-reports/:reportDate'(party) {
    const body = buildReportRequest(party);
    await party.administrator.callApi(financeApi.runDailyReport, { body });
    return body;
  },
  'GET /staff/handovers/:handoverId': requestHandover,
  'POST /staff/handovers/:handoverId/complete': requestHandover,
  'POST /staff/handovers/:handoverId/reject': requestHandover,
  'POST /staff/employees/import/preview': buildStaffFile,
  'POST /staff/employees/import': buildStaffFile,
  async 'POST /staff/employees/:employeeId/reinvite'({ stack, employer }) {
    const body = { fullName: 'Bola Ade', email: createUniqueEmail() };
    await employer.callApi(employeesApi.inviteEmployee, { body });
    return stack.db
      .updateTable('employees')
      .set({ isInvitationPending: false, invitedAt: subDays(stack.clock.now(), 60) })
      .where('email', '=', body.email)
      .returning('id as employeeId')
      .executeTakeFirstOrThrow();
  },
  'POST /staff/remittances/preview': ({ member }) => ({ bytes: toPayroll(member) }),
  'POST /staff/remittances': ({ member }) => ({ bytes: toPayroll(member) }),
  async 'DELETE /staff/failed-jobs/:jobId'({ stack }) {
    const { pool } = stack.dependencies;
    const { rows } = await pool.query("select id::text from graphile_worker.add_job('sendMail')");
    const jobId = rows[0].id;
    await pool.query('select from graphile_worker.permanently_fail_jobs($1)', [[jobId]]);
    return { jobId };
  },
};
