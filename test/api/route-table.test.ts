import { expect } from 'vitest';
import { test } from '../support/api-test';
import { createParty } from '../support/routes/party';
import { endpoints, formatRoute, routeCases, servedRoutes } from '../support/routes/route-table';
import { buildSampleRequest, ROUTE_SAMPLES } from '../support/routes/sample-request';

const endpointRoutes = endpoints.map(formatRoute);

test('only these routes are served without registerRoute', () => {
  expect(servedRoutes.filter((route) => !endpointRoutes.includes(route)).toSorted()).toEqual([
    'GET /office',
    'GET /office/*',
    'GET /office/assets/*',
    'GET /payment-return',
    'POST /webhooks/gateway',
  ]);
});

test('only these endpoints are public', () => {
  const publicEndpoints = endpoints.filter(({ access }) => access === 'public');
  expect(publicEndpoints.map(formatRoute).toSorted()).toEqual([
    'GET /app/policy',
    'GET /app/version',
    'GET /health',
    'GET /ready',
    'POST /auth/lock',
    'POST /auth/login',
    'POST /auth/otp/resend',
    'POST /auth/otp/verify',
    'POST /auth/password/code',
    'POST /auth/password/set',
    'POST /auth/pin/set',
    'POST /auth/refresh',
    'POST /auth/register',
    'POST /auth/sign-out',
    'POST /auth/unlock',
    'POST /staff/auth/login',
    'POST /staff/auth/otp/resend',
    'POST /staff/auth/otp/verify',
    'POST /staff/auth/password/code',
    'POST /staff/auth/password/set',
    'POST /staff/auth/sign-out',
  ]);
});

test('no route under /staff/ admits an app role', () => {
  const appCases = routeCases.filter(({ role }) => role === 'member' || role === 'agent');
  expect(appCases.map(({ title }) => title).filter((title) => title.includes(' /staff/'))).toEqual(
    [],
  );
});

test('outside /staff/, staff reach only the reference data', () => {
  const staffCases = routeCases.filter(
    ({ role }) => role === 'administrator' || role === 'employer',
  );
  expect(
    staffCases.map(({ title }) => title).filter((title) => !title.includes(' /staff/')),
  ).toEqual(['GET /reference-data as administrator', 'GET /reference-data as employer']);
});

test('every route that has a sample of its own exists', () => {
  expect(endpointRoutes).toEqual(expect.arrayContaining(Object.keys(ROUTE_SAMPLES)));
});

test('a parameter without a sample value is named', async ({ stack }) => {
  const fields = [{ part: 'params', name: 'loanId', schema: { type: 'string' } }];
  const request = buildSampleRequest(await createParty(stack), { ...routeCases[0], fields });
  await expect(request).rejects.toThrow('no sample value for "loanId"');
});

test.for([
  '/office/assets/%00',
  '/office/assets/..%2F..%2Fpackage.json',
  '/office/assets/%ED%A0%80',
])('the file path %s is refused', async (url, { stack }) => {
  expect((await stack.app.inject({ url })).statusCode).toBeOneOf([400, 403, 404]);
});

test.for(['', 'not hex', 'ab'.repeat(64)])(
  'a webhook signed "%s" is refused',
  async (signature, { stack }) => {
    const headers = { 'x-webhook-signature-512': signature };
    const response = await stack.app.inject({
      method: 'POST',
      url: '/webhooks/gateway',
      headers,
      payload: {},
    });
    expect(response.statusCode).toBe(401);
  },
);
