import { createContext, use } from 'react';
import { clearSession, SESSION_QUERY_KEY } from '../api';
import type { StaffRole } from './section';

interface StaffUser {
  id: string;
  fullName: string;
  email: string;
  role: StaffRole;
  employerName: string | null;
}

export const sessionQuery = { queryKey: SESSION_QUERY_KEY, queryFn: (): StaffUser | null => null };

export function signOut(): Promise<void> {
  return Promise.resolve(clearSession());
}

export const StaffUserContext = createContext<StaffUser | null>(null);

export function useStaffUser(): StaffUser {
  const user = use(StaffUserContext);
  if (!user) throw new Error('useStaffUser must be called inside Shell');
  return user;
}
