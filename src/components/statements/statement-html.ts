import { formatDate, formatNaira } from '@rumbu/contract';
import type { Statement, StatementRow } from '@rumbu/contract/api/statements';
import { getTransactionTitle } from '@rumbu/contract/api/transactions';
import { LIGHT_PALETTE, MARK_PATH } from '@rumbu/contract/design';
import escapeHtml from 'escape-html';
import type { Detail } from '@/components/ui';
import { formatPeriod, listSummaryFigures } from './statement-figures';
import { STATEMENT_STYLES } from './statement-styles';

const FIRST_PAGE_ROW_COUNT = 20;
const LATER_PAGE_ROW_COUNT = 34;

const MARK_SVG = `<svg width="36" height="36" viewBox="-8 -8 64 64">
  <rect x="-8" y="-8" width="64" height="64" rx="18" fill="${LIGHT_PALETTE.tones.primary.color}"/>
  <path d="${MARK_PATH}" fill="${LIGHT_PALETTE.onPrimary}" fill-rule="evenodd"/>
</svg>`;

/** Pages are explicit, because iOS does not repeat a table's headings when it prints. */
function splitIntoPages(rows: readonly StatementRow[]): StatementRow[][] {
  const pages = [rows.slice(0, FIRST_PAGE_ROW_COUNT)];
  for (let start = FIRST_PAGE_ROW_COUNT; start < rows.length; start += LATER_PAGE_ROW_COUNT) {
    pages.push(rows.slice(start, start + LATER_PAGE_ROW_COUNT));
  }
  return pages;
}

function renderDetail({ label, value, isTotal }: Detail): string {
  if (!value) return '';
  return `<div${isTotal ? ' class="total"' : ''}><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`;
}

function renderOverview(statement: Statement): string {
  const { memberName, childName } = statement;
  const holderDetails: Detail[] = [
    { label: 'Parent', value: childName && memberName },
    { label: 'Member number', value: statement.memberNumber },
    { label: 'Pension number', value: childName ? null : statement.pensionNumber },
    { label: 'Pension fund administrator', value: statement.pfaName },
    { label: 'Period', value: formatPeriod(statement) },
    { label: 'Issued', value: formatDate(statement.issuedOn) },
  ];
  return `<div class="overview">
      <div class="holder">
        <h2>${escapeHtml(childName ?? memberName)}</h2>
        <dl>${holderDetails.map(renderDetail).join('')}</dl>
      </div>
      <dl class="summary">${listSummaryFigures(statement).map(renderDetail).join('')}</dl>
    </div>
    <p class="notes">
      Growth comes from changes in the unit price and can be negative. Fees are paid on top of
      contributions and are not in these figures; they came to ${formatNaira(statement.fees)}.
      A move to another administrator shows as equal money out and money in.
      Dates are in ${escapeHtml(statement.timeZone)} time.
    </p>`;
}

function renderAmountCells(moneyIn: string | null, moneyOut: string | null): string {
  return [moneyIn, moneyOut]
    .map((amount) => `<td class="amount">${amount ? formatNaira(amount) : ''}</td>`)
    .join('');
}

function renderRow(row: StatementRow): string {
  const source = row.sourceReference ? ` <span>· ${escapeHtml(row.sourceReference)}</span>` : '';
  return `<tr>
    <td>${formatDate(row.date)}</td>
    <td class="description">${getTransactionTitle(row)}${source}</td>
    <td>${escapeHtml(row.reference)}</td>
    ${row.direction === 'in' ? renderAmountCells(row.amount, null) : renderAmountCells(null, row.amount)}
  </tr>`;
}

function renderTable(statement: Statement, rows: StatementRow[], isLastPage: boolean): string {
  if (rows.length === 0) return '<p class="empty">There were no transactions in this period.</p>';
  const totalCells = renderAmountCells(statement.moneyIn, statement.moneyOut);
  return `<table>
    <thead><tr>
      <th class="date">Date</th><th>Description</th><th class="reference">Reference</th>
      <th class="amount">Money in</th><th class="amount">Money out</th>
    </tr></thead>
    <tbody>${rows.map(renderRow).join('')}</tbody>
    ${isLastPage ? `<tfoot><tr><td colspan="3">Total for the period</td>${totalCells}</tr></tfoot>` : ''}
  </table>`;
}

/** A self-contained A4 document: it loads nothing and runs no script. */
export function renderStatementHtml(statement: Statement): string {
  const { support, memberNumber } = statement;
  const period = formatPeriod(statement);
  const pages = splitIntoPages(statement.rows).map(
    (rows, pageIndex, { length: pageCount }) => `<section class="page">
      <header>
        <span class="brand">${MARK_SVG}rumbu</span>
        <div><h1>Pension statement</h1><p>${escapeHtml(memberNumber ?? '')} · ${period}</p></div>
      </header>
      ${pageIndex === 0 ? renderOverview(statement) : ''}
      ${renderTable(statement, rows, pageIndex === pageCount - 1)}
      <footer>
        <span>Questions? Write to ${escapeHtml(support.email)} or call ${escapeHtml(support.phone)}.</span>
        <span>Page ${pageIndex + 1} of ${pageCount}</span>
      </footer>
    </section>`,
  );
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>Rumbu pension statement, ${period}</title>
        <style>${STATEMENT_STYLES}</style>
      </head>
      <body>${pages.join('')}</body>
    </html>`;
}
