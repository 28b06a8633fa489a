import { formatCount } from '@rumbu/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { policyQuery } from '@/services/system';

/** Warns, before a password reset or a PIN replacement, of the hold that follows it. */
export function SecurityHoldNotice(): ReactNode {
  const holdHours = useQuery(policyQuery).data?.securityHoldHours;
  if (!holdHours) return null;
  return (
    <Banner
      icon="shield"
      message={`To protect members' savings, withdrawals wait ${formatCount(holdHours, 'hour')} after this change.`}
    />
  );
}
