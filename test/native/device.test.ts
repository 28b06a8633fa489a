import { describe, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import { expoDevice } from '@/device/expo';
import { BIOMETRIC_TYPES, keychain, nativeModules, PRINTED_PDF } from './support/native-modules';

const { secrets, biometrics, files, sharing } = expoDevice;
const { ExpoLocalAuthentication, ExpoPrint, ExpoScreenCapture, ExpoSecureStore, ExpoSharing } =
  nativeModules;

describe('secrets', () => {
  test('a secret is bound to this device', async () => {
    await secrets.setSecret('token', 'abc');
    expect([...keychain.values()]).toEqual([
      { value: 'abc', keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY },
    ]);
  });

  test('a deleted secret reads as null', async () => {
    await secrets.setSecret('token', 'abc');
    await secrets.deleteSecret('token');
    expect(await secrets.getSecret('token')).toBeNull();
  });
});

describe('biometrics', () => {
  test.each(['face', 'fingerprint'])('a %s sensor is reported', async (kind) => {
    ExpoLocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValueOnce([
      BIOMETRIC_TYPES[kind],
    ]);
    expect(await biometrics.getAvailableKind()).toBe(kind);
  });

  test('a sensor that cannot guard a secret is unavailable', async () => {
    ExpoSecureStore.canUseBiometricAuthentication.mockReturnValueOnce(false);
    expect(await biometrics.getAvailableKind()).toBeNull();
  });

  test('the stored secret requires authentication', async () => {
    await biometrics.storeSecret('abc', 'Turn on');
    expect([...keychain.values()]).toMatchObject([{ value: 'abc', requireAuthentication: true }]);
  });

  test('the deleted secret reads as null', async () => {
    await biometrics.storeSecret('abc', 'Turn on');
    await biometrics.deleteSecret();
    expect(await biometrics.readSecret('Unlock')).toBeNull();
  });
});

describe('files', () => {
  async function importPickedFile() {
    const pickedFile = new File(Paths.cache, 'picked.jpg');
    pickedFile.write(new Uint8Array([10, 11, 12, 13, 14]));
    return { pickedFile, size: await files.importFile(pickedFile.uri, 'upload.jpg') };
  }

  test('an import resolves to the size in bytes', async () => {
    expect((await importPickedFile()).size).toBe(5);
  });

  test('an import moves the file from the cache to the document directory', async () => {
    const { pickedFile } = await importPickedFile();
    expect(pickedFile.exists).toBe(false);
    expect(await files.getFileUri('upload.jpg')).toBe(`${Paths.document.uri}upload.jpg`);
  });

  test('a captured photo is deleted from the cache', async () => {
    const photo = new File(Paths.cache, 'captured.jpg');
    photo.write('photo');
    await files.deleteCachedFile(photo.uri);
    expect(photo.exists).toBe(false);
  });

  test('a picked file outside the cache is kept', async () => {
    const photo = new File(Paths.document, 'original.jpg');
    photo.write('photo');
    await files.deleteCachedFile(photo.uri);
    expect(photo.exists).toBe(true);
  });

  test('a read starts at the offset', async () => {
    await importPickedFile();
    expect([...(await files.readBytes('upload.jpg', 2, 2))]).toEqual([12, 13]);
  });

  test('deleting a file twice succeeds', async () => {
    await importPickedFile();
    await files.deleteFile('upload.jpg');
    await files.deleteFile('upload.jpg');
    expect(new File(Paths.document, 'upload.jpg').exists).toBe(false);
  });
});

describe('sharing', () => {
  const getSharedFile = () => new File(ExpoSharing.shareAsync.mock.lastCall[0]);

  test('a PDF is printed on A4 at the default text size', async () => {
    await sharing.sharePdf('<p>Statement</p>', 'statement.pdf');
    expect(ExpoPrint.printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Statement</p>',
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  test('the share sheet gets the PDF under its file name', async () => {
    await sharing.sharePdf('<p>Statement</p>', 'statement.pdf');
    expect(getSharedFile().name).toBe('statement.pdf');
    expect(await getSharedFile().text()).toBe(PRINTED_PDF);
  });

  test('sharing a file deletes the previous one', async () => {
    await sharing.sharePdf('<p>Statement</p>', 'statement.pdf');
    const previousFile = getSharedFile();
    await sharing.shareFile(new Uint8Array([1]), 'certificate.jpg', 'image/jpeg');
    expect([previousFile.exists, getSharedFile().exists]).toEqual([false, true]);
  });

  test("text goes to the system's share sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
    await sharing.shareText('My code');
    expect(share).toHaveBeenCalledWith({ message: 'My code' });
  });
});

test("the app switcher is hidden through the platform's own protection", async () => {
  await expoDevice.hideFromAppSwitcher();
  const protection = Platform.select({
    ios: ExpoScreenCapture.enableAppSwitcherProtection,
    android: ExpoScreenCapture.preventScreenCapture,
  });
  expect(protection).toHaveBeenCalledTimes(1);
});
