import type { UserTable } from '../users/tables';

/** Every table and view. Each feature adds its own in its tables.ts, by declaration merging. */
export interface Tables {
  users: UserTable;
}
