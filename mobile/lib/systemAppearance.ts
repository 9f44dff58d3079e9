import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws (keyboard, share sheet, window) match. `null` follows the system. */
export function applySystemAppearance(scheme: 'light' | 'dark' | null, background: string) {
  Appearance.setColorScheme(scheme ?? 'unspecified');
  void setBackgroundColorAsync(background);
}
