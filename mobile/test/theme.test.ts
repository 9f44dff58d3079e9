import { PALETTES } from '@/constants/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT = [
  'ink',
  'body',
  'muted',
  'primary',
  'primaryStrong',
  'success',
  'warning',
  'danger',
  'assistantText',
];
const TEXT_ON = {
  page: TEXT,
  card: TEXT,
  fill: TEXT,
  list: ['ink', 'body', 'muted', 'primary'],
  grouped: ['ink', 'body', 'muted', 'primary'],
  primaryTint: ['ink', 'muted', 'primary', 'primaryStrong'],
  successTint: ['success'],
  warningTint: ['warning'],
  dangerTint: ['danger'],
  assistantTint: ['assistantText'],
  highlight: ['ink'],
  primary: ['onPrimary'],
  danger: ['onDanger'],
  selected: ['onSelected'],
  gold: ['onGold'],
};

test.each(Object.entries(PALETTES))('text has a contrast of 4.5 in the %s theme', (_, colors) => {
  const faint = Object.entries(TEXT_ON).flatMap(([surface, texts]) =>
    texts
      .filter((text) => contrast(colors[text], colors[surface]) < 4.5)
      .map((text) => `${text} on ${surface}`),
  );
  expect(faint).toEqual([]);
});
