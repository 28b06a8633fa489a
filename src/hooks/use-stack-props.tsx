import type { NativeStackNavigationOptions } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { usePalette } from '@/contexts/appearance';
import { useSessionValue } from '@/contexts/session';
import { useIsMotionReduced } from './use-is-motion-reduced';

// A modal presentation would draw above the lock screen, so these routes only animate like one.
const BOTTOM_ANIMATED_ROUTES = ['add-fund', 'withdraw', 'record-contribution'];

interface RouteProps {
  route: { name: string };
}

interface StackProps {
  screenOptions: (props: RouteProps) => NativeStackNavigationOptions;
  screenLayout: (props: PropsWithChildren<RouteProps>) => ReactElement;
}

/**
 * The navigators and tabs mount behind the launch's Unlock screen. A screen that a link opened
 * waits for the unlock, because it may send a request or take the keyboard focus as it mounts.
 */
function LaunchGate({ route, children }: PropsWithChildren<RouteProps>): ReactNode {
  const mountsWhileLocked = route.name === 'index' || route.name.startsWith('(');
  const isWaiting = useSessionValue(
    ({ lockReason }) => lockReason === 'launch' && !mountsWhileLocked,
  );
  return !isWaiting && children;
}

/** The props of every stack. */
export function useStackProps(): StackProps {
  const isMotionReduced = useIsMotionReduced();
  const contentStyle = { backgroundColor: usePalette().page };
  return {
    screenOptions({ route }) {
      const isBottomAnimated = BOTTOM_ANIMATED_ROUTES.includes(route.name);
      const animation = isBottomAnimated ? 'slide_from_bottom' : 'default';
      return { headerShown: false, contentStyle, animation: isMotionReduced ? 'none' : animation };
    },
    screenLayout: ({ route, children }) => <LaunchGate route={route}>{children}</LaunchGate>,
  };
}
