import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';
import type { Device } from '../types';
import { biometrics } from './biometrics';
import { files } from './files';
import { PaymentView } from './payment-view';
import { secrets } from './secrets';
import { sharing } from './sharing';

const MAXIMUM_BLUR = 1;

export const expoDevice: Device = {
  secrets,
  biometrics,
  files,
  sharing,
  PaymentView,
  openSystemSettings: () => Linking.openSettings(),
  // Android blanks the thumbnail only through FLAG_SECURE, which also blocks screenshots.
  hideFromAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAXIMUM_BLUR)
      : preventScreenCaptureAsync(),
};
