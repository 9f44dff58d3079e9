import { createContext, use } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

export const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** Safe-area insets for full-window content. `useSafeAreaInsets` has `top: 0` under the offline banner. */
export function useWindowInsets(): EdgeInsets {
  const screenInsets = useSafeAreaInsets();
  return use(WindowInsetsContext) ?? screenInsets;
}
