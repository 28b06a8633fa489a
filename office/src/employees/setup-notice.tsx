import { employeesApi } from '@rumbu/contract/staff/employees';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createQuery } from '../api';
import { Banner, ButtonLink } from '../kit';

/** Shown until the employer has someone to pay for. */
export function StaffSetupNotice(): ReactNode {
  const { data: progress } = useQuery(createQuery(employeesApi.getProgress));
  if (!progress || progress.payableCount > 0) return null;
  const nextStep =
    progress.listedCount === 0
      ? { to: '/employees/upload', label: 'Enrol your staff' }
      : { to: '/employees', label: 'See their progress' };
  return (
    <Banner
      title="Nobody is ready to be paid yet"
      message="Each person must accept your invitation and submit KYC in the Rumbu app."
      action={<ButtonLink {...nextStep} variant="text" tone="info" size="small" />}
    />
  );
}
