import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { startCrashReports } from '@/config/crash-reports';
import { DeviceContext } from '@/contexts/device';
import type { Device } from '@/device/types';
import { setApiUrl } from '@/services/api';

export interface RootOptions {
  device: Device;
  apiUrl: string;
  /** Crash reports are off without it. */
  sentryDsn?: string;
}

/** Builds the app's root component around what an entry point hands in. */
export function createRoot({ device, apiUrl, sentryDsn }: RootOptions): ComponentType {
  if (sentryDsn) startCrashReports(sentryDsn);
  setApiUrl(apiUrl);
  const routes = require.context('../app');
  return function Root(): ReactNode {
    return (
      <DeviceContext value={device}>
        <ExpoRoot context={routes} />
      </DeviceContext>
    );
  };
}
