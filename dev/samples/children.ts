import type { Child } from '@rumbu/contract/api/children';
import { createChild, getBirthDateForAge } from '../factories/children';
import { postContribution } from '../factories/contributions';
import { SAMPLE_FILES } from '../factories/documents';
import { createMember, type SampleMember } from '../factories/users';
import type { Sample } from '../seed';

const PARENT = { email: 'parent@example.com', fullName: 'Ngozi Eze', dateOfBirth: '1982-03-09' };
const ADULT_CHILD = { email: 'adult.child@example.com', fullName: 'Chidi Eze' };

export const sample: Sample = {
  logins: [
    { ...PARENT, description: 'Check 10; a funded child, a rejected scan and a child of 18' },
    { ...ADULT_CHILD, description: "The parent's child of 18, who receives the handover" },
  ],
  addSteps({ stack, pfaIds: [pfaId, otherPfaId], addStep }) {
    const { dependencies } = stack;
    let parent: SampleMember;
    let eldest: Child;
    let youngest: Child;
    addStep(400, async () => {
      parent = await createMember(dependencies, { ...PARENT, pfaId });
      const dateOfBirth = getBirthDateForAge(stack, 17);
      eldest = await createChild(stack, parent, { fullName: ADULT_CHILD.fullName, dateOfBirth });
      youngest = await createChild(stack, parent, { fullName: 'Amara Eze' });
    });
    for (let daysAgo = 390; daysAgo >= 60; daysAgo -= 30) {
      addStep(daysAgo, async () => {
        await postContribution(dependencies, parent.accountId, '15000');
        await postContribution(dependencies, eldest.account.id, '8000');
        await postContribution(dependencies, youngest.account.id, '5000');
      });
    }
    addStep(10, () =>
      createMember(dependencies, {
        ...ADULT_CHILD,
        dateOfBirth: eldest.dateOfBirth,
        pfaId: otherPfaId,
      }),
    );
    addStep(1, () =>
      createChild(stack, parent, {
        fullName: 'Kelechi Eze',
        dateOfBirth: getBirthDateForAge(stack, 11),
        certificate: SAMPLE_FILES.rejected,
      }),
    );
  },
};
