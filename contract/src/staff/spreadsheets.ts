import * as z from 'zod';
import { bytesSchema } from '../endpoint';

export const MAX_SPREADSHEET_MEGABYTES = 5;
export const MAX_SPREADSHEET_BYTES = MAX_SPREADSHEET_MEGABYTES * 1024 * 1024;
export const MAX_SPREADSHEET_ROWS = 20_000;
/** How many valid rows a preview lists. It lists every invalid one. */
export const PREVIEW_ROW_COUNT = 50;

/** `line` is the row number that a spreadsheet program shows. */
const lineNoteSchema = z.object({ line: z.number(), message: z.string() });
export type LineNote = z.infer<typeof lineNoteSchema>;

export const fileReportSchema = z.object({
  problems: z.array(lineNoteSchema),
  /** Totals, repeated headers and notes below the header, each with its text. */
  skippedLines: z.array(lineNoteSchema),
});
export type FileReport = z.infer<typeof fileReportSchema>;

/** The part that every endpoint whose body is a CSV or xlsx file shares. */
export const SPREADSHEET_UPLOAD = {
  method: 'POST',
  access: ['employer'],
  body: bytesSchema,
  bodyLimit: MAX_SPREADSHEET_BYTES,
} as const;
