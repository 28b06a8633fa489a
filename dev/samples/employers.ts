import { employeesApi } from '@rumbu/contract/staff/employees';
import { remittancesApi } from '@rumbu/contract/staff/remittances';
import { findUserByEmail } from '../../server/src/auth/user-lookup';
import { getToday } from '../../server/src/clock';
import { createClient } from '../factories/clients';
import { createEmployerUser, linkMemberToEmployer } from '../factories/employers';
import { createMember } from '../factories/users';
import type { Sample } from '../seed';

const LINKED_STAFF = [
  { email: 'employee@example.com', fullName: 'Zainab Lawal', kycStatus: 'verified' },
  { email: 'employee2@example.com', fullName: "Ọláolúwa O'Neil-Bello", kycStatus: 'verified' },
  { email: 'employee3@example.com', fullName: 'Ebuka Nwosu', kycStatus: 'pending' },
] as const;
const INVITEE = { email: 'invited@example.com', fullName: 'Temi Adebayo' };

export const sample: Sample = {
  logins: [
    {
      email: 'employer@example.com',
      description: 'Employer with four linked staff (back office)',
    },
    { email: 'employee@example.com', description: 'Member whose employer pays in' },
    { email: INVITEE.email, description: "Member with an employer's link request" },
  ],
  addSteps({ stack, pfaIds: [pfaId], addStep }) {
    const { dependencies } = stack;
    let employer: Awaited<ReturnType<typeof createEmployerUser>>;

    function submitRemittance(amount: string) {
      const csv = ['Email,Amount', ...LINKED_STAFF.map(({ email }) => `${email},${amount}`)];
      return createClient(stack, employer)(remittancesApi.submitRemittance, {
        query: { month: getToday(dependencies).slice(0, 7) },
        body: Buffer.from(csv.join('\n')),
      });
    }

    addStep(100, async () => {
      employer = await createEmployerUser(dependencies, {
        employerName: 'Kaduna Textiles Ltd',
        email: 'employer@example.com',
        fullName: 'Grace Yakubu',
        hasPin: false,
      });
      for (const details of LINKED_STAFF) {
        const member = await createMember(dependencies, { ...details, pfaId });
        await linkMemberToEmployer(dependencies, member.id, employer.employerId);
      }
    });
    for (const daysAgo of [66, 34]) {
      addStep(daysAgo, async () => {
        const { id, reference, total } = await submitRemittance('15000');
        const administrator = await findUserByEmail(dependencies.db, 'office', 'admin@example.com');
        await createClient(stack, administrator)(remittancesApi.confirmRemittance, {
          params: { remittanceId: id },
          body: { bankReference: `NIP/${reference}`, amountReceived: total },
        });
      });
    }
    addStep(2, async () => {
      await submitRemittance('16000');
      await createMember(dependencies, { ...INVITEE, pfaId });
      await createClient(stack, employer)(employeesApi.inviteEmployee, { body: INVITEE });
    });
  },
};
