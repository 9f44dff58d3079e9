import type { TokenStorage } from './types';

const KEY = 'token';

export const tokenStorage: TokenStorage = {
  read: () => Promise.resolve(localStorage.getItem(KEY)),
  write: (value) => Promise.resolve(localStorage.setItem(KEY, value)),
  clear: () => Promise.resolve(localStorage.removeItem(KEY)),
  watch: (listener) => window.addEventListener('storage', listener),
};
