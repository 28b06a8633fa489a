import {
  authApi,
  type Challenge,
  type PasswordChange,
  type PendingSession,
  type Registration,
} from '@rumbu/contract/api/auth';
import { modelName, osName } from 'expo-device';
import { callApi, createQuery } from './api';

const deviceName = (modelName ?? osName)?.slice(0, 100) || undefined;

export const devicesQuery = createQuery(authApi.listDevices);

export function startSignIn(body: { email: string; password: string }): Promise<Challenge> {
  return callApi(authApi.login, { body });
}

export function startRegistration(body: Registration): Promise<Challenge> {
  return callApi(authApi.register, { body });
}

export function requestPasswordCode(email: string): Promise<Challenge> {
  return callApi(authApi.requestPasswordCode, { body: { email } });
}

export async function resendCode(challengeToken: string): Promise<void> {
  await callApi(authApi.resendCode, { body: { challengeToken } });
}

export function verifyCode(challengeToken: string, code: string): Promise<PendingSession> {
  return callApi(authApi.verifyCode, { body: { challengeToken, code, deviceName } });
}

export function setPassword(
  challengeToken: string,
  values: { code: string; password: string },
): Promise<PendingSession> {
  return callApi(authApi.setPassword, { body: { ...values, challengeToken, deviceName } });
}

export async function changePassword(body: PasswordChange): Promise<void> {
  await callApi(authApi.changePassword, { body });
}

export async function revokeDevice(sessionId: string): Promise<void> {
  await callApi(authApi.revokeDevice, { params: { sessionId } });
}

export async function revokeOtherDevices(): Promise<void> {
  await callApi(authApi.revokeOtherDevices);
}
