import { contributionTypeSchema } from '@rumbu/contract';
import { paymentChannelSchema } from '@rumbu/contract/api/system';
import * as z from 'zod';
import type { EncryptedCollection } from './encrypted-collection';
import type { AgentQueue, NewContribution } from './queue';

// Version 1 of the stored format.
export const contributionDraftSchema = z.object({
  /** The member's id. */
  id: z.string(),
  memberName: z.string(),
  reference: z.string(),
  /** The form's fields, as typed. */
  values: z.object({
    type: contributionTypeSchema,
    amount: z.string(),
    channel: paymentChannelSchema,
  }),
});
export type ContributionDraft = z.infer<typeof contributionDraftSchema>;

/** Each member's unrecorded form. The member may already have quoted its reference to a bank. */
export interface ContributionDrafts extends Pick<EncryptedCollection<ContributionDraft>, 'store'> {
  findDraft: (memberId: string) => ContributionDraft | undefined;
  saveDraft: (draft: ContributionDraft) => Promise<void>;
  discardDraft: (memberId: string) => Promise<void>;
  /** Queues `contribution`, then deletes its draft. */
  recordContribution: (contribution: NewContribution) => Promise<void>;
}

export async function openContributionDrafts(
  drafts: EncryptedCollection<ContributionDraft>,
  queue: AgentQueue,
): Promise<ContributionDrafts> {
  function isRecorded({ reference }: ContributionDraft): boolean {
    return queue.store.getValue().some((item) => item.id === reference);
  }

  /** Never rejects: `findDraft` skips such a draft, and the next launch deletes it. */
  async function deleteRecordedDrafts(): Promise<void> {
    const recordedDrafts = drafts.store.getValue().filter(isRecorded);
    await drafts.deleteRecords(recordedDrafts.map(({ id }) => id)).catch(() => undefined);
  }

  await deleteRecordedDrafts();
  return {
    store: drafts.store,
    findDraft(memberId) {
      const draft = drafts.findRecord(memberId);
      return draft && !isRecorded(draft) ? draft : undefined;
    },
    async saveDraft(draft) {
      if (!isRecorded(draft)) await drafts.saveRecord(draft);
    },
    discardDraft: (memberId) => drafts.deleteRecords([memberId]),
    async recordContribution(contribution) {
      await queue.addContribution(contribution);
      await deleteRecordedDrafts();
    },
  };
}
