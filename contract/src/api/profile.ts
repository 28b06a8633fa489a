import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { instantSchema } from '../schemas';
import { currentUserSchema } from './auth';

export const profileSchema = currentUserSchema.extend({
  pensionNumber: z.string().nullable(),
  pfaName: z.string().nullable(),
  agentName: z.string().nullable(),
  agentPhone: z.string().nullable(),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const profileApi = {
  getProfile: defineEndpoint({
    method: 'GET',
    path: '/profile',
    summary: "Get the user's personal and membership details",
    access: ['member', 'agent'],
    response: profileSchema,
  }),
};
