import { formatDateTime, type Role } from '@rumbu/contract';
import type { Requester, StaffStateChange } from '@rumbu/contract/staff/requests';
import type { ReactNode } from 'react';
import {
  Card,
  MemberLink,
  StatusLabel,
  Table,
  TwoLine,
  type Column,
  type StatusLabelProps,
} from '../kit';

export const REASON_HELP = 'The member sees this reason in the app and by email.';

const ROLE_LABELS: Record<Role, string> = {
  member: 'Member',
  agent: 'Agent',
  administrator: 'Administrator',
  employer: 'Employer',
};

const REASON_COLUMN: Column<StaffStateChange> = {
  header: 'Reason',
  renderCell: (change) => change.reason,
};

export function RequesterLink({ request }: { request: Requester }): ReactNode {
  const { memberId, memberName, memberNumber } = request;
  return <MemberLink member={{ id: memberId, fullName: memberName, memberNumber }} />;
}

interface TimelineCardProps<Change> {
  timeline: Change[];
  getStatus: (change: Change) => StatusLabelProps;
}

export function TimelineCard<Change extends StaffStateChange>({
  timeline,
  getStatus,
}: TimelineCardProps<Change>): ReactNode {
  return (
    <Card title="Timeline">
      <Table
        label="Timeline"
        rows={timeline}
        getRowKey={(change) => timeline.indexOf(change)}
        empty={{ title: 'No changes yet' }}
        columns={[
          {
            header: 'Status',
            renderCell: (change) => (
              <TwoLine
                title={<StatusLabel {...getStatus(change)} />}
                caption={formatDateTime(change.createdAt)}
              />
            ),
          },
          {
            header: 'By',
            renderCell: (change) => (
              <TwoLine title={ROLE_LABELS[change.actorRole]} caption={change.actorName} />
            ),
          },
          ...(timeline.some((change) => change.reason) ? [REASON_COLUMN] : []),
        ]}
      />
    </Card>
  );
}
