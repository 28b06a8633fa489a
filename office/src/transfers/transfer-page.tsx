import { formatDate, formatNaira } from '@rumbu/contract';
import { getTransferStatus, OPEN_TRANSFER_STATES } from '@rumbu/contract/api/transfers';
import { staffTransfersApi } from '@rumbu/contract/staff/transfers';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { createQuery } from '../api';
import { Banner, Card, Columns, DetailList, Page, QueryView, StatusLabel } from '../kit';
import { RequesterLink, TimelineCard } from '../requests/request-parts';
import { TransferActions } from './transfer-actions';

export function TransferPage(): ReactNode {
  const { transferId = '' } = useParams();
  const query = useQuery(createQuery(staffTransfersApi.getTransfer, { params: { transferId } }));
  return (
    <Page
      title={query.data?.memberName ?? 'Transfer'}
      back={{ to: '/transfers', label: 'Transfers' }}
      actions={query.data && <TransferActions transfer={query.data} />}
    >
      <QueryView query={query}>
        {({ completion, timeline, ...transfer }) => (
          <>
            {completion && completion.blockers.length > 0 && (
              <Banner
                tone="warning"
                title="This transfer cannot be completed yet"
                message={completion.blockers.join(' ')}
              />
            )}
            <Columns>
              <Card title="Request">
                <DetailList
                  items={[
                    { label: 'Member', value: <RequesterLink request={transfer} /> },
                    { label: 'Status', value: <StatusLabel {...getTransferStatus(transfer)} /> },
                    { label: 'From', value: transfer.fromPfaName },
                    { label: 'To', value: transfer.toPfaName },
                    { label: "Member's reason", value: transfer.reason },
                    {
                      label: 'Expected by',
                      value:
                        OPEN_TRANSFER_STATES.some((state) => state === transfer.state) &&
                        formatDate(transfer.expectedDate),
                    },
                    {
                      label: 'Value to move',
                      value: completion && formatNaira(completion.totalValue),
                    },
                  ]}
                />
              </Card>
              <TimelineCard
                timeline={timeline}
                getStatus={({ state }) =>
                  getTransferStatus({
                    state,
                    isCancelled: transfer.isCancelled && state === 'rejected',
                  })
                }
              />
            </Columns>
          </>
        )}
      </QueryView>
    </Page>
  );
}
