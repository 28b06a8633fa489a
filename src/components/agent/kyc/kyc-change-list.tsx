import { kycStatusSchema, type KycStatus } from '@rumbu/contract';
import { getKycEventLabel, KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { useState, type ReactNode } from 'react';
import type { ListSelection } from '@/components/common/list-detail';
import { PagedList } from '@/components/common/paged-list';
import { Avatar, ChipGroup, MessageView, Row, StatusLabel, type Option } from '@/components/ui';
import { usePagedScreenQuery } from '@/hooks/use-screen-query';
import { createKycChangesQuery } from '@/services/agent-members';
import { formatDayTitle } from '@/utils/day-title';

type KycFilter = KycStatus | 'all';

const FILTER_OPTIONS: Option<KycFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'rejected', label: 'Rejected' },
  { value: 'pending', label: 'Pending' },
  { value: 'verified', label: 'Verified' },
];

export function KycChangeList(props: ListSelection & { initialStatus?: string }): ReactNode {
  const { selectedId, onSelect, initialStatus } = props;
  const [filter, setFilter] = useState<KycFilter>(
    kycStatusSchema.safeParse(initialStatus).data ?? 'all',
  );
  const query = usePagedScreenQuery(createKycChangesQuery(filter === 'all' ? undefined : filter));
  return (
    <PagedList
      query={query}
      header={
        <ChipGroup label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      }
      getGroupTitle={(change) => formatDayTitle(change.createdAt)}
      renderRow={(change) => (
        <Row
          leading={<Avatar fullName={change.memberName} />}
          title={change.memberName}
          subtitle={change.reason ?? undefined}
          isHighlighted={change.memberId === selectedId}
          onPress={() => onSelect(change.memberId)}
        >
          <StatusLabel
            label={getKycEventLabel(change)}
            tone={KYC_STATUS_LABELS[change.toStatus].tone}
          />
        </Row>
      )}
      empty={
        <MessageView
          icon="user-check"
          title={filter === 'all' ? 'No KYC changes yet' : `No member's KYC is ${filter}`}
          message="Submissions and the office's decisions appear here."
        />
      }
    />
  );
}
