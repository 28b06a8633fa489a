import type { Breadcrumb, ErrorEvent, Exception } from '@sentry/react-native';

// Both filters copy known-safe fields, so a field that a later SDK adds is not sent.

export const SCREEN_BREADCRUMB_CATEGORY = 'screen';

/** The path of `url`, without its query and with `:id` for each segment that is not a plain word. */
function toRouteTemplate(url: string): string {
  return new URL(url).pathname.replace(/[^/]+/g, (segment) =>
    /^[a-z-]+$/.test(segment) ? segment : ':id',
  );
}

/** Keeps screen names and API routes. Console, touch and URL breadcrumbs can hold personal data. */
export function sanitizeBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  const { category, timestamp, data } = breadcrumb;
  if (category === SCREEN_BREADCRUMB_CATEGORY) return breadcrumb;
  const url = String(data?.url);
  if (category !== 'xhr' || !url.startsWith('http')) return null;
  const message = `${data?.method} ${toRouteTemplate(url)} ${data?.status_code}`;
  return { category: 'api', timestamp, message };
}

/** An error's message can quote any value, such as a name, which no pattern would recognise. */
function sanitizeException({ type, mechanism, stacktrace }: Exception): Exception {
  // A frame without a line number may be a line of the message that was parsed as a frame.
  const frames = stacktrace?.frames?.filter((frame) => frame.lineno !== undefined);
  return {
    type,
    value: '[message removed]',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    breadcrumbs: event.breadcrumbs,
    exception: { values: event.exception?.values?.map(sanitizeException) },
    // The device's name is left out, because it is often its owner's.
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
}
