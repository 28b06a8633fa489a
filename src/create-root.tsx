import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { AppShell } from '@/components/system/app-shell';
import { setSentryDsn } from '@/config/crash-reports';
import { DeviceContext } from '@/contexts/device';
import type { Device } from '@/device/types';
import { setApiUrl } from '@/services/api';

export interface RootOptions {
  device: Device;
  apiUrl: string;
  /** Crash reports are off without it. */
  sentryDsn?: string;
}

/** A component of its own, so that the router's modules are evaluated only when it mounts. */
function Router(): ReactNode {
  return <ExpoRoot context={require.context('../app')} />;
}

/** Builds the app's root component around what an entry point hands in. */
export function createRoot({ device, apiUrl, sentryDsn }: RootOptions): ComponentType {
  setSentryDsn(sentryDsn);
  setApiUrl(apiUrl);
  return function Root(): ReactNode {
    return (
      <DeviceContext value={device}>
        <AppShell>
          <Router />
        </AppShell>
      </DeviceContext>
    );
  };
}
