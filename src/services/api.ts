import { ApiError } from '@rumbu/contract';
import { createApiClient, type ApiClient, type ApiMiddleware } from '@rumbu/contract/client';
import { createQueryFactory } from '@rumbu/contract/react/queries';
import axios from 'axios';
import { onlineStore } from './connectivity';

let baseURL: string;
let client: ApiClient | undefined;
let sessionMiddleware: ApiMiddleware = (_endpoint, request, send) => send(request);

export function setApiUrl(apiUrl: string): void {
  baseURL = apiUrl;
}

/** Lets the session add the access token to requests and react to a 401. */
export function setSessionMiddleware(middleware: ApiMiddleware): void {
  sessionMiddleware = middleware;
}

async function trackConnectivity(response: Promise<unknown>): Promise<unknown> {
  try {
    const result = await response;
    onlineStore.setValue(true);
    return result;
  } catch (error) {
    if (error instanceof ApiError && error.kind !== 'timeout') {
      onlineStore.setValue(error.kind !== 'network');
    }
    throw error;
  }
}

export const callApi: ApiClient = (endpoint, ...callArguments) => {
  // Created at the first request, so that Unlock is painted before axios is evaluated.
  client ??= createApiClient(axios.create({ baseURL }), (endpoint, request, send) =>
    sessionMiddleware(endpoint, request, (authorized) => trackConnectivity(send(authorized))),
  );
  return client(endpoint, ...callArguments);
};

export const createQuery = createQueryFactory(callApi);
