import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRoot } from '@/create-root';
import { browserDevice } from './device';

const apiUrl =
  document.querySelector<HTMLMetaElement>('meta[name="api-url"]')?.content ??
  process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL, or serve the page with an api-url meta tag');

registerRootComponent(createRoot({ device: browserDevice, apiUrl }));
