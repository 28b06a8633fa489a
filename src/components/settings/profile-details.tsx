import { formatDate, formatPhone } from '@rumbu/contract';
import type { Profile } from '@rumbu/contract/api/profile';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Banner,
  Card,
  DetailList,
  HeadlineCard,
  Icon,
  Row,
  Section,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { callPhoneNumber } from '@/utils/open-link';

function AgentSection({ name, phone }: { name: string; phone: string | null }): ReactNode {
  const callProps = phone && {
    subtitle: `Call ${formatPhone(phone)}`,
    trailing: <Icon name="phone" tone="primary" />,
    onPress: () => callPhoneNumber(phone),
  };
  return (
    <Section title="Your agent">
      <Card variant="rows">
        <Row leading={<Avatar fullName={name} />} title={name} {...callProps} />
      </Card>
    </Section>
  );
}

export function ProfileDetails({ profile }: { profile: Profile }): ReactNode {
  const { fullName, phone, dateOfBirth, agentName } = profile;
  const isMember = profile.role === 'member';
  return (
    <>
      <HeadlineCard style={styles.headline}>
        <Avatar fullName={fullName} size={64} tone="onGradient" />
        <Text variant="title" tone="onGradient" align="center">
          {fullName}
        </Text>
        <Text variant="caption" tone="onGradient" align="center">
          {isMember ? 'Member' : 'Agent'} since {formatDate(profile.createdAt)}
        </Text>
      </HeadlineCard>
      <Section title="Personal">
        <Card>
          <DetailList
            details={[
              { label: 'Email', value: profile.email },
              { label: 'Phone', value: phone && formatPhone(phone) },
              { label: 'Date of birth', value: dateOfBirth && formatDate(dateOfBirth) },
            ]}
          />
        </Card>
      </Section>
      {isMember && (
        <Section title="Pension">
          <Card>
            <DetailList
              details={[
                { label: 'Member number', value: profile.memberNumber },
                { label: 'Pension number', value: profile.pensionNumber },
                { label: 'PFA', value: profile.pfaName },
              ]}
            />
          </Card>
        </Section>
      )}
      {agentName !== null && <AgentSection name={agentName} phone={profile.agentPhone} />}
      <Banner
        tone="neutral"
        title="Is something wrong?"
        message="To protect your account, only our office can change these details."
        action={{ label: 'Contact us', onPress: () => router.push('/support') }}
      />
    </>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'center', gap: SPACE[1] } });
