import { readFile } from 'node:fs/promises';
import { createChild, getBirthDateForAge } from '../../dev/factories/children';
import { postContribution } from '../../dev/factories/contributions';
import { getSampleFilePath, SAMPLE_FILES } from '../../dev/factories/documents';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { signIn, unlockApp } from './support/auth';
import { expect, test } from './support/fixtures';
import { chooseFile } from './support/kyc';
import { openOfficePage, signInToOffice, submitDialog } from './support/office';

const LARGE_CERTIFICATE = {
  name: 'certificate.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(100_000, SAMPLE_FILES.birthCert),
};

async function openChildren(page, stack, parent) {
  await signIn(page, stack, parent);
  await page.getByRole('button', { name: 'Children', exact: true }).click();
}

async function addChild(page, stack, certificate, dateOfBirth = getBirthDateForAge(stack, 6)) {
  await openChildren(page, stack, await createMember(stack.dependencies));
  await page.getByRole('button', { name: 'Add a child' }).click();
  await page.getByRole('textbox', { name: "Child's full name" }).fill('Obi Okafor');
  await page.getByRole('textbox', { name: 'Date of birth' }).fill(dateOfBirth);
  await chooseFile(page, 'Choose file', certificate);
  await page
    .getByRole('button', { name: 'Retake' })
    .or(page.getByText(/^PDF, /))
    .waitFor();
  await page.getByRole('button', { name: 'Open account' }).click();
  await page.getByRole('heading', { name: 'Obi Okafor' }).waitFor();
}

for (const isRestarted of [false, true]) {
  const title = `acceptance 10: an upload cut at 50% resumes${isRestarted ? ' after a restart' : ''}`;
  test(title, async ({ page, stack }) => {
    stack.network.cutsUploadsHalfway = true;
    stack.scanner.isDown = true;
    await addChild(page, stack, LARGE_CERTIFICATE);
    const resumeButton = page.getByRole('button', { name: 'Resume upload' });
    await resumeButton.waitFor();
    if (isRestarted) {
      await page.reload();
      await unlockApp(page);
    }
    await expect(page.getByText('50% sent')).toBeVisible();

    const resumedOffsets = [];
    page.on('request', (request) => {
      if (request.method() === 'PUT')
        resumedOffsets.push(new URL(request.url()).searchParams.get('offset'));
    });
    stack.network.cutsUploadsHalfway = false;
    await resumeButton.click();
    await expect(page.getByText('Scan pending')).toBeVisible();
    expect(resumedOffsets).toEqual(['50000', '75000']);

    stack.scanner.isDown = false;
    stack.clock.advanceBy({ minutes: 2 });
    await stack.runSweeps();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Scan clean' }).click();
    const storedContent = await readFile(await (await download).path());
    expect(storedContent.equals(LARGE_CERTIFICATE.buffer)).toBe(true);
  });
}

test('a rejected scan asks for another file, which then allows funding', async ({
  page,
  stack,
}) => {
  await addChild(page, stack, getSampleFilePath('birth-certificate-rejected.pdf'));
  await expect(page.getByText('Upload the certificate again')).toBeVisible();
  await chooseFile(page, 'Choose file', getSampleFilePath('birth-certificate.jpg'));
  await expect(page.getByRole('button', { name: 'Add funds' }).first()).toBeVisible();
});

test('a text file named .pdf is refused, and another can be chosen', async ({ page, stack }) => {
  await addChild(page, stack, { ...LARGE_CERTIFICATE, buffer: Buffer.from('plain text') });
  await expect(page.getByText('That file is not a JPEG, PNG or PDF.')).toBeVisible();
  await chooseFile(page, 'Choose file', LARGE_CERTIFICATE);
  await expect(page.getByText('Scan clean')).toBeVisible();
});

test('a large PNG is stored as a JPEG of 1,600 pixels', async ({ page, officePage, stack }) => {
  await officePage.setViewportSize({ width: 2400, height: 1200 });
  const buffer = await officePage.screenshot({ type: 'png' });
  await addChild(page, stack, { name: 'scan.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'Scan clean' }).click();
  const image = page.getByRole('dialog').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1600);
  await expect(image).toHaveAttribute('src', /^data:image\/jpeg/);
});

test('a parent requests the handover at 18, and the office completes it', async ({
  page,
  officePage,
  stack,
}) => {
  const { dependencies } = stack;
  stack.clock.advanceBy({ years: -2 });
  const parent = await createMember(dependencies);
  const { account, fullName, dateOfBirth } = await createChild(stack, parent, {
    dateOfBirth: getBirthDateForAge(stack, 17),
  });
  await postContribution(dependencies, account.id, '10000');
  stack.clock.setTime(new Date());
  const recipient = await createMember(dependencies, { fullName, dateOfBirth });

  await openChildren(page, stack, parent);
  await page.getByRole('button', { name: fullName }).click();
  await page.getByRole('textbox', { name: 'Their member number' }).fill(recipient.memberNumber);
  await page.getByRole('button', { name: 'Request handover' }).click();
  await expect(page.getByText('We will tell you both when it is done.')).toBeVisible();

  await signInToOffice(officePage, stack, await createSampleUser(dependencies, 'administrator'));
  await openOfficePage(officePage, 'Handovers');
  await officePage.getByRole('link', { name: 'Review' }).click();
  await officePage.getByRole('button', { name: 'Hand over' }).click();
  await expect(officePage.getByText('Move ₦10,000.00 to Obi Okafor?')).toBeVisible();
  await submitDialog(officePage, 'Hand over');

  await page.reload();
  await unlockApp(page);
  await expect(page.getByText('These savings now belong to Obi Okafor.')).toBeVisible();
});

test.describe('on a phone set to New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a birth date does not move', async ({ page, stack }) => {
    const year = stack.clock.now().getFullYear() - 5;
    await addChild(page, stack, LARGE_CERTIFICATE, `01/01/${year}`);
    await expect(page.getByRole('group', { name: `Date of birth: 1 Jan ${year}` })).toBeVisible();
  });
});
