import type { ReactNode } from 'react';
import { BookOpen } from 'react-feather';
import { Card } from '../kit';
import type { Section } from '../shell/section';
import { AuditPage } from './audit-page';
import { AuditTable } from './audit-table';

const PANEL_PAGE_SIZE = 5;
const roles = ['administrator'] as const;

function AuditPanel({ memberId }: { memberId: string }): ReactNode {
  return (
    <Card title="Audit trail">
      <AuditTable filters={{ subjectUserId: memberId, limit: PANEL_PAGE_SIZE }} />
    </Card>
  );
}

export const section: Section = {
  routes: [{ path: '/audit', roles, Component: AuditPage }],
  navigation: [
    { label: 'Audit log', path: '/audit', icon: BookOpen, group: 'Setup', order: 90, roles },
  ],
  memberPanels: [{ column: 'main', order: 1000, Component: AuditPanel }],
};
