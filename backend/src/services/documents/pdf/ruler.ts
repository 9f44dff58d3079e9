import type { Font } from 'fontkit';

/** The width of a text in type of one point. */
export type Ruler = (font: Font, text: string) => number;

/** Measures each word once, since most of a sermon's words come again. */
export function createRuler(): Ruler {
  const measured = new Map<Font, Map<string, number>>();
  return (font, text) => {
    const widths = measured.get(font) ?? new Map<string, number>();
    let width = widths.get(text);
    if (width === undefined) {
      const { positions } = font.layout(text);
      width = positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0) / font.unitsPerEm;
      measured.set(font, widths.set(text, width));
    }
    return width;
  };
}
