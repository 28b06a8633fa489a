import { MAX_SPREADSHEET_ROWS } from '@rumbu/contract/staff/spreadsheets';
import Papa from 'papaparse';
import {
  createRowLimitError,
  FileError,
  HEADER_SEARCH_ROWS,
  MAX_SHEET_LINES,
  toSheetRow,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
// Leaves room for titles and totals, which do not count towards the row limit.
const MAX_PARSED_ROWS = MAX_SPREADSHEET_ROWS * 2;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError(
      'This file is not UTF-8 text. Save it as "CSV UTF-8" or as an Excel workbook (.xlsx) with no password.',
    );
  }
}

/** Papa Parse's own guess compares row lengths, which title rows defeat, so the header decides. */
function findDelimiter(text: string, countKnownHeaders: (cells: string[]) => number): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROWS,
      fastMode: false,
    });
    return Math.max(0, ...data.map(countKnownHeaders));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readCsvSheet(
  bytes: Uint8Array,
  countKnownHeaders: (cells: string[]) => number,
): Sheet {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const rows: SheetRow[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text, countKnownHeaders),
    // Fast mode splits the whole text before the first `step`.
    fastMode: false,
    step({ data, errors }) {
      line += 1;
      if (errors.length > 0) {
        throw new FileError(`Line ${line} has a quotation mark that is misplaced or never closed.`);
      }
      const row = toSheetRow(line, data);
      if (row) rows.push(row);
      if (rows.length > MAX_PARSED_ROWS || line > MAX_SHEET_LINES) throw createRowLimitError();
    },
  });
  return { name: 'CSV', rows };
}
