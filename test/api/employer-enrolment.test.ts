import { employersApi } from '@rumbu/contract/api/employers';
import { employeesApi } from '@rumbu/contract/staff/employees';
import { addDays } from 'date-fns';
import { expect } from 'vitest';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { test } from '../support/api-test';
import { setUpEmployer, toCsv } from '../support/employers';

async function setUpRequest(stack, employerName?) {
  const { callApi } = await setUpEmployer(stack, employerName);
  const member = await createMember(stack.dependencies);
  const callAsMember = stack.createClient(member);
  await callApi(employeesApi.inviteEmployee, {
    body: { fullName: 'A. Okafor', email: member.email },
  });
  const listEmployers = () => callAsMember(employersApi.listEmployers);
  const [{ id }] = (await listEmployers()).requests;
  return {
    callApi,
    callAsMember,
    member,
    listEmployers,
    params: { requestId: id, employeeId: id },
    getEmployee: async () => (await callApi(employeesApi.listEmployees, { query: {} })).items[0],
  };
}

test('a newcomer on a list that is uploaded twice is invited once', async ({ stack }) => {
  const { callApi } = await setUpEmployer(stack, 'Acme Ltd');
  const body = toCsv('Name,Email', 'Hauwa Garba,hauwa@example.com');
  await callApi(employeesApi.submitEnrolment, { body });
  await stack.runJobs();
  await callApi(employeesApi.submitEnrolment, { body });
  await stack.runJobs();
  expect(stack.listMailTo('hauwa@example.com')).toMatchObject([
    { subject: 'Acme Ltd invites you to a Rumbu pension' },
  ]);
});

test('a preview lists nobody', async ({ stack }) => {
  const { callApi } = await setUpEmployer(stack);
  await callApi(employeesApi.previewEnrolment, {
    body: toCsv('Name,Email', 'Ini Etim,ini@example.com'),
  });
  expect((await callApi(employeesApi.getProgress)).listedCount).toBe(0);
});

test('an existing member is asked to link', async ({ stack }) => {
  const { member } = await setUpRequest(stack, 'Benue Foods');
  await stack.runJobs();
  await stack.runSweeps();
  expect(stack.listMailTo(member.email)).toMatchObject([
    { subject: 'Benue Foods asks to link to your pension' },
  ]);
});

test('someone who registers later finds the request', async ({ stack }) => {
  const { callApi } = await setUpEmployer(stack, 'Calabar Mills');
  const person = { fullName: 'Temi Adebayo', email: 'temi@example.com' };
  await callApi(employeesApi.inviteEmployee, { body: person });
  const member = await createSampleUser(stack.dependencies, 'member', person);
  const { requests } = await stack.createClient(member)(employersApi.listEmployers);
  expect(requests).toMatchObject([{ employerName: 'Calabar Mills' }]);
});

test("accepting shows the member's progress to the employer", async ({ stack }) => {
  const { callAsMember, member, params, getEmployee } = await setUpRequest(stack);
  await callAsMember(employersApi.acceptRequest, { params });
  expect(await getEmployee()).toMatchObject({
    status: 'linked',
    memberNumber: member.memberNumber,
    kycStatus: 'verified',
  });
});

test('accepting twice makes one link', async ({ stack }) => {
  const { callAsMember, params, listEmployers } = await setUpRequest(stack);
  await Promise.all([1, 2].map(() => callAsMember(employersApi.acceptRequest, { params })));
  expect((await listEmployers()).links).toHaveLength(1);
});

test("a member cannot accept another's request", async ({ stack }) => {
  const { params } = await setUpRequest(stack);
  const other = await setUpRequest(stack);
  await expect(other.callAsMember(employersApi.acceptRequest, { params })).rejects.toMatchObject({
    status: 404,
  });
});

test('declining changes nothing that the employer sees', async ({ stack }) => {
  const { callAsMember, params, getEmployee, listEmployers } = await setUpRequest(stack);
  const expectedEmployee = await getEmployee();
  await callAsMember(employersApi.declineRequest, { params });
  expect((await listEmployers()).requests).toEqual([]);
  expect(await getEmployee()).toEqual(expectedEmployee);
});

test('ending the link hides the member from the employer', async ({ stack }) => {
  const { callAsMember, params, getEmployee, listEmployers } = await setUpRequest(stack);
  await callAsMember(employersApi.acceptRequest, { params });
  const [{ id: linkId }] = (await listEmployers()).links;
  await callAsMember(employersApi.endLink, { params: { linkId } });
  expect(await getEmployee()).toMatchObject({
    status: 'ended',
    memberNumber: null,
    kycStatus: null,
  });
});

test('removing a person ends their link', async ({ stack }) => {
  const { callApi, callAsMember, params, listEmployers } = await setUpRequest(stack);
  await callAsMember(employersApi.acceptRequest, { params });
  await callApi(employeesApi.removeEmployee, { params });
  expect(await listEmployers()).toEqual({ requests: [], links: [] });
});

test('a person cannot be invited again on the same day', async ({ stack }) => {
  const { callApi, params } = await setUpRequest(stack);
  await expect(callApi(employeesApi.reinviteEmployee, { params })).rejects.toMatchObject({
    code: 'invited_recently',
  });
});

test('inviting again reopens a declined request', async ({ stack }) => {
  const { callApi, callAsMember, params, listEmployers } = await setUpRequest(stack);
  await callAsMember(employersApi.declineRequest, { params });
  stack.clock.setTime(addDays(stack.clock.now(), 2));
  await callApi(employeesApi.reinviteEmployee, { params });
  expect((await listEmployers()).requests).toHaveLength(1);
});
