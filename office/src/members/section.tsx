import { Users } from 'react-feather';
import type { Section } from '../shell/section';
import { MemberPage } from './member-page';
import { MembersPage } from './members-page';

const roles = ['administrator'] as const;

export const section: Section = {
  routes: [
    { path: '/members', roles, Component: MembersPage },
    { path: '/members/:memberId', roles, Component: MemberPage },
  ],
  navigation: [
    { label: 'Members', path: '/members', icon: Users, group: 'People', order: 0, roles },
  ],
};
