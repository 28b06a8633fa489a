import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Banner, Card, Row, Section } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { policyQuery } from '@/services/system';
import { callPhoneNumber, openExternalLink } from '@/utils/open-link';

export default function SupportScreen(): ReactNode {
  const query = useScreenQuery(policyQuery);
  return (
    <Screen overline="Support" title="Help and privacy">
      <QueryView query={query}>
        {({ support: { phone, email, privacyNoticeUrl } }) => (
          <>
            <Section title="Contact us">
              <Card variant="rows">
                <Row
                  icon="phone"
                  tone="success"
                  title="Call us"
                  subtitle={phone}
                  onPress={() => callPhoneNumber(phone)}
                />
                <Row
                  icon="mail"
                  tone="info"
                  title="Email us"
                  subtitle={email}
                  onPress={() => openExternalLink(`mailto:${email}`)}
                />
              </Card>
            </Section>
            <Section title="Your data">
              <Card variant="rows">
                <Row
                  icon="book-open"
                  title="Privacy notice"
                  subtitle="What we keep about you, and why"
                  onPress={() => openExternalLink(privacyNoticeUrl)}
                />
              </Card>
            </Section>
          </>
        )}
      </QueryView>
      <Banner
        icon="shield"
        title="Keep your savings safe"
        message="Nobody from Rumbu, agents included, will ask for your password, PIN or sign-in code."
      />
    </Screen>
  );
}
