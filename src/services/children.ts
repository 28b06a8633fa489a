import {
  childrenApi,
  type Child,
  type ChildDetails,
  type NewChild,
} from '@rumbu/contract/api/children';
import type { EndpointQuery } from '@rumbu/contract/react/queries';
import { callApi, createQuery } from './api';

export const childrenQuery = createQuery(childrenApi.listChildren);

export function createChildQuery(childId: string): EndpointQuery<Child> {
  return createQuery(childrenApi.getChild, { params: { childId } });
}

export function addChild(child: NewChild): Promise<Child> {
  return callApi(childrenApi.addChild, { body: child });
}

export async function updateChild(childId: string, details: ChildDetails): Promise<void> {
  await callApi(childrenApi.updateChild, { params: { childId }, body: details });
}

export async function requestHandover(childId: string, memberNumber: string): Promise<void> {
  await callApi(childrenApi.requestHandover, { params: { childId }, body: { memberNumber } });
}
