import { staffKycApi, type KycReview } from '@rumbu/contract/staff/kyc';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createQuery } from '../api';

/** It does not refetch by itself: that could swap the record behind an open decision dialog. */
export function useKycReview(memberId: string): UseQueryResult<KycReview> {
  return useQuery({
    ...createQuery(staffKycApi.getReview, { params: { memberId } }),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}
