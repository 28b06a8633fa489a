import type { ReactNode } from 'react';
import { Key } from 'react-feather';
import { Page } from '../kit';
import type { Section } from '../shell/section';
import { InviteUserDialog, UserTable } from './user-table';

const roles = ['administrator'] as const;
const group = { role: 'administrator' } as const;

function AdministratorsPage(): ReactNode {
  return (
    <Page
      title="Administrators"
      description="Paying a withdrawal takes two of them, so keep at least two active."
      actions={
        <InviteUserDialog
          trigger={{ label: 'Invite administrator', variant: 'gradient' }}
          group={group}
        />
      }
    >
      <UserTable label="Administrators" group={group} />
    </Page>
  );
}

export const section: Section = {
  routes: [{ path: '/administrators', roles, Component: AdministratorsPage }],
  navigation: [
    {
      label: 'Administrators',
      path: '/administrators',
      icon: Key,
      group: 'Setup',
      order: 20,
      roles,
    },
  ],
};
