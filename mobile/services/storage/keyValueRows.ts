import type { KeyValueStore, RowStore } from './types';

const later = <Result>(work: () => Result) => Promise.resolve().then(work);

/** Rows in a store that is synchronous and large enough for them, as MMKV is on a phone. */
export function keyValueRows(store: KeyValueStore): RowStore {
  return {
    get: (key) => later(() => store.getString(key)),
    list: (prefix) =>
      later(() =>
        store
          .getAllKeys()
          .filter((key) => key.startsWith(prefix))
          .map((key) => [key, store.getString(key) ?? '']),
      ),
    commit: (writes, guard) =>
      later(() => {
        if (guard && store.getString(guard[0]) !== guard[1]) return false;
        for (const [key, value] of writes) {
          if (value === undefined) store.remove(key);
          else store.set(key, value);
        }
        return true;
      }),
    clear: () =>
      later(() => {
        store.clearAll();
      }),
  };
}
