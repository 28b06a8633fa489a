import { formatColumnLetters, matchHeaders, type ColumnName, type HeaderMatch } from './columns';
import { readCsvSheet } from './csv';
import { FileError, HEADER_SEARCH_ROWS, type Sheet, type SheetRow } from './sheet';
import { isZipArchive, readWorkbookSheets } from './workbook';

export interface TableLayout {
  columns: readonly ColumnName[];
  /** The header needs at least one column of each group. */
  requiredColumns: readonly (readonly ColumnName[])[];
  missingHeaderMessage: string;
}

/** The rows below a header. */
export interface Table {
  sheetName: string;
  header: SheetRow;
  matches: HeaderMatch[];
  rows: SheetRow[];
}

function findTable({ name, rows }: Sheet, layout: TableLayout): Table | null {
  for (const [index, header] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const matches = matchHeaders(header.cells, layout.columns);
    const isHeader = layout.requiredColumns.every((group) =>
      matches.some(({ column }) => group.includes(column)),
    );
    if (isHeader) return { sheetName: name, header, matches, rows: rows.slice(index + 1) };
  }
  return null;
}

function assertDistinctColumns({ header, matches }: Table): void {
  for (const { column } of matches) {
    const duplicates = matches.filter((match) => match.column === column);
    if (duplicates.length === 1) continue;
    const names = duplicates.map(
      ({ index }) => `${formatColumnLetters(index)} ("${header.cells[index]}")`,
    );
    throw new FileError(
      `Columns ${names.join(' and ')} mean the same thing. Rename or remove all but one.`,
    );
  }
}

/** Finds the one table in a CSV or xlsx file whose header fits `layout`. */
export async function readTable(bytes: Uint8Array, layout: TableLayout): Promise<Table> {
  const sheets = isZipArchive(bytes)
    ? await readWorkbookSheets(bytes)
    : [readCsvSheet(bytes, (cells) => matchHeaders(cells, layout.columns).length)];
  const candidates = sheets.flatMap((sheet) => findTable(sheet, layout) ?? []);
  if (candidates.length === 0) throw new FileError(layout.missingHeaderMessage);

  const [table, otherTable] = candidates.filter(({ rows }) => rows.length > 0);
  if (!table) throw new FileError('This file has a header but no rows below it.');
  if (otherTable) {
    throw new FileError(
      `Sheets "${table.sheetName}" and "${otherTable.sheetName}" both hold a list. Upload a workbook with only one.`,
    );
  }
  assertDistinctColumns(table);
  return table;
}

export function getCellText({ matches }: Table, { cells }: SheetRow, column: ColumnName): string {
  const match = matches.find((candidate) => candidate.column === column);
  return (match && cells[match.index]) ?? '';
}
