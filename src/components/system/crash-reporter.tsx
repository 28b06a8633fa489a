import { useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { recordScreenBreadcrumb, startCrashReports } from '@/config/crash-reports';
import { useIdleCallback } from '@/hooks/use-idle-callback';

/** Starts crash reports, and records each route's file name, which holds none of its parameters. */
export function CrashReporter(): ReactNode {
  const routeName = useSegments().join('/');
  useIdleCallback(startCrashReports);
  useEffect(() => recordScreenBreadcrumb(routeName), [routeName]);
  return null;
}
