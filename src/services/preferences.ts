import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { createStore } from '@/utils/store';

const STORAGE_KEY = 'rumbu.preferences.v1';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  areAmountsHidden: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesStore = createStore(preferencesSchema.parse({}));

export async function loadPreferences(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json) preferencesStore.setValue(preferencesSchema.parse(JSON.parse(json)));
}

export function savePreferences(changes: Partial<Preferences>): Promise<void> {
  preferencesStore.setValue({ ...preferencesStore.getValue(), ...changes });
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferencesStore.getValue()));
}
