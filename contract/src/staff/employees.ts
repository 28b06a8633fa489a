import * as z from 'zod';
import { bytesSchema, defineEndpoint } from '../endpoint';
import {
  createPageSchema,
  emptySchema,
  idSchema,
  instantSchema,
  kycStatusSchema,
} from '../schemas';
import { searchPageQuerySchema } from './members';
import { fileReportSchema, SPREADSHEET_UPLOAD } from './spreadsheets';
import { inviteeSchema } from './users';

/** A declined request stays `invited`: any other status would reveal that the person is a member. */
const employeeStatusSchema = z.enum(['invited', 'linked', 'ended'], 'Choose a status.');

export const EMPLOYEE_STATUS_LABELS = {
  invited: { label: 'Invited', tone: 'info' },
  linked: { label: 'Linked', tone: 'success' },
  ended: { label: 'Link ended', tone: 'neutral' },
} as const;

/** A person as the employer listed them. */
const employeeDetailsSchema = z.object({
  fullName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
});
export type EmployeeDetails = z.infer<typeof employeeDetailsSchema>;

const employeeSchema = employeeDetailsSchema.extend({
  id: idSchema,
  status: employeeStatusSchema,
  /** `memberNumber` and `kycStatus` are null unless `status` is `linked`. */
  memberNumber: z.string().nullable(),
  kycStatus: kycStatusSchema.nullable(),
  invitedAt: instantSchema,
});
export type Employee = z.infer<typeof employeeSchema>;

const enrolmentProgressSchema = z.object({
  listedCount: z.number(),
  invitedCount: z.number(),
  linkedCount: z.number(),
  payableCount: z.number(),
});
export type EnrolmentProgress = z.infer<typeof enrolmentProgressSchema>;

const enrolmentPreviewSchema = fileReportSchema.extend({
  newCount: z.number(),
  alreadyListedCount: z.number(),
  firstRows: z.array(employeeDetailsSchema.extend({ line: z.number() })),
});
export type EnrolmentPreview = z.infer<typeof enrolmentPreviewSchema>;

const employeeQuerySchema = searchPageQuerySchema.extend({
  status: employeeStatusSchema.optional(),
});
export type EmployeeQuery = z.output<typeof employeeQuerySchema>;

const access = ['employer'] as const;
const params = z.object({ employeeId: idSchema });

export const employeesApi = {
  listEmployees: defineEndpoint({
    method: 'GET',
    path: '/staff/employees',
    summary: "List the employer's staff, newest first",
    access,
    query: employeeQuerySchema,
    response: createPageSchema(employeeSchema),
  }),
  getProgress: defineEndpoint({
    method: 'GET',
    path: '/staff/employees/progress',
    summary: 'Count the staff at each step of enrolment',
    access,
    response: enrolmentProgressSchema,
  }),
  downloadTemplate: defineEndpoint({
    method: 'GET',
    path: '/staff/employees/template',
    summary: 'Download an empty staff list as CSV',
    access,
    response: bytesSchema,
  }),
  exportEmployees: defineEndpoint({
    method: 'GET',
    path: '/staff/employees/export',
    summary: "Download the staff list with each person's progress as CSV",
    access,
    response: bytesSchema,
  }),
  previewEnrolment: defineEndpoint({
    ...SPREADSHEET_UPLOAD,
    path: '/staff/employees/import/preview',
    summary: 'Check a staff list without inviting anyone',
    response: enrolmentPreviewSchema,
  }),
  submitEnrolment: defineEndpoint({
    ...SPREADSHEET_UPLOAD,
    path: '/staff/employees/import',
    summary: 'Invite each valid row of a staff list that is not already listed',
    response: z.object({ invitedCount: z.number() }),
  }),
  inviteEmployee: defineEndpoint({
    method: 'POST',
    path: '/staff/employees',
    summary: 'Invite one person',
    access,
    body: inviteeSchema,
    response: emptySchema,
  }),
  reinviteEmployee: defineEndpoint({
    method: 'POST',
    path: '/staff/employees/:employeeId/reinvite',
    summary: 'Send the link request again',
    access,
    params,
    response: emptySchema,
  }),
  removeEmployee: defineEndpoint({
    method: 'DELETE',
    path: '/staff/employees/:employeeId',
    summary: 'Remove a person from the staff list, ending their link or request',
    access,
    params,
    response: emptySchema,
  }),
};
