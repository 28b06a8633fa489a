import { createMember, createSampleUser } from '../factories/users';
import type { Sample } from '../seed';

const WITHOUT_PIN = { email: 'first@example.com', fullName: 'Ngozi Obi' };
const INVITED = { email: 'activate@example.com', fullName: 'Sani Abubakar' };

export const sample: Sample = {
  logins: [
    { email: WITHOUT_PIN.email, description: 'Member who has not chosen a PIN' },
    { email: INVITED.email, description: 'Invited agent: choose "Activate your account"' },
  ],
  addSteps({ stack: { dependencies }, pfaIds: [pfaId], addStep }) {
    addStep(2, () => createMember(dependencies, { ...WITHOUT_PIN, pfaId, hasPin: false }));
    addStep(2, () =>
      createSampleUser(dependencies, 'agent', { ...INVITED, passwordHash: null, hasPin: false }),
    );
  },
};
