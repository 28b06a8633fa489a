import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { emptySchema, idSchema, instantSchema } from '../schemas';

/** A link request or an active link. `since` is when it was sent or accepted. */
const employerRelationSchema = z.object({
  id: idSchema,
  employerName: z.string(),
  since: instantSchema,
});
export type EmployerRelation = z.infer<typeof employerRelationSchema>;

const memberEmployersSchema = z.object({
  requests: z.array(employerRelationSchema),
  links: z.array(employerRelationSchema),
});
export type MemberEmployers = z.infer<typeof memberEmployersSchema>;

const access = ['member'] as const;
const requestParams = z.object({ requestId: idSchema });

export const employersApi = {
  listEmployers: defineEndpoint({
    method: 'GET',
    path: '/employers',
    summary: "List employers' link requests and the member's active links",
    access,
    response: memberEmployersSchema,
  }),
  acceptRequest: defineEndpoint({
    method: 'POST',
    path: '/employers/requests/:requestId/accept',
    summary: "Accept an employer's link request",
    access,
    params: requestParams,
    response: emptySchema,
  }),
  declineRequest: defineEndpoint({
    method: 'POST',
    path: '/employers/requests/:requestId/decline',
    summary: 'Decline a link request without telling the employer',
    access,
    params: requestParams,
    response: emptySchema,
  }),
  endLink: defineEndpoint({
    method: 'POST',
    path: '/employers/links/:linkId/end',
    summary: 'End the link with an employer',
    access,
    params: z.object({ linkId: idSchema }),
    response: emptySchema,
  }),
};
