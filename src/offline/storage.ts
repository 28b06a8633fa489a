import { UserFacingError } from '@rumbu/contract';

/** The part of AsyncStorage that offline code uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export function throwStorageError(): never {
  throw new UserFacingError('Your phone could not save this. Free some space and try again.');
}
