import { bankAccountsApi, type BankAccountChange } from '@rumbu/contract/api/bank-accounts';
import { callApi, createQuery } from './api';

export const bankAccountQuery = createQuery(bankAccountsApi.getBankAccount);

export async function changeBankAccount(change: BankAccountChange): Promise<void> {
  await callApi(bankAccountsApi.changeBankAccount, { body: change });
}
