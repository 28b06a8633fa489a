import { randomUUID } from 'node:crypto';
import { agentMembersApi } from '@rumbu/contract/api/agent-members';
import { expect } from 'vitest';
import { searchMembers } from '@/offline/agent/member-search';
import { buildEnrolment, enrolSampleMember } from '../../dev/factories/agents';
import { buildKycSubmission, SAMPLE_REJECT_REASON } from '../../dev/factories/kyc';
import { createMember } from '../../dev/factories/users';
import { createAgentScenario } from '../support/agents';
import { test } from '../support/api-test';

const SEARCHED_NAME = "Ọláolúwa O'Neil-Bello";

async function createSearchScenario(stack) {
  const { agent, callApi, reassignMember } = await createAgentScenario(stack);
  await reassignMember();
  const createAssignedMember = (fullName, phone) =>
    createMember(stack.dependencies, { agentId: agent.id, fullName, phone });
  const target = await createAssignedMember(SEARCHED_NAME, '+2348031234567');
  await createAssignedMember('Bola Ade', '+2349050000000');
  const listPage = (query) => callApi(agentMembersApi.listMembers, { query });
  const toNames = (members) => members.map(({ fullName }) => fullName);
  const searchBothSides = async (search) => ({
    server: toNames((await listPage({ search })).items),
    device: toNames(searchMembers((await listPage({})).items, search)),
  });
  return { target, listPage, searchBothSides };
}

test.for([
  'OLAOLUWA',
  'bello  oláolúwa',
  'oneil bello',
  '0803 123 4567',
  '+234 (0) 803-123-4567',
  '0803 12',
  '+234 0803',
  '4567',
])('the server and the device both find a member by "%s"', async (search, { stack }) => {
  const { searchBothSides } = await createSearchScenario(stack);
  const expected = [SEARCHED_NAME];
  expect(await searchBothSides(search)).toEqual({ server: expected, device: expected });
});

test('a member number is found in any spelling', async ({ stack }) => {
  const { target, searchBothSides } = await createSearchScenario(stack);
  const search = target.memberNumber.toLowerCase().replace(/\d{4}/g, ' $&');
  const expected = [SEARCHED_NAME];
  expect(await searchBothSides(search)).toEqual({ server: expected, device: expected });
});

test('a percent sign is not a wildcard', async ({ stack }) => {
  const { searchBothSides } = await createSearchScenario(stack);
  expect(await searchBothSides('%')).toEqual({ server: [], device: [] });
});

test('members page in name order', async ({ stack }) => {
  const { listPage } = await createSearchScenario(stack);
  const firstPage = await listPage({ limit: 1 });
  const secondPage = await listPage({ limit: 1, cursor: firstPage.nextCursor });
  expect(firstPage.items).toMatchObject([{ fullName: 'Bola Ade' }]);
  expect(secondPage).toMatchObject({ items: [{ fullName: SEARCHED_NAME }], nextCursor: null });
});

test("another agent's member is not found", async ({ stack }) => {
  const { member, callApi, reassignMember } = await createAgentScenario(stack);
  await reassignMember();
  await expect(
    callApi(agentMembersApi.getMember, { params: { memberId: member.id } }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a repeated enrolment makes one member and one activation email', async ({ stack }) => {
  const { member, callApi } = await createAgentScenario(stack);
  const body = await buildEnrolment(callApi, { pfaId: member.pfaId });
  const request = { idempotencyKey: randomUUID(), body };
  await callApi(agentMembersApi.enrolMember, request);
  const params = await callApi(agentMembersApi.enrolMember, request);
  await stack.runJobs();
  expect(await callApi(agentMembersApi.getMember, { params })).toMatchObject({
    kycStatus: 'pending',
    activationEmail: body.email,
    canContribute: true,
  });
  expect(stack.listMailTo(body.email)).toMatchObject([{ subject: 'Activate your Rumbu account' }]);
});

test("an enrolment cannot use the agent's email", async ({ stack }) => {
  const { agent, member, callApi } = await createAgentScenario(stack);
  const email = agent.email.toUpperCase().replace('@', '+hauwa@');
  await expect(enrolSampleMember(callApi, { pfaId: member.pfaId, email })).rejects.toMatchObject({
    fields: { email: "Use the member's own email address, not yours." },
  });
});

test('an enrolment that KYC refuses leaves no member', async ({ stack }) => {
  const { member, callApi } = await createAgentScenario(stack);
  const { nationalId, pfaId } = await enrolSampleMember(callApi, { pfaId: member.pfaId });
  await expect(enrolSampleMember(callApi, { pfaId, nationalId })).rejects.toMatchObject({
    code: 'national_id_taken',
  });
  expect((await callApi(agentMembersApi.listMembers, { query: {} })).items).toHaveLength(2);
});

test('a corrected email gets the activation email', async ({ stack }) => {
  const { member, callApi } = await createAgentScenario(stack);
  const { memberId, phone } = await enrolSampleMember(callApi, { pfaId: member.pfaId });
  const body = { email: ' Corrected@Example.com ', phone };
  await callApi(agentMembersApi.correctContactDetails, { params: { memberId }, body });
  await stack.runJobs();
  expect(stack.listMailTo('corrected@example.com')).toHaveLength(1);
});

test('contact details cannot be corrected after activation', async ({ stack }) => {
  const { member, callApi } = await createAgentScenario(stack);
  const body = { email: 'other@example.com', phone: '08031234567' };
  await expect(
    callApi(agentMembersApi.correctContactDetails, { params: { memberId: member.id }, body }),
  ).rejects.toMatchObject({ code: 'already_activated' });
});

test('a rejected member is listed with the reason until the agent resubmits', async ({ stack }) => {
  const { agent, callApi } = await createAgentScenario(stack);
  const { id: memberId, pfaId } = await createMember(stack.dependencies, {
    agentId: agent.id,
    kycStatus: 'rejected',
  });
  const listRejected = async () =>
    (await callApi(agentMembersApi.listKycChanges, { query: { status: 'rejected' } })).items;
  expect(await listRejected()).toMatchObject([{ memberId, reason: SAMPLE_REJECT_REASON }]);
  const body = await buildKycSubmission(callApi, { pfaId });
  await callApi(agentMembersApi.submitMemberKyc, { params: { memberId }, body });
  expect(await listRejected()).toEqual([]);
});

test("an agent does not see a verified member's submitted details", async ({ stack }) => {
  const { member, callApi } = await createAgentScenario(stack);
  const kyc = await callApi(agentMembersApi.getMemberKyc, { params: { memberId: member.id } });
  expect(kyc).toMatchObject({ status: 'verified', submission: null });
});
