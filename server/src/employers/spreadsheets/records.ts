import { MAX_SPREADSHEET_ROWS, type FileReport } from '@rumbu/contract/staff/spreadsheets';
import { setImmediate } from 'node:timers/promises';
import type * as z from 'zod';
import { formatColumnLetters, type ColumnName } from './columns';
import { createRowLimitError, FileError, type SheetRow } from './sheet';
import { findSummaryRows } from './summary-rows';
import { getCellText, type Table } from './table';

const MAX_QUOTED_LENGTH = 60;
const ROWS_PER_EVENT_LOOP_TURN = 500;

/** Thrown by a row parser. Its message is reported beside the row's line number. */
export class RowError extends Error {}

export interface RowReader {
  line: number;
  /** Returns '' for an empty cell, and for a column that the file does not have. */
  getText(column: ColumnName): string;
  /** An error that names and quotes the cell, followed by `advice`. */
  createCellError(column: ColumnName, advice: string): RowError;
  parseCell<Output>(column: ColumnName, schema: z.ZodType<Output>): Output;
}

function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function createRowReader(table: Table, row: SheetRow): RowReader {
  const reader: RowReader = {
    line: row.line,
    getText: (column) => getCellText(table, row, column),
    createCellError(column, advice) {
      const index = table.matches.find((match) => match.column === column)?.index ?? 0;
      const text = reader.getText(column);
      const content = text ? `holds "${truncateText(text)}"` : 'is empty';
      return new RowError(`Cell ${formatColumnLetters(index)}${row.line} ${content}. ${advice}`);
    },
    parseCell(column, schema) {
      const result = schema.safeParse(reader.getText(column));
      if (result.success) return result.data;
      throw reader.createCellError(column, result.error.issues[0]?.message ?? '');
    },
  };
  return reader;
}

/** In a CSV, an unquoted "600,000" spills into the next cell and would be read as 600. */
function assertRowFitsHeader(
  { header }: Table,
  { cells }: SheetRow,
  shortestRowLength: number,
): void {
  const extraCells = cells.slice(header.cells.length);
  const isUniformPadding = cells.length === shortestRowLength && !extraCells.some(Boolean);
  if (extraCells.length === 0 || isUniformPadding) return;
  throw new RowError(
    'This line has more cells than the header. Put quotation marks around any value that holds a comma.',
  );
}

/** Runs `parseRow` on every row that is not a total or a note, and collects each `RowError`. */
export async function parseRecords<Item>(
  table: Table,
  parseRow: (row: RowReader) => Item,
): Promise<FileReport & { records: Item[] }> {
  const summaryRows = findSummaryRows(table);
  const dataRows = table.rows.filter((row) => !summaryRows.has(row));
  if (Math.max(dataRows.length, summaryRows.size) > MAX_SPREADSHEET_ROWS)
    throw createRowLimitError();
  if (dataRows.length === 0) throw new FileError('This file lists nobody below its header.');

  const shortestRowLength = Math.min(...dataRows.map(({ cells }) => cells.length));
  const records: Item[] = [];
  const problems: FileReport['problems'] = [];
  for (const [index, row] of dataRows.entries()) {
    if (index % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    try {
      assertRowFitsHeader(table, row, shortestRowLength);
      records.push(parseRow(createRowReader(table, row)));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push({ line: row.line, message: error.message });
    }
  }
  const skippedLines = table.rows
    .filter((row) => summaryRows.has(row))
    .map(({ line, cells }) => ({ line, message: truncateText(cells.filter(Boolean).join(' ')) }));
  return { records, problems, skippedLines };
}
