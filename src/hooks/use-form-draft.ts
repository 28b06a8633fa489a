import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { showNotice } from '@/components/ui';
import { useDevice } from '@/contexts/device';
import { useCurrentUser } from '@/contexts/session';
import {
  clearFormDraft,
  discardFormDraft,
  loadFormDraft,
  saveFormDraft,
  type FormName,
} from '@/offline/form-drafts';
import type { LocalDocument } from '@/offline/uploads';

export interface FormDraft<Values> {
  /** Unique for the user and the form. */
  id: string;
  loadValues: () => Promise<Values | null>;
  /** `documents` are deleted with the draft when the session ends. */
  saveValues: (values: Values, documents: readonly LocalDocument[]) => void;
  clearValues: () => Promise<void>;
  /** Also deletes the documents. */
  discardDraft: () => Promise<void>;
}

/** The signed-in user's unfinished form. */
export function useFormDraft<Values>(formName: FormName): FormDraft<Values> {
  const device = useDevice();
  const userId = useCurrentUser().id;
  return useMemo(
    () => ({
      id: `${userId}.${formName}`,
      async loadValues() {
        const draft = await loadFormDraft<Values>(device, formName);
        return draft?.userId === userId ? draft.values : null;
      },
      saveValues(values, documents) {
        const fileNames = documents.map(({ fileName }) => fileName);
        saveFormDraft(device, formName, { userId, values, fileNames }).catch(() =>
          showNotice('Your phone could not save your progress.', 'warning'),
        );
      },
      clearValues: () => clearFormDraft(device, formName),
      discardDraft: () => discardFormDraft(device, formName),
    }),
    [device, formName, userId],
  );
}

/** Reads the draft once for each mount. */
export function useSavedValues<Values>(draft: FormDraft<Values>): UseQueryResult<Values | null> {
  return useQuery({
    queryKey: ['formDraft', draft.id],
    queryFn: draft.loadValues,
    staleTime: 'static',
    gcTime: 0,
  });
}
