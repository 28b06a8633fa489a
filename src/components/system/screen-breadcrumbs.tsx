import { addBreadcrumb } from '@sentry/react-native';
import { useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { SCREEN_BREADCRUMB_CATEGORY } from '@/utils/crash-report-filter';

/** Records each route's file name, which holds none of its parameters, for crash reports. */
export function ScreenBreadcrumbs(): ReactNode {
  const routeName = useSegments().join('/');
  useEffect(() => {
    addBreadcrumb({ category: SCREEN_BREADCRUMB_CATEGORY, message: routeName });
  }, [routeName]);
  return null;
}
