import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { goBack } from '@/utils/navigation';
import { BackOverride } from './back-override';

export interface PageHeaderProps {
  title: string;
  /** The capitals line above the title. */
  overline?: string;
  /** `back` for a pushed screen, `close` for one that rises from the bottom, `none` for a tab. */
  navigation?: 'back' | 'close' | 'none';
  /** Replaces going back, for example to return to a form's previous step. */
  onNavigate?: () => void;
  headerAction?: ReactNode;
}

export function PageHeader(props: PageHeaderProps): ReactNode {
  const { title, overline, navigation = 'back', onNavigate = goBack, headerAction } = props;
  return (
    <View style={styles.header}>
      {props.onNavigate && <BackOverride onBack={props.onNavigate} />}
      {navigation === 'back' && (
        <IconButton icon="chevron-left" label="Back" variant="grey" onPress={onNavigate} />
      )}
      <View style={styles.titles}>
        {overline !== undefined && (
          <Text variant="capitals" tone="muted" maxFontSizeMultiplier={1.4}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </View>
      {headerAction}
      {navigation === 'close' && (
        <IconButton icon="x" label="Close" variant="grey" onPress={onNavigate} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE[3], paddingVertical: SPACE[3] },
  titles: { flex: 1 },
});
