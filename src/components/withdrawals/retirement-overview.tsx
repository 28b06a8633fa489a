import { formatDate } from '@rumbu/contract';
import type { Retirement } from '@rumbu/contract/api/withdrawals';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RestrictionList } from '@/components/requests/restriction-list';
import { Banner, Card, Row, Section, Text, type IconName } from '@/components/ui';

const CONSEQUENCES: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'unlock',
    title: 'Your whole pension is open to you',
    text: 'Withdraw as much as you need, as often as you need, with no fee.',
  },
  {
    icon: 'trending-up',
    title: 'The rest stays invested',
    text: 'Nothing is paid out until you ask. You can still add money.',
  },
  {
    icon: 'home',
    title: 'Home shows what you can withdraw',
    text: 'Your latest withdrawals are there too.',
  },
];

export function RetirementOverview({ retirement }: { retirement: Retirement }): ReactNode {
  const { retiredAt, restrictions } = retirement;
  return (
    <>
      {retiredAt !== null && restrictions.length === 0 && (
        <Banner
          tone="success"
          title="You are now a pensioner"
          message={`You told us on ${formatDate(retiredAt)} that you have retired.`}
          action={{ label: 'Withdraw money', onPress: () => router.dismissTo('/withdraw') }}
        />
      )}
      <RestrictionList restrictions={restrictions} />
      <Section title="What retirement changes">
        <Card variant="rows">
          {CONSEQUENCES.map(({ icon, title, text }) => (
            <Row key={title} icon={icon} title={title}>
              <Text tone="muted">{text}</Text>
            </Row>
          ))}
        </Card>
      </Section>
    </>
  );
}
