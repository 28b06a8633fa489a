import type { Page } from '@playwright/test';

/** Turns crash reports on from the next navigation of `page`, with a DSN on the preview's own origin. */
export function enableCrashReports(page: Page) {
  return page.addInitScript(() => {
    const metaTag = `<meta name="sentry-dsn" content="http://key@${location.host}/1">`;
    document.addEventListener(
      'readystatechange',
      () => document.head.insertAdjacentHTML('beforeend', metaTag),
      { once: true },
    );
  });
}
