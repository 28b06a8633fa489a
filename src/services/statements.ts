import {
  statementsApi,
  type Statement,
  type StatementRange,
  type StatementSummary,
} from '@rumbu/contract/api/statements';
import type { EndpointQuery } from '@rumbu/contract/react/queries';
import { callApi, createQuery } from './api';

const STATEMENT_TIMEOUT_MS = 60_000;

export function createStatementSummaryQuery(
  accountId: string,
  range: StatementRange,
): EndpointQuery<StatementSummary> {
  return createQuery(statementsApi.getSummary, { params: { accountId }, query: range });
}

export function fetchStatement(accountId: string, range: StatementRange): Promise<Statement> {
  return callApi(statementsApi.getStatement, {
    params: { accountId },
    query: range,
    timeoutMs: STATEMENT_TIMEOUT_MS,
  });
}
