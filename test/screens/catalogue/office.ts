import { getSampleFilePath } from '../../../dev/factories/documents';
import { SAMPLE_PASSWORD } from '../../../dev/factories/users';
import {
  byButton,
  byHeading,
  byLink,
  byTab,
  byTextbox,
  defineScreens,
  type Locate,
  type ScreenDetails,
  type StepDetails,
} from '../screen';
import { defineDialog, defineStep } from './office-steps';

const NEW_EMPLOYER_EMAIL = 'employer.new@example.com';

/** A page that the sidebar opens and whose heading repeats the link's label. */
function defineListPage(route: string, label: string, steps?: StepDetails): ScreenDetails {
  const locateSidebarLink: Locate = (page) =>
    page.getByRole('navigation').getByRole('link', { name: new RegExp(`^${label}`) });
  return { route, taps: [locateSidebarLink], marker: byHeading(label), hasErrorState: true, steps };
}

/** The page behind the last link of `listPage` that leads to `route`. */
function defineChildPage(
  route: string,
  listPage: ScreenDetails,
  steps?: StepDetails,
): ScreenDetails {
  const [pathPrefix] = route.split(':');
  const link: Locate = (page) => page.locator(`main a[href^="/office${pathPrefix}"]`).last();
  return {
    route,
    taps: [...listPage.taps, link],
    marker: byLink('Back to'),
    hasErrorState: route.includes(':'),
    steps,
  };
}

/** `uploadPage` after it has checked a file from dev/sample-files. */
function definePreviewPage(uploadPage: ScreenDetails, fileName: string): ScreenDetails {
  return {
    route: uploadPage.route,
    async prepare(page) {
      for (const locate of uploadPage.taps) await locate(page).click();
      await page.locator('input[type="file"]').setInputFiles(getSampleFilePath(fileName));
    },
    taps: [],
    marker: (page) => page.getByRole('table').first(),
  };
}

const kyc = defineListPage('/kyc', 'KYC');
const bankAccounts = defineListPage('/bank-accounts', 'Bank accounts');
const withdrawals = defineListPage('/withdrawals', 'Withdrawals');
const transfers = defineListPage('/transfers', 'Transfers');
const handovers = defineListPage('/handovers', 'Handovers');
const members = defineListPage('/members', 'Members');
const agents = defineListPage('/agents', 'Agents');
const employers = defineListPage('/employers', 'Employers');
const prices = defineListPage('/prices', 'Unit prices');
const remittances = defineListPage('/remittances', 'Remittances');
const dailyReports = defineListPage('/daily-reports', 'Daily reports');
const staff = defineListPage('/employees', 'Staff');
const staffUpload = defineChildPage('/employees/upload', staff);
const newRemittance = defineChildPage('/remittances/new', remittances);
const overview = { route: '/', taps: [], marker: byHeading('Overview') };

export const OFFICE_SCREENS = [
  ...defineScreens(
    'office',
    { client: 'office', email: null },
    {
      'sign-in': {
        route: '/',
        taps: [],
        marker: byHeading('Sign in'),
        submitLabel: 'Continue',
        steps: {
          code: {
            async prepare(page) {
              await page.getByLabel('Email').fill('admin2@example.com');
              await page.getByLabel('Password').fill(SAMPLE_PASSWORD);
            },
            taps: [byButton('Continue')],
            marker: byHeading('Check your email'),
            submitLabel: 'Sign in',
          },
        },
      },
      activate: {
        route: '/activate',
        taps: [byLink('Activate your account')],
        marker: byHeading('Activate your account'),
        submitLabel: 'Send code',
      },
      'reset-password': {
        route: '/reset-password',
        taps: [byLink('Forgot password')],
        marker: byHeading('Reset your password'),
        submitLabel: 'Send code',
        steps: {
          code: {
            prepare: (page) => byTextbox('Email')(page).fill(NEW_EMPLOYER_EMAIL),
            taps: [byButton('Send code')],
            marker: byHeading('Choose your password'),
            submitLabel: 'Save and sign in',
          },
        },
      },
    },
  ),
  ...defineScreens(
    'administrator',
    { client: 'office', email: 'admin@example.com' },
    {
      overview,
      kyc,
      'kyc-review': defineChildPage('/kyc/:memberId', kyc, {
        approve: defineDialog('Approve KYC'),
        reject: defineDialog('Reject KYC', 'Reject'),
      }),
      'bank-accounts': bankAccounts,
      'bank-account': defineChildPage('/bank-accounts/:memberId', bankAccounts, {
        verify: defineDialog('Verify account'),
        reject: defineDialog('Reject account'),
      }),
      withdrawals: {
        ...withdrawals,
        steps: {
          approve: defineDialog('Approve'),
          reject: defineDialog('Reject'),
          issued: defineStep([byTab('With the bank')], byButton('Record paid')),
          'record-paid': defineDialog('Record paid', 'Record paid'),
          'record-refused': defineDialog('Record refused'),
        },
      },
      withdrawal: defineChildPage('/withdrawals/:withdrawalId', withdrawals),
      transfers,
      transfer: defineChildPage('/transfers/:transferId', transfers, {
        approve: defineDialog('Approve'),
        reject: defineDialog('Reject'),
        approved: defineStep(
          [byLink('Back to'), byTab('Approved'), byLink('Open')],
          byButton('Complete transfer'),
        ),
        complete: defineDialog('Complete transfer'),
      }),
      handovers,
      handover: defineChildPage('/handovers/:handoverId', handovers, {
        complete: defineDialog('Hand over'),
        reject: defineDialog('Reject'),
      }),
      'agent-payments': defineListPage('/agent-payments', 'Agent payments', {
        match: defineDialog('Match', 'Match'),
        lookup: defineStep([byLink(/^Reverse$/)], byButton('Reverse')),
        reverse: defineDialog('Reverse', 'Reverse transaction'),
      }),
      'held-payments': defineListPage('/held-payments', 'Held payments', {
        credit: defineDialog('Credit'),
        decline: defineDialog('Decline'),
      }),
      'stuck-payments': defineListPage('/stuck-payments', 'Stuck payments', {
        close: defineDialog('Close'),
      }),
      closures: defineListPage('/closures', 'Closures', {
        close: defineDialog('Close account'),
        decline: defineDialog('Decline'),
      }),
      members: {
        ...members,
        steps: {
          parent: {
            prepare: (page) => page.getByRole('searchbox').fill('parent@'),
            taps: [byLink('Ngozi Eze')],
            marker: byButton('Edit child'),
          },
          'correct-child': defineDialog('Edit child', 'Save correction'),
        },
      },
      member: defineChildPage('/members/:memberId', members, {
        correct: defineDialog('Correct', 'Save correction'),
        'assign-agent': defineDialog('(Assign an|Change) agent'),
      }),
      agents: { ...agents, steps: { invite: defineDialog('Invite agent', 'Send invitation') } },
      agent: defineChildPage('/agents/:agentId', agents, {
        'assign-member': defineDialog('Assign a member'),
        'reset-password': defineDialog('(Reset password|Resend invitation)'),
        suspend: defineDialog('Suspend'),
      }),
      employers: { ...employers, steps: { add: defineDialog('Add employer', 'Add') } },
      employer: defineChildPage('/employers/:employerId', employers, {
        rename: defineDialog('Rename'),
      }),
      prices: { ...prices, steps: { publish: defineDialog('Publish price', 'Publish') } },
      'price-history': defineChildPage('/prices/:pfaId', prices, {
        correct: defineDialog('Correct', 'Correct price'),
      }),
      'payment-files': defineListPage('/payment-files', 'Payment files', {
        issue: defineDialog('Issue payment file'),
      }),
      remittances,
      remittance: defineChildPage('/remittances/:remittanceId', remittances, {
        confirm: defineDialog('Confirm bank credit', 'Confirm and post'),
        reject: defineDialog('Reject'),
      }),
      commissions: defineListPage('/commissions', 'Commissions'),
      reversals: defineListPage('/reversals', 'Reversals', {
        recover: defineDialog('Recover'),
        'write-off': defineDialog('Write off'),
      }),
      'daily-reports': { ...dailyReports, steps: { run: defineDialog('Run a report') } },
      'daily-report': defineChildPage('/daily-reports/:reportDate', dailyReports),
      'reference-data': defineListPage('/reference-data', 'PFAs and banks', {
        'add-pfa': defineDialog('Add PFA'),
        'add-bank': defineDialog('Add bank', 'Add'),
        edit: defineDialog('Edit'),
      }),
      administrators: defineListPage('/administrators', 'Administrators', {
        invite: defineDialog('Invite administrator', 'Send invitation'),
      }),
      audit: defineListPage('/audit', 'Audit log'),
      'failed-jobs': defineListPage('/failed-jobs', 'Failed jobs', {
        retry: defineDialog('Retry all'),
        discard: defineDialog('Discard'),
      }),
      profile: {
        route: '/profile',
        taps: [byLink('Funke Adeyemi')],
        marker: byHeading('Your sign-in'),
        steps: { password: defineDialog('Change password', 'Save') },
      },
      'not-found': {
        route: '*',
        prepare: (page) => page.goto(new URL('no-such-page', page.url()).href),
        taps: [],
        marker: byHeading('Page not found'),
      },
    },
  ),
  ...defineScreens(
    'employer',
    { client: 'office', email: 'employer@example.com' },
    {
      overview: { ...overview, emptyEmail: NEW_EMPLOYER_EMAIL },
      kyc: { ...kyc, emptyEmail: NEW_EMPLOYER_EMAIL },
      withdrawals: { ...withdrawals, emptyEmail: NEW_EMPLOYER_EMAIL },
      staff: {
        ...staff,
        emptyEmail: NEW_EMPLOYER_EMAIL,
        steps: {
          invite: defineDialog('Invite one person'),
          reinvite: defineDialog('Invite again'),
          remove: defineDialog('Remove'),
        },
      },
      'staff-upload': staffUpload,
      'staff-preview': definePreviewPage(staffUpload, 'staff-list.csv'),
      remittances: {
        ...remittances,
        emptyEmail: NEW_EMPLOYER_EMAIL,
        steps: {
          'awaiting-payment': defineStep(
            [(page) => page.getByRole('row', { name: 'Awaiting payment' }).getByRole('link')],
            byHeading('How to pay'),
          ),
          cancel: defineDialog('Cancel remittance'),
        },
      },
      remittance: defineChildPage('/remittances/:remittanceId', remittances),
      'new-remittance': { ...newRemittance, emptyEmail: NEW_EMPLOYER_EMAIL },
      'remittance-preview': definePreviewPage(newRemittance, 'remittance-with-mistakes.csv'),
      'remittance-ready': definePreviewPage(newRemittance, 'remittance.csv'),
    },
  ),
];
