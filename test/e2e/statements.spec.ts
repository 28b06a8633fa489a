import { createChild } from '../../dev/factories/children';
import { postContribution } from '../../dev/factories/contributions';
import { createPfa } from '../../dev/factories/pfas';
import { createMember } from '../../dev/factories/users';
import { postStatementRows } from '../support/statements';
import { signIn, unlockApp } from './support/auth';
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/member';
import { captureSharedFile } from './support/sharing';

async function openStatements(page, stack, member) {
  await signIn(page, stack, member);
  await openFromMore(page, 'Statements');
}

async function openStatementDocument(page) {
  const { text } = await captureSharedFile(page, 'Download PDF');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(text);
  return documentPage;
}

async function countPrintedPages(documentPage) {
  const path = test.info().outputPath('statement.pdf');
  const pdf = await documentPage.pdf({ path, preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

async function enterDates(page, startDate, endDate) {
  await page.getByRole('button', { name: 'Period' }).click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await page.getByRole('textbox', { name: 'Start date' }).fill(startDate);
  await page.getByRole('textbox', { name: 'End date' }).fill(endDate);
}

for (const { rowCount, pageCount } of [
  { rowCount: 0, pageCount: 1 },
  { rowCount: 30, pageCount: 2 },
  { rowCount: 2000, pageCount: 60 },
]) {
  test(`a statement prints all ${rowCount} rows on numbered pages`, async ({ page, stack }) => {
    const member = await createMember(stack.dependencies);
    const credits = await postStatementRows(stack, member.accountId, rowCount);
    await openStatements(page, stack, member);
    const documentPage = await openStatementDocument(page);
    const references = await documentPage.getByText(/^RB\w{10}$/).allTextContents();
    expect(references.toSorted()).toEqual(credits.map(({ reference }) => reference).toSorted());
    await expect(documentPage.getByText(`Page ${pageCount} of ${pageCount}`)).toBeVisible();
    expect(await countPrintedPages(documentPage)).toBe(pageCount);
  });
}

test('the longest names fit on a full first page', async ({ page, stack }) => {
  const longName = 'Oluwadamilare '.repeat(9).slice(0, 120);
  const pfa = await createPfa(stack.dependencies, { name: longName });
  const member = await createMember(stack.dependencies, { fullName: longName, pfaId: pfa.id });
  const accountId = (await createChild(stack, member, { fullName: longName })).account.id;
  await postStatementRows(stack, accountId, 20);
  await signIn(page, stack, member);
  await page.goto(`/statements?accountId=${accountId}`);
  await unlockApp(page);
  expect(await countPrintedPages(await openStatementDocument(page))).toBe(1);
});

test('markup in a name or reference stays text', async ({ page, stack }) => {
  const text = '<b>Ada</b> & Sons';
  const pfa = await createPfa(stack.dependencies, { name: text });
  const member = await createMember(stack.dependencies, { fullName: text, pfaId: pfa.id });
  await postContribution(stack.dependencies, member.accountId, '500', { sourceReference: text });
  await openStatements(page, stack, member);
  await expect((await openStatementDocument(page)).getByText(text)).toHaveCount(3);
});

test("the summary follows the choice of a child's account", async ({ page, stack }) => {
  const member = await createMember(stack.dependencies);
  const accountId = (await createChild(stack, member, { fullName: 'Obi Okafor' })).account.id;
  await postContribution(stack.dependencies, accountId, '750');
  await openStatements(page, stack, member);
  await page.getByRole('button', { name: 'Account: My pension' }).click();
  await page.getByRole('radio', { name: 'Obi Okafor' }).click();
  await expect(page.getByRole('group', { name: 'Closing value: ₦750.00' })).toBeVisible();
});

test('typed dates name the file', async ({ page, stack }) => {
  await openStatements(page, stack, await createMember(stack.dependencies));
  await enterDates(page, '1 Feb 2025', '31/03/2025');
  const { name } = await captureSharedFile(page, 'Download PDF');
  expect(name).toBe('Rumbu-statement-2025-02-01-to-2025-03-31.pdf.html');
});

test('an end date before the start date is explained', async ({ page, stack }) => {
  await openStatements(page, stack, await createMember(stack.dependencies));
  await enterDates(page, '01/03/2025', '01/02/2025');
  await page.getByRole('button', { name: 'Download PDF' }).click();
  await expect(page.getByRole('alert')).toHaveText('The end date cannot be before the start date.');
});

test('Retry downloads the statement after a lost connection', async ({ page, stack }) => {
  await openStatements(page, stack, await createMember(stack.dependencies));
  await page.getByRole('group', { name: 'Closing value' }).waitFor();
  stack.network.isAirplaneMode = true;
  await page.getByRole('button', { name: 'Download PDF' }).click();
  const retryButton = page.getByRole('alert').getByRole('button', { name: 'Retry' });
  await retryButton.waitFor();
  stack.network.isAirplaneMode = false;
  const [download] = await Promise.all([page.waitForEvent('download'), retryButton.click()]);
  expect(download.suggestedFilename()).toContain('Rumbu-statement');
});
