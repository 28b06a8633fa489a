import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { DeviceContext } from '@/contexts/device';
import type { Device } from '@/device/types';
import { setApiUrl } from '@/services/api';

export interface RootOptions {
  device: Device;
  apiUrl: string;
}

/** Builds the app's root component around what an entry point hands in. */
export function createRoot({ device, apiUrl }: RootOptions): ComponentType {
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
