import { authApi } from '@rumbu/contract/api/auth';
import { SAMPLE_PASSWORD, SAMPLE_PIN } from '../../dev/factories/users';
import { listEmailedCodes } from './mail-codes';
import type { TestStack } from './stack';

export const WRONG_PIN = '905172';
export const NEW_PIN = '730649';
export const NEW_PASSWORD = 'millet in the granary';

export function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export function callSignedOut(stack: TestStack, endpoint, body: object) {
  return stack.createClient()(endpoint, { body });
}

export async function readLatestCode(stack: TestStack, email: string) {
  await stack.runJobs();
  return listEmailedCodes(stack, email).at(-1);
}

/** Calls an endpoint that emails a code. Returns the body that verifies it. */
export async function requestCode(stack: TestStack, endpoint, body) {
  const { challengeToken } = await callSignedOut(stack, endpoint, body);
  return { challengeToken, code: await readLatestCode(stack, body.email.trim().toLowerCase()) };
}

export function requestSignInCode(stack: TestStack, { email }, password = SAMPLE_PASSWORD) {
  return requestCode(stack, authApi.login, { email, password });
}

export async function openPendingSession(stack: TestStack, user, deviceName = 'Tecno Spark 10') {
  const attempt = await requestSignInCode(stack, user);
  return callSignedOut(stack, authApi.verifyCode, { ...attempt, deviceName });
}

export function unlockByPin(stack: TestStack, { refreshToken }, pin = SAMPLE_PIN) {
  return callSignedOut(stack, authApi.unlock, { refreshToken, proof: { pin } });
}

/** Signs in through the API, and returns the unlocked session. */
export async function openSession(stack: TestStack, user, deviceName?: string) {
  return unlockByPin(stack, await openPendingSession(stack, user, deviceName));
}

export function listDevices(stack: TestStack, { accessToken }) {
  return stack.createClient()(authApi.listDevices, { accessToken });
}

/** Runs `attempt` in sequence, and returns each error's message. */
export async function collectFailures(attemptCount: number, attempt: () => Promise<unknown>) {
  const messages: string[] = [];
  for (let index = 0; index < attemptCount; index += 1) {
    await attempt().catch((error) => messages.push(error.message));
  }
  return messages;
}
