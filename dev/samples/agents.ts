import { staffAgentPaymentsApi } from '@rumbu/contract/staff/agent-payments';
import { staffAgentsApi } from '@rumbu/contract/staff/agents';
import { enrolSampleMember, recordAgentContribution } from '../factories/agents';
import { createClientByEmail, getUserByEmail } from '../factories/clients';
import { createMember, createSampleUser, type MemberOptions } from '../factories/users';
import type { Sample, SeedContext } from '../seed';
import type { Stack } from '../stack';

const FIRST_AGENT = { email: 'agent@example.com', fullName: 'Musa Danjuma' };
const SECOND_AGENT = { email: 'agent2@example.com', fullName: 'Nkechi Umeh' };
const ENROLLED_MEMBER = { email: 'enrolled@example.com', fullName: 'Hauwa Garba' };
const REASSIGNED_MEMBER = { email: 'sani.bako@example.com', fullName: 'Sani Bako' };
const UNMATCHED_DAYS = 7;

const MEMBERS: (MemberOptions & { email: string })[] = [
  { email: 'amina.yusuf@example.com', fullName: 'Amina Yusuf' },
  { email: 'chinedu.obi@example.com', fullName: 'Chinedu Obi' },
  { email: 'olaoluwa.bello@example.com', fullName: "Ọláolúwa O'Neil-Bello" },
  { email: 'blessing.etim@example.com', fullName: 'Blessing Etim', kycStatus: 'rejected' },
  { email: 'tunde.afolabi@example.com', fullName: 'Tunde Afolabi' },
];

async function recordPayment(stack: Stack, memberEmail: string, amount: string): Promise<string> {
  const { id } = await recordAgentContribution(
    await createClientByEmail(stack, FIRST_AGENT.email),
    (await getUserByEmail(stack, memberEmail)).id,
    { amount, recordedAt: stack.clock.now().toISOString() },
  );
  return id;
}

function addPaymentSteps({ stack, addStep }: SeedContext, email: string, index: number): void {
  for (let daysAgo = index; daysAgo < 80; daysAgo += 21) {
    addStep(daysAgo, async () => {
      const contributionId = await recordPayment(stack, email, String(2500 * (index + 1)));
      if (daysAgo < UNMATCHED_DAYS) return;
      const callOffice = await createClientByEmail(stack, 'admin@example.com');
      await callOffice(staffAgentPaymentsApi.matchPayment, {
        params: { contributionId },
        body: { bankReference: `NIP-40${index}${daysAgo}` },
      });
    });
  }
}

/** Leaves a payment under Held payments. */
async function recordAfterReassignment(stack: Stack): Promise<void> {
  const callOffice = await createClientByEmail(stack, 'admin@example.com');
  await callOffice(staffAgentsApi.assignMember, {
    params: { memberId: (await getUserByEmail(stack, REASSIGNED_MEMBER.email)).id },
    body: {
      agentId: (await getUserByEmail(stack, SECOND_AGENT.email)).id,
      previousAgentId: (await getUserByEmail(stack, FIRST_AGENT.email)).id,
    },
  });
  await recordPayment(stack, REASSIGNED_MEMBER.email, '3000');
}

export const sample: Sample = {
  logins: [
    { email: FIRST_AGENT.email, description: 'Agent with members (checks 8 and 9)' },
    { email: SECOND_AGENT.email, description: 'Second agent' },
  ],
  addSteps(context) {
    const { stack, addStep } = context;
    const [pfaId] = context.pfaIds;
    addStep(90, async () => {
      const { id: agentId } = await createSampleUser(stack.dependencies, 'agent', FIRST_AGENT);
      await createSampleUser(stack.dependencies, 'agent', SECOND_AGENT);
      for (const member of [...MEMBERS, REASSIGNED_MEMBER]) {
        await createMember(stack.dependencies, { ...member, agentId, pfaId });
      }
    });
    MEMBERS.forEach(({ email }, index) => addPaymentSteps(context, email, index));
    addStep(2, () => recordAfterReassignment(stack));
    addStep(0, async () => {
      const callApi = await createClientByEmail(stack, FIRST_AGENT.email);
      await enrolSampleMember(callApi, { ...ENROLLED_MEMBER, pfaId });
      await recordPayment(stack, ENROLLED_MEMBER.email, '1000');
    });
  },
};
