import { createMMKV } from 'react-native-mmkv';
import { indexedRows } from './indexedRows';
import type { AccountStorage } from './types';

/** In a browser MMKV is localStorage, which holds about 5 MB, so the library goes to IndexedDB. */
export function openStorage(userId: string): AccountStorage {
  const id = `account.v1.${userId}`;
  // Asks the browser not to evict Sunday's sermon. Pages on plain HTTP cannot ask.
  if (isSecureContext) void navigator.storage.persist();
  return {
    values: createMMKV({ id }),
    rows: indexedRows(`library.v1.${userId}`),
    watch(onChange) {
      const listener = (event: StorageEvent) => {
        if (event.key?.startsWith(id) && /change:|notice:|syncedAt/.test(event.key)) onChange();
      };
      addEventListener('storage', listener);
      return () => {
        removeEventListener('storage', listener);
      };
    },
  };
}
