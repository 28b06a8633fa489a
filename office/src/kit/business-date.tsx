import { toBusinessDate } from '@rumbu/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { policyQuery } from '../api';
import { QueryView } from './query-view';

/** Renders `children` with today's date in the operator's time zone, wherever the browser is. */
export function BusinessDate({ children }: { children: (today: string) => ReactNode }): ReactNode {
  const policy = useQuery(policyQuery);
  return (
    <QueryView query={policy}>
      {({ timeZone }) => children(toBusinessDate(new Date(), timeZone))}
    </QueryView>
  );
}
