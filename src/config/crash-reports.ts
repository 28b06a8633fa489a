import { init as initializeSentry } from '@sentry/react-native';
import { INSTALLED_VERSION } from '@/services/app-version';
import { sanitizeBreadcrumb, sanitizeEvent } from '@/utils/crash-report-filter';

export function startCrashReports(dsn: string): void {
  initializeSentry({
    dsn,
    release: `rumbu@${INSTALLED_VERSION}`,
    // The native SDKs attach an installation id, and their reports skip beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeBreadcrumb: sanitizeBreadcrumb,
    beforeSend: sanitizeEvent,
  });
}
