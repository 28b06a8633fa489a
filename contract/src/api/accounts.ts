import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { amountSchema, dateSchema, idSchema } from '../schemas';

export const accountFiguresSchema = z.object({
  id: idSchema,
  pfaName: z.string(),
  totalValue: amountSchema,
  balance: amountSchema,
  growth: amountSchema,
  priceDate: dateSchema,
});
export type AccountFigures = z.infer<typeof accountFiguresSchema>;

export const accountSchema = accountFiguresSchema.extend({
  pfaId: idSchema,
  /** `childId` and `childName` are null for the member's own account. */
  childId: idSchema.nullable(),
  childName: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export function getAccountLabel(account: Pick<Account, 'childName'>): string {
  return account.childName ?? 'My pension';
}

export const accountsApi = {
  listAccounts: defineEndpoint({
    method: 'GET',
    path: '/accounts',
    summary: "List the member's open accounts: their own first, then their children's",
    access: ['member'],
    response: z.object({ accounts: z.array(accountSchema), today: dateSchema }),
  }),
};
