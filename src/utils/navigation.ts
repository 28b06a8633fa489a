import { router, type Href } from 'expo-router';

const TAB_HREFS: readonly Href[] = [
  '/home',
  '/transactions',
  '/plan',
  '/more',
  '/dashboard',
  '/members',
  '/queue',
  '/agent-more',
];

/** Goes back, or to the start when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens `href`. For a tab, it returns to the existing tabs instead of stacking a second set. */
export function openRoute(href: Href): void {
  if (TAB_HREFS.includes(href) && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
