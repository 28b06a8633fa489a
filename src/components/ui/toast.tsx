import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { CORNER, ELEVATION, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';
import { Banner, type BannerProps } from './banner';

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastCard(props: BannerProps): ReactNode {
  return (
    <View style={[styles.toast, { backgroundColor: usePalette().card }]}>
      <Banner {...props} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // Until the first notice, the library mounts its default toast, which is wider than a small phone.
  success: () => null,
  notice: ({ props }: ToastConfigParams<BannerProps>) => <ToastCard {...props} />,
};

/** A short confirmation. A result that matters must also stay on the screen. */
export function showNotice(message: string, tone: Tone = 'success'): void {
  Toast.show({ type: 'notice', visibilityTime: 3000, props: { message, tone } });
}

export function NoticeHost(): ReactNode {
  const animationConfig = useIsMotionReduced() ? NO_ANIMATION : undefined;
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={animationConfig}
      topOffset={useSafeAreaInsets().top + SPACE[2]}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: 420, borderRadius: CORNER.field, boxShadow: ELEVATION.raised },
});
