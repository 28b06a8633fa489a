import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, FormScrollView, KeyboardAvoider, type ButtonProps } from '@/components/ui';
import { CONTENT_WIDTH, GUTTER, SPACE } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { PageBackground } from './page-background';
import { PageHeader, type PageHeaderProps } from './page-header';
import { Sheet } from './sheet';

export interface ScreenProps extends PageHeaderProps, PropsWithChildren {
  /** The content's maximum width on a tablet. */
  size?: keyof typeof CONTENT_WIDTH;
  /** Pass false when the child is a list, which then scrolls and pads itself. */
  isScrollable?: boolean;
  /** Pinned below the content and above the keyboard: the main button and its error. */
  footer?: ReactNode;
  /** A wide screen's main button: the footer on a phone, and beside the title on a tablet. */
  mainAction?: ButtonProps;
  onRefresh?: () => Promise<unknown>;
}

export function Screen(props: ScreenProps): ReactNode {
  const { size = 'form', isScrollable = true, mainAction, onRefresh, children } = props;
  const isTablet = useIsTablet();
  const isSheet = isTablet && size === 'form';
  const mainButton = mainAction && <Button {...mainAction} size="large" />;
  const { footer = !isTablet && mainButton, headerAction = isTablet && mainButton } = props;
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const refreshProps = usePullToRefresh(onRefresh);
  const column = [styles.column, { maxWidth: CONTENT_WIDTH[size] }];
  return (
    <PageBackground>
      <View style={[styles.fill, { paddingBottom: isInsideTabs ? 0 : insets.bottom }]}>
        <KeyboardAvoider>
          <Sheet isFramed={isSheet} isFullHeight={!isScrollable}>
            <View style={[column, styles.gutter]}>
              <PageHeader {...props} headerAction={headerAction} />
            </View>
            {isScrollable ? (
              <FormScrollView
                refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
                style={isSheet && styles.fitContent}
                contentContainerStyle={[column, styles.gutter, styles.content]}
              >
                {children}
              </FormScrollView>
            ) : (
              <View style={[column, styles.fill]}>{children}</View>
            )}
            {footer ? <View style={[column, styles.gutter, styles.footer]}>{footer}</View> : null}
          </Sheet>
        </KeyboardAvoider>
      </View>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fitContent: { flexGrow: 0 },
  column: { width: '100%', alignSelf: 'center' },
  gutter: { paddingHorizontal: GUTTER },
  content: { gap: SPACE[4], paddingTop: SPACE[1], paddingBottom: SPACE[8] },
  footer: { gap: SPACE[2], paddingVertical: SPACE[3] },
});
