// Renders the logo to the PNG files in app/assets.
import { fileURLToPath } from 'node:url';
import { LOGO } from '@egx/app/ui/logo-shapes';
import { chromium } from '@playwright/test';
import { findChromiumPath } from './browser/chromium';

const ICON_SIZE = 1024;
const ICONS = [
  { fileName: 'icon.png', viewBox: '0 0 100 100', background: LOGO.backgroundColor },
  // Android masks an adaptive icon to its central two thirds.
  { fileName: 'adaptive-icon.png', viewBox: '-25 -23 150 150', background: 'transparent' },
  // Android draws only the alpha channel of a notification's icon, at 24 points.
  { fileName: 'notification-icon.png', viewBox: '15 12.5 70 70', background: 'transparent' },
];

const paths = LOGO.shapes.map(({ path, color }) => `<path d="${path}" fill="${color}" stroke="${color}"/>`);
const browser = await chromium.launch({ executablePath: findChromiumPath() });
const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
for (const { fileName, viewBox, background } of ICONS) {
  await page.setContent(`
    <body style="margin: 0; background: ${background}">
      <svg viewBox="${viewBox}" display="block" stroke-linejoin="round" stroke-width="${LOGO.cornerStrokeWidth}">
        ${paths.join('')}
      </svg>
    </body>`);
  const path = fileURLToPath(new URL(`../app/assets/${fileName}`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
