import { randomUUID } from 'node:crypto';
import type { Role } from '@rumbu/contract';
import { transfersApi } from '@rumbu/contract/api/transfers';
import { employeesApi } from '@rumbu/contract/staff/employees';
import { remittancesApi } from '@rumbu/contract/staff/remittances';
import { recordAgentContribution } from '../../../dev/factories/agents';
import { createChild } from '../../../dev/factories/children';
import { insertCleanPhoto } from '../../../dev/factories/documents';
import { createEmployerUser } from '../../../dev/factories/employers';
import { createSchedule, payAndSaveCard, startPayment } from '../../../dev/factories/payments';
import { createPfa } from '../../../dev/factories/pfas';
import { submitWithdrawal } from '../../../dev/factories/withdrawals';
import { createSession } from '../../../server/src/auth/sessions';
import { notifyUser } from '../../../server/src/notifications/notify';
import { REMITTANCE_MONTH, toPayroll } from '../employers';
import { createUniqueName, type Party } from './party';

/** Records of the party's member, agent or employer, by parameter name. Each is created once. */
const PARTY_RECORDS: Record<string, (party: Party) => unknown> = {
  memberId: ({ member }) => member.id,
  memberIds: ({ member }) => [member.id],
  subjectUserId: ({ member }) => member.id,
  search: ({ member }) => member.fullName,
  accountId: ({ member }) => member.accountId,
  bankAccountId: ({ member }) => member.bankAccountId,
  agentId: ({ agent }) => agent.id,
  previousAgentId: ({ agent }) => agent.id,
  userId: ({ agent }) => agent.id,
  employerId: ({ employer }) => employer.employerId,
  linkId: ({ findRowId, member }) => findRowId('employerLinks', { memberId: member.id }),
  employeeId: ({ findRowId, member, employer }) =>
    findRowId('employees', { email: member.email, employerId: employer.employerId }),
  transactionId: ({ findRowId, member }) =>
    findRowId('transactions', { accountId: member.accountId }),
  documentId: ({ findRowId, member }) => findRowId('documents', { ownerUserId: member.id }),
  cardId: ({ stack, member }) => payAndSaveCard(stack, member),
  paymentId: async ({ stack, member }) => (await startPayment(stack, member)).id,
  childId: async ({ stack, member }) => (await createChild(stack, member)).id,
  withdrawalId: async ({ member }) => (await submitWithdrawal(member.callApi, '1000')).id,
  contributionId: async ({ agent, member }) =>
    (await recordAgentContribution(agent.callApi, member.id)).id,
  async scheduleId(party) {
    const cardId = await getOwnedValue(party, 'member', 'cardId');
    return createSchedule(party.stack, party.member, { cardId });
  },
  async submissionId({ addMember, findRowId }) {
    const applicant = await addMember({ kycStatus: 'pending' });
    return findRowId('kycSubmissions', { userId: applicant.id });
  },
  async transferId({ stack, member }) {
    const body = { toPfaId: (await createPfa(stack.dependencies)).id, reason: 'Better service' };
    return (await member.callApi(transfersApi.requestTransfer, { body })).id;
  },
  async remittanceId({ employer, member }) {
    const request = { body: toPayroll(member), query: { month: REMITTANCE_MONTH } };
    return (await employer.callApi(remittancesApi.submitRemittance, request)).id;
  },
  /** Another employer's request to link to the member. */
  async requestId({ stack, member, findRowId }) {
    const inviter = await createEmployerUser(stack.dependencies, { fullName: createUniqueName() });
    const body = { fullName: member.fullName, email: member.email };
    await stack.createClient(inviter)(employeesApi.inviteEmployee, { body });
    return findRowId('employees', { employerId: inviter.employerId });
  },
};

/** Records that a member and an agent can both have. Each call creates one for `userId`. */
const CALLER_RECORDS: Record<string, (party: Party, userId: string) => unknown> = {
  id: ({ stack }, userId) => insertCleanPhoto(stack.dependencies, userId, 'id'),
  idDocumentId: ({ stack }, userId) => insertCleanPhoto(stack.dependencies, userId, 'id'),
  selfieDocumentId: ({ stack }, userId) => insertCleanPhoto(stack.dependencies, userId, 'selfie'),
  sessionId: async ({ stack }, userId) =>
    (await createSession(stack.dependencies, userId, 'Tablet')).sessionId,
  async notificationId({ stack, findRowId }, userId) {
    const notification = { userId, title: randomUUID() };
    await notifyUser(stack.dependencies, { ...notification, subject: 'profile', body: 'Hello' });
    return findRowId('notifications', notification);
  },
  async key({ stack }, userId) {
    const key = randomUUID();
    const outcome = { operation: 'payment', recordId: userId, createdAt: stack.clock.now() };
    await stack.db
      .insertInto('idempotencyKeys')
      .values({ ...outcome, userId, key, requestHash: Buffer.alloc(32) })
      .execute();
    return key;
  },
};

export const OWNED_VALUE_NAMES = Object.keys({ ...PARTY_RECORDS, ...CALLER_RECORDS });

/** The value of parameter `name` that refers to a record of `party`, whose `role` is the caller. */
export async function getOwnedValue(party: Party, role: Role, name: string) {
  if (name in CALLER_RECORDS) return CALLER_RECORDS[name](party, party[role].id);
  if (!party.recordIds.has(name)) party.recordIds.set(name, await PARTY_RECORDS[name](party));
  return party.recordIds.get(name);
}
