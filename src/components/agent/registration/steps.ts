import { ADULT_AGE, getAge, toLocalDate } from '@rumbu/contract';
import { enrolmentSchema } from '@rumbu/contract/api/agent-members';
import { personalDetailsSchema } from '@rumbu/contract/api/auth';
import { identitySchema, kycDetailsSchema } from '@rumbu/contract/api/kyc';
import { UNDERAGE_MESSAGE } from '@rumbu/contract/rules/sign-in';
import * as z from 'zod';
import type { RegistrationValues } from '@/offline/agent/queue-items';

export interface RegistrationStep {
  value: 'details' | 'id' | 'selfie' | 'bank';
  label: string;
  schema: z.ZodObject;
}

// Checked on the phone as well, while the member is still there to be told.
const adultDetailsSchema = personalDetailsSchema.extend({
  dateOfBirth: personalDetailsSchema.shape.dateOfBirth.refine(
    (dateOfBirth) => getAge(dateOfBirth, toLocalDate(new Date())) >= ADULT_AGE,
    UNDERAGE_MESSAGE,
  ),
});

export const REGISTRATION_STEPS: readonly [RegistrationStep, ...RegistrationStep[]] = [
  { value: 'details', label: 'Details', schema: adultDetailsSchema },
  {
    value: 'id',
    label: 'ID',
    schema: identitySchema.extend({ idPhoto: z.object({}, 'Add a photo of the ID.') }),
  },
  { value: 'selfie', label: 'Selfie', schema: z.object({ selfie: z.object({}, 'Add a selfie.') }) },
  {
    value: 'bank',
    label: 'Bank',
    schema: kycDetailsSchema
      .omit({ nationalId: true })
      .extend({ hasConsented: enrolmentSchema.shape.hasConsented }),
  },
];

export function findIncompleteStep(values: RegistrationValues): RegistrationStep | undefined {
  return REGISTRATION_STEPS.find(({ schema }) => !schema.safeParse(values).success);
}

/** The step that holds a field which the server refused. */
export function findRefusedStep(fieldErrors: Record<string, string>): RegistrationStep | undefined {
  const refusedNames = Object.keys(fieldErrors);
  return REGISTRATION_STEPS.find(({ schema }) => refusedNames.some((name) => name in schema.shape));
}
