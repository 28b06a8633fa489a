import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
} from '../schemas';
import { searchPageQuerySchema } from './members';

export const employerFormSchema = z.object({
  name: createTextSchema(100, "Enter the employer's name."),
});

const employerSchema = z.object({
  id: idSchema,
  name: z.string(),
  linkedCount: z.number(),
  createdAt: instantSchema,
});
export type Employer = z.infer<typeof employerSchema>;

/** `memberId` keeps only the employers that the member is linked to. */
const employerQuerySchema = searchPageQuerySchema.extend({ memberId: idSchema.optional() });
export type EmployerQuery = z.output<typeof employerQuerySchema>;

const access = ['administrator'] as const;
const params = z.object({ employerId: idSchema });

export const staffEmployersApi = {
  listEmployers: defineEndpoint({
    method: 'GET',
    path: '/staff/employers',
    summary: 'List employers, newest first',
    access,
    query: employerQuerySchema,
    response: createPageSchema(employerSchema),
  }),
  createEmployer: defineEndpoint({
    method: 'POST',
    path: '/staff/employers',
    summary: 'Add an employer',
    access,
    body: employerFormSchema,
    response: z.object({ id: idSchema }),
  }),
  getEmployer: defineEndpoint({
    method: 'GET',
    path: '/staff/employers/:employerId',
    summary: 'Get an employer',
    access,
    params,
    response: employerSchema,
  }),
  renameEmployer: defineEndpoint({
    method: 'PUT',
    path: '/staff/employers/:employerId',
    summary: 'Rename an employer',
    access,
    params,
    body: employerFormSchema,
    response: emptySchema,
  }),
};
