import { useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { recordScreenBreadcrumb } from '@/config/crash-reports';

/** Records each route's file name, which holds none of its parameters, for crash reports. */
export function ScreenBreadcrumbs(): ReactNode {
  const routeName = useSegments().join('/');
  useEffect(() => recordScreenBreadcrumb(routeName), [routeName]);
  return null;
}
