import { ApiError } from '@rumbu/contract';

/** A stand-in for the API's idempotency: a map of key to record, where a repeat gets the stored one. */
export function createIdempotentServer() {
  const records = new Map<string, { id: string; body: unknown }>();
  const voidedKeys = new Set<string>();
  return {
    records,
    async createRecord({ idempotencyKey, body }) {
      if (voidedKeys.has(idempotencyKey)) {
        throw new ApiError('refused', 409, {
          code: 'key_voided',
          message: 'Voided.',
          recorded: true,
        });
      }
      if (!records.has(idempotencyKey)) {
        records.set(idempotencyKey, { id: `record-${records.size + 1}`, body });
      }
      return records.get(idempotencyKey);
    },
    async voidKey(key: string) {
      const record = records.get(key);
      if (record) return { outcome: 'completed', recordId: record.id };
      voidedKeys.add(key);
      return { outcome: 'voided' };
    },
  };
}
