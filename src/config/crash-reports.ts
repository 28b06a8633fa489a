import { addBreadcrumb, captureException, init as initializeSentry } from '@sentry/react-native';
import { INSTALLED_VERSION } from '@/services/app-version';
import {
  sanitizeBreadcrumb,
  sanitizeEvent,
  SCREEN_BREADCRUMB_CATEGORY,
} from '@/utils/crash-report-filter';

// The first call into the SDK evaluates all of it, so a build without a DSN makes none.
let isStarted = false;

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
  isStarted = true;
}

export function reportCrash(error: unknown): void {
  if (isStarted) captureException(error);
}

export function recordScreenBreadcrumb(routeName: string): void {
  if (isStarted) addBreadcrumb({ category: SCREEN_BREADCRUMB_CATEGORY, message: routeName });
}
