import { createMMKV } from 'react-native-mmkv';
import { keyValueRows } from './keyValueRows';
import type { AccountStorage } from './types';

/** Two files, so that saving an edit never has to compact the library's. */
export function openStorage(userId: string): AccountStorage {
  return {
    values: createMMKV({ id: `account.v1.${userId}` }),
    rows: keyValueRows(createMMKV({ id: `library.v1.${userId}` })),
    watch: () => () => undefined,
  };
}
