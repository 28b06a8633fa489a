import { formatPhone } from '@rumbu/contract';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { EMPLOYEE_STATUS_LABELS, employeesApi } from '@rumbu/contract/staff/employees';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../../dependencies';
import { ConflictError } from '../../errors';
import { createCsvDownload } from '../../http/download';
import { registerRoute } from '../../http/route';
import { enforceEmployerLimit, getEmployerId } from '../access';
import { getEnrolmentProgress, listAllEmployees, listEmployees } from './employees';
import { inviteEmployees, previewEnrolment, reinviteEmployee, removeEmployee } from './invitations';
import { readStaffFile, STAFF_FILE_HEADERS } from './staff-file';

export function registerEnrolmentRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, employeesApi.listEmployees, ({ actor, query }) =>
    listEmployees(db, getEmployerId(actor), query),
  );

  registerRoute(app, employeesApi.getProgress, ({ actor }) =>
    getEnrolmentProgress(db, getEmployerId(actor)),
  );

  registerRoute(app, employeesApi.downloadTemplate, ({ reply }) =>
    createCsvDownload(reply, 'staff-list-template.csv', { headers: STAFF_FILE_HEADERS, rows: [] }),
  );

  registerRoute(app, employeesApi.exportEmployees, async ({ actor, reply }) => {
    const employees = await listAllEmployees(db, getEmployerId(actor));
    return createCsvDownload(reply, 'staff-list.csv', {
      headers: [...STAFF_FILE_HEADERS, 'Status', 'Member number', 'KYC'],
      rows: employees.map(({ fullName, email, phone, status, memberNumber, kycStatus }) => [
        fullName,
        email,
        phone && formatPhone(phone),
        EMPLOYEE_STATUS_LABELS[status].label,
        memberNumber,
        kycStatus && KYC_STATUS_LABELS[kycStatus].label,
      ]),
    });
  });

  registerRoute(app, employeesApi.previewEnrolment, async ({ actor, body }) => {
    await enforceEmployerLimit(dependencies, actor, 'uploads');
    return previewEnrolment(db, getEmployerId(actor), body);
  });

  registerRoute(app, employeesApi.submitEnrolment, async ({ actor, body }) => {
    await enforceEmployerLimit(dependencies, actor, 'invitations');
    const { records } = await readStaffFile(body);
    return runInTransaction(dependencies, async (scope) => ({
      invitedCount: await inviteEmployees(scope, actor, records),
    }));
  });

  registerRoute(app, employeesApi.inviteEmployee, async ({ actor, body }) => {
    await enforceEmployerLimit(dependencies, actor, 'invitations');
    const invitedCount = await runInTransaction(dependencies, (scope) =>
      inviteEmployees(scope, actor, [{ ...body, phone: null }]),
    );
    if (invitedCount > 0) return {};
    throw new ConflictError('already_listed', 'This email is already on your staff list.', {
      field: 'email',
    });
  });

  registerRoute(app, employeesApi.reinviteEmployee, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) =>
      reinviteEmployee(scope, actor, params.employeeId),
    );
    return {};
  });

  registerRoute(app, employeesApi.removeEmployee, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) =>
      removeEmployee(scope, actor, params.employeeId),
    );
    return {};
  });
}
