import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export interface Face {
  bold?: boolean;
  italic?: boolean;
}

/** In order of preference. Noto Serif brings Greek and the accents that Lora lacks. */
const FAMILIES = [
  { folder: 'lora', name: 'Lora', hasItalic: true },
  { folder: 'noto-serif', name: 'NotoSerif', hasItalic: true },
  { folder: 'noto-serif-hebrew', name: 'NotoSerifHebrew', hasItalic: false },
  { folder: 'noto-emoji', name: 'NotoEmoji', hasItalic: false },
] as const;

/** Printed in place of a character that no font has. */
export const MISSING_CHARACTER = '\uFFFD';

/** Symbols that word processors put in as one types, and that no font here has. */
const SPELLED_OUT: Record<string, string> = {
  '→': '->',
  '⇒': '=>',
  '←': '<-',
  '✓': '✔',
  '★': '⭐',
  '◦': '•',
  '●': '•',
};

// A Hebrew phrase, a word, a joined emoji or one character. A word keeps to one font, or the π
// that Lora has would stand out in ἀγάπη.
const UNITS =
  /\p{sc=Hebrew}+(?: \p{sc=Hebrew}+)*|[\p{L}\p{M}]+|\p{RI}{2}|\p{ExtPict}(?:\p{EMod}|\u200D\p{ExtPict})*|./gsu;
const ALL_IN_LORA = /^[\n -~À-ÿ‘’“”–—…·•]*$/;

export const isAllInLora = (text: string) => ALL_IN_LORA.test(text);

const { resolve } = createRequire(import.meta.url);
const opened = new Map<string, Font>();

function readFont(file: string): Font {
  const font = create(readFileSync(resolve(file)));
  if ('fonts' in font) throw new Error(`${file} holds more than one font.`);
  return font;
}

function openFont(family: (typeof FAMILIES)[number], { bold, italic }: Face): Font {
  const style = (bold ? '700Bold' : '400Regular') + (italic && family.hasItalic ? '_Italic' : '');
  const file = `@expo-google-fonts/${family.folder}/${style}/${family.name}_${style}.ttf`;
  const font = opened.get(file) ?? readFont(file);
  opened.set(file, font);
  return font;
}

/** Cuts text into stretches, each with a font that has all of its characters. */
export function chooseFonts(text: string, face: Face): { text: string; font: Font }[] {
  if (isAllInLora(text)) return [{ text, font: openFont(FAMILIES[0], face) }];

  return (text.match(UNITS) ?? []).flatMap((unit) => {
    const characters = Array.from(unit);
    const family = FAMILIES.find((candidate) => {
      const font = openFont(candidate, face);
      return characters.every(
        (c) => c === '\n' || font.hasGlyphForCodePoint(c.codePointAt(0) ?? 0),
      );
    });
    if (family) return [{ text: unit, font: openFont(family, face) }];
    const parts = characters.length > 1 ? characters : [SPELLED_OUT[unit] ?? MISSING_CHARACTER];
    return parts.flatMap((part) => chooseFonts(part, face));
  });
}
