import { authApi } from '@rumbu/contract/api/auth';
import { createApiClient, type ApiClient } from '@rumbu/contract/client';
import { staffAuthApi } from '@rumbu/contract/staff/auth';
import { pricesApi } from '@rumbu/contract/staff/prices';
import { staffReferenceDataApi } from '@rumbu/contract/staff/reference-data';
import axios from 'axios';
import { vi } from 'vitest';
import { SAMPLE_BANK, SAMPLE_PASSWORD, SAMPLE_PIN } from '../../dev/factories/users';
import { getToday } from '../../server/src/clock';
import { listEmailedCodes } from '../support/mail-codes';
import type { TestStack } from '../support/stack';
import { POLL_OPTIONS } from './deployment';

// The steps under "First start" in docs/deployment.md, through the public API alone.

function waitForCode(stack: TestStack, email: string) {
  return vi.waitUntil(() => listEmailedCodes(stack, email).at(-1), POLL_OPTIONS);
}

/** Returns a client that holds the administrator's session cookie. */
export async function activateAdministrator(stack: TestStack, baseURL: string, email: string) {
  const http = axios.create({ baseURL, proxy: false });
  const callApi = createApiClient(http);
  const challenge = await callApi(staffAuthApi.requestPasswordCode, { body: { email } });
  const code = await waitForCode(stack, email);
  const { headers } = await http.post(staffAuthApi.setPassword.path, {
    ...challenge,
    code,
    password: SAMPLE_PASSWORD,
  });
  http.defaults.headers.common.cookie = headers['set-cookie'][0].split(';')[0];
  return callApi;
}

/** Adds a bank, and a PFA with its opening price. Returns the PFA's id. */
export async function addReferenceData(stack: TestStack, callOffice: ApiClient) {
  await callOffice(staffReferenceDataApi.createBank, { body: SAMPLE_BANK });
  const { id: pfaId } = await callOffice(staffReferenceDataApi.createPfa, {
    body: { name: 'Baobab Pensions' },
  });
  await callOffice(pricesApi.publishPrice, {
    params: { pfaId },
    body: { price: '2.0000', priceDate: getToday(stack.dependencies) },
  });
  return pfaId;
}

/** Returns a client that holds the new member's access token. */
export async function registerMember(stack: TestStack, baseURL: string, email: string) {
  const http = axios.create({ baseURL, proxy: false });
  const callApi = createApiClient(http);
  const details = { fullName: 'Ada Okafor', phone: '0803 123 4567', dateOfBirth: '14/05/1990' };
  const challenge = await callApi(authApi.register, {
    body: { ...details, email, password: SAMPLE_PASSWORD, hasConsented: true },
  });
  const code = await waitForCode(stack, email);
  const { refreshToken } = await callApi(authApi.verifyCode, { body: { ...challenge, code } });
  const { accessToken } = await callApi(authApi.setPin, {
    body: { refreshToken, pin: SAMPLE_PIN },
  });
  return createApiClient(http, (_endpoint, request, send) => send({ ...request, accessToken }));
}
