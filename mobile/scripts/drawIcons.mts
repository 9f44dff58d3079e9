/** Draws the app's icons: a scribe's nib whose slit is a cross. Run it after changing the drawing. */
import path from 'node:path';
import { chromium } from '@playwright/test';

const NIB = `
  M0 330 C30 215 92 112 196 22 C150 -50 122 -122 116 -204
  L-116 -204 C-122 -122 -150 -50 -196 22 C-92 112 -30 215 0 330 Z`;
const CROSS = 'M-15 -122 H15 V-56 H74 V-26 H15 V110 L5 340 H-5 L-15 110 V-26 H-74 V-56 H-15 Z';

interface Drawing {
  file: string;
  size: number;
  /** The nib's size; Android crops adaptive icons to their middle two thirds. */
  scale: number;
  /** The corner radius of the navy ground, out of 1024. Without it the ground is transparent. */
  ground?: number;
}

const DRAWINGS: Drawing[] = [
  { file: 'assets/icon.png', size: 1024, scale: 1.08, ground: 0 },
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.74 },
  { file: 'assets/mark.png', size: 512, scale: 1.5 },
  { file: 'assets/favicon.png', size: 96, scale: 1.3, ground: 224 },
  { file: 'public/icon-192.png', size: 192, scale: 1.08, ground: 0 },
  { file: 'public/icon-512.png', size: 512, scale: 1.08, ground: 0 },
];

const svgOf = ({ scale, ground }: Drawing) => `
  <svg viewBox="0 0 1024 1024" style="position: fixed; inset: 0">
    <linearGradient id="navy" x2="0" y2="1">
      <stop stop-color="#1A1A2E" /><stop offset=".45" stop-color="#16213E" /><stop offset="1" stop-color="#0F3460" />
    </linearGradient>
    <linearGradient id="gold">
      <stop offset=".5" stop-color="#E6C65C" /><stop offset=".5" stop-color="#D4AF37" />
    </linearGradient>
    <mask id="slit"><path d="${NIB}" fill="white" /><path d="${CROSS}" /></mask>
    ${ground === undefined ? '' : `<rect width="1024" height="1024" rx="${ground}" fill="url(#navy)" />`}
    <g transform="translate(512 520) scale(${scale})" fill="url(#gold)">
      <rect x="-140" y="-300" width="280" height="68" rx="18" />
      <path d="${NIB}" mask="url(#slit)" />
    </g>
  </svg>`;

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
for (const drawing of DRAWINGS) {
  const page = await browser.newPage({ viewport: { width: drawing.size, height: drawing.size } });
  await page.setContent(svgOf(drawing));
  await page.screenshot({
    path: path.join(import.meta.dirname, '..', drawing.file),
    omitBackground: drawing.ground !== 0,
  });
}
await browser.close();
