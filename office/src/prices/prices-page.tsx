import { formatDate } from '@rumbu/contract';
import { pricesApi, type PricedPfa } from '@rumbu/contract/staff/prices';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { createQuery } from '../api';
import { ButtonLink, Page, QueryView, StatusLabel, Table, type Column } from '../kit';
import { PublishPriceDialog } from './price-dialogs';
import { PriceMove } from './price-move';

function createColumns(today: string): Column<PricedPfa>[] {
  return [
    { header: 'PFA', renderCell: (pfa) => <Link to={`/prices/${pfa.id}`}>{pfa.name}</Link> },
    {
      header: 'Date',
      renderCell: ({ latestPrice }) => latestPrice && formatDate(latestPrice.priceDate),
    },
    {
      header: 'Latest price',
      align: 'end',
      renderCell: ({ latestPrice }) => latestPrice && `₦${latestPrice.price}`,
    },
    {
      header: 'Move',
      renderCell: ({ latestPrice }) =>
        latestPrice ? (
          <PriceMove {...latestPrice} />
        ) : (
          <StatusLabel label="Needs an opening price" tone="warning" />
        ),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      align: 'end',
      renderCell: (pfa) => <PublishPriceDialog pfa={pfa} today={today} size="small" />,
    },
  ];
}

export function PricesPage(): ReactNode {
  const latestPrices = useQuery(createQuery(pricesApi.listLatestPrices));
  return (
    <Page
      title="Unit prices"
      description="Pensions grow only through these prices. Open a PFA to see or correct its history."
    >
      <QueryView query={latestPrices}>
        {({ pfas, today }) => (
          <Table
            label="Latest prices"
            columns={createColumns(today)}
            rows={pfas}
            getRowKey={(pfa) => pfa.id}
            empty={{
              title: 'No PFAs yet',
              action: <ButtonLink label="Add a PFA" to="/reference-data" />,
            }}
          />
        )}
      </QueryView>
    </Page>
  );
}
