import { staffReferenceDataApi } from '@rumbu/contract/staff/reference-data';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createQuery } from '../api';
import { Banner, ButtonLink } from '../kit';

/** Shown until KYC has a bank and a PFA to offer. */
export function ReferenceDataSetupNotice(): ReactNode {
  const { data } = useQuery(createQuery(staffReferenceDataApi.listReferenceData));
  if (!data) return null;
  const hasBank = data.banks.some((bank) => bank.isActive);
  const hasPricedPfa = data.pfas.some((pfa) => pfa.isActive && pfa.price);
  if (hasBank && hasPricedPfa) return null;
  return (
    <Banner
      tone="warning"
      title="Members cannot open a pension yet"
      message="They need a bank, and a PFA with an opening price, to choose from."
      action={
        <ButtonLink
          to="/reference-data"
          label="Set them up"
          variant="text"
          tone="warning"
          size="small"
        />
      }
    />
  );
}
