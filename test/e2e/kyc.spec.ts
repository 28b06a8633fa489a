import { getSampleFilePath } from '../../dev/factories/documents';
import { ensureSampleBank } from '../../dev/factories/kyc';
import { createPfa } from '../../dev/factories/pfas';
import { createMember, createSampleUser, SAMPLE_PIN } from '../../dev/factories/users';
import { createApplicant, openReview, REJECTION } from '../support/kyc';
import { enterPin, registerMember, signIn, unlockApp } from './support/auth';
import { expect, test } from './support/fixtures';
import { chooseFile, fillBankAccount, selectOption, takePhoto } from './support/kyc';
import { openFromMore } from './support/member';
import { openOfficePage, signInToOffice, submitDialog } from './support/office';
import { openAddFund, payWithNewCard } from './support/payments';

const PFA_NAME = 'Baobab Pension Managers';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getNationalIdField = (page) => page.getByRole('textbox', { name: 'National ID number' });

async function advanceThroughSteps(page, ...stepTitles) {
  for (const name of stepTitles) {
    await getButton(page, 'Continue').click();
    await page.getByRole('heading', { name }).waitFor();
  }
}

async function openIdPhotoStep(page, stack) {
  await signIn(page, stack, await createSampleUser(stack.dependencies, 'member'));
  await getButton(page, 'Verify your identity').click();
  await getNationalIdField(page).fill('12345678901');
  await advanceThroughSteps(page, 'Photo of your ID');
}

test('a newcomer registers, is rejected, corrects KYC, is approved and pays', async ({
  page,
  officePage,
  stack,
}) => {
  await ensureSampleBank(stack.dependencies);
  await createPfa(stack.dependencies, { name: PFA_NAME });
  const administrator = await createSampleUser(stack.dependencies, 'administrator');

  await test.step('register and submit', async () => {
    await registerMember(page, stack, {
      fullName: "Ọláolúwa O'Neil-Bello",
      email: ' Ada@Example.COM ',
      phone: '+234 (0) 803-123-4567',
    });
    await getNationalIdField(page).fill('123 4567 8901');
    await advanceThroughSteps(page, 'Photo of your ID');
    await takePhoto(page);
    await advanceThroughSteps(page, 'Take a selfie');
    await takePhoto(page);
    await advanceThroughSteps(page, 'Your bank account');
    await fillBankAccount(page);
    await advanceThroughSteps(page, 'Choose your PFA');
    await selectOption(page, 'Pension fund administrator', PFA_NAME);
    await getButton(page, 'Send for review').click();
    await expect(page.getByRole('heading', { name: 'We are checking your details' })).toBeVisible();
  });

  await test.step('reject in the office', async () => {
    await signInToOffice(officePage, stack, administrator);
    await openOfficePage(officePage, 'KYC');
    await officePage.getByRole('link', { name: 'Review' }).click();
    await expect(officePage.getByRole('img', { name: 'Selfie' })).toBeVisible();
    await getButton(officePage, 'Reject KYC').click();
    await submitDialog(officePage, 'Reject', { Reason: 'The ID is blurred.' });
  });

  await test.step('correct and resubmit', async () => {
    await page.reload();
    await unlockApp(page);
    await getButton(page, 'Correct and resubmit').click();
    await getNationalIdField(page).fill('12345678901');
    await expect(page.getByText('The ID is blurred.')).toBeVisible();
    await advanceThroughSteps(page, 'Photo of your ID');
    await chooseFile(page, 'Choose from gallery', getSampleFilePath('id-card.jpg'));
    await getButton(page, 'Retake').waitFor();
    await advanceThroughSteps(page, 'Take a selfie', 'Your bank account', 'Choose your PFA');
    await getButton(page, 'Send for review').click();
    await expect(page.getByText('Resubmitted')).toBeVisible();
    await expect(page.getByText('Scan clean')).toHaveCount(2);
  });

  await test.step('approve in the office', async () => {
    await officePage.reload();
    await expect(officePage.getByRole('img', { name: 'ID photo' })).toHaveJSProperty(
      'naturalWidth',
      640,
    );
    await getButton(officePage, 'Approve KYC').click();
    await submitDialog(officePage, 'Approve');
    await getButton(officePage, 'Verify account').click();
    await submitDialog(officePage, 'Verify');
    await page.reload();
    await unlockApp(page);
    await expect(page.getByRole('heading', { name: 'Your identity is verified' })).toBeVisible();
  });

  await test.step('pay', async () => {
    await getButton(page, 'Back').click();
    await openAddFund(page);
    await payWithNewCard(page, '10000');
    expect(await stack.db.selectFrom('accountValues').select('balance').execute()).toEqual([
      { balance: '10000.00' },
    ]);
  });
});

test('the KYC draft survives a restart', async ({ page, stack }) => {
  await openIdPhotoStep(page, stack);
  await takePhoto(page);
  await page.reload();
  await unlockApp(page);
  await expect(getButton(page, 'Retake')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getNationalIdField(page)).toHaveValue('123 4567 8901');
});

test('a denied camera offers Settings and the gallery', async ({ page, stack }) => {
  await page.context().grantPermissions([]);
  await openIdPhotoStep(page, stack);
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await chooseFile(page, 'Choose from gallery', getSampleFilePath('id-card.jpg'));
  await expect(getButton(page, 'Retake')).toBeVisible();
});

test('a national ID that is in use returns to its step with the error', async ({ page, stack }) => {
  const holder = await createApplicant(stack);
  await holder.submitKyc();
  await signIn(page, stack, await createMember(stack.dependencies, { kycStatus: 'rejected' }));
  await getButton(page, 'See what to correct').click();
  await getButton(page, 'Correct and resubmit').click();
  await getNationalIdField(page).fill(holder.submission.nationalId);
  await advanceThroughSteps(
    page,
    'Photo of your ID',
    'Take a selfie',
    'Your bank account',
    'Choose your PFA',
  );
  await getButton(page, 'Send for review').click();
  await expect(getNationalIdField(page)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('This national ID number is already in use.');
});

test('the second administrator to decide is told', async ({ officePage, stack }) => {
  const member = await createMember(stack.dependencies, { kycStatus: 'pending' });
  await signInToOffice(
    officePage,
    stack,
    await createSampleUser(stack.dependencies, 'administrator'),
  );
  await officePage.goto(`/office/kyc/${member.id}`);
  await getButton(officePage, 'Approve KYC').click();
  await (await openReview(stack, member)).decideKyc(REJECTION);
  await getButton(officePage, 'Approve').click();
  await expect(
    officePage.getByText('Someone else has already rejected this submission.'),
  ).toBeVisible();
});

test('a bank account that fails its check digit is saved after a warning', async ({
  page,
  stack,
}) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await openFromMore(page, 'Bank account');
  await getButton(page, 'Change bank account').click();
  await fillBankAccount(page, '8031234567');
  await expect(page.getByText('This number does not look right for this bank.')).toBeVisible();
  await enterPin(page, SAMPLE_PIN);
  await getButton(page, 'Save bank account').click();
  await expect(page.getByRole('group', { name: 'Account number: 8031234567' })).toBeVisible();
});

test('a payment started from a pending KYC ends on Home', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies, { kycStatus: 'pending' }));
  await getButton(page, 'View').click();
  await page.getByRole('heading', { name: 'We are checking your details' }).waitFor();
  await getButton(page, 'Add funds').click();
  await payWithNewCard(page, '2000');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('group', { name: 'Total value: ₦2,000.00' })).toBeVisible();
});
