import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

// A modal presentation would draw above the lock screen, so these routes only animate like one.
const BOTTOM_ANIMATED_ROUTES = ['add-fund', 'withdraw'];

/** Keeps the tabs below a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: BOTTOM_ANIMATED_ROUTES.includes(route.name) ? 'slide_from_bottom' : 'default',
      })}
    />
  );
}
