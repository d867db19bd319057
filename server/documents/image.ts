import { maxBy, range } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import type { Box } from '../model/document';

export const WHITE = 255;
/** After `whitenPaper`, a darker pixel is ink. */
export const INK_THRESHOLD = 185;

const MAX_SKEW_DEGREES = 6;
/** Rotation blurs the letters, which costs more than a smaller skew does. */
const MIN_SKEW_DEGREES = 0.15;

/** One byte for each pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
  pixelsPerPoint: number;
}

/** A range of pixels in a row or a column; `end` is exclusive. */
export interface Run {
  start: number;
  end: number;
}

export function getRow({ pixels, width }: GrayImage, y: number): Uint8Array {
  return pixels.subarray(y * width, (y + 1) * width);
}

export function toSharp({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

/** Scales the image in place so that its most frequent light tone is white. */
export function whitenPaper({ pixels }: GrayImage): void {
  const counts = new Uint32Array(WHITE + 1);
  for (let index = 0; index < pixels.length; index += 7) {
    const tone = pixels[index] ?? WHITE;
    counts[tone] = (counts[tone] ?? 0) + 1;
  }
  const paperTone = maxBy(range(128, WHITE + 1), (tone) => counts[tone] ?? 0) ?? WHITE;
  if (paperTone === WHITE) return;
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.min(WHITE, ((pixels[index] ?? WHITE) * WHITE) / paperTone);
  }
}

/** Returns the clockwise angle along which the top edges of the ink fall into the fewest rows. */
export function measureSkew({ pixels, width, height }: GrayImage): number {
  const edgeIndexes: number[] = [];
  for (let index = width; index < pixels.length; index += 3) {
    const isTopEdge =
      (pixels[index] ?? WHITE) < INK_THRESHOLD && (pixels[index - width] ?? WHITE) >= INK_THRESHOLD;
    if (isTopEdge) edgeIndexes.push(index);
  }
  function measureAlignment(degrees: number): number {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const counts = new Uint32Array(height + 2 * width);
    for (const index of edgeIndexes) {
      const row = Math.round(Math.floor(index / width) - (index % width) * slope) + width;
      counts[row] = (counts[row] ?? 0) + 1;
    }
    return counts.reduce((sum, count) => sum + count * count, 0) - Math.abs(degrees);
  }
  const findBestAngle = (center: number, stepCount: number, step: number): number =>
    maxBy(
      range(-stepCount, stepCount + 1).map((index) => center + index * step),
      measureAlignment,
    ) ?? 0;
  const degrees = findBestAngle(findBestAngle(0, 2 * MAX_SKEW_DEGREES, 1 / 2), 6, 1 / 16);
  return Math.abs(degrees) < MIN_SKEW_DEGREES ? 0 : degrees;
}

export async function correctSkew(image: GrayImage, skewDegrees: number): Promise<GrayImage> {
  if (skewDegrees === 0) return image;
  const { data, info } = await toSharp(image)
    .rotate(-skewDegrees, { background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { ...image, pixels: data, width: info.width, height: info.height };
}

/** Rounds a box in pixels outward, and limits it to the image. */
export function clipBox({ width, height }: GrayImage, box: Box, margin = 0): Box {
  return {
    left: Math.max(0, Math.floor(box.left - margin)),
    top: Math.max(0, Math.floor(box.top - margin)),
    right: Math.min(width, Math.ceil(box.right + margin)),
    bottom: Math.min(height, Math.ceil(box.bottom + margin)),
  };
}

export function eraseBox(image: GrayImage, box: Box, margin: number): void {
  const { left, top, right, bottom } = clipBox(image, box, margin);
  if (right <= left) return;
  for (let y = top; y < bottom; y++)
    image.pixels.fill(WHITE, y * image.width + left, y * image.width + right);
}

/** Encodes a part of the image as a PGM file with a white border. The format needs no compression. */
export function encodePgm(
  { pixels, width }: GrayImage,
  { left, top, right, bottom }: Box,
  border: number,
): Buffer {
  const [fileWidth, fileHeight] = [right - left + 2 * border, bottom - top + 2 * border];
  const body = Buffer.alloc(fileWidth * fileHeight, WHITE);
  for (let y = top; y < bottom; y++) {
    body.set(pixels.subarray(y * width + left, y * width + right), (y - top + border) * fileWidth + border);
  }
  return Buffer.concat([Buffer.from(`P5\n${fileWidth} ${fileHeight}\n${WHITE}\n`), body]);
}
