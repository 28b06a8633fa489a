import { randomUUID } from 'node:crypto';
import { createEmployerUser, linkMemberToEmployer } from '../../../dev/factories/employers';
import { createPfa } from '../../../dev/factories/pfas';
import { createSampleUser, type MemberOptions } from '../../../dev/factories/users';
import { createEligibleMember } from '../../../dev/factories/withdrawals';
import { createSession } from '../../../server/src/auth/sessions';
import { createReadableCode } from '../../../server/src/ids';
import type { TestStack } from '../stack';

export type Party = Awaited<ReturnType<typeof createParty>>;

export function createUniqueName() {
  return `Ada ${createReadableCode(10)}`;
}

export async function createAccessToken(stack: TestStack, user: { id: string }) {
  return (await createSession(stack.dependencies, user.id, 'Test')).accessToken;
}

/** One user of each role: a member who may withdraw, their agent, their employer and an administrator. */
export async function createParty(stack: TestStack) {
  const { dependencies } = stack;
  const [pfa, agent, employer, administrator] = await Promise.all([
    createPfa(dependencies),
    createSampleUser(dependencies, 'agent', { fullName: createUniqueName() }),
    createEmployerUser(dependencies, { fullName: createUniqueName() }),
    createSampleUser(dependencies, 'administrator', { fullName: createUniqueName() }),
  ]);

  /** Another member of the same agent and employer, for a record that needs a state of its own. */
  async function addMember(options: MemberOptions = {}) {
    const member = await createEligibleMember(stack, '50000', {
      // Version 4, as an agent's phone makes it, so that an enrolment can try to reuse it.
      id: randomUUID(),
      fullName: createUniqueName(),
      dateOfBirth: '1958-03-09',
      agentId: agent.id,
      pfaId: pfa.id,
      ...options,
    });
    await linkMemberToEmployer(dependencies, member.id, employer.employerId);
    return attachClient(member);
  }

  function attachClient<User extends { id: string }>(user: User) {
    return { ...user, callApi: stack.createClient(user) };
  }

  return {
    stack,
    member: await addMember(),
    agent: attachClient(agent),
    employer: attachClient(employer),
    administrator: attachClient(administrator),
    addMember,
    /** The ids of the records that have been created so far, by parameter name. */
    recordIds: new Map<string, unknown>(),
    /** The id of a row of `table` that has the values of `columns`. */
    async findRowId(table, columns: object): Promise<string> {
      const query = stack.db.selectFrom(table).where((where) => where.and(columns));
      return (await query.select('id').executeTakeFirstOrThrow()).id;
    },
  };
}
