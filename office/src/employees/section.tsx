import { Users } from 'react-feather';
import type { Section } from '../shell/section';
import { EmployeesPage } from './employees-page';
import { EnrolmentPage } from './enrolment-page';
import { StaffSetupNotice } from './setup-notice';

const roles = ['employer'] as const;

export const section: Section = {
  routes: [
    { path: '/employees', roles, Component: EmployeesPage },
    { path: '/employees/upload', roles, Component: EnrolmentPage },
  ],
  navigation: [
    { label: 'Staff', path: '/employees', icon: Users, group: 'People', order: 0, roles },
  ],
  setupNotices: [{ roles, Component: StaffSetupNotice }],
};
