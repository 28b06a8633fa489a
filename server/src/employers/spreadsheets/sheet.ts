import { groupThousands } from '@rumbu/contract';
import { MAX_SPREADSHEET_ROWS } from '@rumbu/contract/staff/spreadsheets';
import { RefusalError } from '../../errors';

/** The header must be within this many rows of the top. */
export const HEADER_SEARCH_ROWS = 50;
/** Excel's own limit, which a file reaches when a whole column is formatted. */
export const MAX_SHEET_LINES = 1_048_576;

/** A row with at least one non-empty cell. */
export interface SheetRow {
  line: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

/** A problem with the whole file, as opposed to one of its rows. */
export class FileError extends RefusalError {
  constructor(message: string) {
    super('invalid_file', message);
  }
}

export function createRowLimitError(): FileError {
  const limit = groupThousands(String(MAX_SPREADSHEET_ROWS));
  return new FileError(`This file has more than ${limit} rows. Split it into smaller files.`);
}

/** Drops invisible characters, and the `'…` and `="…"` forms that keep a value as text. */
function normalizeCell(cell: string): string {
  return cell
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^'|^=?"(.*)"$/, '$1');
}

/** Returns null when every cell is empty. */
export function toSheetRow(line: number, rawCells: string[]): SheetRow | null {
  const cells = rawCells.map((cell) => cell && normalizeCell(cell));
  return cells.some(Boolean) ? { line, cells } : null;
}
