import { instantSchema, UserFacingError } from '@rumbu/contract';
import {
  agentMembersApi,
  MAX_OFFLINE_MEMBERS,
  memberDetailSchema,
  type MemberDetail,
} from '@rumbu/contract/api/agent-members';
import type * as z from 'zod';
import type { EncryptedCollection } from './encrypted-collection';
import type { QueueDependencies } from './queue-context';

const DOWNLOAD_TIMEOUT_MS = 90_000;
const MEMBER_PAGE_SIZE = 100;

export const cachedMemberSchema = memberDetailSchema.extend({ refreshedAt: instantSchema });
export type CachedMember = z.infer<typeof cachedMemberSchema>;

/** The members that the agent marked for offline use, and no others. */
export interface MemberCache extends Pick<EncryptedCollection<CachedMember>, 'store'> {
  markMember: (member: MemberDetail) => Promise<void>;
  markAllMembers: () => Promise<void>;
  unmarkMember: (memberId: string) => Promise<void>;
  /** Replaces the copies of those of `members` who are marked. */
  updateMembers: (members: readonly MemberDetail[]) => Promise<void>;
  /** Downloads marked members again in one request, and drops those who were reassigned. */
  refreshMembers: (isStale?: (member: CachedMember) => boolean) => Promise<void>;
}

function assertWithinLimit(memberCount: number): void {
  if (memberCount <= MAX_OFFLINE_MEMBERS) return;
  throw new UserFacingError(`A phone can keep up to ${MAX_OFFLINE_MEMBERS} members offline.`);
}

export function createMemberCache(
  { callApi, getNow }: Pick<QueueDependencies, 'callApi' | 'getNow'>,
  cachedMembers: EncryptedCollection<CachedMember>,
): MemberCache {
  function saveMembers(members: readonly MemberDetail[]): Promise<void> {
    const refreshedAt = getNow().toISOString();
    return cachedMembers.saveRecords(members.map((member) => ({ ...member, refreshedAt })));
  }

  function updateMembers(members: readonly MemberDetail[]): Promise<void> {
    return saveMembers(members.filter(({ id }) => cachedMembers.findRecord(id)));
  }

  async function downloadMembers(memberIds: string[]): Promise<MemberDetail[]> {
    if (memberIds.length === 0) return [];
    const { members } = await callApi(agentMembersApi.getOfflineMembers, {
      body: { memberIds },
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    return members;
  }

  async function fetchAssignedMemberIds(): Promise<string[]> {
    const memberIds: string[] = [];
    let cursor: string | undefined;
    do {
      const query = { cursor, limit: MEMBER_PAGE_SIZE };
      const page = await callApi(agentMembersApi.listMembers, { query });
      memberIds.push(...page.items.map(({ id }) => id));
      assertWithinLimit(memberIds.length);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return memberIds;
  }

  return {
    store: cachedMembers.store,
    updateMembers,
    unmarkMember: (memberId) => cachedMembers.deleteRecords([memberId]),
    async markMember(member) {
      assertWithinLimit(cachedMembers.store.getValue().length + 1);
      await saveMembers([member]);
    },
    async markAllMembers() {
      await saveMembers(await downloadMembers(await fetchAssignedMemberIds()));
    },
    async refreshMembers(isStale = () => true) {
      const staleMembers = cachedMembers.store.getValue().filter(isStale);
      const memberIds = staleMembers.map(({ id }) => id);
      const members = await downloadMembers(memberIds);
      const assignedIds = new Set(members.map(({ id }) => id));
      await cachedMembers.deleteRecords(memberIds.filter((id) => !assignedIds.has(id)));
      await updateMembers(members);
    },
  };
}
