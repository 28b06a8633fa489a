import type { Device } from '@/device/types';

const FORM_NAMES = ['kyc', 'addChild'] as const;
export type FormName = (typeof FORM_NAMES)[number];

type DraftDevice = Pick<Device, 'secrets' | 'files'>;

/** It is in the secret store, so it must stay under 2 KB. */
interface StoredDraft<Values> {
  userId: string;
  values: Values;
  fileNames: string[];
}

// The key holds no user id: the keychain cannot be listed, and on iOS it outlives a reinstall.
function getDraftKey(formName: FormName): string {
  return `rumbu.formDraft.v1.${formName}`;
}

export async function loadFormDraft<Values>(
  { secrets }: DraftDevice,
  formName: FormName,
): Promise<StoredDraft<Values> | null> {
  // The secret store throws for a value that an Android restore has left undecryptable.
  const json = await secrets.getSecret(getDraftKey(formName)).catch(() => null);
  return json ? (JSON.parse(json) as StoredDraft<Values>) : null;
}

export function saveFormDraft(
  { secrets }: DraftDevice,
  formName: FormName,
  draft: StoredDraft<unknown>,
): Promise<void> {
  return secrets.setSecret(getDraftKey(formName), JSON.stringify(draft));
}

/** Keeps the draft's files. */
export function clearFormDraft({ secrets }: DraftDevice, formName: FormName): Promise<void> {
  return secrets.deleteSecret(getDraftKey(formName));
}

/** Deletes the draft and its files. */
export async function discardFormDraft(device: DraftDevice, formName: FormName): Promise<void> {
  const draft = await loadFormDraft(device, formName);
  if (!draft) return;
  await Promise.all(draft.fileNames.map((fileName) => device.files.deleteFile(fileName)));
  await clearFormDraft(device, formName);
}

export async function discardAllFormDrafts(device: DraftDevice): Promise<void> {
  await Promise.all(FORM_NAMES.map((formName) => discardFormDraft(device, formName)));
}

export async function hasFormDraft(device: DraftDevice): Promise<boolean> {
  const drafts = await Promise.all(FORM_NAMES.map((formName) => loadFormDraft(device, formName)));
  return drafts.some(Boolean);
}
