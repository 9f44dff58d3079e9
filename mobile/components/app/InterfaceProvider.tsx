import '@/global.css';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeScope } from '@/components/ui';
import { PALETTES } from '@/constants/theme';
import { useAppScheme } from '@/hooks/useTheme';
import { i18n } from '@/lib/i18n';
import { applySystemAppearance } from '@/lib/systemAppearance';
import { useAppearance } from '@/stores/appearance';

/** Strings, colours and keyboard tracking: what every screen needs, the crash screen included. */
export function InterfaceProvider({ children }: { children: ReactNode }) {
  const appearance = useAppearance((state) => state.appearance);
  const scheme = useAppScheme();
  const background = PALETTES[scheme].page;

  useEffect(
    () => applySystemAppearance(appearance === 'system' ? null : appearance, background),
    [appearance, background],
  );

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [scheme, background]);

  return (
    <I18nextProvider i18n={i18n}>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <ThemeScope theme={scheme}>{children}</ThemeScope>
        </ThemeProvider>
      </KeyboardProvider>
    </I18nextProvider>
  );
}
