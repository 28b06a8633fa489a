import type { Page } from '@playwright/test';
import { postContribution } from '../../../dev/factories/contributions';
import { createMember } from '../../../dev/factories/users';
import type { TestStack } from '../../support/stack';

/** A verified member with one self contribution of 10,000. */
export async function createFundedMember({ dependencies }: TestStack) {
  const member = await createMember(dependencies);
  await postContribution(dependencies, member.accountId, '10000');
  return member;
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Opens a row of the More tab by its title. */
export async function openFromMore(page: Page, title: string) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export function getContributionRows(page: Page) {
  return page.getByRole('button', { name: /^(Self|Voluntary) contribution/ });
}
