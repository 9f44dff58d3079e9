import type { TokenStorage } from './types';

const KEY = 'token';

export const tokenStorage: TokenStorage = {
  read: () => Promise.resolve(localStorage.getItem(KEY)),
  write: (value) => {
    localStorage.setItem(KEY, value);
    return Promise.resolve();
  },
  clear: () => {
    localStorage.removeItem(KEY);
    return Promise.resolve();
  },
  watch: (listener) => window.addEventListener('storage', listener),
};
