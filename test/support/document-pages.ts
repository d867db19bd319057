import { detectLanguage } from '@egx/rules/language';
import { uniteBoxes } from '@egx/server/documents/boxes';
import { readPages } from '@egx/server/reading/documents/read-pages';

const CHARACTER_WIDTH = 5;
const COLUMN_WIDTH = 150;
/** Too far apart to be one paragraph. */
const LINE_PITCH = 40;

export const DOCUMENT_CONTEXT = {
  publishedAt: new Date('2026-11-15T10:00:00Z'),
  titles: [],
  filingText: '',
  issuerNames: [],
  maxScannedPages: 8,
};

function createLine(text, lineIndex, source) {
  const top = lineIndex * LINE_PITCH;
  const words = text.split('\t').flatMap((cell, columnIndex) =>
    [...cell.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const left = columnIndex * COLUMN_WIDTH + index * CHARACTER_WIDTH;
      const box = { left, top, right: left + word.length * CHARACTER_WIDTH, bottom: top + 10 };
      return { text: word, box, confidence: source === 'ocr' ? 95 : 100 };
    }),
  );
  return { words, source, lang: detectLanguage(text), box: uniteBoxes(words.map(({ box }) => box)) };
}

/** Reads a page with a text layer. Each of `texts` is a paragraph, or a table row with tabs between its cells. */
export function readTypedPage(texts, context = {}) {
  const lines = texts.map((text, index) => createLine(text, index, 'layer'));
  return readPages([{ number: 1, skewDegrees: 0, lines }], { ...DOCUMENT_CONTEXT, ...context });
}

/** Reads a page that OCR read as `texts`. `reread` returns the second reading of a line. */
export function readScannedPage(texts, { reread = (text) => text, ...context } = {}) {
  const lines = texts.map((text, index) => createLine(text, index, 'ocr'));
  return readPages(
    [{ number: 1, skewDegrees: 0, lines }],
    { ...DOCUMENT_CONTEXT, ...context },
    (_page, line) =>
      Promise.resolve(createLine(reread(line.words.map(({ text }) => text).join(' ')), 0, 'ocr').words),
  );
}
