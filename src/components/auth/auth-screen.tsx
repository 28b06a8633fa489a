import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackOverride } from '@/components/common/back-override';
import { PageBackground } from '@/components/common/page-background';
import { FormScrollView, IconButton, KeyboardAvoider, Text } from '@/components/ui';
import { CORNER, ELEVATION, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { goBack } from '@/utils/navigation';

interface AuthScreenProps extends PropsWithChildren {
  /** The wordmark, icon disc or avatar above the title. */
  graphic: ReactNode;
  title: string;
  message: string;
  /** Pinned above the keyboard: the main button of a form that is taller than a phone. */
  footer?: ReactNode;
  onBack?: () => void;
}

/** The centred layout of every screen before Home. On a tablet it sits on a card. */
export function AuthScreen(props: AuthScreenProps): ReactNode {
  const { graphic, title, message, footer, onBack, children } = props;
  const backgroundColor = usePalette().card;
  const isTablet = useIsTablet();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE[4];
  return (
    <PageBackground>
      {onBack && onBack !== goBack && <BackOverride onBack={onBack} />}
      <KeyboardAvoider>
        <FormScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          {onBack && (
            <View style={styles.backButton}>
              <IconButton icon="chevron-left" label="Back" variant="grey" onPress={onBack} />
            </View>
          )}
          <View style={[styles.column, isTablet && [styles.card, { backgroundColor }]]}>
            <View style={styles.heading}>
              <View style={styles.graphic}>{graphic}</View>
              <Text role="heading" variant="figure" align="center" maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              <Text tone="muted" align="center" style={styles.message}>
                {message}
              </Text>
            </View>
            {children}
          </View>
        </FormScrollView>
        {footer ? (
          <View
            style={[styles.column, styles.footer, isTablet && styles.cardFooter, { paddingBottom }]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoider>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE[5],
    paddingTop: SPACE[4],
  },
  backButton: { position: 'absolute', top: SPACE[3], left: SPACE[4], zIndex: 1 },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', gap: SPACE[4] },
  card: { padding: SPACE[8], borderRadius: CORNER.large, boxShadow: ELEVATION.card },
  footer: { gap: SPACE[2], paddingHorizontal: SPACE[5], paddingTop: SPACE[3] },
  cardFooter: { paddingHorizontal: SPACE[8] },
  heading: { alignItems: 'center', gap: SPACE[2], marginBottom: SPACE[1] },
  graphic: { marginBottom: SPACE[2] },
  message: { maxWidth: '100%' },
});
