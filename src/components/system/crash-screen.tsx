import { useEffect, type ReactNode } from 'react';
import { reportCrash } from '@/config/crash-reports';
import { clearServerData } from '@/config/query-client';
import { BlockingScreen } from './blocking-screen';

interface CrashScreenProps {
  error: unknown;
  /** Mounts the error boundary's children again. */
  retry: () => unknown;
}

export function CrashScreen({ error, retry }: CrashScreenProps): ReactNode {
  useEffect(() => reportCrash(error), [error]);

  function restartApp(): void {
    // A cached response may have caused the crash.
    clearServerData();
    retry();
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
