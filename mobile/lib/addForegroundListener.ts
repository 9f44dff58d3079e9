import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground. Returns the subscription. */
export function addForegroundListener(listener: () => void) {
  return AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
}
