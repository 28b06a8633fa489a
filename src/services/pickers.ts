import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { SourceFile } from './local-documents';

const OPEN_PICKER_KEY = 'rumbu.openPicker.v1';

function toSourceFile({ assets }: ImagePickerResult): SourceFile | null {
  const [asset] = assets ?? [];
  return asset ? { uri: asset.uri, isPdf: false } : null;
}

/** Null when the user cancels. `fieldKey` names the form field, for `recoverPickedPhoto`. */
export async function pickPhoto(fieldKey: string): Promise<SourceFile | null> {
  await AsyncStorage.setItem(OPEN_PICKER_KEY, fieldKey);
  const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
  await AsyncStorage.removeItem(OPEN_PICKER_KEY);
  return toSourceFile(result);
}

/** The photo that was picked for `fieldKey`, if Android killed the app while the gallery was open. */
export async function recoverPickedPhoto(fieldKey: string): Promise<SourceFile | null> {
  if ((await AsyncStorage.getItem(OPEN_PICKER_KEY)) !== fieldKey) return null;
  await AsyncStorage.removeItem(OPEN_PICKER_KEY);
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? toSourceFile(result) : null;
}

/** A PDF or a photo from the phone's files. Null when the user cancels. */
export async function pickFile(): Promise<SourceFile | null> {
  const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'] });
  const [asset] = assets ?? [];
  return asset ? { uri: asset.uri, isPdf: asset.mimeType === 'application/pdf' } : null;
}
