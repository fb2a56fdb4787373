// Draws the pictures in assets/: the corners of a frame around a pin. Run it after changing the drawing.
import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { installedBrowser } from './browser.mjs';
import { ROOT } from './run.mjs';

const MARK = `
  <path d="M-30-9v-9a5 5 0 0 1 5-5h10M15-23h10a5 5 0 0 1 5 5v9M30 9v9a5 5 0 0 1-5 5H15M-15 23h-10a5 5 0 0 1-5-5V9"
    fill="none" stroke="#EDEDED" stroke-width="5" stroke-linecap="round"/>
  <path d="M-11 11V0A11 11 0 1 1 0 11z" fill="#F2555A"/>`;

const ICONS = [
  { name: 'icon.png', size: 1024, scale: 1, ground: '#161616' },
  // Android masks an adaptive icon to the middle two thirds.
  { name: 'adaptive-icon.png', size: 1024, scale: 0.7 },
  { name: 'splash.png', size: 512, scale: 0.8 },
  { name: 'favicon.png', size: 64, scale: 1.3, ground: '#161616' },
];

const browser = await chromium.launch({ executablePath: installedBrowser() });
for (const { name, size, scale, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;background:${ground ?? 'none'}">
      <svg viewBox="-50 -50 100 100" style="display:block"><g transform="scale(${scale})">${MARK}</g></svg>`,
  );
  await page.screenshot({ path: join(ROOT, 'assets', name), omitBackground: !ground });
}
await browser.close();
