import { openURL } from 'expo-linking';
import { showNotice } from '@/components/ui';

/** Opens `url` in another app, and tells the user when the phone has none for it. */
export function openExternalLink(url: string): void {
  openURL(url).catch(() => showNotice('No app on this phone can open that.', 'danger'));
}

export function callPhoneNumber(phone: string): void {
  openExternalLink(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`);
}
