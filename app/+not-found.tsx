import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/common/screen';
import { MessageView } from '@/components/ui';

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Page not found">
      <MessageView
        icon="compass"
        title="This link leads nowhere"
        message="It may be old or mistyped. Your pension is not affected."
        action={{ label: 'Go to the start', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
