import { createChild } from '../../dev/factories/children';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { expect, test } from './support/fixtures';
import { signInToOffice, submitDialog } from './support/office';

test("an administrator corrects a child's name on the parent's record", async ({ page, stack }) => {
  const parent = await createMember(stack.dependencies);
  await createChild(stack, parent);
  await signInToOffice(page, stack, await createSampleUser(stack.dependencies, 'administrator'));
  await page.goto(`${stack.apiUrl}/office/members/${parent.id}`);
  await page.getByRole('button', { name: 'Edit child' }).click();
  await submitDialog(page, 'Save correction', { 'Full name': 'Obinna Okafor', Reason: 'Misspelt' });
  await expect(page.getByRole('heading', { name: "Child's account: Obinna Okafor" })).toBeVisible();
});
