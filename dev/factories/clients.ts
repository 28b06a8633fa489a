import { createApiClient, type ApiClient } from '@rumbu/contract/client';
import axios from 'axios';
import { differenceInMinutes } from 'date-fns';
import { createSession } from '../../server/src/auth/sessions';
import type { Stack } from '../stack';

const SESSION_REUSE_MINUTES = 4;

/**
 * A client that calls the API over HTTP as `user`, or signed out when `user` is omitted.
 * It opens a new session whenever the clock has moved, so it never expires.
 */
export function createClient(stack: Stack, user?: { id: string }): ApiClient {
  const http = axios.create({ baseURL: stack.apiUrl, proxy: false });
  if (!user) return createApiClient(http);

  let session: { createdAt: Date; tokens: Promise<{ accessToken: string }> } | undefined;
  return createApiClient(http, async (_endpoint, request, send) => {
    const now = stack.clock.now();
    if (
      !session ||
      Math.abs(differenceInMinutes(now, session.createdAt)) >= SESSION_REUSE_MINUTES
    ) {
      session = { createdAt: now, tokens: createSession(stack.dependencies, user.id, 'Script') };
    }
    return send({ ...request, accessToken: (await session.tokens).accessToken });
  });
}

export function getUserByEmail({ dependencies }: Stack, email: string): Promise<{ id: string }> {
  return dependencies.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
}

export async function createClientByEmail(stack: Stack, email: string): Promise<ApiClient> {
  return createClient(stack, await getUserByEmail(stack, email));
}
