import { addBreadcrumb, captureException, init as initializeSentry } from '@sentry/react-native';
import { INSTALLED_VERSION } from '@/services/app-version';
import {
  sanitizeBreadcrumb,
  sanitizeEvent,
  SCREEN_BREADCRUMB_CATEGORY,
} from '@/utils/crash-report-filter';

let sentryDsn: string | undefined;
// The first call into the SDK evaluates all of it, so none is made before it is started.
let isStarted = false;

export function setSentryDsn(dsn: string | undefined): void {
  sentryDsn = dsn;
}

/** Does nothing without a DSN, or when called again. */
export function startCrashReports(): void {
  if (isStarted || !sentryDsn) return;
  initializeSentry({
    dsn: sentryDsn,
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
  startCrashReports();
  if (isStarted) captureException(error);
}

export function recordScreenBreadcrumb(routeName: string): void {
  if (isStarted) addBreadcrumb({ category: SCREEN_BREADCRUMB_CATEGORY, message: routeName });
}
