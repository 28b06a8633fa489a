import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idSchema, ROLES } from '../schemas';

export const referenceDataSchema = z.object({
  pfas: z.array(z.object({ id: idSchema, name: z.string() })),
  banks: z.array(z.object({ code: z.string(), name: z.string() })),
});
export type ReferenceData = z.infer<typeof referenceDataSchema>;

export const referenceDataApi = {
  getReferenceData: defineEndpoint({
    method: 'GET',
    path: '/reference-data',
    summary: 'List the PFAs and banks that can be chosen, by name',
    access: ROLES,
    response: referenceDataSchema,
  }),
};
