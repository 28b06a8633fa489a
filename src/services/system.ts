import { systemApi } from '@rumbu/contract/api/system';
import { callApi, createQuery } from './api';

const POLICY_STALE_TIME_MS = 60 * 60_000;

export const policyQuery = { ...createQuery(systemApi.getPolicy), staleTime: POLICY_STALE_TIME_MS };

/** Sends a request whose only effect is to update `onlineStore`. */
export function probeConnection(): void {
  callApi(systemApi.getHealth).catch(() => undefined);
}
