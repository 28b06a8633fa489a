import { formatDate, formatDateTime } from '@rumbu/contract';
import type { Restriction } from '@rumbu/contract/api/requests';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Row, Text, type Action } from '@/components/ui';
import { SPACE } from '@/constants/tokens';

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

function RestrictionRow({ restriction }: { restriction: Restriction }): ReactNode {
  const { title, endsAt, remedy } = restriction;
  return (
    <Row icon={endsAt ? 'clock' : 'info'} tone="warning" title={title}>
      <Text tone="muted">{describeRestriction(restriction)}</Text>
      {remedy && <Button {...REMEDY_ACTIONS[remedy]} variant="outline" style={styles.remedy} />}
    </Row>
  );
}

export function RestrictionList({ restrictions }: { restrictions: Restriction[] }): ReactNode {
  if (restrictions.length === 0) return null;
  return (
    <Card variant="rows" role="status" aria-live="polite">
      {restrictions.map((restriction) => (
        <RestrictionRow key={restriction.code} restriction={restriction} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  remedy: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACE[2] },
});
