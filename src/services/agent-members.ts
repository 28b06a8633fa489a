import { hasErrorCode, type EndpointResponse, type KycStatus, type Page } from '@rumbu/contract';
import {
  agentMembersApi,
  type AssignedMember,
  type ContactDetails,
  type KycChange,
  type MemberDetail,
} from '@rumbu/contract/api/agent-members';
import type { KycSubmission } from '@rumbu/contract/api/kyc';
import {
  createPagedQuery,
  type EndpointQuery,
  type PagedQuery,
} from '@rumbu/contract/react/queries';
import type { FileStore } from '@/device/types';
import type { MemberCache } from '@/offline/agent/member-cache';
import { uploadPhotos, type KycPhotos } from '@/offline/agent/photos';
import { callApi, createQuery } from './api';

export type MemberKyc = EndpointResponse<typeof agentMembersApi.getMemberKyc>;

export function isMemberUnassigned(error: unknown): boolean {
  return hasErrorCode(error, 'not_found');
}

export function createMemberListQuery(search: string): PagedQuery<Page<AssignedMember>> {
  return createPagedQuery([agentMembersApi.listMembers.path, search], (cursor) =>
    callApi(agentMembersApi.listMembers, { query: { search, cursor } }),
  );
}

/** Also keeps the member's offline copy current, or drops it after a reassignment. */
export function createMemberQuery(
  cache: MemberCache,
  memberId: string,
): EndpointQuery<MemberDetail> {
  const query = createQuery(agentMembersApi.getMember, { params: { memberId } });
  return {
    ...query,
    async queryFn() {
      const member = await query.queryFn().catch(async (error: unknown) => {
        if (isMemberUnassigned(error)) await cache.unmarkMember(memberId);
        throw error;
      });
      await cache.updateMembers([member]);
      return member;
    },
  };
}

export function createKycChangesQuery(status?: KycStatus): PagedQuery<Page<KycChange>> {
  return createPagedQuery([agentMembersApi.listKycChanges.path, status], (cursor) =>
    callApi(agentMembersApi.listKycChanges, { query: { status, cursor } }),
  );
}

export function createMemberKycQuery(memberId: string): EndpointQuery<MemberKyc> {
  return createQuery(agentMembersApi.getMemberKyc, { params: { memberId } });
}

export async function correctContactDetails(memberId: string, body: ContactDetails): Promise<void> {
  await callApi(agentMembersApi.correctContactDetails, { params: { memberId }, body });
}

export async function resendActivation(memberId: string): Promise<void> {
  await callApi(agentMembersApi.resendActivation, { params: { memberId } });
}

export async function submitMemberKyc(
  files: FileStore,
  request: { memberId: string; submission: KycSubmission; newPhotos: KycPhotos },
): Promise<void> {
  const { memberId, submission: body, newPhotos } = request;
  await uploadPhotos({ callApi, files }, newPhotos);
  await callApi(agentMembersApi.submitMemberKyc, { params: { memberId }, body });
}
