import { Briefcase } from 'react-feather';
import type { Section } from '../shell/section';
import { EmployerPage } from './employer-page';
import { EmployersPage } from './employers-page';
import { EmployersPanel } from './employers-panel';

const roles = ['administrator'] as const;

export const section: Section = {
  routes: [
    { path: '/employers', roles, Component: EmployersPage },
    { path: '/employers/:employerId', roles, Component: EmployerPage },
  ],
  navigation: [
    { label: 'Employers', path: '/employers', icon: Briefcase, group: 'People', order: 50, roles },
  ],
  memberPanels: [{ column: 'aside', order: 80, Component: EmployersPanel }],
};
