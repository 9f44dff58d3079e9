import { readFileSync } from 'node:fs';
import path from 'node:path';
import postcss from 'postcss';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import tailwindcss from 'tailwindcss';
import tailwindConfig from '../../tailwind.config';

const resolveAppPath = (relativePath) => path.join(__dirname, '../..', relativePath);

async function compileStylesheet() {
  process.env.NATIVEWIND_OS = Platform.OS;
  const config = { ...tailwindConfig, content: tailwindConfig.content.map(resolveAppPath) };
  const source = readFileSync(resolveAppPath('global.css'), 'utf8');
  const { css } = await postcss([tailwindcss(config)]).process(source, { from: undefined });
  return css;
}

/** Converts class names to native styles in this test file, as Metro does. Jest ignores them by default. */
export function enableNativeStyles() {
  let stylesheet;
  beforeAll(async () => {
    stylesheet = await compileStylesheet();
  });
  beforeEach(() => {
    setupAllComponents();
    registerCSS(stylesheet, { inlineRem: 16 });
  });
}
