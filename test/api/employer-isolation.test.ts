import { employeesApi } from '@rumbu/contract/staff/employees';
import { staffKycApi } from '@rumbu/contract/staff/kyc';
import { staffMembersApi } from '@rumbu/contract/staff/members';
import { remittancesApi } from '@rumbu/contract/staff/remittances';
import { staffTransfersApi } from '@rumbu/contract/staff/transfers';
import { staffWithdrawalsApi } from '@rumbu/contract/staff/withdrawals';
import { expect } from 'vitest';
import { createMember } from '../../dev/factories/users';
import { test } from '../support/api-test';
import { setUpEmployer, toCsv, toPayroll } from '../support/employers';
import {
  createLinkedEmployerClient,
  createRequestedTransfer,
  createSubmittedWithdrawal,
} from '../support/requests';

const NOT_FOUND = { status: 404 };

async function setUpPayingEmployer(stack, memberOptions?) {
  const employer = await setUpEmployer(stack);
  const member = await employer.createLinkedMember(memberOptions);
  const remittance = await employer.submitFile(toPayroll(member));
  const { items } = await employer.callApi(employeesApi.listEmployees, { query: {} });
  const params = { remittanceId: remittance.id, employeeId: items[0].id, memberId: member.id };
  return { ...employer, member, remittance, params };
}

test.for([
  remittancesApi.getRemittance,
  remittancesApi.listRows,
  remittancesApi.exportRows,
  remittancesApi.cancelRemittance,
  employeesApi.reinviteEmployee,
  employeesApi.removeEmployee,
  staffKycApi.getReview,
])("$method $path does not reach another employer's record", async (endpoint, { stack }) => {
  const { params } = await setUpPayingEmployer(stack);
  const other = await setUpEmployer(stack);
  await expect(other.callApi(endpoint, { params })).rejects.toMatchObject(NOT_FOUND);
});

test.for([remittancesApi.listRemittances, employeesApi.listEmployees, staffKycApi.listSubmissions])(
  "$path lists only the employer's own records",
  async (endpoint, { stack }) => {
    const owner = await setUpPayingEmployer(stack, { kycStatus: 'pending' });
    const other = await setUpEmployer(stack);
    const query = { employerId: owner.user.employerId };
    expect((await owner.callApi(endpoint, { query })).items).toHaveLength(1);
    expect((await other.callApi(endpoint, { query })).items).toEqual([]);
  },
);

test.for([
  {
    createRequest: createSubmittedWithdrawal,
    list: staffWithdrawalsApi.listWithdrawals,
    approve: staffWithdrawalsApi.approveWithdrawal,
  },
  {
    createRequest: createRequestedTransfer,
    list: staffTransfersApi.listTransfers,
    approve: staffTransfersApi.approveTransfer,
  },
])(
  '$list.path is open to an employer only while the link lasts',
  async ({ createRequest, list, approve }, { stack }) => {
    const { member, params } = await createRequest(stack);
    const callApi = await createLinkedEmployerClient(stack, member);
    expect((await callApi(list, { query: {} })).items).toMatchObject([{ memberId: member.id }]);

    const { items } = await callApi(employeesApi.listEmployees, { query: {} });
    await callApi(employeesApi.removeEmployee, { params: { employeeId: items[0].id } });
    expect((await callApi(list, { query: {} })).items).toEqual([]);
    await expect(callApi(approve, { params })).rejects.toMatchObject(NOT_FOUND);
  },
);

test.for([staffMembersApi.getMember, remittancesApi.confirmRemittance])(
  '$method $path is closed to the employer',
  async (endpoint, { stack }) => {
    const { callApi, params } = await setUpPayingEmployer(stack);
    await expect(callApi(endpoint, { params })).rejects.toMatchObject({ status: 403 });
  },
);

test('no reply to a file changes when a listed person becomes a member', async ({ stack }) => {
  const { callApi, previewFile } = await setUpEmployer(stack);
  const email = 'unlinked@example.com';
  const body = toCsv('Name,Email', `Ini Etim,${email}`);
  const collectReplies = () =>
    Promise.all([
      previewFile(toPayroll({ email })),
      callApi(employeesApi.previewEnrolment, { body }),
      callApi(employeesApi.listEmployees, { query: {} }),
      callApi(employeesApi.getProgress),
    ]);
  await callApi(employeesApi.submitEnrolment, { body });
  const expectedReplies = await collectReplies();
  await createMember(stack.dependencies, { email });
  expect(await collectReplies()).toEqual(expectedReplies);
});

test.for([
  remittancesApi.exportRows,
  remittancesApi.downloadTemplate,
  employeesApi.exportEmployees,
])('a name that starts with = stays text in $path', async (endpoint, { stack }) => {
  const { callApi, params } = await setUpPayingEmployer(stack, { fullName: '=SUM(A1)' });
  expect(Buffer.from(await callApi(endpoint, { params })).toString()).toContain(`"'=SUM(A1)"`);
});
