import type { Device } from '@/device/types';
import { discardAllFormDrafts, hasFormDraft } from '@/offline/form-drafts';
import { discardCertificate, listUnsentChildIds, uploadAttemptsStore } from './certificate-uploads';

export async function hasUnsentMemberData(device: Device): Promise<boolean> {
  return (await hasFormDraft(device)) || (await listUnsentChildIds()).length > 0;
}

/** Deletes a member's unfinished forms, unsent documents and last shared file from the phone. */
export async function deleteMemberData(device: Device): Promise<void> {
  uploadAttemptsStore.setValue({});
  await discardAllFormDrafts(device);
  for (const childId of await listUnsentChildIds()) await discardCertificate(device.files, childId);
  device.sharing.deleteSharedFile();
}
