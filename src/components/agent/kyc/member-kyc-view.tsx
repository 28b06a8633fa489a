import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { KycHistory } from '@/components/kyc/kyc-history';
import { Avatar, Button, Card, Row, Section, StatusLabel } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createMemberKycQuery } from '@/services/agent-members';
import { openMember, openMemberKycForm } from '../navigation';

export function MemberKycView({ memberId }: { memberId: string }): ReactNode {
  const query = useScreenQuery(createMemberKycQuery(memberId));
  return (
    <QueryView query={query}>
      {({ memberName, status, events }) => (
        <>
          <Card variant="rows">
            <Row
              leading={<Avatar fullName={memberName} />}
              title={memberName}
              onPress={() => openMember(memberId)}
            >
              <StatusLabel {...KYC_STATUS_LABELS[status]} />
            </Row>
          </Card>
          {events.length > 0 && (
            <Section title="History">
              <Card>
                <KycHistory events={events} />
              </Card>
            </Section>
          )}
          {(status === 'none' || status === 'rejected') && (
            <Button
              label={status === 'none' ? 'Submit KYC' : 'Resubmit KYC'}
              onPress={() => openMemberKycForm(memberId)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
