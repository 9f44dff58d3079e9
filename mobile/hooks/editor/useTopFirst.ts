import { useDeferredValue } from 'react';

const FIRST_SCREENFUL = 3;

/** The first few sections at once and the rest a moment later, so a long sermon opens as fast as a short one. */
export function useTopFirst<Item>(items: readonly Item[]) {
  return items.slice(0, useDeferredValue(Infinity, FIRST_SCREENFUL));
}
