import { remittancesApi, type Remittance } from '@rumbu/contract/staff/remittances';
import { createEmployerUser, linkMemberToEmployer } from '../../dev/factories/employers';
import { createMember, type MemberOptions } from '../../dev/factories/users';
import { createAdministratorClient } from './requests';
import type { TestStack } from './stack';

export const REMITTANCE_MONTH = '2025-03';

export function toCsv(...lines: string[]) {
  return Buffer.from(lines.join('\n'));
}

/** A contributions file that pays each of `members` 10,000. */
export function toPayroll(...members: { email: string }[]) {
  return toCsv('Email,Amount', ...members.map(({ email }) => `${email},10000`));
}

/** A new employer, with clients for its user and for an administrator. */
export async function setUpEmployer(stack: TestStack, employerName?: string) {
  const { dependencies } = stack;
  const user = await createEmployerUser(dependencies, { employerName });
  const callApi = stack.createClient(user);
  const callAsAdministrator = await createAdministratorClient(stack);
  return {
    user,
    callApi,
    callAsAdministrator,
    async createLinkedMember(options?: MemberOptions) {
      const member = await createMember(dependencies, options);
      await linkMemberToEmployer(dependencies, member.id, user.employerId);
      return member;
    },
    previewFile: (body: Uint8Array, month = REMITTANCE_MONTH) =>
      callApi(remittancesApi.previewRemittance, { body, query: { month } }),
    submitFile: (body: Uint8Array, month = REMITTANCE_MONTH) =>
      callApi(remittancesApi.submitRemittance, { body, query: { month } }),
    confirmRemittance: ({ id, reference, total }: Remittance, overrides = {}) =>
      callAsAdministrator(remittancesApi.confirmRemittance, {
        params: { remittanceId: id },
        body: { bankReference: `NIP/${reference}`, amountReceived: total, ...overrides },
        timeoutMs: 120_000,
      }),
  };
}
