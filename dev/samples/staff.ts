import { createSampleUser } from '../factories/users';
import type { Sample } from '../seed';

const ADMINISTRATORS = [
  {
    email: 'admin@example.com',
    fullName: 'Funke Adeyemi',
    description: 'Administrator (back office)',
  },
  {
    email: 'admin2@example.com',
    fullName: 'Ibrahim Sule',
    description: 'Second administrator (back office)',
  },
];

export const sample: Sample = {
  logins: ADMINISTRATORS,
  addSteps({ stack, addStep }) {
    for (const { email, fullName } of ADMINISTRATORS) {
      addStep(760, () =>
        createSampleUser(stack.dependencies, 'administrator', { email, fullName, hasPin: false }),
      );
    }
  },
};
