// Renders the logo to the PNG files of the app and of link previews.
import { LOGO } from '@egx/app/ui/logo-shapes';
import { chromium } from '@playwright/test';
import { findChromiumPath } from '../tooling/browser/chromium';
import { resolveProjectPath } from '../tooling/paths';

const ICON_SIZE = 1024;
const ICONS = [
  { path: 'app/assets/icon.png', viewBox: '0 0 100 100', background: LOGO.backgroundColor },
  // Android masks an adaptive icon to its central two thirds.
  { path: 'app/assets/adaptive-icon.png', viewBox: '-25 -23 150 150', background: 'transparent' },
  // Android draws only the alpha channel of a notification's icon, at 24 points.
  { path: 'app/assets/notification-icon.png', viewBox: '15 12.5 70 70', background: 'transparent' },
  { path: 'server/data/share-image.png', viewBox: '0 0 100 100', background: LOGO.backgroundColor },
];

const paths = LOGO.shapes.map(({ path, color }) => `<path d="${path}" fill="${color}" stroke="${color}"/>`);
const browser = await chromium.launch({ executablePath: findChromiumPath() });
const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
for (const { path, viewBox, background } of ICONS) {
  await page.setContent(`
    <body style="margin: 0; background: ${background}">
      <svg viewBox="${viewBox}" display="block" stroke-linejoin="round" stroke-width="${LOGO.cornerStrokeWidth}">
        ${paths.join('')}
      </svg>
    </body>`);
  await page.screenshot({ path: resolveProjectPath(path), omitBackground: true });
}
await browser.close();
