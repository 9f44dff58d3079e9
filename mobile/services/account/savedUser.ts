import { userSchema, type User } from '@tertius/core/schemas';
import { createMMKV } from 'react-native-mmkv';
import { readJson } from '@/services/storage/readJson';

const KEY = 'user';
const storage = createMMKV({ id: 'session' });

/** Who is signed in, kept so that the app opens without the network or the keychain. */
export const savedUser = {
  read: () => readJson(userSchema, storage.getString(KEY) ?? '') ?? null,
  write: (user: User) => storage.set(KEY, JSON.stringify(user)),
  clear: () => storage.remove(KEY),
};
