import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { launchApp, launchSignedIn } from './support/app';
import { keychain, nativeModules } from './support/native-modules';
import { setUpServer } from './support/server';

const server = setUpServer();

// Each launch has its own modules, the mock file system included.
const getFileSystem = () => jest.requireActual('expo-file-system');

function storeFile(fileName) {
  const { File, Paths } = getFileSystem();
  const file = new File(Paths.document, fileName);
  file.write('photo');
  return file;
}

function storeKycDraft() {
  const draft = { userId: 'user', values: {}, fileNames: ['id.jpg'] };
  keychain.set('app/rumbu.formDraft.v1.kyc', { value: JSON.stringify(draft) });
}

async function openSignOutDialog(app) {
  await app.pressControl('More', 'tab');
  await app.pressControl('Sign out');
  await app.screen.findByText('Sign out?');
}

async function signOut(app) {
  await openSignOutDialog(app);
  await app.fireEvent.press(app.screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await app.screen.findByRole('button', { name: 'Sign in' });
}

test('signing out warns about an unsent form', async () => {
  const { app } = await launchSignedIn(server);
  storeKycDraft();
  await openSignOutDialog(app);
  expect(await app.screen.findByText(/will be removed from this phone/)).toBeOnTheScreen();
});

test('signing out deletes a KYC draft and its photo', async () => {
  const { app } = await launchSignedIn(server);
  const photo = storeFile('id.jpg');
  storeKycDraft();
  await signOut(app);
  await app.waitFor(() => expect([keychain.size, photo.exists]).toEqual([0, false]));
});

test('signing out deletes an unsent birth certificate', async () => {
  const { app } = await launchSignedIn(server);
  const certificate = storeFile('certificate.pdf');
  await AsyncStorage.setItem('rumbu.certificateUpload.v1.child', '{"fileName":"certificate.pdf"}');
  await signOut(app);
  await app.waitFor(() => expect(certificate.exists).toBe(false));
});

test('signing out deletes the shared statement', async () => {
  const { shareAsync } = nativeModules.ExpoSharing;
  const { app } = await launchSignedIn(server);
  await jest.requireActual('@/device/expo').expoDevice.sharing.sharePdf('', 'statement.pdf');
  const { File } = getFileSystem();
  const statement = new File(shareAsync.mock.lastCall[0]);
  await signOut(app);
  await app.waitFor(() => expect(statement.exists).toBe(false));
});

test('a launch after a reinstall deletes the draft that the keychain kept', async () => {
  storeKycDraft();
  const app = await launchApp();
  await app.waitFor(() => expect(keychain.size).toBe(0));
});
