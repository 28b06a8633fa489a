import { staffAgentsApi } from '@rumbu/contract/staff/agents';
import { enrolSampleMember } from '../../dev/factories/agents';
import { SAMPLE_REJECT_REASON } from '../../dev/factories/kyc';
import { createMember } from '../../dev/factories/users';
import { TABLET_VIEWPORT } from '../support/chromium';
import {
  getQueueRow,
  pickPhoto,
  pressButton,
  recordContribution,
  registerNewMember,
  restartApp,
  signInAgent,
} from './support/agent';
import { expect, test } from './support/fixtures';
import { openTab } from './support/member';

test('acceptance 9: a registration draft survives a killed app', async ({ page, stack }) => {
  await signInAgent(page, stack);
  await pressButton(page, 'Add member');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Hauwa Garba');
  await page.getByRole('textbox', { name: 'Email' }).pressSequentially('hauwa@exa');
  await page.getByRole('radio', { name: 'Selfie' }).click();
  await pickPhoto(page, 'Selfie', 'selfie.jpg');

  await restartApp(page);
  await openTab(page, 'Queue');
  await expect(getQueueRow(page, 'Hauwa Garba', 'Draft')).toBeVisible();
  await pressButton(page, /^Continue draft/);
  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Hauwa Garba');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('hauwa@exa');
  await page.getByRole('radio', { name: 'Selfie' }).click();
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
});

test('a member is enrolled offline with a first contribution', async ({ page, stack }) => {
  await signInAgent(page, stack);
  stack.network.isAirplaneMode = true;
  await restartApp(page);
  await registerNewMember(page, 'hauwa@example.com');
  await pressButton(page, 'Done');
  await recordContribution(page, 'Hauwa Garba', '1000');
  stack.network.isAirplaneMode = false;
  await expect(page.getByRole('group', { name: 'Commissions this month: ₦520.00' })).toBeVisible();
});

test('a refused registration can be corrected and sent again', async ({ page, stack }) => {
  const { member } = await signInAgent(page, stack);
  await registerNewMember(page, member.email);
  await page.getByText('This email is already registered.').waitFor();
  await pressButton(page, /^Edit/);
  await page.getByRole('textbox', { name: 'Email' }).fill('hauwa@example.com');
  await page.getByRole('radio', { name: 'Bank' }).click();
  await pressButton(page, 'Register member');
  await expect(page.getByText('We have emailed the member')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByRole('group', { name: 'Members: 2' })).toBeVisible();
});

test("an enrolled member's email is corrected before activation", async ({ page, stack }) => {
  const { member, callApi } = await signInAgent(page, stack);
  await enrolSampleMember(callApi, { pfaId: member.pfaId });
  await openTab(page, 'Members');
  await pressButton(page, /Hauwa Garba/);
  await pressButton(page, 'Correct contact details');
  await page.getByRole('textbox', { name: 'Email' }).fill('hauwa@example.com');
  await pressButton(page, 'Save');
  await expect(page.getByText('The steps went to hauwa@example.com.')).toBeVisible();
});

test('the agent resubmits a rejected KYC with a new photo', async ({ page, stack }) => {
  const { agent } = await signInAgent(page, stack);
  const rejected = { agentId: agent.id, fullName: 'Blessing Etim', kycStatus: 'rejected' } as const;
  await createMember(stack.dependencies, rejected);
  await pressButton(page, 'KYC review');
  await page.getByRole('button', { name: SAMPLE_REJECT_REASON }).click();
  await pressButton(page, 'Resubmit KYC');
  await page.getByRole('textbox', { name: 'National ID number' }).fill('12345678901');
  await pickPhoto(page, 'ID photo', 'id-card.jpg');
  await pressButton(page, 'Send for review');
  await expect(page.getByText('In review')).toBeVisible();
});

test('a tablet shows the member beside the list', async ({ page, stack }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await signInAgent(page, stack);
  await openTab(page, 'Members');
  await pressButton(page, /Ada Okafor.*RM/);
  await expect(page.getByRole('switch', { name: 'Prepare offline' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
});

test('a newly assigned member opens from the inbox, ready for a contribution', async ({
  page,
  stack,
}) => {
  const { agent, callOffice, listRecordedTransactions } = await signInAgent(page, stack);
  const { id: memberId, accountId } = await createMember(stack.dependencies, {
    fullName: 'Sani Bako',
  });
  const body = { agentId: agent.id, previousAgentId: null };
  await callOffice(staffAgentsApi.assignMember, { params: { memberId }, body });
  await pressButton(page, /^Notifications/);
  await pressButton(page, /Now assigned to you: Sani Bako/);
  await pressButton(page, 'Record contribution');
  await page.getByRole('textbox', { name: 'Amount' }).fill('5000');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Record');
  await expect.poll(listRecordedTransactions).toMatchObject([{ accountId }]);
});
