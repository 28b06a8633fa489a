import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { showNotice } from '@/components/ui';
import { useDevice } from '@/contexts/device';
import { useCurrentUser } from '@/contexts/session';

export interface FormDraft<Values> {
  storageKey: string;
  loadValues: () => Promise<Values | null>;
  saveValues: (values: Values) => void;
  clearValues: () => Promise<void>;
}

/** The signed-in user's unfinished form. It is in the secret store, so it must stay under 2 KB. */
export function useFormDraft<Values>(formName: string): FormDraft<Values> {
  const { secrets } = useDevice();
  const storageKey = `rumbu.formDraft.v1.${useCurrentUser().id}.${formName}`;
  return useMemo(
    () => ({
      storageKey,
      async loadValues() {
        // The secret store throws for a value that an Android restore has left undecryptable.
        const json = await secrets.getSecret(storageKey).catch(() => null);
        return json ? (JSON.parse(json) as Values) : null;
      },
      saveValues(values) {
        secrets
          .setSecret(storageKey, JSON.stringify(values))
          .catch(() => showNotice('Your phone could not save your progress.', 'warning'));
      },
      clearValues: () => secrets.deleteSecret(storageKey),
    }),
    [secrets, storageKey],
  );
}

/** Reads the draft once for each mount. */
export function useSavedValues<Values>(draft: FormDraft<Values>): UseQueryResult<Values | null> {
  return useQuery({
    queryKey: [draft.storageKey],
    queryFn: draft.loadValues,
    staleTime: 'static',
    gcTime: 0,
  });
}
