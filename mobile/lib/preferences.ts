import { createMMKV } from 'react-native-mmkv';
import { createJSONStorage } from 'zustand/middleware';

const device = createMMKV({ id: 'preferences' });

/** Storage for zustand's `persist`. It belongs to the device, so it outlives a sign-out. */
export const preferenceStorage = <State>() =>
  createJSONStorage<State>(() => ({
    getItem: (key) => device.getString(key) ?? null,
    setItem: (key, value) => device.set(key, value),
    removeItem: (key) => device.remove(key),
  }));
