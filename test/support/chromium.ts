import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1180, height: 820 };
export const DESKTOP_VIEWPORT = { width: 1366, height: 860 };

function findChromium() {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => join(directory, name)))
    .find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

const DISABLED_FEATURES = [
  // The address bar's pop-ups cost a second of CPU time for each browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // These contact outside hosts. Playwright disables them too, but this flag replaces its list.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    `--disable-features=${DISABLED_FEATURES.join()}`,
    '--use-fake-device-for-media-stream',
  ],
};
