// Draws the files in sample-files/. Run with: npx tsx dev/render-sample-files.ts
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from '../test/support/chromium';
import { INFECTION_MARKER } from './stand-ins/scanner';

const PORTRAIT = `
  <rect width="120" height="160" fill="#cfe3ee"/>
  <path d="M8 160c0-36 22-48 52-48s52 12 52 48z" fill="#0f766e"/>
  <rect x="49" y="92" width="22" height="28" rx="10" fill="#6b4226"/>
  <circle cx="60" cy="56" r="35" fill="#1c1917"/>
  <ellipse cx="60" cy="70" rx="26" ry="32" fill="#80502e"/>
  <circle cx="50" cy="67" r="2.6"/><circle cx="70" cy="67" r="2.6"/>
  <path d="M50 84q10 8 20 0" fill="none" stroke="#3b1d0e" stroke-width="2.5" stroke-linecap="round"/>`;

const ID_CARD = `
  <rect width="320" height="200" fill="#f0fdf4"/><rect width="320" height="38" fill="#166534"/>
  <text x="14" y="25" fill="white" font-size="15" font-weight="700">SPECIMEN IDENTITY CARD</text>
  <g transform="translate(14 52) scale(0.8)">${PORTRAIT}</g>
  <g transform="translate(126)" font-size="9" fill="#475569">
    <text y="64">NAME</text><text y="108">DATE OF BIRTH</text><text y="152">NUMBER</text>
  </g>
  <g transform="translate(126)" font-size="15" font-weight="700">
    <text y="82">Sample Member</text><text y="126">14 May 1990</text><text y="170">123 4567 8901</text>
  </g>`;

const CERTIFICATE = `
  <rect width="420" height="300" fill="#fffbeb"/>
  <rect x="12" y="12" width="396" height="276" fill="none" stroke="#166534" stroke-width="3"/>
  <g transform="translate(210)" text-anchor="middle" font-size="14">
    <text y="70" font-size="21" font-weight="700" fill="#166534">SPECIMEN BIRTH CERTIFICATE</text>
    <text y="125">This records the birth of</text>
    <text y="160" font-size="24" font-weight="700">Sample Child</text>
  </g>
  <circle cx="210" cy="228" r="30" fill="#b91c1c"/>`;

const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
const page = await browser.newPage({ deviceScaleFactor: 2 });

async function drawJpeg(svgContent: string, width: number, height: number): Promise<Buffer> {
  await page.setViewportSize({ width, height });
  await page.setContent(`
    <body style="margin: 0; font-family: sans-serif">
    <svg viewBox="0 0 ${width} ${height}" style="display: block">${svgContent}</svg>`);
  return page.screenshot({ type: 'jpeg', quality: 55 });
}

function saveSampleFile(fileName: string, content: Buffer): Promise<void> {
  return writeFile(new URL(`sample-files/${fileName}`, import.meta.url), content);
}

await saveSampleFile('id-card.jpg', await drawJpeg(ID_CARD, 320, 200));
await saveSampleFile(
  'selfie.jpg',
  await drawJpeg(`<g transform="scale(1.5)">${PORTRAIT}</g>`, 180, 240),
);
await saveSampleFile('birth-certificate.jpg', await drawJpeg(CERTIFICATE, 420, 300));
const pdf = await page.pdf({ width: 420, height: 302 });
await saveSampleFile('birth-certificate.pdf', pdf);
const markerComment = Buffer.from(`\n% ${INFECTION_MARKER}\n`);
await saveSampleFile('birth-certificate-rejected.pdf', Buffer.concat([pdf, markerComment]));
await browser.close();
