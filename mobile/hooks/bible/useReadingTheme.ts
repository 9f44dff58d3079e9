import type { ReadingTheme } from '@/constants/theme';
import { useAppScheme } from '@/hooks/useTheme';
import { useReader } from '@/stores/reader';

export function useReadingTheme() {
  const scheme = useAppScheme();
  const theme = useReader(({ themes }) => themes[scheme]);
  const setTheme = (chosen: ReadingTheme) =>
    useReader.setState(({ themes }) => ({ themes: { ...themes, [scheme]: chosen } }));
  return { theme, setTheme };
}
