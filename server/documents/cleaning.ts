import { clamp, median, range } from 'es-toolkit';
import type { Box } from '../model/document';
import { eraseBox, getRow, INK_THRESHOLD, WHITE, type GrayImage, type Run } from './image';

// Lengths are in pixels at about 200 dpi.
const MIN_HORIZONTAL_RULE = 130;
const MIN_VERTICAL_RULE = 75;
const MIN_FILL_WIDTH = 400;
const MIN_FILL_HEIGHT = 22;
const FILL_THRESHOLD = 228;
/** Text on a darker fill is white. */
const MIN_LIGHT_FILL_TONE = 135;
/** The tones of a scanned fill vary by this much. */
const FILL_NOISE = 20;

/** Removes what hides text from OCR on an upright page, in place. */
export function eraseFillsAndRules(image: GrayImage): void {
  for (let top = 0; top < image.height; top++) {
    const fill = findFill(image, top);
    if (!fill) continue;
    eraseFill(image, fill);
    top = fill.bottom;
  }
  for (const rule of findRules(image)) eraseBox(image, rule, 1);
}

/** Finds long runs of tones below `threshold` among every `stride`-th pixel. It samples once in `minLength` pixels. */
function findDarkRuns(pixels: Uint8Array, stride: number, minLength: number, threshold: number): Run[] {
  const runs: Run[] = [];
  for (let position = 0; position * stride < pixels.length; position += minLength) {
    let [start, end] = [position, position];
    while ((pixels[end * stride] ?? WHITE) < threshold) end++;
    while (end > position && start > 0 && (pixels[(start - 1) * stride] ?? WHITE) < threshold) start--;
    if (end - start >= minLength) runs.push({ start, end });
    position = end;
  }
  return runs;
}

/** Returns the shaded table row that starts at `top`, if there is one. */
function findFill(image: GrayImage, top: number): (Box & { tone: number }) | undefined {
  const findSpan = (y: number): Run | undefined => {
    const runs = findDarkRuns(getRow(image, y), 1, MIN_HORIZONTAL_RULE, FILL_THRESHOLD);
    const [start = 0, end = 0] = [runs[0]?.start, runs.at(-1)?.end];
    return end - start >= MIN_FILL_WIDTH ? { start, end } : undefined;
  };
  // The first rows of a scanned fill are ragged.
  const span = findSpan(top) && findSpan(top + 3);
  if (!span) return undefined;
  const measureTone = (y: number): number =>
    median(range(span.start, span.end, 8).map((x) => getRow(image, y)[x] ?? WHITE));
  const tone = measureTone(top + 3);
  if (tone >= FILL_THRESHOLD) return undefined;
  let bottom = top + 3;
  while (Math.abs(measureTone(bottom) - tone) < FILL_NOISE) bottom++;
  return bottom - top >= MIN_FILL_HEIGHT
    ? { left: span.start, top, right: span.end, bottom, tone }
    : undefined;
}

/** Turns the fill white and its text black. */
function eraseFill(image: GrayImage, { left, top, right, bottom, tone }: Box & { tone: number }): void {
  const [textTone, paperTone] =
    tone < MIN_LIGHT_FILL_TONE ? [WHITE, tone + FILL_NOISE] : [0, tone - FILL_NOISE];
  for (let y = top; y < bottom; y++) {
    const row = getRow(image, y);
    for (let x = left; x < right; x++)
      row[x] = WHITE * clamp(((row[x] ?? tone) - textTone) / (paperTone - textTone), 0, 1);
  }
}

/** Finds frames, underlines and table borders. */
function findRules(image: GrayImage): Box[] {
  const horizontalRules = range(image.height).flatMap((y) =>
    findDarkRuns(getRow(image, y), 1, MIN_HORIZONTAL_RULE, INK_THRESHOLD).map(({ start, end }) => ({
      left: start,
      top: y,
      right: end,
      bottom: y + 1,
    })),
  );
  const verticalRules = range(image.width).flatMap((x) =>
    findDarkRuns(image.pixels.subarray(x), image.width, MIN_VERTICAL_RULE, INK_THRESHOLD).map(
      ({ start, end }) => ({ left: x - 1, top: start, right: x + 2, bottom: end }),
    ),
  );
  return [...horizontalRules, ...verticalRules];
}
