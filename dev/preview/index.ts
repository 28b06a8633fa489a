import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRoot } from '@/create-root';
import { browserDevice } from './device';

function readMetaTag(name: string): string | undefined {
  return document.querySelector<HTMLMetaElement>(`meta[name="${name}"]`)?.content;
}

const sentryDsn = readMetaTag('sentry-dsn');
const apiUrl = readMetaTag('api-url') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL, or serve the page with an api-url meta tag');

registerRootComponent(createRoot({ device: browserDevice, apiUrl, sentryDsn }));
