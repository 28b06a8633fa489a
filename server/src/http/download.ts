import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

// A leading formula character is escaped unless the whole cell is a negative amount.
const FORMULA_PATTERN = /^(?!-\d+\.\d+$)[=+\-@\t\r]/;

/** Sets the download headers and returns the CSV body. `fileName` must not hold users' text. */
export function createCsvDownload(
  reply: FastifyReply,
  fileName: string,
  table: { headers: string[]; rows: (string | null)[][] },
): Buffer {
  reply.type('text/csv; charset=utf-8');
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
  const csv = Papa.unparse([table.headers, ...table.rows], { escapeFormulae: FORMULA_PATTERN });
  // Excel needs the byte order mark to read UTF-8.
  return Buffer.from(`\uFEFF${csv}\r\n`);
}
