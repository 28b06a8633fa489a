import { useEffect, useRef } from 'react';
import { invalidateServerData } from '@/config/query-client';

/** Refetches server data when `value`, read from a polled query, changes after its first load. */
export function useInvalidateOnChange(value: string | undefined): void {
  const previousValue = useRef(value);
  useEffect(() => {
    const hasChanged = previousValue.current !== undefined && previousValue.current !== value;
    previousValue.current = value;
    if (hasChanged) void invalidateServerData();
  }, [value]);
}
