import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { reportCrash } from '@/config/crash-reports';
import { clearServerData } from '@/config/query-client';
import { BlockingScreen } from './blocking-screen';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => reportCrash(error), [error]);

  function restartApp(): void {
    // A cached response may have caused the crash.
    clearServerData();
    resetErrorBoundary();
  }

  return (
    <BlockingScreen
      icon="alert-triangle"
      tone="danger"
      title="Something went wrong"
      message="Rumbu could not show this screen. Your pension and anything saved on this phone are safe."
      action={{ label: 'Retry', onPress: restartApp }}
    />
  );
}
