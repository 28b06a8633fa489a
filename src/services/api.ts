import { ApiError } from '@rumbu/contract';
import { createApiClient, type ApiMiddleware } from '@rumbu/contract/client';
import { createQueryFactory } from '@rumbu/contract/react/queries';
import axios from 'axios';
import { onlineStore } from './connectivity';

const http = axios.create();
let sessionMiddleware: ApiMiddleware = (_endpoint, request, send) => send(request);

export function setApiUrl(apiUrl: string): void {
  http.defaults.baseURL = apiUrl;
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

export const callApi = createApiClient(http, (endpoint, request, send) =>
  sessionMiddleware(endpoint, request, (authorized) => trackConnectivity(send(authorized))),
);

export const createQuery = createQueryFactory(callApi);
