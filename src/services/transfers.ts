import {
  transfersApi,
  type TransferDetail,
  type TransferRequest,
} from '@rumbu/contract/api/transfers';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { callApi, createQuery } from './api';

export const transferEligibilityQuery = createQuery(transfersApi.getEligibility);

export const transfersQuery = createPagedQuery([transfersApi.listTransfers.path], (cursor) =>
  callApi(transfersApi.listTransfers, { query: { cursor } }),
);

export function requestTransfer(body: TransferRequest): Promise<TransferDetail> {
  return callApi(transfersApi.requestTransfer, { body });
}

export function cancelTransfer(transferId: string): Promise<TransferDetail> {
  return callApi(transfersApi.cancelTransfer, { params: { transferId } });
}
