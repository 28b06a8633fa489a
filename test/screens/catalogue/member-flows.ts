import { getBirthDateForAge } from '../../../dev/factories/children';
import { getSampleFilePath } from '../../../dev/factories/documents';
import { SAMPLE_BANK } from '../../../dev/factories/kyc';
import { TEST_CARDS } from '../../../dev/stand-ins/gateway/cards';
import { pickPhoto, pressButton } from '../../e2e/support/agent';
import { chooseFile, VALID_ACCOUNT_NUMBER } from '../../e2e/support/kyc';
import { submitCardPage } from '../../e2e/support/payments';
import { confirmWithdrawal, reviewWithdrawal } from '../../e2e/support/withdrawals';
import {
  byButton,
  byDialog,
  byDialogButton,
  byHeading,
  byRadio,
  byTextbox,
  createFaultSetter,
  type StepDetails,
} from '../screen';

export const KYC_STEPS: StepDetails = {
  'id-photo': {
    prepare: (page) => byTextbox('National ID number')(page).fill('12345678901'),
    taps: [byButton('Continue')],
    marker: byButton('Take photo'),
  },
  'camera-denied': { taps: [byButton('Take photo')], marker: byButton('Open Settings') },
  'id-preview': {
    prepare: (page) => pickPhoto(page, 'ID photo', 'id-card.jpg'),
    marker: byButton('Retake'),
  },
  camera: {
    prepare: (page) => page.context().grantPermissions(['camera']),
    taps: [byButton('Continue'), byButton('Take photo')],
    marker: (page) => page.getByRole('button', { name: 'Capture', disabled: false }),
  },
  'bank-account': {
    async prepare(page) {
      await pressButton(page, 'Close camera');
      await pickPhoto(page, 'Selfie', 'selfie.jpg');
    },
    taps: [byButton('Continue')],
    marker: byHeading('Your bank account'),
    submitLabel: 'Continue',
  },
  banks: { taps: [byButton('Bank:')], marker: byDialog('Bank') },
  pfa: {
    async prepare(page) {
      await byRadio(SAMPLE_BANK.name)(page).click();
      await byTextbox('Account number')(page).fill(VALID_ACCOUNT_NUMBER);
    },
    taps: [byButton('Continue')],
    marker: byHeading('Choose your PFA'),
  },
  sent: {
    taps: [byButton('Pension fund administrator:'), byRadio('Baobab'), byButton('Send for review')],
    marker: byHeading('We are checking your details'),
  },
  restrictions: {
    taps: [byButton('Back'), byButton('Withdraw')],
    marker: byHeading('How we work it out'),
  },
};

export const PAYMENT_STEPS: StepDetails = {
  summary: { taps: [byRadio('₦10,000')], marker: byButton('Pay ₦10,150') },
  discard: { taps: [byButton('Close')], marker: byDialog('Discard') },
  unresolved: {
    prepare: createFaultSetter({ isAirplaneMode: true }),
    taps: [byDialogButton('Keep editing'), byButton('Pay ₦')],
    marker: byHeading('This payment is not finished'),
  },
  'card-page': {
    prepare: createFaultSetter({ isAirplaneMode: false }),
    // The offline banner has a Retry too.
    taps: [(page) => page.getByRole('button', { name: 'Retry' }).last()],
    marker: (page) => page.frameLocator('iframe').getByLabel('Card number'),
  },
  failed: {
    prepare: (page) => submitCardPage(page, TEST_CARDS.declined),
    marker: byHeading('Payment failed'),
  },
  successful: {
    async prepare(page) {
      await pressButton(page, 'Retry');
      await submitCardPage(page);
    },
    marker: byHeading('Payment successful'),
  },
};

export const WITHDRAWAL_STEPS: StepDetails = {
  pin: {
    prepare: (page) => reviewWithdrawal(page, '20000'),
    marker: byHeading('Check and confirm'),
    submitLabel: 'Withdraw ₦20,000.00',
  },
  unresolved: {
    async prepare(page, stack) {
      stack.network.isAirplaneMode = true;
      await confirmWithdrawal(page);
    },
    marker: byButton('Retry withdrawal'),
  },
  result: {
    prepare: createFaultSetter({ isAirplaneMode: false }),
    taps: [byButton('Retry withdrawal')],
    marker: byHeading('Progress'),
  },
};

export const ADD_CHILD_STEPS: StepDetails = {
  certificate: {
    async prepare(page, stack) {
      await byTextbox("Child's full name")(page).fill('Obinna Eze');
      await byTextbox('Date of birth')(page).fill(getBirthDateForAge(stack, 6));
      await chooseFile(page, 'Choose file', getSampleFilePath('birth-certificate.pdf'));
    },
    marker: (page) => page.getByText(/^PDF, /),
  },
  'stopped-upload': {
    prepare: createFaultSetter({ cutsUploadsHalfway: true }),
    taps: [byButton('Open account')],
    marker: byButton('Resume upload'),
  },
  correction: { taps: [byButton('Edit')], marker: byDialog('Correct the details') },
};
