import { getSampleFilePath } from '../../../dev/factories/documents';
import { byHeading, byLink, defineScreens, type Locate, type ScreenDetails } from '../screen';

/** A page that the sidebar opens and whose heading repeats the link's label. */
function defineListPage(route: string, label: string): ScreenDetails {
  const locateSidebarLink: Locate = (page) =>
    page.getByRole('navigation').getByRole('link', { name: new RegExp(`^${label}`) });
  return { route, taps: [locateSidebarLink], marker: byHeading(label), hasErrorState: true };
}

/** The page behind the last link of `listPage` that leads to `route`. */
function defineChildPage(route: string, listPage: ScreenDetails): ScreenDetails {
  const [pathPrefix] = route.split(':');
  const link: Locate = (page) => page.locator(`main a[href^="/office${pathPrefix}"]`).last();
  return {
    route,
    taps: [...listPage.taps, link],
    marker: byLink('Back to'),
    hasErrorState: route.includes(':'),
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
      'sign-in': { route: '/', taps: [], marker: byHeading('Sign in'), submitLabel: 'Continue' },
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
      },
    },
  ),
  ...defineScreens(
    'administrator',
    { client: 'office', email: 'admin@example.com' },
    {
      overview,
      kyc,
      'kyc-review': defineChildPage('/kyc/:memberId', kyc),
      'bank-accounts': bankAccounts,
      'bank-account': defineChildPage('/bank-accounts/:memberId', bankAccounts),
      withdrawals,
      withdrawal: defineChildPage('/withdrawals/:withdrawalId', withdrawals),
      transfers,
      transfer: defineChildPage('/transfers/:transferId', transfers),
      handovers,
      handover: defineChildPage('/handovers/:handoverId', handovers),
      'agent-payments': defineListPage('/agent-payments', 'Agent payments'),
      'held-payments': defineListPage('/held-payments', 'Held payments'),
      'stuck-payments': defineListPage('/stuck-payments', 'Stuck payments'),
      closures: defineListPage('/closures', 'Closures'),
      members,
      member: defineChildPage('/members/:memberId', members),
      agents,
      agent: defineChildPage('/agents/:agentId', agents),
      employers,
      employer: defineChildPage('/employers/:employerId', employers),
      prices,
      'price-history': defineChildPage('/prices/:pfaId', prices),
      'payment-files': defineListPage('/payment-files', 'Payment files'),
      remittances,
      remittance: defineChildPage('/remittances/:remittanceId', remittances),
      commissions: defineListPage('/commissions', 'Commissions'),
      reversals: defineListPage('/reversals', 'Reversals'),
      'daily-reports': dailyReports,
      'daily-report': defineChildPage('/daily-reports/:reportDate', dailyReports),
      'reference-data': defineListPage('/reference-data', 'PFAs and banks'),
      administrators: defineListPage('/administrators', 'Administrators'),
      audit: defineListPage('/audit', 'Audit log'),
      'failed-jobs': defineListPage('/failed-jobs', 'Failed jobs'),
      profile: {
        route: '/profile',
        taps: [byLink('Funke Adeyemi')],
        marker: byHeading('Your sign-in'),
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
      overview,
      kyc,
      withdrawals,
      staff,
      'staff-upload': staffUpload,
      'staff-preview': definePreviewPage(staffUpload, 'staff-list.csv'),
      remittances,
      remittance: defineChildPage('/remittances/:remittanceId', remittances),
      'new-remittance': newRemittance,
      'remittance-preview': definePreviewPage(newRemittance, 'remittance-with-mistakes.csv'),
    },
  ),
];
