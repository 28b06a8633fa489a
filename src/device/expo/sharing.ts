import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../types';

const A4_POINTS = { width: 595, height: 842 };
// Android otherwise applies the system's font size, which would overflow the pages.
const TEXT_ZOOM_PERCENT = 100;

const SHARED_DIRECTORY_NAME = 'outgoing';

function deleteSharedFile(): void {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Deletes the previously shared file, so that personal documents do not accumulate in the cache. */
function createSharedFile(fileName: string): File {
  deleteSharedFile();
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

export const sharing: Sharing = {
  deleteSharedFile,
  async shareText(message) {
    await Share.share({ message });
  },
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, textZoom: TEXT_ZOOM_PERCENT });
    const file = createSharedFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareFile(content, fileName, mimeType) {
    const file = createSharedFile(fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
