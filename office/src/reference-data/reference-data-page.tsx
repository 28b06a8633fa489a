import { formatDate } from '@rumbu/contract';
import {
  staffReferenceDataApi,
  type StaffBank,
  type StaffPfa,
} from '@rumbu/contract/staff/reference-data';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { callApi, createQuery } from '../api';
import { Card, Page, QueryView, StatusLabel, Table, TwoLine, type Column } from '../kit';
import { AddBankDialog, AddPfaDialog, EditDialog } from './dialogs';

function AvailabilityLabel({ isActive }: { isActive: boolean }): ReactNode {
  return isActive ? (
    <StatusLabel label="Available" tone="success" />
  ) : (
    <StatusLabel label="Turned off" />
  );
}

const PFA_COLUMNS: Column<StaffPfa>[] = [
  { header: 'Name', renderCell: (pfa) => <strong>{pfa.name}</strong> },
  {
    header: 'Latest price',
    renderCell: ({ id, price, priceDate }) =>
      priceDate ? (
        <TwoLine title={`₦${price}`} caption={formatDate(priceDate)} />
      ) : (
        <Link to={`/prices/${id}`}>Publish one</Link>
      ),
  },
  {
    header: 'Status',
    renderCell: ({ isActive, price }) =>
      isActive && !price ? (
        <StatusLabel label="Needs an opening price" tone="warning" />
      ) : (
        <AvailabilityLabel isActive={isActive} />
      ),
  },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: (pfa) => (
      <EditDialog
        current={pfa}
        onSubmit={(body) =>
          callApi(staffReferenceDataApi.updatePfa, { params: { pfaId: pfa.id }, body })
        }
      />
    ),
  },
];

const BANK_COLUMNS: Column<StaffBank>[] = [
  { header: 'Name', renderCell: (bank) => <strong>{bank.name}</strong> },
  { header: 'Code', renderCell: (bank) => bank.code },
  { header: 'Status', renderCell: (bank) => <AvailabilityLabel isActive={bank.isActive} /> },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: (bank) => (
      <EditDialog
        current={bank}
        onSubmit={(body) =>
          callApi(staffReferenceDataApi.updateBank, { params: { code: bank.code }, body })
        }
      />
    ),
  },
];

export function ReferenceDataPage(): ReactNode {
  const referenceData = useQuery(createQuery(staffReferenceDataApi.listReferenceData));
  return (
    <Page title="PFAs and banks" description="The lists that members choose from in the app.">
      <QueryView query={referenceData}>
        {({ pfas, banks }) => (
          <>
            <Card title="Pension fund administrators" actions={<AddPfaDialog />}>
              <Table
                label="PFAs"
                columns={PFA_COLUMNS}
                rows={pfas}
                getRowKey={(pfa) => pfa.id}
                empty={{ title: 'No PFAs yet', message: 'Members need one to open an account.' }}
              />
            </Card>
            <Card title="Banks" actions={<AddBankDialog />}>
              <Table
                label="Banks"
                columns={BANK_COLUMNS}
                rows={banks}
                getRowKey={(bank) => bank.code}
                empty={{
                  title: 'No banks yet',
                  message: 'Members need one to give a bank account.',
                }}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Page>
  );
}
