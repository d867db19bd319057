import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Letter, ScanOptions } from './letters';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
);
const A4_WIDTH_INCHES = 8.27;
/** A4 at 96 dpi, sampled at 288. */
export const PAGE_OPTIONS = { viewport: { width: 794, height: 1122 }, deviceScaleFactor: 3 };

const STYLES = `
  body { margin: 70px 80px; font: 17px/1.8 Letter }
  header { border-bottom: 2px solid; margin-bottom: 36px; font-size: 24px; text-align: center }
  main { display: flex; gap: 36px } main > div { flex: 1 }
  td, th { border: 1px solid; padding: 2px 8px; font-weight: normal } table { border-collapse: collapse }
  .stamp { width: 140px; height: 140px; margin: -90px 300px 0 0; border: 6px double; border-radius: 50%; color: #3b4fa8b0;
    display: grid; place-items: center; text-align: center; rotate: -20deg }`;

export async function renderLetter(
  page: Page,
  { issuer, ar, en, scan }: Letter,
  fontPath = FONT_PATH,
): Promise<Buffer> {
  const formatColumn = (paragraphs: string[], direction: string): string =>
    `<div dir="${direction}">${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('')}</div>`;
  await page.setContent(`
    <style>@font-face { font-family: Letter; src: url(data:font/ttf;base64,${readFileSync(fontPath, 'base64')}) } ${STYLES}</style>
    <body dir="rtl">
      <header>${issuer.nameAr}</header>
      <main>${formatColumn(ar, 'rtl')}${en ? formatColumn(en, 'ltr') : ''}</main>
      ${scan ? `<div class="stamp">${issuer.shortNameAr}</div>` : ''}
    </body>`);
  await page.evaluate('document.fonts.ready');
  if (scan) await replaceWithScan(page, scan);
  return page.pdf({ format: 'A4', pageRanges: '1' });
}

async function replaceWithScan(page: Page, { dotsPerInch, skewDegrees }: ScanOptions): Promise<void> {
  const image = await sharp(await page.screenshot())
    .rotate(skewDegrees, { background: 'white' })
    .resize(Math.round(A4_WIDTH_INCHES * dotsPerInch))
    .blur(0.5)
    // Grey paper and faded ink.
    .linear(0.8, 30)
    .jpeg({ quality: 35 })
    .toBuffer();
  await page.setContent(
    `<body style="margin: 0"><img width="100%" src="data:image/jpeg;base64,${image.toString('base64')}">`,
  );
}
