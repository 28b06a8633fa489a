import type { Logger } from 'pino';

/** The most rows that one sweep reads. */
export const SWEEP_ROW_LIMIT = 20_000;
const CONCURRENCY = 50;
/** Under the minute between sweeps, so that a slow gateway cannot fill the worker with them. */
const TIME_LIMIT_MS = 45_000;

/**
 * Runs `processRow`, which calls the gateway, over `rows` with bounded concurrency. A row that
 * throws is logged. It and the rows that the time limit cuts off are left for the next sweep.
 */
export async function sweepRows<Row extends { id: string }>(
  logger: Logger,
  rows: readonly Row[],
  processRow: (row: Row) => Promise<unknown>,
): Promise<void> {
  const deadline = performance.now() + TIME_LIMIT_MS;
  const sharedIterator = rows.values();

  async function consumeRows(): Promise<void> {
    for (const row of sharedIterator) {
      if (performance.now() > deadline) return;
      await processRow(row).catch((error: unknown) =>
        logger.warn({ err: error, rowId: row.id }, 'sweep row failed'),
      );
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, consumeRows));
}
