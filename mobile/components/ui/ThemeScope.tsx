import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { PALETTES, type ThemeName } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

const channels = (hex: string) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');

const variablesOf = (theme: ThemeName) =>
  vars(
    Object.fromEntries(
      Object.entries(PALETTES[theme]).map(([name, hex]) => [`--${name}`, channels(hex)]),
    ),
  );

interface ThemeScopeProps {
  theme: ThemeName;
  className?: string;
  children: ReactNode;
}

/** Gives every semantic colour class below it, and `useColors`, one theme's values. */
export function ThemeScope({ theme, className = 'flex-1', children }: ThemeScopeProps) {
  const variables = useMemo(() => variablesOf(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <View style={variables} className={className}>
        {children}
      </View>
    </ThemeContext>
  );
}
