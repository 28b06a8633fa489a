import { createMember, createSampleUser } from '../factories/users';
import type { Sample } from '../seed';

const NEWCOMER = { email: 'kyc.new@example.com', fullName: 'Emeka Nwosu' };
const PENDING = { email: 'kyc.pending@example.com', fullName: "Ọláolúwa O'Neil-Bello" };
const REJECTED = { email: 'kyc.rejected@example.com', fullName: 'Hauwa Garba' };

export const sample: Sample = {
  logins: [
    { ...NEWCOMER, description: 'Registered, KYC not started' },
    { ...PENDING, description: 'KYC and bank account waiting in the back office' },
    { ...REJECTED, description: 'KYC rejected, ready to correct' },
  ],
  addSteps({ stack: { dependencies }, pfaIds: [pfaId], addStep }) {
    addStep(4, () => createMember(dependencies, { ...REJECTED, pfaId, kycStatus: 'rejected' }));
    addStep(2, () => createMember(dependencies, { ...PENDING, pfaId, kycStatus: 'pending' }));
    addStep(1, () => createSampleUser(dependencies, 'member', NEWCOMER));
  },
};
