import {
  fillNewMemberBank,
  fillNewMemberDetails,
  fillNewMemberId,
  pickPhoto,
  restartApp,
} from '../../e2e/support/agent';
import {
  byButton,
  byDialog,
  byDialogButton,
  byTab,
  byTextbox,
  createFaultSetter,
  type StepDetails,
} from '../screen';

export const REGISTRATION_STEPS: StepDetails = {
  draft: {
    prepare: (page) => fillNewMemberDetails(page, 'Zara Bello', 'zara.bello@example.com'),
    taps: [byButton('Back'), byTab('Queue')],
    marker: byButton('Continue draft'),
  },
  'delete-draft': { taps: [byButton('Delete')], marker: byDialog('Delete this registration') },
  id: {
    taps: [byDialogButton('Cancel'), byButton('Continue draft'), byButton(/^Continue$/)],
    marker: byTextbox('National ID number'),
    submitLabel: 'Continue',
  },
  selfie: {
    prepare: fillNewMemberId,
    taps: [byButton('Continue')],
    marker: (page) => page.getByRole('group', { name: 'Selfie' }),
  },
  bank: {
    prepare: (page) => pickPhoto(page, 'Selfie', 'selfie.jpg'),
    taps: [byButton('Continue')],
    marker: byTextbox('Account number'),
    submitLabel: 'Register member',
  },
  registered: {
    prepare: fillNewMemberBank,
    taps: [byButton('Register member')],
    marker: byButton('View member'),
  },
};

export const RECORDING_STEPS: StepDetails = {
  confirmation: {
    prepare: (page) => byTextbox('Amount')(page).fill('5000'),
    taps: [byButton('Continue')],
    marker: byDialog('Record ₦5,000'),
  },
  interrupted: { prepare: restartApp, marker: byButton('Finish') },
  'queued-receipt': {
    async prepare(page, stack) {
      await byButton('Finish')(page).click();
      await byButton('Continue')(page).click();
      stack.network.isAirplaneMode = true;
    },
    taps: [byDialogButton(/^Record/)],
    marker: (page) => page.getByText('You are offline'),
  },
  'offline-queue': { taps: [byButton('Done'), byTab('Queue')], marker: byButton('Send now') },
  'sign-out': { taps: [byTab('More'), byButton('Sign out')], marker: byDialog('Sign out') },
  sent: {
    prepare: createFaultSetter({ isAirplaneMode: false }),
    taps: [byDialogButton('Cancel'), byTab('Queue')],
    marker: byButton('Amina Yusuf.*Sent'),
  },
};
