import { createRequire } from 'node:module';
import path from 'node:path';
import type { Language, Localized } from '@egx/rules/language';
import { sanitizeLine } from '@egx/rules/sanitize';
import { sumBy } from 'es-toolkit';
import { createWorker, OEM, PSM, type Bbox, type Worker } from 'tesseract.js';
import type { Box, Line, Word } from '../model/document';
import { getHeight, getWidth, scaleBox, uniteBoxes } from './boxes';
import { eraseFillsAndRules } from './cleaning';
import { clipBox, encodePgm, toSharp, type GrayImage } from './image';
import { findStrips, type Strip } from './layout';

export const OCR_DOTS_PER_INCH = 200;

const MODEL_NAMES: Localized = { ar: 'ara', en: 'eng' };
const STRIP_BORDER = 10;
const SAMPLE_WIDTH = 280;
/** Text read with the other language's model stays below this. */
const MIN_LANGUAGE_CONFIDENCE = 65;
/** Below this, a line is a logo, a stamp or a signature. */
const MIN_LINE_CONFIDENCE = 40;

const engines = new Map<Language, Promise<Worker>>();

export function resolveModelDirectory(modelName: string): string {
  const packagePath = createRequire(import.meta.url).resolve(`@tesseract.js-data/${modelName}/package.json`);
  return path.join(path.dirname(packagePath), '4.0.0_best_int');
}

/**
 * Reads an upright page. A strip is read with the model of the language before it, and with the other only if that
 * fails, which is faster and more accurate than both models at once.
 */
export async function recognizeLines(image: GrayImage): Promise<Line[]> {
  eraseFillsAndRules(image);
  const lines: Line[] = [];
  let lang: Language = 'ar';
  for (const strip of findStrips(image)) {
    const stripLines = await recognizeInEitherLanguage(image, strip, lang);
    if (stripLines[0] && measureConfidence(stripLines) >= MIN_LANGUAGE_CONFIDENCE) lang = stripLines[0].lang;
    lines.push(...stripLines);
  }
  return lines.filter((line) => measureConfidence([line]) >= MIN_LINE_CONFIDENCE);
}

/** Reads a line again with wider letters. The model then sees other frames, so a doubtful character tends to change. */
export async function rereadLine(image: GrayImage, line: Line): Promise<Word[]> {
  const box = clipBox(image, scaleBox(line.box, image.pixelsPerPoint), 2);
  const [width, height] = [Math.round(getWidth(box) * 1.5), Math.round(getHeight(box) * 1.35)];
  const pixels = await toSharp(image)
    .extract({ left: box.left, top: box.top, width: getWidth(box), height: getHeight(box) })
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  const strip = { box: { left: 0, top: 0, right: width, bottom: height }, isSingleLine: true };
  const lines = await recognizeStrip({ ...image, pixels, width, height }, strip, line.lang);
  return lines.flatMap(({ words }) => words);
}

async function startEngine(lang: Language): Promise<Worker> {
  const engine = await createWorker(MODEL_NAMES[lang], OEM.LSTM_ONLY, {
    langPath: resolveModelDirectory(MODEL_NAMES[lang]),
    cacheMethod: 'none',
    // The failed call is rejected too. Without a handler, the library also throws outside any promise.
    errorHandler: () => undefined,
  });
  await engine.setParameters({
    tessedit_do_invert: '0',
    // A path in the module's own file system. Without it, warnings about specks go to standard error.
    debug_file: '/dev/null',
    user_defined_dpi: String(OCR_DOTS_PER_INCH),
  });
  return engine;
}

async function recognizeInEitherLanguage(
  image: GrayImage,
  strip: Strip,
  likelyLang: Language,
): Promise<Line[]> {
  const lines = await recognizeStrip(image, strip, likelyLang);
  if (measureConfidence(lines) >= MIN_LANGUAGE_CONFIDENCE) return lines;
  const otherLang = likelyLang === 'ar' ? 'en' : 'ar';
  // Most strips that fail are stamps and signatures, so a sample of a wide one is tried first.
  if (getWidth(strip.box) > 2 * SAMPLE_WIDTH) {
    const left = Math.round((strip.box.left + strip.box.right - SAMPLE_WIDTH) / 2);
    const sample = { ...strip, box: { ...strip.box, left, right: left + SAMPLE_WIDTH } };
    if (
      measureConfidence(await recognizeStrip(image, sample, otherLang)) <=
      Math.max(MIN_LINE_CONFIDENCE, measureConfidence(lines))
    )
      return lines;
  }
  const otherLines = await recognizeStrip(image, strip, otherLang);
  return measureConfidence(otherLines) > measureConfidence(lines) ? otherLines : lines;
}

export async function recognizeStrip(
  image: GrayImage,
  { box, isSingleLine }: Strip,
  lang: Language,
): Promise<Line[]> {
  const engine = engines.get(lang) ?? startEngine(lang);
  engines.set(lang, engine);
  const options = {
    tessedit_pageseg_mode: isSingleLine ? PSM.SINGLE_LINE : PSM.SINGLE_BLOCK,
    rotateAuto: false,
  };
  const { data } = await (
    await engine
  ).recognize(encodePgm(image, box, STRIP_BORDER), options, { text: false, blocks: true });
  const [x, y] = [box.left - STRIP_BORDER, box.top - STRIP_BORDER];
  const toPageBox = ({ x0, y0, x1, y1 }: Bbox): Box =>
    scaleBox({ left: x + x0, top: y + y0, right: x + x1, bottom: y + y1 }, 1 / image.pixelsPerPoint);
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
    .flatMap((line) => {
      const words = line.words
        .map(({ text, bbox, confidence }) => ({ text: sanitizeLine(text), box: toPageBox(bbox), confidence }))
        .filter(({ text }) => text);
      return words.length > 0
        ? { words, box: uniteBoxes(words.map((word) => word.box)), lang, source: 'ocr' as const }
        : [];
    });
}

/**
 * The mean over characters. The Arabic model misreads digits in good lines, and reads Latin letters as digits, so its
 * digits add no confidence and little weight.
 */
function measureConfidence(lines: readonly Line[]): number {
  const samples = lines.flatMap(({ words, lang }) =>
    words.map(({ text, confidence }) =>
      lang === 'ar' && /\p{Nd}/u.test(text)
        ? { weight: text.length / 4, confidence: 0 }
        : { weight: text.length, confidence },
    ),
  );
  return (
    sumBy(samples, ({ weight, confidence }) => weight * confidence) /
    (sumBy(samples, ({ weight }) => weight) || 1)
  );
}
