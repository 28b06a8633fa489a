import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import {
  EMPTY_REGISTRATION,
  type RegistrationItem,
  type RegistrationValues,
} from '@/offline/agent/queue-items';
import { createStore } from '@/utils/store';

export interface RegistrationDraft {
  id: string;
  /** Why the latest change is not in storage, or null. */
  saveError: unknown;
  getValues: () => RegistrationValues;
  /** Applies `changes` and saves the whole draft. */
  changeValues: (changes: Partial<RegistrationValues>) => void;
  /** The server's refusal of a field, until that field is changed. */
  getRefusal: (name: keyof RegistrationValues) => string | undefined;
  submitDraft: () => Promise<void>;
}

export function useRegistrationDraft(id: string, item?: RegistrationItem): RegistrationDraft {
  const { queue } = useAgentWorkspace();
  const [openingValues] = useState(item?.values ?? EMPTY_REGISTRATION);
  const [{ getValue: getValues, setValue: setValues }] = useState(() => createStore(openingValues));
  const save = useMutation({ mutationFn: () => queue.saveDraft(id, getValues()) });
  return {
    id,
    saveError: save.error,
    getValues,
    changeValues(changes) {
      setValues({ ...getValues(), ...changes });
      save.mutate();
    },
    getRefusal: (name) =>
      getValues()[name] === openingValues[name] ? item?.fieldErrors[name] : undefined,
    submitDraft: () => queue.submitDraft(id, getValues()),
  };
}
