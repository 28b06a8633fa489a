import { ApiError, toBusinessDate } from '@rumbu/contract';
import { staffAuthApi, type StaffUser } from '@rumbu/contract/staff/auth';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { callApi, clearSession, queryClient, SESSION_QUERY_KEY } from '../api';

async function fetchStaffUser(): Promise<StaffUser | null> {
  try {
    return await callApi(staffAuthApi.getCurrentUser);
  } catch (error) {
    if (error instanceof ApiError && error.kind === 'unauthorized') return null;
    throw error;
  }
}

export const sessionQuery = queryOptions({
  queryKey: SESSION_QUERY_KEY,
  queryFn: fetchStaffUser,
  // A late 401 from before a sign-in would end the new session.
  refetchOnWindowFocus: (query) => query.state.data !== null,
});

export function startSession(user: StaffUser): void {
  clearSession();
  queryClient.setQueryData(sessionQuery.queryKey, user);
}

export async function signOut(): Promise<void> {
  await callApi(staffAuthApi.signOut);
  clearSession();
}

export const StaffUserContext = createContext<StaffUser | null>(null);

export function useStaffUser(): StaffUser {
  const user = use(StaffUserContext);
  if (!user) throw new Error('useStaffUser must be called inside Shell');
  return user;
}

/** Today in the operator's time zone, wherever the browser is. */
export function useBusinessDate(): string {
  return toBusinessDate(new Date(), useStaffUser().timeZone);
}
