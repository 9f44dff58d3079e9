import type { Font, Glyph } from 'fontkit';

const PLAIN_ENGLISH = /^[ -~‘’“”–—…]+$/;

/**
 * The same font, quicker at English. Shaping each word in full was most of an export's time, and
 * all that it does to plain letters is kern neighbours. So each pair is shaped once, and only a
 * word with a ligature, an accent or another script takes the long way.
 */
export function withQuickLayout(font: Font): Font {
  const pairs = new Map<number, { glyph: Glyph; xAdvance: number } | null>();

  /** How the first letter of a pair is set, or null if the two become one. */
  function shapePair(pair: string) {
    const { glyphs, positions } = font.layout(pair);
    const [[glyph], [position]] = [glyphs, positions];
    return glyph && position && glyphs.length === pair.length
      ? { glyph, xAdvance: position.xAdvance }
      : null;
  }

  function layout(text: string, features?: string[]) {
    if (!PLAIN_ENGLISH.test(text)) return font.layout(text, features);
    const glyphs = [];
    const positions = [];
    for (let index = 0; index < text.length; index++) {
      const key = text.charCodeAt(index) * 0x10000 + (text.codePointAt(index + 1) ?? 0);
      if (!pairs.has(key)) pairs.set(key, shapePair(text.slice(index, index + 2)));
      const letter = pairs.get(key);
      if (!letter) return font.layout(text, features);
      glyphs.push(letter.glyph);
      positions.push({ xAdvance: letter.xAdvance, yAdvance: 0, xOffset: 0, yOffset: 0 });
    }
    const advanceWidth = positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
    return { glyphs, positions, advanceWidth };
  }

  // PDFKit rescales the positions of a font with other units, and the sum would not follow.
  return font.unitsPerEm === 1000
    ? (Object.create(font, { layout: { value: layout } }) as Font)
    : font;
}
