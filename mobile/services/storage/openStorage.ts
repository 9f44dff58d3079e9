import { createMMKV } from 'react-native-mmkv';
import { keyValueRows } from './keyValueRows';
import type { AccountStorage } from './types';

/** Two files, so that saving an edit never has to compact the library's. */
export function openStorage(userId: string): AccountStorage {
  return {
    // By default MMKV discards a whole file whose checksum fails, and the outbox has no other copy.
    values: createMMKV({ id: `account.v1.${userId}`, recoveryStrategy: 'recover-on-error' }),
    // The default suits the rows: a partial recovery could keep the cursor without its sermons.
    rows: keyValueRows(createMMKV({ id: `library.v1.${userId}` })),
    watch: () => () => undefined,
  };
}
