import * as z from 'zod';
import { stateChangeSchema } from '../api/requests';
import { emptySchema, idSchema, reasonInputSchema } from '../schemas';

/** How long an administrator can overrule an employer's rejection of a withdrawal or a transfer. */
export const REINSTATEMENT_WINDOW_DAYS = 30;

export const DECIDER_ROLES = ['administrator', 'employer'] as const;

export const requesterSchema = z.object({
  memberId: idSchema,
  memberName: z.string(),
  memberNumber: z.string().nullable(),
});
export type Requester = z.infer<typeof requesterSchema>;

export const staffStateChangeSchema = stateChangeSchema.extend({
  /** Null when an employer asks. */
  actorName: z.string().nullable(),
});
export type StaffStateChange = z.infer<typeof staffStateChangeSchema>;

export const decisionReasonSchema = z.object({ reason: reasonInputSchema });

// The parts that the endpoints of withdrawals and transfers share.
export const WAITING_COUNT = {
  method: 'GET',
  access: DECIDER_ROLES,
  response: z.object({ count: z.number() }),
} as const;
export const DECISION = { method: 'POST', access: DECIDER_ROLES, response: emptySchema } as const;
export const REJECTION = { ...DECISION, body: decisionReasonSchema } as const;
export const ADMINISTRATOR_DECISION = { ...DECISION, access: ['administrator'] } as const;
export const OVERRULING = { ...ADMINISTRATOR_DECISION, body: decisionReasonSchema } as const;
