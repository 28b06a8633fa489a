import type { Device } from '@/device/types';
import { biometrics } from './biometrics';
import { files } from './files';
import { PaymentView } from './payment-view';
import { secrets } from './secrets';
import { sharing } from './sharing';

/** Browser stand-ins for the phone. Secrets and files survive a reload. */
export const browserDevice: Device = {
  secrets,
  biometrics,
  files,
  sharing,
  PaymentView,
  openSystemSettings: async () => window.alert("A phone opens Rumbu's page in Settings here."),
  hideFromAppSwitcher: async () => undefined,
};
