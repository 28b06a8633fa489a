import type { ReactNode } from 'react';
import { Upload } from 'react-feather';
import { ButtonLink, Page, Tabs, useTabs } from '../kit';
import { useStaffUser } from '../shell/session';
import { RemittanceTable } from './remittance-table';

const ALL_TAB = { value: 'all', label: 'All' } as const;
const STATE_TABS = [
  { value: 'awaitingPayment', label: 'Awaiting payment' },
  { value: 'posted', label: 'Posted' },
  { value: 'rejected', label: 'Rejected' },
] as const;

export function RemittancesPage(): ReactNode {
  const isEmployer = useStaffUser().role === 'employer';
  const tabs = useTabs('state', isEmployer ? [ALL_TAB, ...STATE_TABS] : [...STATE_TABS, ALL_TAB]);
  return (
    <Page
      title="Remittances"
      description={
        isEmployer
          ? 'The voluntary contributions that you pay for your staff.'
          : "Match each employer's batch to its credit on the collection account."
      }
      actions={
        isEmployer && (
          <ButtonLink
            to="/remittances/new"
            label="New remittance"
            icon={Upload}
            variant="gradient"
          />
        )
      }
    >
      <Tabs label="Status" {...tabs} />
      <RemittanceTable filters={{ state: tabs.value === 'all' ? undefined : tabs.value }} />
    </Page>
  );
}
