import { sql } from 'kysely';
import type { PaymentRecord } from './tables';

export const PENDING_STATUSES: readonly PaymentRecord['status'][] = ['awaitingCard', 'processing'];

/** A condition that a row of `payments` has no outcome yet. Literals let it match a partial index. */
export const IS_PAYMENT_PENDING_SQL = `payments.status in ('${PENDING_STATUSES.join("', '")}')`;
export const IS_PAYMENT_PENDING = sql.raw<boolean>(IS_PAYMENT_PENDING_SQL);
