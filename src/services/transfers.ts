import {
  transfersApi,
  type TransferDetail,
  type TransferRequest,
} from '@rumbu/contract/api/transfers';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { callApi, createQuery } from './api';

// The back office changes these at any time, so each is refetched whenever its screen is shown.
export const transferEligibilityQuery = {
  ...createQuery(transfersApi.getEligibility),
  staleTime: 0,
};

export const transfersQuery = {
  ...createPagedQuery([transfersApi.listTransfers.path], (cursor) =>
    callApi(transfersApi.listTransfers, { query: { cursor } }),
  ),
  staleTime: 0,
};

export function requestTransfer(body: TransferRequest): Promise<TransferDetail> {
  return callApi(transfersApi.requestTransfer, { body });
}

export function cancelTransfer(transferId: string): Promise<TransferDetail> {
  return callApi(transfersApi.cancelTransfer, { params: { transferId } });
}
