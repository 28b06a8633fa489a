import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PageBackground } from '@/components/common/page-background';
import { Wordmark } from '@/components/common/wordmark';
import { MessageView, type MessageViewProps } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/tokens';

/** A message that replaces the whole app, navigation included. */
export function BlockingScreen(props: MessageViewProps): ReactNode {
  return (
    <PageBackground>
      <ScrollView contentContainerStyle={styles.content}>
        <Wordmark size="large" />
        <MessageView {...props} />
      </ScrollView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE[4],
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE[8],
  },
});
