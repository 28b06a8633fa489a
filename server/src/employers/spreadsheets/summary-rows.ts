import { readTypedAmount, sumAmounts } from '@rumbu/contract';
import {
  readTypedMemberNumber,
  readTypedPensionNumber,
} from '@rumbu/contract/rules/member-numbers';
import type { SheetRow } from './sheet';
import { getCellText, type Table } from './table';

const TOTAL_LABEL = /^(?:(?:grand|sub)[\s-]?)?(?:totals?|sum)\b/i;
const CURRENCY_LABEL = /^[([]?(?:₦|N|NGN|naira)[)\]]?$/i;
const PERSON_NAME = /^[\p{L}\p{M}\s'’.,-]+$/u;

function readName(table: Table, row: SheetRow): string {
  return getCellText(table, row, 'fullName') || getCellText(table, row, 'lastName');
}

function hasIdentifier(table: Table, row: SheetRow): boolean {
  return (
    getCellText(table, row, 'email').includes('@') ||
    readTypedMemberNumber(getCellText(table, row, 'memberNumber')) !== null ||
    readTypedPensionNumber(getCellText(table, row, 'pensionNumber')) !== null
  );
}

/** A label in a column that is not read, such as a note, does not count beside a person's name. */
function isLabelledTotal(table: Table, row: SheetRow): boolean {
  const name = readName(table, row);
  return (name ? [name, row.cells[0] ?? ''] : row.cells).some((cell) => TOTAL_LABEL.test(cell));
}

/** A repeated header, or a second header row that holds only the currency. */
function isHeaderRow({ header, matches }: Table, { cells }: SheetRow): boolean {
  if (CURRENCY_LABEL.test(cells.join(''))) return true;
  return matches.every(({ index }) => cells[index] === header.cells[index]);
}

function readAmount(table: Table, row: SheetRow): string | null {
  return readTypedAmount(getCellText(table, row, 'amount'));
}

/** Single cells below the last person: a note, or an unlabelled sum of the amounts. */
function findFooterRows(table: Table, personRows: SheetRow[]): SheetRow[] {
  const lastPersonLine = personRows.at(-1)?.line ?? Infinity;
  const singleCellRows = table.rows.filter(
    ({ line, cells }) => line > lastPersonLine && cells.filter(Boolean).length === 1,
  );
  if (singleCellRows.length === 0) return [];
  const total = sumAmounts(personRows.map((row) => readAmount(table, row) ?? '0'));
  return singleCellRows.filter((row, index) => {
    const continuesList = row.line === lastPersonLine + index + 1;
    if (continuesList && PERSON_NAME.test(readName(table, row))) return false;
    const amount = readAmount(table, row);
    return amount === null || amount === total;
  });
}

/** Totals, repeated headers and footers. A row that identifies a person is never one of them. */
export function findSummaryRows(table: Table): Set<SheetRow> {
  const personRows: SheetRow[] = [];
  const labelledRows: SheetRow[] = [];
  for (const row of table.rows) {
    if (hasIdentifier(table, row)) personRows.push(row);
    else if (isLabelledTotal(table, row) || isHeaderRow(table, row)) labelledRows.push(row);
  }
  return new Set([...labelledRows, ...findFooterRows(table, personRows)]);
}
