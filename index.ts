import { registerRootComponent } from 'expo';
import { createRoot } from '@/create-root';
import { expoDevice } from '@/device/expo';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

registerRootComponent(
  createRoot({ device: expoDevice, apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
);
