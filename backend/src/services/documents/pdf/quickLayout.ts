import type { Font, Glyph, GlyphPosition } from 'fontkit';

const PLAIN_ENGLISH = /^[ -~‘’“”–—…]*$/;
/** Enough to hold the longest ligature and the letter that it is kerned against. */
const LIGATURE_CONTEXT = 4;

/**
 * The same font, quicker at English. Shaping every word in full is most of the cost of a PDF, yet
 * how a plain letter is set depends only on the one after it. So each pair is shaped once.
 */
export function withQuickLayout(font: Font): Font {
  const shaped = new Map<number | string, { glyph: Glyph; xAdvance: number }>();

  function shapeFirst(key: number | string, letters: string) {
    const { glyphs, positions } = font.layout(letters);
    const [[glyph], [position]] = [glyphs, positions];
    if (!glyph?.codePoints.length || !position)
      throw new Error('A font gave no glyph for a letter.');
    const first = { glyph, xAdvance: position.xAdvance };
    shaped.set(key, first);
    return first;
  }

  function letterAt(text: string, index: number) {
    const key = text.charCodeAt(index) * 0x10000 + (text.codePointAt(index + 1) ?? 0);
    const letter = shaped.get(key) ?? shapeFirst(key, text.slice(index, index + 2));
    if (letter.glyph.codePoints.length === 1) return letter;
    const context = text.slice(index, index + LIGATURE_CONTEXT);
    return shaped.get(context) ?? shapeFirst(context, context);
  }

  function layout(text: string) {
    if (!PLAIN_ENGLISH.test(text)) return font.layout(text);
    const glyphs: Glyph[] = [];
    const positions: GlyphPosition[] = [];
    for (let index = 0; index < text.length;) {
      const { glyph, xAdvance } = letterAt(text, index);
      glyphs.push(glyph);
      positions.push({ xAdvance, yAdvance: 0, xOffset: 0, yOffset: 0 });
      index += glyph.codePoints.length;
    }
    return { glyphs, positions };
  }

  return Object.create(font, { layout: { value: layout } }) as Font;
}
