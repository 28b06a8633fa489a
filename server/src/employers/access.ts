import type { Actor } from '../auth/actor';
import type { Dependencies } from '../dependencies';
import { ForbiddenError } from '../errors';
import { enforceRateLimit } from '../security/rate-limit';

const RATE_LIMITS = {
  uploads: {
    maxAttempts: 240,
    windowSeconds: 3600,
    message: 'You have uploaded a lot of files in the last hour. Please try again later.',
  },
  invitations: {
    maxAttempts: 200,
    windowSeconds: 86_400,
    message: 'You have sent a lot of invitations today. Please try again tomorrow.',
  },
};

export function getEmployerId({ employerId }: Actor): string {
  if (!employerId) throw new ForbiddenError();
  return employerId;
}

export function enforceEmployerLimit(
  dependencies: Dependencies,
  actor: Actor,
  limitName: keyof typeof RATE_LIMITS,
): Promise<void> {
  const key = `employer:${limitName}:${getEmployerId(actor)}`;
  return enforceRateLimit(dependencies, { key, ...RATE_LIMITS[limitName] });
}
