import type { Config } from 'tailwindcss';
import { FONTS, PALETTES } from './constants/theme';

const kebab = (name: string) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [
          kebab(name),
          `rgb(var(--${name}) / <alpha-value>)`,
        ]),
      ),
      fontFamily: Object.fromEntries(
        Object.entries(FONTS).map(([name, family]) => [kebab(name), [family, 'Georgia', 'serif']]),
      ),
      maxWidth: { column: '720px' },
    },
  },
} satisfies Config;
