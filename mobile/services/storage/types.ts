/** Small values, written before the call returns. A failed write throws. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
  clearAll(): void;
}

/** A key with its new value, or with undefined to remove it. */
export type RowWrite = [key: string, value: string | undefined];

/** Room for a whole library. */
export interface RowStore {
  get(key: string): Promise<string | undefined>;
  list(prefix: string): Promise<[key: string, value: string][]>;
  /**
   * Writes in order, but only while `guard` still has the given value, so that a slow tab cannot
   * put old rows over another's newer ones. It says whether it wrote.
   */
  commit(writes: RowWrite[], guard?: RowWrite): Promise<boolean>;
  clear(): Promise<void>;
}

export interface AccountStorage {
  values: KeyValueStore;
  rows: RowStore;
  /** Calls back when another tab writes. It returns the way to stop. */
  watch(onChange: () => void): () => void;
}
