import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, CheckboxField, ErrorBanner } from '@/components/ui';
import { queryClient } from '@/config/query-client';
import { SPACE } from '@/constants/tokens';
import { policyQuery } from '@/services/system';
import { openExternalLink } from '@/utils/open-link';

async function openPrivacyNotice(): Promise<void> {
  const { support } = await queryClient.fetchQuery(policyQuery);
  openExternalLink(support.privacyNoticeUrl);
}

export function ConsentField(binding: FieldBinding<boolean>): ReactNode {
  const { mutate, error, isPending } = useMutation({ mutationFn: openPrivacyNotice });
  return (
    <View>
      <CheckboxField
        label="I agree that Rumbu may use my details to open and run my pension."
        {...binding}
      />
      <Button
        label="Read the privacy notice"
        variant="text"
        isBusy={isPending}
        style={styles.link}
        onPress={mutate}
      />
      <ErrorBanner error={error} onRetry={mutate} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginLeft: SPACE[6] + SPACE[1] },
});
