import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CONTACT_FORM_TITLE, ContactForm } from '@/components/agent/members/contact-form';
import { QueryFallback } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { useMember } from '@/hooks/use-agent-data';

export default function MemberContactScreen(): ReactNode {
  const query = useMember(useLocalSearchParams<{ memberId: string }>().memberId);
  if (query.data) return <ContactForm member={query.data} />;
  return (
    <Screen title={CONTACT_FORM_TITLE}>
      <QueryFallback query={query} />
    </Screen>
  );
}
