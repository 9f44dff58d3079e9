import { createRequire } from 'node:module';
import { loadBook } from '@tertius/core/scripture';
import { openSync } from 'fontkit';
import { expect, test } from 'vitest';
import { withQuickLayout } from '../../src/services/documents/pdf/quickLayout';

const { resolve } = createRequire(import.meta.url);
const james = (await loadBook('James')).map(({ text }) => text).join(' ');
const words = new Set(
  `${james} “AVOWAL,” office—baffled, Today’s 3:16–17 (1/2) a->b`.match(/\S+ ?/g),
);

test.each(['400Regular', '400Regular_Italic', '700Bold'])(
  'pairs set Lora %s as full shaping does',
  (style) => {
    const font = openSync(resolve(`@expo-google-fonts/lora/${style}/Lora_${style}.ttf`));
    const quick = withQuickLayout(font);
    const setting = ({ glyphs, positions }) =>
      glyphs.map(({ id }, index) => [id, positions[index].xAdvance, positions[index].xOffset]);
    for (const word of words)
      expect(setting(quick.layout(word)), word).toEqual(setting(font.layout(word)));
  },
);
