import { createEmployerUser } from '../factories/employers';
import { createSampleUser } from '../factories/users';
import type { Sample } from '../seed';

const AGENT = { email: 'agent.new@example.com', fullName: 'Bisi Ajayi' };
const EMPLOYER = { email: 'employer.new@example.com', fullName: 'Uche Okeke' };

export const sample: Sample = {
  logins: [
    { ...AGENT, description: 'Agent with no members yet' },
    { ...EMPLOYER, description: 'Employer with no staff yet (back office)' },
  ],
  addSteps({ stack: { dependencies }, addStep }) {
    addStep(1, () => createSampleUser(dependencies, 'agent', AGENT));
    addStep(1, () =>
      createEmployerUser(dependencies, {
        ...EMPLOYER,
        employerName: 'Onitsha Bakeries Ltd',
        hasPin: false,
      }),
    );
  },
};
