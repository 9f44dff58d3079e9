import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES, type ThemeName } from '@/constants/theme';
import { useAppearance } from '@/stores/appearance';

export const ThemeContext = createContext<ThemeName>('light');

/** The theme in force here: the app's, or a reading theme set by a ThemeScope above. */
export const useTheme = () => use(ThemeContext);

/** Raw colours, for props that take no class. */
export const useColors = () => PALETTES[useTheme()];

/** Light or dark, as chosen in Settings or by the system. */
export function useAppScheme(): 'light' | 'dark' {
  const appearance = useAppearance((state) => state.appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? system : appearance;
}
