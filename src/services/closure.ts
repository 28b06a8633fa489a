import { closureApi } from '@rumbu/contract/api/closure';
import { invalidateServerData } from '@/config/query-client';
import { callApi, createQuery } from './api';

export const closureStatusQuery = createQuery(closureApi.getClosureStatus);

export async function requestClosure(body: { reason: string }): Promise<void> {
  await callApi(closureApi.requestClosure, { body });
  await invalidateServerData();
}

export async function cancelClosure(): Promise<void> {
  await callApi(closureApi.cancelClosure);
  await invalidateServerData();
}
