// Renders the app's icons from the mark. Run with: npx tsx dev/render-icons.ts
import { chromium } from '@playwright/test';
import { LIGHT_PALETTE, MARK_PATH } from '@rumbu/contract/design';
import { CHROMIUM_LAUNCH_OPTIONS } from '../test/support/chromium';

const [startColor, endColor] = LIGHT_PALETTE.buttonGradient;
const ROUNDED_BACKGROUND = '<rect width="100" height="100" rx="28" fill="url(#fill)"/>';
const ICONS = [
  {
    name: 'icon',
    size: 1024,
    markScale: 1.45,
    background: '<rect width="100" height="100" fill="url(#fill)"/>',
  },
  // Android crops an adaptive icon to its central two thirds.
  { name: 'adaptive-icon', size: 1024, markScale: 1.05, background: '' },
  { name: 'splash-icon', size: 384, markScale: 1.6, background: ROUNDED_BACKGROUND },
  { name: 'favicon', size: 32, markScale: 1.8, background: ROUNDED_BACKGROUND },
];

const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
for (const { name, size, markScale, background } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <body style="margin: 0"><svg viewBox="0 0 100 100" style="display: block">
      <linearGradient id="fill" x2="1" y2="1">
        <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
      </linearGradient>
      ${background}
      <path d="${MARK_PATH}" fill="white" fill-rule="evenodd"
        transform="translate(50 50) scale(${markScale}) translate(-24 -24)"/>
    </svg></body>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
