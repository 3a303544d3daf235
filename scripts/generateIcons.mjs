// Draws the app's icons from the barn glyph of Material Community Icons (Apache 2.0).
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './getChromiumLaunchOptions.js';

const ICON_PACKAGE = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const font = readFileSync(`${ICON_PACKAGE}/Fonts/MaterialCommunityIcons.ttf`, 'base64');
const glyphs = JSON.parse(readFileSync(`${ICON_PACKAGE}/glyphmaps/MaterialCommunityIcons.json`));

// Each drawing is 100 units square.
const drawBarn = (size, color) =>
  `<text x="50" y="49" font-family="icons" font-size="${size}" fill="${color}"
    text-anchor="middle" dominant-baseline="central">&#${glyphs.barn};</text>`;

const ICONS = [
  {
    name: 'icon',
    pixelSize: 1024,
    drawing: `<linearGradient id="emerald" x2="0" y2="1">
        <stop stop-color="#059669" /><stop offset="1" stop-color="#065F46" />
      </linearGradient>
      <rect width="100" height="100" fill="url(#emerald)" />${drawBarn(74, '#FFFFFF')}`,
  },
  // Android may mask everything outside the central 61%.
  { name: 'adaptive-icon', pixelSize: 1024, drawing: drawBarn(52, '#FFFFFF') },
  { name: 'notification-icon', pixelSize: 96, drawing: drawBarn(110, '#FFFFFF') },
  {
    name: 'splash-icon',
    pixelSize: 1024,
    drawing: `<circle cx="50" cy="50" r="48" fill="#ECFDF5" stroke="#A7F3D0" stroke-width="2" />
      ${drawBarn(58, '#047857')}`,
  },
];

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const { name, pixelSize, drawing } of ICONS) {
  const page = await browser.newPage({ viewport: { width: pixelSize, height: pixelSize } });
  await page.setContent(`
    <style>
      @font-face { font-family: icons; src: url(data:font/ttf;base64,${font}); }
      body { margin: 0; }
    </style>
    <svg viewBox="0 0 100 100" display="block">${drawing}</svg>`);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
