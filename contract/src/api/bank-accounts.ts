import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  createDigitsSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
} from '../schemas';
import { pinSchema } from './credentials';

export const ACCOUNT_NUMBER_LENGTH = 10;
export const MAX_ACCOUNT_NAME_LENGTH = 120;

export const bankAccountInputSchema = z.object({
  bankCode: createTextSchema(10, 'Choose the bank.'),
  accountNumber: createDigitsSchema(
    ACCOUNT_NUMBER_LENGTH,
    'Enter the 10 digits of the account number.',
  ),
  accountName: createTextSchema(MAX_ACCOUNT_NAME_LENGTH, 'Enter the name on the account.'),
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

export const bankAccountChangeSchema = bankAccountInputSchema.extend({ pin: pinSchema });
export type BankAccountChange = z.output<typeof bankAccountChangeSchema>;

export const bankAccountsApi = {
  getBankAccount: defineEndpoint({
    method: 'GET',
    path: '/bank-account',
    summary: "Get the member's bank account, which exists once KYC has been submitted",
    access: ['member'],
    response: z.object({ bankAccount: bankAccountSchema.nullable() }),
  }),
  changeBankAccount: defineEndpoint({
    method: 'PUT',
    path: '/bank-account',
    summary: 'Replace the bank account. It needs verifying again, and withdrawals are held',
    access: ['member'],
    body: bankAccountChangeSchema,
    response: emptySchema,
  }),
};
