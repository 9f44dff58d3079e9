import { createMMKV } from 'react-native-mmkv';
import { createJSONStorage } from 'zustand/middleware';

const device = createMMKV({ id: 'preferences' });

/** Storage for zustand's `persist`. It belongs to the device, so it outlives a sign-out. */
export const preferenceStorage = <State>() =>
  createJSONStorage<State>(() => ({
    getItem: (key) => device.getString(key) ?? null,
    setItem(key, value) {
      try {
        device.set(key, value);
      } catch {
        // On a full disk, `setState` would otherwise throw and crash the screen that called it.
      }
    },
    removeItem: (key) => device.remove(key),
  }));
