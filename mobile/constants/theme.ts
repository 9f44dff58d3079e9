/** Every colour, font and shadow. Tailwind turns a colour such as `primaryTint` into `bg-primary-tint`. */

const light = {
  page: '#F9FAFB',
  list: '#F2F1F1',
  grouped: '#F2F2F7',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  line: '#E5E7EB',
  ink: '#111827',
  body: '#374151',
  muted: '#5F6673',
  primary: '#0061F2',
  primaryStrong: '#0052CC',
  primaryTint: '#E6F0FF',
  onPrimary: '#FFFFFF',
  success: '#006431',
  successTint: '#E6F7ED',
  warning: '#664500',
  warningTint: '#FFF3D1',
  danger: '#B80000',
  dangerTint: '#FFE6E6',
  onDanger: '#FFFFFF',
  assistant: '#DA7756',
  assistantText: '#B4532F',
  assistantTint: '#FDF4F0',
  highlight: '#FEF08A',
  amber: '#FFAD00',
  selected: '#0F3460',
  onSelected: '#FFFFFF',
  navy: '#0F3460',
  gold: '#D4AF37',
  onGold: '#1A1A2E',
  white: '#FFFFFF',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#000000',
  list: '#000000',
  grouped: '#000000',
  card: '#131519',
  fill: '#24272E',
  line: '#32363E',
  ink: '#F5F5F5',
  body: '#D4D4D8',
  muted: '#A3A3A3',
  primary: '#6C9BF7',
  primaryStrong: '#9DBDFB',
  primaryTint: '#14233F',
  onPrimary: '#0A1226',
  success: '#6FDCA0',
  successTint: '#0E2A1B',
  warning: '#FFD37A',
  warningTint: '#33260A',
  danger: '#FF8F8F',
  dangerTint: '#381416',
  onDanger: '#2A0606',
  assistantText: '#EDA083',
  assistantTint: '#2E1B14',
  highlight: '#54470F',
  selected: '#DCE6FA',
  onSelected: '#0F3460',
};

const white: Palette = { ...light, page: '#FFFFFF' };

const sepia: Palette = {
  ...light,
  page: '#F5F1E8',
  card: '#FBF8F1',
  fill: '#EBE5D7',
  line: '#DDD5C3',
  ink: '#3E3830',
  body: '#4A433A',
  muted: '#57534E',
  primary: '#0052CC',
  primaryTint: '#E1E6EC',
  assistantText: '#9C4424',
};

const charcoal: Palette = {
  ...dark,
  page: '#1F2937',
  card: '#273343',
  fill: '#323F52',
  line: '#414E62',
  ink: '#F9FAFB',
  body: '#E5E7EB',
  muted: '#B4BBC6',
  primary: '#8FB4FA',
  primaryStrong: '#B3CCFC',
  primaryTint: '#243B63',
};

export const PALETTES = { light, dark, white, sepia, charcoal };
export type ThemeName = keyof typeof PALETTES;

export const READING_THEMES = ['white', 'sepia', 'charcoal'] as const;
export type ReadingTheme = (typeof READING_THEMES)[number];

export const isDarkTheme = (theme: ThemeName) => theme === 'dark' || theme === 'charcoal';

export const GRADIENTS = {
  listHeader: ['#1A1A2E', '#16213E', '#0F3460'],
  signIn: ['#4338CA', '#4F46E5', '#8B5CF6'],
  signInButton: ['#4338CA', '#4F46E5'],
} as const;

/** Phones need a family for each weight and slant of a bundled font. */
export const FONTS = {
  serif: 'Lora_400Regular',
  serifItalic: 'Lora_400Regular_Italic',
  serifBold: 'Lora_700Bold',
  serifBoldItalic: 'Lora_700Bold_Italic',
} as const;

/** `maxFontSizeMultiplier` for text that doesn't scroll, so that the content keeps its space. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const SHADOWS = {
  small: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)' },
  card: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.06)' },
  bar: { boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 4px 24px rgba(0, 0, 0, 0.15)' },
  signIn: { boxShadow: '0 20px 40px rgba(0, 0, 0, 0.15)' },
} as const;
