import { clamp } from 'es-toolkit';
import sharp from 'sharp';
import type { Box, Crop, DocumentPage } from '../model/document';
import { getHeight, getWidth, scaleBox } from './boxes';
import { clipBox, correctSkew, toSharp, whitenPaper, type GrayImage } from './image';
import { MAX_CROP_BYTES } from './limits';
import { renderPage, type Pdf } from './pdf';

/** Enough to tell Arabic-Indic digits apart when the crop is enlarged. */
const CROP_DOTS_PER_INCH = 150;
const CROP_MARGIN = 8;
const MARK_MARGIN = 3;
const MARK_COLOR = '#fbe3a8';
const WEBP_QUALITIES = [35, 15, 1];

/** Renders the page as it was filed, with its rules and stamps. */
export function renderCropSource(pdf: Pdf, page: DocumentPage): Promise<GrayImage> {
  const image = pdf.readPage(page.number, (pdfPage) => renderPage(pdfPage, CROP_DOTS_PER_INCH));
  whitenPaper(image);
  return correctSkew(image, page.skewDegrees);
}

/** Cuts `area` out of a page and highlights `marks` in it. */
export async function createCrop(source: GrayImage, area: Box, marks: readonly Box[]): Promise<Crop> {
  const toPixels = (box: Box, margin: number): Box =>
    clipBox(source, scaleBox(box, source.pixelsPerPoint), margin);
  const { left, top, ...corner } = toPixels(area, CROP_MARGIN);
  const [width, height] = [corner.right - left, corner.bottom - top];
  const highlights = marks
    .map((mark) => toPixels(mark, MARK_MARGIN))
    .map((box) => ({
      input: {
        create: {
          width: clamp(getWidth(box), 1, width),
          height: clamp(getHeight(box), 1, height),
          channels: 3 as const,
          background: MARK_COLOR,
        },
      },
      left: box.left - left,
      top: box.top - top,
      blend: 'multiply' as const,
    }));
  const colorPixels = await toSharp(source)
    .extract({ left, top, width, height })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const markedImage = sharp(colorPixels, { raw: { width, height, channels: 3 } })
    .composite(highlights)
    .removeAlpha();
  let image: Uint8Array = new Uint8Array();
  for (const quality of WEBP_QUALITIES) {
    image = await markedImage.webp({ quality }).toBuffer();
    if (image.length <= MAX_CROP_BYTES) break;
  }
  return { image, width, height };
}
