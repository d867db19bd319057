import { maxBy, median, minBy, range } from 'es-toolkit';
import type { Box } from '../model/document';
import { getHeight, getWidth } from './boxes';
import { getRow, INK_THRESHOLD, WHITE, type GrayImage, type Run } from './image';

// Lengths are in pixels at about 200 dpi.
const GUTTER_WIDTH = 16;
/** The number of pixel rows with ink on each side of a gutter: about four lines. */
const MIN_COLUMN_ROWS = 110;
const MIN_LINE_HEIGHT = 13;
const MAX_BODY_LINE_HEIGHT = 48;
const MIN_STRIP_WIDTH = 30;
const MAX_WORD_GAP = 150;
/** The top and the bottom of a page hold only its letterhead and addresses. */
const MARGIN_SHARE = 0.07;
/** The dots of Arabic letters can lie this far from the rest of their line. */
const MAX_DOT_GAP = 6;
/** The row with the least ink can cross descenders and commas, which the line above needs. */
const CUT_OVERLAP = 5;
/** A pixel row with less ink holds only dust, or the tips of letters. */
const MIN_ROW_INK = 5;

export interface Strip {
  box: Box;
  /** False for lines that touch each other. */
  isSingleLine: boolean;
}

/** Cuts an upright page without rules into strips that have one language each. */
export function findStrips(image: GrayImage): Strip[] {
  const columns = splitColumns(image, { left: 0, top: 0, right: image.width, bottom: image.height });
  const bands = columns.flatMap((column) => splitBands(image, column));
  const maxLineHeight = 1.6 * Math.min(median(bands.map(getHeight)), MAX_BODY_LINE_HEIGHT);
  return bands
    .flatMap((band) => splitTallBand(image, band, maxLineHeight))
    .filter(
      ({ top, bottom }) => bottom > MARGIN_SHARE * image.height && top < (1 - MARGIN_SHARE) * image.height,
    )
    .flatMap((band) => splitAtWideGaps(image, band))
    .filter((box) => getWidth(box) >= MIN_STRIP_WIDTH)
    .map((box) => ({ box, isSingleLine: getHeight(box) <= maxLineHeight }));
}

function countInk(
  { pixels, width }: GrayImage,
  left: number,
  top: number,
  right: number,
  bottom: number,
): number {
  let count = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) if ((pixels[y * width + x] ?? WHITE) < INK_THRESHOLD) count++;
  }
  return count;
}

/** Returns the ranges of consecutive positions that satisfy `isIncluded`. */
function findRuns(
  start: number,
  end: number,
  minLength: number,
  isIncluded: (position: number) => boolean,
): Run[] {
  const runs: Run[] = [];
  let runStart = start;
  for (let position = start; position <= end; position++) {
    if (position < end && isIncluded(position)) continue;
    if (position - runStart >= minLength) runs.push({ start: runStart, end: position });
    runStart = position + 1;
  }
  return runs;
}

function findInkExtent(row: Uint8Array): Run {
  let [start, end] = [0, row.length];
  while (start < end && (row[start] ?? WHITE) >= INK_THRESHOLD) start++;
  while (start < end && (row[end - 1] ?? WHITE) >= INK_THRESHOLD) end--;
  return { start, end };
}

/** Splits the parts of the region that have a blank gutter near the middle, as a bilingual letter has. */
function splitColumns(image: GrayImage, region: Box): Box[] {
  const { left, top, right, bottom } = region;
  const inkExtents = range(top, bottom).map((y) => findInkExtent(getRow(image, y)));
  const gutters = range(Math.round(right * 0.38), Math.round(right * 0.62), 4).flatMap((x) =>
    findRuns(top, bottom, MIN_COLUMN_ROWS, (y) => countInk(image, x, y, x + GUTTER_WIDTH, y + 1) === 0).map(
      (run) => {
        const extents = inkExtents.slice(run.start - top, run.end - top);
        const leftRowCount = extents.filter(({ start }) => start < x).length;
        const rightRowCount = extents.filter(({ start, end }) => start < end && end > x).length;
        return { ...run, x, rowCount: Math.min(leftRowCount, rightRowCount) };
      },
    ),
  );
  const gutter = maxBy(gutters, ({ rowCount }) => rowCount);
  if (!gutter || gutter.rowCount < MIN_COLUMN_ROWS) return [region];

  // The gutter can reach into a full-width line at each end, so the columns end at the emptiest row near it.
  const findEmptiestRow = (rows: number[]): number =>
    minBy(rows, (y) => countInk(image, left, y, right, y + 1)) ?? top;
  const start = findEmptiestRow(range(gutter.start, gutter.start + 3 * MIN_LINE_HEIGHT));
  const end = findEmptiestRow(range(gutter.end - 3 * MIN_LINE_HEIGHT, gutter.end).reverse());
  return [
    ...splitColumns(image, { ...region, bottom: start }),
    { left, top: start, right: gutter.x, bottom: end },
    { left: gutter.x, top: start, right, bottom: end },
    ...splitColumns(image, { ...region, top: end }),
  ];
}

/** Splits a column at its blank rows. */
function splitBands(image: GrayImage, { left, top, right, bottom }: Box): Box[] {
  const bands: Run[] = [];
  const isThin = ({ start, end }: Run): boolean => end - start < MIN_LINE_HEIGHT;
  for (const band of findRuns(top, bottom, 1, (y) => countInk(image, left, y, right, y + 1) >= MIN_ROW_INK)) {
    const previous = bands.at(-1);
    if (previous && band.start - previous.end <= MAX_DOT_GAP && (isThin(band) || isThin(previous)))
      previous.end = band.end;
    else bands.push(band);
  }
  return bands
    .filter((band) => !isThin(band))
    .map(({ start, end }) => ({
      left,
      top: Math.max(top, start - 3),
      right,
      bottom: Math.min(bottom, end + 3),
    }));
}

/** Separates lines that a stamp, a signature or a long letter connects, at the rows with the least ink. */
function splitTallBand(image: GrayImage, band: Box, maxLineHeight: number): Box[] {
  if (getHeight(band) <= maxLineHeight) return [band];
  const rows = range(band.top, band.bottom).map((y) => ({
    y,
    ink: countInk(image, band.left, y, band.right, y + 1),
  }));
  const margin = Math.round(0.4 * maxLineHeight);
  const cut = minBy(rows.slice(margin, -margin), ({ ink }) => ink);
  if (!cut || cut.ink > 0.15 * Math.max(...rows.map(({ ink }) => ink))) return [band];
  return [
    { ...band, bottom: cut.y + CUT_OVERLAP },
    { ...band, top: cut.y },
  ].flatMap((part) => splitTallBand(image, part, maxLineHeight));
}

/** OCR takes as long over blank paper as over text. */
function splitAtWideGaps(image: GrayImage, band: Box): Box[] {
  const parts: Box[] = [];
  for (const { start, end } of findRuns(
    band.left,
    band.right,
    2,
    (x) => countInk(image, x, band.top, x + 1, band.bottom) > 0,
  )) {
    const previous = parts.at(-1);
    if (previous && start - previous.right < MAX_WORD_GAP) previous.right = end;
    else parts.push({ ...band, left: start, right: end });
  }
  return parts;
}
