import {
  reportsApi,
  type ContributionChart,
  type ContributionChartQuery,
  type Valuation,
} from '@rumbu/contract/api/reports';
import type { EndpointQuery } from '@rumbu/contract/react/queries';
import { createQuery } from './api';

export function createContributionChartQuery(
  accountId: string,
  query: ContributionChartQuery,
): EndpointQuery<ContributionChart> {
  return createQuery(reportsApi.getContributionChart, { params: { accountId }, query });
}

export function createValueHistoryQuery(
  accountId: string,
): EndpointQuery<{ valuations: Valuation[] }> {
  return createQuery(reportsApi.getValueHistory, { params: { accountId } });
}
