import { LANGUAGES } from '@egx/rules/language';
import { partition, range, sortBy, sumBy, uniq } from 'es-toolkit';
import type { Box, DocumentPage, Line, Word } from '../model/document';
import { getHorizontalOverlap, getWidth, isSameRow, scaleBox } from './boxes';
import { readGlyphs } from './glyphs';
import { clipBox, correctSkew, eraseBox, measureSkew, whitenPaper, type GrayImage } from './image';
import { isLayerCorrupt } from './layer-check';
import { MAX_PAGES } from './limits';
import { OCR_DOTS_PER_INCH, recognizeLines, recognizeStrip } from './ocr';
import { renderPage, type Pdf } from './pdf';
import { buildLayerLines } from './text-layer';

/** A layer with fewer words holds at most a letterhead and a page number. */
const MIN_LAYER_WORDS = 40;
const NUMBER_PATTERN = /\d(?:[\d.,/]*\d)?/;

interface PageLayer {
  number: number;
  soundLines: Line[];
  corruptLines: Line[];
}

export interface ExtractedPages {
  pages: DocumentPage[];
  /** The images that OCR read, by page number. */
  scans: Map<number, GrayImage>;
}

/** Reads the text layers, then up to `maxScannedPages` pages without a sound one by OCR, the likeliest first. */
export async function extractPages(pdf: Pdf, maxScannedPages: number): Promise<ExtractedPages> {
  const layers = listPagesByLikelihood(Math.min(pdf.pageCount, MAX_PAGES)).map((number) =>
    readLayer(pdf, number),
  );
  const scannedLayers = layers.filter(needsOcr).slice(0, maxScannedPages);
  const pages: DocumentPage[] = [];
  const scans = new Map<number, GrayImage>();
  for (const layer of sortBy(layers, ['number'])) {
    const scan = scannedLayers.includes(layer) ? await recognizePage(pdf, layer) : undefined;
    if (scan) scans.set(layer.number, scan.image);
    pages.push({
      number: layer.number,
      lines: [...layer.soundLines, ...(scan?.lines ?? [])],
      skewDegrees: scan?.skewDegrees ?? 0,
    });
  }
  return { pages, scans };
}

/** A letter has its news at the start, a translation starts in the middle, and minutes end with their decisions. */
export function listPagesByLikelihood(pageCount: number): number[] {
  const middle = Math.floor(pageCount / 2) + 1;
  const numbers = [1, 2, 3, middle, middle + 1, 4, pageCount - 1, pageCount, ...range(1, pageCount + 1)];
  return uniq(numbers).filter((number) => number >= 1 && number <= pageCount);
}

export function readLayer(pdf: Pdf, number: number): PageLayer {
  const lines = buildLayerLines(pdf.readPage(number, readGlyphs));
  const corruptLanguages = LANGUAGES.filter((lang) => isLayerCorrupt(lines, lang));
  const [corruptLines, soundLines] = partition(lines, ({ lang }) => corruptLanguages.includes(lang));
  return { number, soundLines, corruptLines };
}

export function needsOcr({ soundLines, corruptLines }: PageLayer): boolean {
  const wordCount = sumBy(
    soundLines,
    ({ words }) => words.filter(({ text }) => /\p{L}{2}/u.test(text)).length,
  );
  return corruptLines.length > 0 || wordCount < MIN_LAYER_WORDS;
}

async function recognizePage(
  pdf: Pdf,
  { number, soundLines, corruptLines }: PageLayer,
): Promise<Omit<DocumentPage, 'number'> & { image: GrayImage }> {
  const image = pdf.readPage(number, (page) => renderPage(page, OCR_DOTS_PER_INCH));
  whitenPaper(image);
  const verifiedNumbers = await verifyLayerNumbers(image, corruptLines);
  for (const { box } of soundLines) eraseBox(image, scaleBox(box, image.pixelsPerPoint), 0);
  const skewDegrees = corruptLines.length > 0 ? 0 : measureSkew(image);
  const uprightImage = await correctSkew(image, skewDegrees);
  const lines = await recognizeLines(uprightImage);
  return {
    image: uprightImage,
    skewDegrees,
    lines: lines.map((line) => replaceNumbers(line, verifiedNumbers)),
  };
}

/** A corrupt layer usually has the right digits. Returns its numbers that the English model reads the same. */
async function verifyLayerNumbers(image: GrayImage, corruptLines: readonly Line[]): Promise<Word[]> {
  const verifiedNumbers: Word[] = [];
  for (const word of corruptLines
    .flatMap(({ words }) => words)
    .filter(({ text }) => /^%?\d[\d.,/]*%?[.،؛]?$/.test(text))) {
    const box = clipBox(image, scaleBox(word.box, image.pixelsPerPoint));
    if (getWidth(box) <= 0 || box.bottom <= box.top) continue;
    const [line] = await recognizeStrip(image, { box, isSingleLine: true }, 'en');
    const recognizedText = line?.words.map(({ text }) => text).join('') ?? '';
    if (NUMBER_PATTERN.exec(recognizedText)?.[0] === NUMBER_PATTERN.exec(word.text)?.[0])
      verifiedNumbers.push(word);
  }
  return verifiedNumbers;
}

function replaceNumbers(line: Line, verifiedNumbers: readonly Word[]): Line {
  const numbers = verifiedNumbers.filter(
    ({ box }) => isSameRow(box, line.box) && getHorizontalOverlap(box, line.box) > 0,
  );
  if (numbers.length === 0) return line;
  const isCovered = (box: Box): boolean => numbers.some((word) => getHorizontalOverlap(word.box, box) > 0);
  const words = line.words
    .map((word) => (isCovered(word.box) ? { ...word, text: word.text.replace(/\P{L}/gu, '') } : word))
    .filter(({ text }) => text);
  const direction = line.lang === 'ar' ? -1 : 1;
  return {
    ...line,
    words: sortBy([...words, ...numbers], [({ box }) => direction * (box.left + box.right)]),
  };
}
