import { preferencesStore, savePreferences, type Preferences } from '@/services/preferences';
import { useStoreValue } from './use-store-value';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const preferences = useStoreValue(preferencesStore);
  return [preferences[name], (value) => void savePreferences({ [name]: value })];
}
