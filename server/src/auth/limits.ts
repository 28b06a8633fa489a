import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies';
import { enforceRateLimit } from '../security/rate-limit';
import type { ChallengeTable, Realm } from './tables';

const ATTEMPT_WINDOW = {
  windowSeconds: 15 * 60,
  message: 'Too many attempts. Please wait 15 minutes and try again.',
};
const MAX_PASSWORD_ATTEMPTS = 10;

const SIGN_IN_CODE_LIMIT = {
  maxAttempts: 15,
  windowSeconds: 60 * 60,
  message: 'Too many codes were requested. Please try again in an hour.',
};
// These codes can be requested without a password, so far fewer may be guessed at.
const ANONYMOUS_CODE_LIMIT = {
  maxAttempts: 10,
  windowSeconds: 24 * 60 * 60,
  message: 'Too many codes were requested for this email. Please try again tomorrow.',
};

export function limitAttemptsByAddress(
  dependencies: Dependencies,
  request: FastifyRequest,
): Promise<void> {
  return enforceRateLimit(dependencies, {
    ...ATTEMPT_WINDOW,
    key: `auth-address:${request.ip}`,
    maxAttempts: dependencies.settings.AUTH_ATTEMPTS_PER_ADDRESS,
  });
}

export function limitPasswordAttempts(
  dependencies: Dependencies,
  { realm, email }: { realm: Realm; email: string },
  action: 'login' | 'change',
): Promise<void> {
  return enforceRateLimit(dependencies, {
    ...ATTEMPT_WINDOW,
    key: `password-${action}:${realm}:${email}`,
    maxAttempts: MAX_PASSWORD_ATTEMPTS,
  });
}

export function limitCodeRequests(
  dependencies: Dependencies,
  { purpose, realm, email }: Pick<ChallengeTable, 'purpose' | 'realm' | 'email'>,
): Promise<void> {
  return enforceRateLimit(dependencies, {
    ...(purpose === 'signIn' ? SIGN_IN_CODE_LIMIT : ANONYMOUS_CODE_LIMIT),
    key: `code:${purpose}:${realm}:${email}`,
  });
}
