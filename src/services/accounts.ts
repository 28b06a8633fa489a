import { accountsApi } from '@rumbu/contract/api/accounts';
import { createQuery } from './api';

export const accountsQuery = createQuery(accountsApi.listAccounts);
