import * as z from 'zod';
import { createDigitsSchema, createTextSchema, idSchema, instantSchema } from '../schemas';

export const bankAccountInputSchema = z.object({
  bankCode: createTextSchema(10, 'Choose the bank.'),
  accountNumber: createDigitsSchema(10, 'Enter the 10 digits of the account number.'),
  accountName: createTextSchema(120, 'Enter the name on the account.'),
});
export type BankAccountInput = z.output<typeof bankAccountInputSchema>;

export const reviewStatusSchema = z.enum(['pending', 'verified', 'rejected']);
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;

export const bankAccountSchema = z.object({
  id: idSchema,
  bankCode: z.string(),
  bankName: z.string(),
  accountNumber: z.string(),
  accountName: z.string(),
  status: reviewStatusSchema,
  rejectReason: z.string().nullable(),
  createdAt: instantSchema,
});
export type BankAccount = z.infer<typeof bankAccountSchema>;
