import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { createTextSchema, dateSchema, emptySchema, idSchema, priceSchema } from '../schemas';

const BANK_CODE_MESSAGE = 'Enter the bank code: 3 to 6 digits.';
const bankCodeSchema = z
  .string(BANK_CODE_MESSAGE)
  .trim()
  .regex(/^\d{3,6}$/, BANK_CODE_MESSAGE);
const nameSchema = createTextSchema(120, 'Enter the name.');

export const newPfaSchema = z.object({ name: nameSchema });
export const newBankSchema = z.object({ code: bankCodeSchema, name: nameSchema });
export const referenceChangeSchema = z.object({ name: nameSchema, isActive: z.boolean() });
export type ReferenceChange = z.infer<typeof referenceChangeSchema>;

const pfaSchema = z.object({
  id: idSchema,
  name: z.string(),
  isActive: z.boolean(),
  price: priceSchema.nullable(),
  priceDate: dateSchema.nullable(),
});
export type StaffPfa = z.infer<typeof pfaSchema>;

const bankSchema = z.object({ code: z.string(), name: z.string(), isActive: z.boolean() });
export type StaffBank = z.infer<typeof bankSchema>;

const access = ['administrator'] as const;

export const staffReferenceDataApi = {
  listReferenceData: defineEndpoint({
    method: 'GET',
    path: '/staff/reference-data',
    summary: 'List every PFA and bank, inactive ones included',
    access,
    response: z.object({ pfas: z.array(pfaSchema), banks: z.array(bankSchema) }),
  }),
  createPfa: defineEndpoint({
    method: 'POST',
    path: '/staff/reference-data/pfas',
    summary: 'Add a PFA, which can be chosen once it has an opening price',
    access,
    body: newPfaSchema,
    response: z.object({ id: idSchema }),
  }),
  updatePfa: defineEndpoint({
    method: 'PUT',
    path: '/staff/reference-data/pfas/:pfaId',
    summary: 'Rename, deactivate or reactivate a PFA',
    access,
    params: z.object({ pfaId: idSchema }),
    body: referenceChangeSchema,
    response: emptySchema,
  }),
  createBank: defineEndpoint({
    method: 'POST',
    path: '/staff/reference-data/banks',
    summary: 'Add a bank',
    access,
    body: newBankSchema,
    response: emptySchema,
  }),
  updateBank: defineEndpoint({
    method: 'PUT',
    path: '/staff/reference-data/banks/:code',
    summary: 'Rename, deactivate or reactivate a bank',
    access,
    params: z.object({ code: bankCodeSchema }),
    body: referenceChangeSchema,
    response: emptySchema,
  }),
};
