import { formatDate, formatPhone } from '@rumbu/contract';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { staffMembersApi, type MemberRecord } from '@rumbu/contract/staff/members';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { createQuery } from '../api';
import { Card, Columns, DetailList, EmptyState, Page, QueryView, Stack, StatusLabel } from '../kit';
import type { MemberPanel } from '../shell/section';
import { listMemberPanels, useSections } from '../shell/sections';
import { USER_STATUS_LABELS } from '../staff/user-actions';
import { AccountCard } from './account-card';
import { CorrectionDialog } from './correction-dialog';

function Panels({
  memberId,
  column,
}: {
  memberId: string;
  column: MemberPanel['column'];
}): ReactNode {
  return listMemberPanels(useSections(), column).map(({ Component }, index) => (
    <Component key={index} memberId={memberId} />
  ));
}

function DetailsCard({ member }: { member: MemberRecord }): ReactNode {
  const { phone, dateOfBirth, retiredAt } = member;
  return (
    <Card title="Details" actions={<CorrectionDialog member={member} />}>
      <DetailList
        items={[
          { label: 'Member number', value: member.memberNumber },
          { label: 'Pension number', value: member.pensionNumber ?? 'Not set' },
          { label: 'Email', value: member.email },
          { label: 'Phone', value: phone && formatPhone(phone) },
          { label: 'Date of birth', value: dateOfBirth && formatDate(dateOfBirth) },
          { label: 'KYC', value: <StatusLabel {...KYC_STATUS_LABELS[member.kycStatus]} /> },
          { label: 'Sign-in', value: <StatusLabel {...USER_STATUS_LABELS[member.status]} /> },
          { label: 'Joined', value: formatDate(member.createdAt) },
          { label: 'Retired', value: retiredAt && formatDate(retiredAt) },
        ]}
      />
    </Card>
  );
}

export function MemberPage(): ReactNode {
  const { memberId = '' } = useParams();
  const record = useQuery(createQuery(staffMembersApi.getMember, { params: { memberId } }));
  return (
    <Page title={record.data?.fullName ?? 'Member'} back={{ to: '/members', label: 'Members' }}>
      <QueryView query={record}>
        {(member) => (
          <Columns key={member.id} layout="aside">
            <Stack>
              {member.accounts.length === 0 && (
                <EmptyState
                  title="No pension account yet"
                  message="It opens when the member submits KYC."
                />
              )}
              {member.accounts.map((account) => (
                <AccountCard key={account.id} memberId={member.id} account={account} />
              ))}
              <Panels memberId={member.id} column="main" />
            </Stack>
            <Stack>
              <DetailsCard member={member} />
              <Panels memberId={member.id} column="aside" />
            </Stack>
          </Columns>
        )}
      </QueryView>
    </Page>
  );
}
