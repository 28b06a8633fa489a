import { readFile } from 'node:fs/promises';
import { recordAgentContribution } from '../../dev/factories/agents';
import { createAgentScenario } from '../support/agents';
import { pressButton } from './support/agent';
import { expect, test } from './support/fixtures';
import { openOfficePage, signInToOffice, submitDialog } from './support/office';

async function openOfficeWithPayment(page, stack) {
  const scenario = await createAgentScenario(stack);
  await recordAgentContribution(scenario.callApi, scenario.member.id);
  await signInToOffice(page, stack, scenario.administrator);
  return scenario;
}

test('an invited agent is given a member', async ({ officePage: page, stack }) => {
  await openOfficeWithPayment(page, stack);
  await openOfficePage(page, 'Agents');
  await pressButton(page, 'Invite agent');
  await submitDialog(page, 'Send invitation', {
    'Full name': 'Ngozi Eze',
    Email: 'ngozi@example.com',
    'Phone number': '0803 123 4567',
  });
  await page.getByRole('link', { name: 'Ngozi Eze' }).click();
  await pressButton(page, 'Assign a member');
  await page.getByRole('dialog').getByRole('searchbox').fill('okafor');
  await page.getByRole('radio', { name: 'Ada Okafor' }).check();
  await submitDialog(page, 'Assign');
  await expect(page.getByRole('table', { name: 'Members' })).toContainText('Ada Okafor');
});

test('a lost device is revoked', async ({ officePage: page, stack }) => {
  await openOfficeWithPayment(page, stack);
  await openOfficePage(page, 'Agents');
  await page.getByRole('table').getByRole('link', { name: 'Musa Danjuma' }).click();
  await pressButton(page, 'Revoke');
  await submitDialog(page, 'Revoke');
  await expect(page.getByText('Not signed in on any device')).toBeVisible();
});

test('a matched payment is exported as a payable commission', async ({
  officePage: page,
  stack,
}) => {
  const { agent } = await openOfficeWithPayment(page, stack);
  await openOfficePage(page, 'Agent payments');
  await pressButton(page, 'Match');
  await submitDialog(page, 'Match', { 'Bank reference': 'NIP-1001' });
  await openOfficePage(page, 'Commissions');
  await expect(page.getByRole('table', { name: 'Commissions' })).toContainText('₦20.00');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(`${agent.email},20.00,0.00,0.00`);
});

test('a held payment is credited', async ({ officePage: page, stack }) => {
  const scenario = await openOfficeWithPayment(page, stack);
  await scenario.reassignMember();
  await recordAgentContribution(scenario.callApi, scenario.member.id);
  await openOfficePage(page, 'Held payments');
  await pressButton(page, 'Credit');
  await submitDialog(page, 'Credit');
  expect(await scenario.listRecordedTransactions()).toHaveLength(2);
});
