import { formatDate } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { pricesApi, type UnitPrice } from '@rumbu/contract/staff/prices';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { callApi, createQuery } from '../api';
import { Page, PagedTable, type Column } from '../kit';
import { CorrectPriceDialog, PublishPriceDialog } from './price-dialogs';
import { PriceMove } from './price-move';

const COLUMNS: Column<UnitPrice>[] = [
  { header: 'Date', renderCell: ({ priceDate }) => <strong>{formatDate(priceDate)}</strong> },
  { header: 'Price', align: 'end', renderCell: ({ price }) => <strong>₦{price}</strong> },
  { header: 'Move', renderCell: (unitPrice) => <PriceMove {...unitPrice} /> },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: (unitPrice) => <CorrectPriceDialog {...unitPrice} />,
  },
];

export function PriceHistoryPage(): ReactNode {
  const { pfaId = '' } = useParams();
  const { data } = useQuery(createQuery(pricesApi.listLatestPrices));
  const pfa = data?.pfas.find(({ id }) => id === pfaId);
  return (
    <Page
      title={pfa?.name ?? 'Price history'}
      back={{ to: '/prices', label: 'Unit prices' }}
      actions={
        data && pfa && <PublishPriceDialog pfa={pfa} today={data.today} variant="gradient" />
      }
    >
      <PagedTable
        label="Price history"
        columns={COLUMNS}
        query={createPagedQuery([pricesApi.listPrices.path, pfaId], (cursor) =>
          callApi(pricesApi.listPrices, { params: { pfaId }, query: { cursor } }),
        )}
        empty={{
          title: 'No prices yet',
          message: 'Members can choose this PFA once it has a price.',
        }}
      />
    </Page>
  );
}
