import { randomInt } from 'node:crypto';
import { createPfa } from '../../../dev/factories/pfas';
import { SAMPLE_BANK, SAMPLE_PASSWORD, SAMPLE_PIN } from '../../../dev/factories/users';
import { getToday } from '../../../server/src/clock';
import { createReadableCode } from '../../../server/src/ids';
import { NEW_PASSWORD, NEW_PIN } from '../sign-in';
import { createUniqueName, type Party } from './party';

export function createUniqueEmail() {
  return `sample.${createReadableCode(10).toLowerCase()}@example.com`;
}

function getSampleDate({ stack }: Party) {
  return getToday(stack.dependencies);
}

/** Valid values that name nobody's record, by parameter name. Undefined omits the parameter. */
export const PLAIN_VALUES: Record<string, (party: Party) => unknown> = {
  accountName: () => 'Ada Okafor',
  accountNumber: () => '7301948265',
  action: () => 'member.corrected',
  actor: ({ administrator }) => administrator.fullName,
  amount: () => '1000.00',
  amountReceived: () => '10150.00',
  bankCode: () => SAMPLE_BANK.code,
  bankReference: () => `NIP/${createReadableCode(10)}`,
  currentPassword: () => SAMPLE_PASSWORD,
  cursor: () => undefined,
  dateOfBirth: () => '1990-05-14',
  deviceName: () => 'Tecno Spark 10',
  email: createUniqueEmail,
  from: getSampleDate,
  fullName: createUniqueName,
  limit: () => 100,
  month: (party) => getSampleDate(party).slice(0, 'YYYY-MM'.length),
  name: createUniqueName,
  nationalId: () => String(randomInt(10_000_000_000, 99_999_999_999)),
  newPassword: () => NEW_PASSWORD,
  newPin: () => NEW_PIN,
  pageIndex: () => 0,
  password: () => SAMPLE_PASSWORD,
  pensionNumber: () => `PEN${randomInt(100_000_000_000, 999_999_999_999)}`,
  pfaId: ({ member }) => member.pfaId,
  phone: () => '+2348055550123',
  pin: () => SAMPLE_PIN,
  prepaidRunDate: getSampleDate,
  price: () => '1.0100',
  priceDate: getSampleDate,
  priceId: ({ findRowId, member }) => findRowId('unitPrices', { pfaId: member.pfaId }),
  proof: () => ({ pin: SAMPLE_PIN }),
  reason: () => 'As the member asked',
  recordedAt: ({ stack }) => stack.clock.now().toISOString(),
  reference: () => `AG${createReadableCode(10)}`,
  referralCode: ({ member }) => member.referralCode,
  startDate: getSampleDate,
  to: getSampleDate,
  toPfaId: async ({ stack }) => (await createPfa(stack.dependencies)).id,
};
