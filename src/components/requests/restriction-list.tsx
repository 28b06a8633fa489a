import { formatDate, formatDateTime } from '@rumbu/contract';
import type { Restriction } from '@rumbu/contract/api/requests';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, type Action } from '@/components/ui';

const REMEDY_ACTIONS: Record<NonNullable<Restriction['remedy']>, Action> = {
  kyc: { label: 'Verify your identity', onPress: () => router.push('/kyc') },
  bankAccount: { label: 'Change bank account', onPress: () => router.push('/bank-account') },
  addFund: { label: 'Add funds', onPress: () => router.push('/add-fund') },
  transfers: { label: 'See my transfer', onPress: () => router.dismissTo('/transfers') },
  support: { label: 'Contact us', onPress: () => router.push('/support') },
};

function describeRestriction({ advice, endsAt }: Restriction): string {
  if (endsAt === null) return advice;
  const hasTime = endsAt.includes('T');
  return `${advice} This wait ends on ${hasTime ? formatDateTime(endsAt) : formatDate(endsAt)}.`;
}

export function RestrictionList({ restrictions }: { restrictions: Restriction[] }): ReactNode {
  return restrictions.map((restriction) => (
    <Banner
      key={restriction.code}
      tone="warning"
      icon={restriction.endsAt ? 'clock' : 'info'}
      title={restriction.title}
      message={describeRestriction(restriction)}
      action={restriction.remedy ? REMEDY_ACTIONS[restriction.remedy] : undefined}
    />
  ));
}
