import type { UserStatus } from '@rumbu/contract/staff/users';
import type { User } from './create-user';

export function getUserStatus({
  status,
  passwordHash,
}: Pick<User, 'status' | 'passwordHash'>): UserStatus {
  return status === 'active' && passwordHash === null ? 'invited' : status;
}
