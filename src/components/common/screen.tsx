import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoider } from '@/components/ui';
import { CONTENT_WIDTH, GUTTER, SPACE } from '@/constants/tokens';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { PageBackground } from './page-background';
import { PageHeader, type PageHeaderProps } from './page-header';

export interface ScreenProps extends PageHeaderProps, PropsWithChildren {
  /** The content's maximum width on a tablet. */
  size?: keyof typeof CONTENT_WIDTH;
  /** Pass false when the child is a list, which then scrolls and pads itself. */
  isScrollable?: boolean;
  /** Pinned below the content and above the keyboard: the main button and its error. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function Screen(props: ScreenProps): ReactNode {
  const { size = 'form', isScrollable = true, footer, onRefresh, children, ...headerProps } = props;
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const refreshProps = usePullToRefresh(onRefresh);
  const column = [styles.column, { maxWidth: CONTENT_WIDTH[size] }];
  return (
    <PageBackground>
      <View style={[styles.fill, { paddingBottom: isInsideTabs ? 0 : insets.bottom }]}>
        <KeyboardAvoider>
          <View style={[column, styles.gutter]}>
            <PageHeader {...headerProps} />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
              contentContainerStyle={[column, styles.gutter, styles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[column, styles.fill]}>{children}</View>
          )}
          {footer ? <View style={[column, styles.gutter, styles.footer]}>{footer}</View> : null}
        </KeyboardAvoider>
      </View>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  gutter: { paddingHorizontal: GUTTER },
  content: { gap: SPACE[4], paddingTop: SPACE[1], paddingBottom: SPACE[8] },
  footer: { gap: SPACE[2], paddingVertical: SPACE[3] },
});
