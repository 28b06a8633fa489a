import { formatDateTime, formatMonth, formatNaira } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import {
  REMITTANCE_STATE_LABELS,
  remittancesApi,
  type Remittance,
  type RemittanceRow,
} from '@rumbu/contract/staff/remittances';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { callApi, createQuery, policyQuery } from '../api';
import {
  Banner,
  Card,
  Columns,
  DetailList,
  DownloadButton,
  Page,
  PagedTable,
  QueryView,
  StatusLabel,
  type Column,
} from '../kit';
import { useStaffUser } from '../shell/session';
import { CONTRIBUTION_COLUMNS, TotalFigures } from './contributions';
import { RemittanceActions } from './remittance-actions';

const POSTED_COLUMNS: Column<RemittanceRow>[] = [
  ...CONTRIBUTION_COLUMNS,
  { header: 'Transaction', align: 'end', renderCell: (row) => row.transactionReference },
];

function PaymentCard({ remittance }: { remittance: Remittance }): ReactNode {
  const policy = useQuery(policyQuery);
  const isEmployer = useStaffUser().role === 'employer';
  return (
    <Card
      title={isEmployer ? 'How to pay' : 'Expected credit'}
      description="One transfer of the exact amount, quoting the reference."
    >
      <QueryView query={policy}>
        {({ collectionAccount }) => (
          <DetailList
            items={[
              { label: 'Bank', value: collectionAccount.bankName },
              { label: 'Account number', value: collectionAccount.number },
              { label: 'Account name', value: collectionAccount.name },
              { label: 'Amount', value: formatNaira(remittance.total) },
              { label: 'Reference', value: remittance.reference },
            ]}
          />
        )}
      </QueryView>
    </Card>
  );
}

function StatusCard({ remittance }: { remittance: Remittance }): ReactNode {
  const { state, decidedAt } = remittance;
  const status = REMITTANCE_STATE_LABELS[state];
  return (
    <Card title="Progress" actions={<StatusLabel {...status} />}>
      <DetailList
        items={[
          { label: 'Sent by', value: remittance.submittedByName },
          { label: 'Sent on', value: formatDateTime(remittance.createdAt) },
          { label: `${status.label} on`, value: decidedAt && formatDateTime(decidedAt) },
          { label: 'Bank reference', value: remittance.bankReference },
        ]}
      />
    </Card>
  );
}

function RemittanceDetails({ remittance }: { remittance: Remittance }): ReactNode {
  const { id: remittanceId, state, rejectReason } = remittance;
  const rowsQuery = createPagedQuery([remittancesApi.listRows.path, remittanceId], (cursor) =>
    callApi(remittancesApi.listRows, { params: { remittanceId }, query: { cursor } }),
  );
  return (
    <>
      {rejectReason && <Banner tone="danger" title="Why it was rejected" message={rejectReason} />}
      <TotalFigures totals={remittance} />
      {state === 'awaitingPayment' ? (
        <Columns layout="aside">
          <PaymentCard remittance={remittance} />
          <StatusCard remittance={remittance} />
        </Columns>
      ) : (
        <StatusCard remittance={remittance} />
      )}
      <PagedTable
        label="Contributions"
        query={rowsQuery}
        columns={state === 'posted' ? POSTED_COLUMNS : CONTRIBUTION_COLUMNS}
      />
    </>
  );
}

export function RemittancePage(): ReactNode {
  const { remittanceId = '' } = useParams();
  const params = { remittanceId };
  const query = useQuery(createQuery(remittancesApi.getRemittance, { params }));
  const remittance = query.data;
  return (
    <Page
      title={remittance?.reference ?? 'Remittance'}
      description={remittance && `${remittance.employerName}, ${formatMonth(remittance.month)}`}
      back={{ to: '/remittances', label: 'Remittances' }}
      actions={
        remittance && (
          <>
            <DownloadButton
              label="Export"
              fileName={`remittance-${remittance.reference}.csv`}
              fetchFile={() => callApi(remittancesApi.exportRows, { params })}
            />
            {remittance.state === 'awaitingPayment' && (
              <RemittanceActions remittance={remittance} />
            )}
          </>
        )
      }
    >
      <QueryView query={query}>{(data) => <RemittanceDetails remittance={data} />}</QueryView>
    </Page>
  );
}
