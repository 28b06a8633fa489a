import type { Tone } from '@rumbu/contract/design';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Text, type IconName } from '@/components/ui';
import { SPACE } from '@/constants/tokens';

const LINK_TERMS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'plus-circle',
    title: 'They can pay in',
    detail: 'What they pay is yours, even after the link ends.',
  },
  {
    icon: 'eye',
    title: 'They can see',
    detail:
      'Your contact details, date of birth, ID number and KYC photos. Each withdrawal, with its amount and bank, and each transfer, with its reason.',
  },
  {
    icon: 'check-square',
    title: 'They can approve or reject',
    detail: 'Your KYC, withdrawals and transfers. Rumbu can overrule them.',
  },
  {
    icon: 'eye-off',
    title: 'They cannot see',
    detail:
      "Your balance, your own contributions, your full bank account number or your children's accounts.",
  },
];

interface EmployerCardProps extends PropsWithChildren {
  employerName: string;
  subtitle: string;
  tone: Tone;
}

/** An employer, what a link lets it see and decide, and the buttons in `children`. */
export function EmployerCard({
  employerName,
  subtitle,
  tone,
  children,
}: EmployerCardProps): ReactNode {
  return (
    <Card variant="rows">
      <Row icon="briefcase" tone={tone} title={employerName} subtitle={subtitle} />
      <View style={styles.body}>
        {LINK_TERMS.map(({ icon, title, detail }) => (
          <View key={title} style={styles.term}>
            <Icon name={icon} tone="primary" />
            <View style={styles.termText}>
              <Text variant="strong">{title}</Text>
              <Text tone="muted">{detail}</Text>
            </View>
          </View>
        ))}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE[4], gap: SPACE[3] },
  term: { flexDirection: 'row', gap: SPACE[3], marginBottom: SPACE[1] },
  termText: { flex: 1 },
});
