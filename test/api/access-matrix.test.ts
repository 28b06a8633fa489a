import { ROLES } from '@rumbu/contract';
import { authApi } from '@rumbu/contract/api/auth';
import { profileApi } from '@rumbu/contract/api/profile';
import { staffUsersApi } from '@rumbu/contract/staff/users';
import { validate as isUuid } from 'uuid';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { getTestTime } from '../support/api-test';
import { OWNED_VALUE_NAMES } from '../support/routes/owned-values';
import { createOwner } from '../support/routes/owner';
import { createAccessToken, createParty, type Party } from '../support/routes/party';
import { routeCases, type RouteCase } from '../support/routes/route-table';
import {
  buildSampleRequest,
  replaceField,
  sendRequest,
  UNLIMITED_REQUESTS,
  type SampleRequest,
} from '../support/routes/sample-request';
import { callSignedOut, openSession } from '../support/sign-in';
import { startTestStack, type TestStack } from '../support/stack';

/** Where a value of the owner's gets a status other than 404, by `name` or by `name in title`. */
const STATUS_EXCEPTIONS = {
  // Filters, which match nothing.
  search: 200,
  memberIds: 200,
  employerId: 200,
  notificationId: 200,
  // Each user has keys of their own.
  key: 200,
  // A form error: "has not been uploaded".
  idDocumentId: 422,
  selfieDocumentId: 422,
  // The id of a new member must be unused.
  'memberId in POST /agent/members as agent': 409,
  // An agent uploads photos, which take no child.
  'childId in POST /documents as agent': 400,
};

const REFUSALS = {
  401: { error: { code: 'unauthorized', message: 'Your session has expired.' } },
  403: { error: { code: 'forbidden', message: 'Your account is not allowed to do that.' } },
};

const startTime = getTestTime();
let stack: TestStack;
let owner: Awaited<ReturnType<typeof createOwner>>;
let callers: Awaited<ReturnType<typeof createCallers>>;

/** The access token of each kind of caller that a route can refuse outright. */
async function createCallers() {
  const otherParty = await createParty(stack);
  const { member, agent, administrator } = await createParty(stack);
  const { accessToken: lockedSession, refreshToken } = await openSession(stack, member);
  await callSignedOut(stack, authApi.lock, { refreshToken });
  const suspendedAgent = await createAccessToken(stack, agent);
  await administrator.callApi(staffUsersApi.suspendUser, {
    params: { userId: agent.id },
    body: { reason: 'Left' },
  });
  const signedIn = {};
  for (const role of ROLES) signedIn[role] = await createAccessToken(stack, otherParty[role]);
  return { signedIn, unauthenticated: { signedOut: undefined, lockedSession, suspendedAgent } };
}

function listRefusedCallers({ endpoint }: RouteCase) {
  const otherRoles = ROLES.filter((role) => !endpoint.access.includes(role));
  return [
    ...Object.entries(callers.unauthenticated).map(([name, accessToken]) => ({
      name,
      accessToken,
      status: 401,
    })),
    ...otherRoles.map((name) => ({ name, accessToken: callers.signedIn[name], status: 403 })),
  ];
}

/** Each field that names a record alone, then all of them together. An administrator sees every record. */
function listOwnedFieldSets({ role, fields }: RouteCase) {
  if (role === 'administrator') return [];
  const ownedFields = fields.filter(({ name }) => OWNED_VALUE_NAMES.includes(name));
  const singleFields = ownedFields.map((field) => [field]);
  return ownedFields.length > 1 ? [...singleFields, ownedFields] : singleFields;
}

function getExpectedStatus({ title }: RouteCase, ownedFieldNames: string[]) {
  const refusals = ownedFieldNames
    .map((name) => STATUS_EXCEPTIONS[`${name} in ${title}`] ?? STATUS_EXCEPTIONS[name] ?? 404)
    .filter((status) => status !== 200);
  return refusals.length > 0 ? Math.min(...refusals) : 200;
}

/** Sends `request`, and expects `status` with none of the owner's data read or changed. */
async function expectOwnerUntouched(request: SampleRequest, status: number) {
  const rowDigests = await owner.readRowDigests();
  const response = await sendRequest(stack, request);
  expect(response.statusCode, response.body).toBe(status);
  expect(owner.findPrivateValues(response.body)).toEqual([]);
  expect(await owner.readRowDigests()).toEqual(rowDigests);
}

beforeAll(async () => {
  stack = await startTestStack(UNLIMITED_REQUESTS);
  stack.clock.setTime(startTime);
  owner = await createOwner(stack);
  callers = await createCallers();
});
// No token expires, so a 401 always comes from the lock or the suspension.
beforeEach(() => stack.clock.setTime(startTime));
afterAll(() => stack.stop());

describe.for(routeCases.map((routeCase) => [routeCase.title, routeCase] as const))(
  '%s',
  { shuffle: false },
  ([, routeCase]) => {
    const { endpoint, role, fields } = routeCase;
    // The caller's party is unrelated to the owner. Its valid request is sent last, as the control
    // for the refused ones, which differ from it only in the token or in the owner's values.
    let party: Party;
    let sample: SampleRequest;
    beforeAll(async () => {
      party = await createParty(stack);
      sample = await buildSampleRequest(party, routeCase);
    });

    if (role !== null) {
      test('refuses a caller with no open session or with another role', async () => {
        const ids = [
          party.member.id,
          party[role].id,
          ...Object.values(sample.params).filter(isUuid),
        ];
        const rowDigests = await owner.readRowDigests(ids);
        for (const { name, accessToken, status } of listRefusedCallers(routeCase)) {
          const response = await sendRequest(stack, { ...sample, accessToken });
          expect(response.statusCode, name).toBe(status);
          expect(response.json(), name).toEqual(REFUSALS[status]);
        }
        expect(await owner.readRowDigests(ids)).toEqual(rowDigests);
      });
    }

    for (const ownedFields of listOwnedFieldSets(routeCase)) {
      const names = ownedFields.map(({ name }) => name);
      test(`gives no access through the owner's ${names.join(' and ')}`, async () => {
        let request = sample;
        for (const field of ownedFields)
          request = replaceField(request, field, owner.values[role][field.name]);
        await expectOwnerUntouched(request, getExpectedStatus(routeCase, names));
      });
    }

    const filters = fields.filter(({ isRequired }) => !isRequired);
    if (role !== 'administrator' && endpoint.method === 'GET' && filters.length > 0) {
      test("shows none of the owner's data without its filters", async () => {
        let request = sample;
        for (const field of filters) request = replaceField(request, field, undefined);
        await expectOwnerUntouched(request, 200);
      });
    }

    if (role === 'administrator') {
      test('accepts a valid request', async () => {
        const response = await sendRequest(stack, sample);
        expect(response.statusCode, response.body).toBe(200);
      });
    } else {
      test("accepts a valid request, which reaches none of the owner's data", () =>
        expectOwnerUntouched(sample, 200));
    }
  },
);

describe('the matrix detects', () => {
  test("a reply that holds the owner's data", async () => {
    const profile = await owner.member.callApi(profileApi.getProfile);
    expect(owner.findPrivateValues(JSON.stringify(profile))).toContain(owner.member.email);
  });

  test("a change to the owner's rows", async () => {
    const rowDigests = await owner.readRowDigests();
    const { scheduleId } = owner.values.member;
    await stack.db
      .updateTable('schedules')
      .set({ state: 'paused' })
      .where('id', '=', scheduleId)
      .execute();
    expect(await owner.readRowDigests()).not.toEqual(rowDigests);
  });
});
