import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { RowStore } from './types';

interface Schema extends DBSchema {
  rows: { key: string; value: string };
}

export function indexedRows(name: string): RowStore {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;

  function disconnect() {
    void connection?.then((db) => {
      db.close();
    });
    connection = undefined;
  }

  function connect() {
    connection ??= openDB<Schema>(name, 1, {
      upgrade(db) {
        db.createObjectStore('rows');
      },
      // An open connection would hold up the sign-out that is deleting the database.
      blocking: disconnect,
      terminated: disconnect,
    });
    return connection;
  }

  return {
    get: async (key) => (await connect()).get('rows', key),
    async list(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uFFFF`);
      const { store } = (await connect()).transaction('rows');
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return keys.map((key, index) => [key, values[index] ?? '']);
    },
    async commit(writes, guard) {
      const { store, done } = (await connect()).transaction('rows', 'readwrite');
      if (guard && (await store.get(guard[0])) !== guard[1]) return false;
      const requests = writes.map(([key, value]) =>
        value === undefined ? store.delete(key) : store.put(value, key),
      );
      await Promise.all([...requests, done]);
      return true;
    },
    clear: () => deleteDB(name),
  };
}
