import { formatSignedNaira } from '@rumbu/contract';
import {
  getSignedAmount,
  getTransactionTitle,
  type Receipt,
} from '@rumbu/contract/api/transactions';
import { LIGHT_PALETTE, MARK_PATH } from '@rumbu/contract/design';
import escapeHtml from 'escape-html';
import type { Detail } from '@/components/ui';
import { listPaymentDetails, listPensionDetails } from './receipt-details';

const { text, muted, hairline, tones } = LIGHT_PALETTE;

const STYLES = `
  @page { margin: 0; }
  body { max-width: 420pt; margin: auto; padding: 48pt; color: ${text}; font: 11pt system-ui, sans-serif; }
  header { display: flex; align-items: center; gap: 4pt; font-size: 20pt; font-weight: 800; }
  svg { width: 32pt; height: 32pt; fill: ${tones.primary.color}; fill-rule: evenodd; }
  h1 { margin: 28pt 0 4pt; color: ${muted}; font-size: 12pt; }
  p { margin: 0; font-size: 26pt; font-weight: 800; }
  table { width: 100%; margin-top: 20pt; border-collapse: collapse; }
  th, td { padding: 7pt 0; border-bottom: 1px solid ${hairline}; }
  th { color: ${muted}; font-weight: 400; text-align: left; white-space: nowrap; }
  td { font-weight: 700; text-align: right; overflow-wrap: anywhere; }`;

function renderTable(details: readonly Detail[]): string {
  const rows = details.map(({ label, value }) =>
    value ? `<tr><th>${label}</th><td>${escapeHtml(value)}</td></tr>` : '',
  );
  return `<table>${rows.join('')}</table>`;
}

/** A page for `sharePdf`. It loads nothing, so it prints offline. */
export function renderReceiptHtml(receipt: Receipt): string {
  return `<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>Rumbu receipt</title><style>${STYLES}</style></head>
  <body>
    <header><svg viewBox="0 0 48 48"><path d="${MARK_PATH}"/></svg>rumbu</header>
    <h1>Receipt · ${getTransactionTitle(receipt)}</h1>
    <p>${formatSignedNaira(getSignedAmount(receipt))}</p>
    ${renderTable(listPaymentDetails(receipt))}
    ${renderTable(listPensionDetails(receipt))}
  </body>
</html>`;
}
