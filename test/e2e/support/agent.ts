import type { Page } from '@playwright/test';
import { getSampleFilePath } from '../../../dev/factories/documents';
import { createAgentScenario } from '../../support/agents';
import type { TestStack } from '../../support/stack';
import { signIn, unlockApp } from './auth';
import { expect } from './fixtures';
import { fillBankAccount, selectOption } from './kyc';
import { openTab } from './member';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** A queue row for the member, in the given state. */
export function getQueueRow(page: Page, memberName: string, state: string) {
  return page.getByRole('button', { name: new RegExp(`^${memberName}.*${state}`) });
}

/** Signs in an agent whose one member is Ada Okafor. */
export async function signInAgent(page: Page, stack: TestStack, signInOptions = {}) {
  const scenario = await createAgentScenario(stack);
  await signIn(page, stack, scenario.agent, signInOptions);
  await page.getByRole('group', { name: 'Members: 1' }).waitFor();
  await page.waitForFunction(() => Object.keys(localStorage).join().includes('.reference-data.'));
  return scenario;
}

export async function prepareMemberOffline(page: Page, memberName: string) {
  await openTab(page, 'Members');
  await pressButton(page, new RegExp(memberName));
  await page.getByRole('switch', { name: 'Prepare offline' }).click();
  await expect(page.getByText(/^Refreshed /)).toBeVisible();
  await pressButton(page, 'Back');
}

export async function restartApp(page: Page) {
  await page.goto('/');
  await unlockApp(page);
}

/** Fills Record contribution from the tab bar, and stops at its confirmation. */
export async function enterContribution(page: Page, memberName: string, amount: string) {
  await openTab(page, 'Record');
  await page.getByRole('heading', { name: 'Record contribution' }).waitFor();
  await pressButton(page, new RegExp(memberName));
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await pressButton(page, 'Continue');
}

export async function recordContribution(page: Page, memberName: string, amount: string) {
  await enterContribution(page, memberName, amount);
  await pressButton(page, /^Record( another)?$/);
  await pressButton(page, 'Done');
}

export async function pickPhoto(page: Page, fieldName: string, sampleFileName: string) {
  const field = page.getByRole('group', { name: fieldName });
  const fileChooser = page.waitForEvent('filechooser');
  await field.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles(getSampleFilePath(sampleFileName));
  await field.getByRole('button', { name: 'Retake' }).waitFor();
}

export async function fillNewMemberDetails(page: Page, fullName: string, email: string) {
  await page.getByRole('textbox', { name: 'Full name' }).fill(fullName);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Phone number' }).fill('0805 555 0123');
  await page.getByRole('textbox', { name: 'Date of birth' }).fill('09/03/1988');
}

export async function fillNewMemberId(page: Page) {
  await page.getByRole('textbox', { name: 'National ID number' }).fill('12345678901');
  await pickPhoto(page, 'ID photo', 'id-card.jpg');
}

export async function fillNewMemberBank(page: Page) {
  await fillBankAccount(page);
  await selectOption(page, 'Pension fund administrator', 'Pensions');
  await page.getByRole('checkbox', { name: 'The member agrees' }).click();
}

/** Fills and submits Add member for Hauwa Garba, starting from the Dashboard. */
export async function registerNewMember(page: Page, email: string) {
  await pressButton(page, 'Add member');
  await fillNewMemberDetails(page, 'Hauwa Garba', email);
  await pressButton(page, 'Continue');
  await fillNewMemberId(page);
  await pressButton(page, 'Continue');
  await pickPhoto(page, 'Selfie', 'selfie.jpg');
  await pressButton(page, 'Continue');
  await fillNewMemberBank(page);
  await pressButton(page, 'Register member');
}
