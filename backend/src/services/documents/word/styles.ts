import type { ParagraphStyle } from '@tertius/core/export';
import { BorderStyle, LineRuleType, ShadingType, type IStylesOptions } from 'docx';
import { COLOURS, FOOTER_SIZE, RULE_GAP, TYPOGRAPHY } from '../typography';
import { RUN_STYLE_NAMES, STYLE_NAMES } from './styleNames';

/** Word measures in twentieths of a point. */
export const twips = (points: number) => Math.round(points * 20);

export const styleId = (name: string) => name.replaceAll(' ', '');

const OUTLINE_LEVELS: Partial<Record<ParagraphStyle, number>> = {
  heading: 0,
  subheading: 1,
  outlineTitle: 0,
};

function look(style: ParagraphStyle) {
  const type = TYPOGRAPHY[style];
  const rule = { style: BorderStyle.SINGLE, color: COLOURS.gold, space: RULE_GAP - 2 };
  const borders = {
    left: { left: { ...rule, size: 16 } },
    below: { bottom: { ...rule, size: 8 } },
  };
  return {
    run: { size: type.size * 2, color: type.colour, bold: type.bold, italics: type.italic },
    paragraph: {
      spacing: {
        before: twips(type.before),
        after: twips(type.after),
        line: twips(type.leading),
        lineRule: LineRuleType.AT_LEAST,
      },
      indent: { left: twips(type.indent) },
      widowControl: true,
      keepNext: type.keepWithNext,
      keepLines: type.keepWithNext,
      outlineLevel: OUTLINE_LEVELS[style],
      border: type.rule && borders[type.rule],
    },
  };
}

const named = (name: string) => ({ id: styleId(name), name, quickFormat: true });
const paragraphStyle = (style: ParagraphStyle, name: string = STYLE_NAMES[style]) => ({
  ...named(name),
  basedOn: STYLE_NAMES.body,
  ...look(style),
});

const OWN_STYLES = [
  'passage',
  'details',
  'quote',
  'citation',
  'listItem',
  'outlineTitle',
  'keyPoint',
  'note',
  'legend',
] as const;

const marked = {
  color: COLOURS.warning,
  shading: { type: ShadingType.CLEAR, fill: COLOURS.warningTint },
};

export const STYLES: IStylesOptions = {
  default: {
    // Georgia is the nearest face to Lora that comes with Word, Pages and Google Docs.
    document: { run: { font: { ascii: 'Georgia', hAnsi: 'Georgia', cs: 'Times New Roman' } } },
    title: look('title'),
    heading1: look('heading'),
    heading2: look('subheading'),
  },
  paragraphStyles: [
    { ...named(STYLE_NAMES.body), ...look('body') },
    ...OWN_STYLES.map((style) => paragraphStyle(style)),
    paragraphStyle('listItem', STYLE_NAMES.numberedItem),
    { ...named(STYLE_NAMES.footer), run: { size: FOOTER_SIZE * 2, color: COLOURS.muted } },
  ],
  characterStyles: [
    { ...named(RUN_STYLE_NAMES.prompt), run: marked },
    { ...named(RUN_STYLE_NAMES.verify), run: marked },
  ],
};
