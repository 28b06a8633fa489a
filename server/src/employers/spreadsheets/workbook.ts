import { Decimal } from '@rumbu/contract';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { FileError, MAX_SHEET_LINES, toSheetRow, type Sheet } from './sheet';

const MAX_EXPANDED_BYTES = 48 * 1024 * 1024;
const MAX_ENTRY_COUNT = 1000;
const MAX_GRID_CELLS = 3 * MAX_SHEET_LINES;
// Deflate expands about 1,000 times at most, so one chunk overshoots the limit by 8 MB at most.
const INFLATE_CHUNK_BYTES = 8 * 1024;
const EXCEL_SIGNIFICANT_DIGITS = 15;
/** Captures the `r` attribute of a row or cell, then the rest of its tag. */
const ADDRESS_ATTRIBUTE = /\br\s*=\s*["']([^"']*)["'](?=([^>]{0,300}))/g;

function createSizeError(): FileError {
  return new FileError(
    'This workbook holds too much data. Copy only the list into a new file, or save it as CSV.',
  );
}

/** Counts the bytes that actually inflate, because the sizes that an archive declares can lie. */
function extractXmlEntries(archive: Uint8Array): Record<string, Buffer> {
  const entries: Record<string, Buffer> = {};
  let expandedBytes = 0;
  let entryCount = 0;
  const unzip = new Unzip((entry) => {
    entryCount += 1;
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      expandedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) entries[entry.name] = Buffer.concat(chunks);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += INFLATE_CHUNK_BYTES) {
    const end = start + INFLATE_CHUNK_BYTES;
    unzip.push(archive.subarray(start, end), end >= archive.length);
    if (expandedBytes > MAX_EXPANDED_BYTES || entryCount > MAX_ENTRY_COUNT) throw createSizeError();
  }
  return entries;
}

/** The parser allocates a dense grid up to the furthest value, however few cells a sheet holds. */
function countGridCells(xml: Buffer): number {
  if (!xml.includes('sheetData')) return 0;
  let lastRow = 0;
  let lastValueRow = 0;
  let lastValueColumn = 0;
  for (const [, address = '', tagEnd = ''] of xml.toString('latin1').matchAll(ADDRESS_ATTRIBUTE)) {
    const [, letters = '', digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (!digits) throw new Error('worksheet has an invalid r attribute');
    lastRow = Math.max(lastRow, Number(digits));
    if (tagEnd.endsWith('/')) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    lastValueRow = Math.max(lastValueRow, Number(digits));
    lastValueColumn = Math.max(lastValueColumn, column);
  }
  return lastRow + lastValueRow * lastValueColumn;
}

/** Rounds as Excel does on screen: it stores 1000.1 as "1000.1000000000001". */
function formatStoredNumber(storedText: string): string {
  return new Decimal(Number(storedText)).toSignificantDigits(EXCEL_SIGNIFICANT_DIGITS).toFixed();
}

async function parseWorkbook(archive: Uint8Array): Promise<Sheet[]> {
  const entries = extractXmlEntries(archive);
  const gridCellCount = Object.values(entries).reduce((sum, xml) => sum + countGridCells(xml), 0);
  if (gridCellCount > MAX_GRID_CELLS) throw createSizeError();
  // Repacked, so that the parser sees only the entries that were measured.
  const measuredArchive = Buffer.from(zipSync(entries, { level: 0 }).buffer);
  const sheets = await readXlsxFile(measuredArchive, { parseNumber: formatStoredNumber });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => {
      const cells = values.map((value) => String(value ?? ''));
      return toSheetRow(index + 1, cells) ?? [];
    }),
  }));
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
}

export async function readWorkbookSheets(archive: Uint8Array): Promise<Sheet[]> {
  try {
    return await parseWorkbook(archive);
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError(
      'This file is damaged, or is not an Excel workbook. Save it again as .xlsx or as CSV.',
    );
  }
}
