import type { Role } from '@rumbu/contract';

/** The authenticated caller of a request. */
export interface Actor {
  userId: string;
  sessionId: string;
  role: Role;
  /** Set only for the `employer` role. */
  employerId: string | null;
}
