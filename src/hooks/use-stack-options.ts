import type { NativeStackNavigationOptions } from 'expo-router';
import { usePalette } from '@/contexts/appearance';
import { useIsMotionReduced } from './use-is-motion-reduced';

// A modal presentation would draw above the lock screen, so these routes only animate like one.
const BOTTOM_ANIMATED_ROUTES = ['add-fund', 'withdraw', 'record-contribution'];

/** The `screenOptions` of every stack. */
export function useStackOptions(): (props: {
  route: { name: string };
}) => NativeStackNavigationOptions {
  const isMotionReduced = useIsMotionReduced();
  const contentStyle = { backgroundColor: usePalette().page };
  return ({ route }) => {
    const animation = BOTTOM_ANIMATED_ROUTES.includes(route.name) ? 'slide_from_bottom' : 'default';
    return { headerShown: false, contentStyle, animation: isMotionReduced ? 'none' : animation };
  };
}
