import { getUserByEmail } from '../../../dev/factories/clients';
import { createSession } from '../../../server/src/auth/sessions';
import {
  byButton,
  byDialog,
  byDialogButton,
  byHeading,
  byRadio,
  byTab,
  byTextbox,
  defineScreens,
  type Locate,
} from '../screen';
import { ADD_CHILD_STEPS, KYC_STEPS, PAYMENT_STEPS, WITHDRAWAL_STEPS } from './member-flows';

const UNFUNDED_EMAIL = 'fund@example.com';
const UNVERIFIED_EMAIL = 'kyc.new@example.com';

/** The More tab, then each named button. */
function listMoreTaps(...buttonNames: (string | RegExp)[]): Locate[] {
  return [byTab('More'), ...buttonNames.map(byButton)];
}

function defineMemberScreens(email: string, screens: Parameters<typeof defineScreens>[2]) {
  return defineScreens('member', { client: 'app', email }, screens);
}

export const MEMBER_SCREENS = [
  ...defineMemberScreens('ada@example.com', {
    home: {
      route: 'home',
      taps: [],
      marker: byButton(/^Profile$/),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
    },
    transactions: {
      route: 'transactions',
      taps: [byTab('Transactions')],
      marker: byHeading('Transactions'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
    },
    receipt: {
      route: 'receipt',
      taps: [byTab('Transactions'), byButton('Self contribution')],
      marker: byHeading('Receipt'),
      hasErrorState: true,
    },
    'add-fund': {
      route: 'add-fund',
      taps: [byTab('Add Fund')],
      marker: byHeading('Add Fund'),
      emptyEmail: UNVERIFIED_EMAIL,
      hasErrorState: true,
    },
    chart: {
      route: 'plan',
      taps: [byTab('Plan')],
      marker: byHeading('Plan'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
    },
    projection: {
      route: 'plan',
      taps: [byTab('Plan'), byRadio('Projection')],
      marker: byTextbox(/age/i),
    },
    income: {
      route: 'plan',
      taps: [byTab('Plan'), byRadio('Income')],
      marker: (page) => page.getByRole('radio', { name: 'Income', checked: true }),
    },
    more: {
      route: 'more',
      taps: listMoreTaps(),
      marker: byHeading('More'),
      steps: { 'sign-out': { taps: [byButton('Sign out')], marker: byDialog('Sign out') } },
    },
    statements: {
      route: 'statements',
      taps: listMoreTaps('Statements'),
      marker: byHeading('Statements'),
      emptyEmail: UNVERIFIED_EMAIL,
      hasErrorState: true,
      steps: {
        periods: { taps: [byButton('Period:')], marker: byDialog('Period') },
        dates: { taps: [byRadio('Choose dates')], marker: byTextbox('Start date') },
      },
    },
    withdraw: {
      route: 'withdraw',
      taps: [byButton('Withdraw')],
      marker: byHeading('Withdraw'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
    },
    'new-transfer': {
      route: 'new-transfer',
      taps: listMoreTaps('Transfer PFA', 'New transfer'),
      marker: byHeading('New transfer'),
      hasErrorState: true,
      submitLabel: 'Request transfer',
    },
    identity: {
      route: 'kyc',
      taps: listMoreTaps('Identity'),
      marker: byHeading('Your identity'),
      hasErrorState: true,
      steps: { photo: { taps: [byButton('ID photo')], marker: byDialog('ID photo') } },
    },
    'bank-account': {
      route: 'bank-account',
      taps: listMoreTaps('Bank account'),
      marker: byHeading('Bank account'),
      emptyEmail: UNVERIFIED_EMAIL,
      hasErrorState: true,
    },
    'change-bank-account': {
      route: 'change-bank-account',
      taps: listMoreTaps('Bank account', 'Change'),
      marker: byHeading('Change bank account'),
      submitLabel: 'Save bank account',
    },
    notifications: {
      route: 'notifications',
      taps: [byButton('Notifications')],
      marker: byHeading('Notifications'),
      emptyEmail: UNVERIFIED_EMAIL,
      hasErrorState: true,
    },
    profile: {
      route: 'profile',
      taps: [byButton('Profile')],
      marker: byHeading('Profile'),
      hasErrorState: true,
    },
    support: {
      route: 'support',
      taps: listMoreTaps('Help and privacy'),
      marker: byHeading('Help and privacy'),
    },
    settings: { route: 'settings', taps: listMoreTaps('Settings'), marker: byButton('Change PIN') },
    'change-pin': {
      route: 'change-pin',
      taps: listMoreTaps('Settings', 'Change PIN'),
      marker: byHeading('Change PIN'),
      submitLabel: 'Save new PIN',
    },
    'change-password': {
      route: 'change-password',
      taps: listMoreTaps('Settings', 'Change password'),
      marker: byHeading('Change password'),
      submitLabel: 'Save new password',
    },
    devices: {
      route: 'devices',
      async prepare(_page, stack) {
        const { id } = await getUserByEmail(stack, 'ada@example.com');
        await createSession(stack.dependencies, id, 'Tecno Spark 20');
      },
      taps: listMoreTaps('Settings', 'Signed-in devices'),
      marker: byHeading('Signed-in devices'),
      hasErrorState: true,
      steps: { 'sign-out': { taps: [byButton('Sign out')], marker: byDialog('Sign out') } },
    },
    'close-account': {
      route: 'close-account',
      taps: listMoreTaps('Settings', 'Close account'),
      marker: byHeading('Close account'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
      steps: {
        requested: { taps: [byButton('Ask to close')], marker: byHeading('We have your request') },
      },
    },
  }),
  ...defineMemberScreens('schedules@example.com', {
    schedules: {
      route: 'schedules',
      taps: [byButton('Schedules')],
      marker: byHeading('Schedules'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
      steps: { delete: { taps: [byButton('Delete')], marker: byDialog('Delete this schedule') } },
    },
    'new-schedule': {
      route: 'schedule-form',
      taps: [byButton('Schedules'), byButton('New schedule')],
      marker: byTextbox('Amount'),
      steps: { calendar: { taps: [byButton('Open calendar')], marker: byDialog('Start date') } },
    },
    cards: {
      route: 'cards',
      taps: listMoreTaps('Cards'),
      marker: byHeading('Cards'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
      steps: { remove: { taps: [byButton('Remove')], marker: byDialog('Remove') } },
    },
  }),
  ...defineMemberScreens('parent@example.com', {
    children: {
      route: 'children',
      taps: listMoreTaps('Children'),
      marker: byHeading('Children'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
    },
    child: {
      route: 'child',
      taps: listMoreTaps('Children', /Amara Eze/),
      marker: byHeading(/^(Amara Eze|Child)$/),
      hasErrorState: true,
    },
    handover: {
      route: 'child',
      taps: listMoreTaps('Children', /Chidi Eze/),
      marker: byHeading('Hand this pension over'),
      submitLabel: 'Request handover',
    },
    'rejected-scan': {
      route: 'child',
      taps: listMoreTaps('Children', /Kelechi Eze/),
      marker: byButton('Choose file'),
    },
    'add-child': {
      route: 'add-child',
      taps: listMoreTaps('Children', 'Add a child'),
      marker: byTextbox(/name/i),
      steps: ADD_CHILD_STEPS,
    },
  }),
  ...defineMemberScreens('pensioner@example.com', {
    'pensioner-home': { route: 'home', taps: [], marker: byHeading('Comfort') },
    withdrawals: {
      route: 'withdrawals',
      taps: listMoreTaps('Withdrawals'),
      marker: byHeading('Withdrawals'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
    },
    withdrawal: {
      route: 'withdrawal',
      taps: listMoreTaps('Withdrawals', /90,000/),
      marker: byHeading('Your withdrawal'),
      hasErrorState: true,
    },
    retirement: {
      route: 'retirement',
      taps: listMoreTaps('Retirement'),
      marker: byHeading('Retirement'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
    },
  }),
  ...defineMemberScreens(UNVERIFIED_EMAIL, {
    'getting-started': { route: 'home', taps: [], marker: byButton('Verify your identity') },
    'kyc-form': {
      route: 'kyc',
      taps: [byButton('Verify your identity')],
      marker: byButton('Continue'),
      submitLabel: 'Continue',
      steps: KYC_STEPS,
    },
  }),
  ...defineMemberScreens('kyc.rejected@example.com', {
    'kyc-rejected': {
      route: 'home',
      taps: [],
      marker: byButton('See what to correct'),
      steps: {
        reason: {
          taps: [byButton('See what to correct')],
          marker: byButton('Correct and resubmit'),
        },
        correction: { taps: [byButton('Correct and resubmit')], marker: byTextbox('National ID') },
      },
    },
  }),
  ...defineMemberScreens('retiring@example.com', {
    'early-withdrawal': {
      route: 'withdraw',
      taps: [byButton('Withdraw')],
      marker: byTextbox('Amount'),
      submitLabel: 'Review withdrawal',
      steps: WITHDRAWAL_STEPS,
    },
    retiring: {
      route: 'retirement',
      taps: listMoreTaps('Retirement'),
      marker: byButton('I have retired'),
      steps: {
        confirmation: { taps: [byButton('I have retired')], marker: byDialog('Have you retired') },
        result: {
          taps: [byDialogButton('Yes, I have retired')],
          marker: byButton('Withdraw money'),
        },
      },
    },
  }),
  ...defineMemberScreens('stuck@example.com', {
    payment: {
      route: 'payment',
      taps: [byTab('Transactions'), byButton('View')],
      marker: byHeading('Payment'),
    },
  }),
  ...defineMemberScreens('transfer@example.com', {
    transfers: {
      route: 'transfers',
      taps: listMoreTaps('Transfer PFA'),
      marker: byHeading('Transfer PFA'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
      steps: {
        cancel: { taps: [byButton('Cancel transfer')], marker: byDialog('Cancel this transfer') },
        blocked: {
          taps: [byDialogButton('Keep the transfer'), byButton('New transfer')],
          marker: byHeading('New transfer'),
        },
      },
    },
  }),
  ...defineMemberScreens('planner@example.com', {
    referrals: {
      route: 'referrals',
      taps: listMoreTaps('Referrals'),
      marker: byHeading('Referrals'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
    },
  }),
  ...defineMemberScreens('invited@example.com', {
    'first-payment': {
      route: 'add-fund',
      taps: [byTab('Add Fund')],
      marker: byTextbox('Amount'),
      submitLabel: 'Pay',
      steps: PAYMENT_STEPS,
    },
    employers: {
      route: 'employers',
      taps: listMoreTaps('Employers'),
      marker: byHeading('Employers'),
      emptyEmail: UNFUNDED_EMAIL,
      hasErrorState: true,
      steps: {
        accept: { taps: [byButton('Accept')], marker: byDialog('Link to') },
        decline: {
          taps: [byDialogButton('Cancel'), byButton('Decline')],
          marker: byDialog('Decline'),
        },
        linked: {
          taps: [byDialogButton('Cancel'), byButton('Accept'), byDialogButton('Accept and link')],
          marker: byButton('End link'),
        },
        'end-link': { taps: [byButton('End link')], marker: byDialog('End your link') },
      },
    },
  }),
];
