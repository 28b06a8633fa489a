import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '@/components/common/screen';
import { Avatar, Touchable } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/tokens';
import { useCurrentUser } from '@/contexts/session';

function getGreeting(): string {
  const hour = new Date().getHours();
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

/** The first tab of either role: a wide screen headed by a greeting and the user's avatar. */
export function GreetingScreen(props: Pick<ScreenProps, 'onRefresh' | 'children'>): ReactNode {
  const { fullName } = useCurrentUser();
  const [firstName = fullName] = fullName.split(' ');
  const profileButton = (
    <Touchable aria-label="Profile" onPress={() => router.push('/profile')}>
      <Avatar fullName={fullName} size={TOUCH_TARGET} />
    </Touchable>
  );
  return (
    <Screen
      {...props}
      overline={getGreeting()}
      title={firstName}
      navigation="none"
      size="wide"
      headerAction={profileButton}
    />
  );
}
