import { employersApi } from '@rumbu/contract/api/employers';
import { callApi, createQuery } from './api';

export const employersQuery = createQuery(employersApi.listEmployers);

export async function acceptLinkRequest(requestId: string): Promise<void> {
  await callApi(employersApi.acceptRequest, { params: { requestId } });
}

export async function declineLinkRequest(requestId: string): Promise<void> {
  await callApi(employersApi.declineRequest, { params: { requestId } });
}

export async function endEmployerLink(linkId: string): Promise<void> {
  await callApi(employersApi.endLink, { params: { linkId } });
}
