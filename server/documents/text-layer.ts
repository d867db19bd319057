import type { Language } from '@egx/rules/language';
import { sanitizeLine } from '@egx/rules/sanitize';
import { maxBy, range, sortBy } from 'es-toolkit';
import type { Line, Word } from '../model/document';
import { getHeight, isSameRow, uniteBoxes } from './boxes';
import type { Glyph } from './glyphs';

const ARABIC_LETTER_PATTERN = /[ء-يٱ-ۓ]/;
const LATIN_LETTER_PATTERN = /[a-z]/i;
const DIGIT_PATTERN = /\p{Nd}/u;
/** Over the classes of `classifyGlyph`: Latin words with the numbers that follow them, or one number. */
const LEFT_TO_RIGHT_RUN_PATTERN = /D{0,9}L(?:[LDs ]*L)?(?:s?D)*|D(?:s?D)*%?|./g;
/** In font heights. */
const MIN_WORD_GAP = 0.15;
const MIN_COLUMN_GAP = 0.7;

/** Arranges glyphs into lines of words in reading order. PDFs store Arabic in no dependable order, so position decides. */
export function buildLayerLines(glyphs: readonly Glyph[]): Line[] {
  const joinedGlyphs = joinLigatures(glyphs);
  const storedIndexes = new Map(joinedGlyphs.map((glyph, index) => [glyph, index]));
  return splitRows(joinedGlyphs)
    .map((row) => sortBy(row, [({ box }) => box.left + box.right]))
    .flatMap(splitLanguageColumns)
    .flatMap((row) => {
      const lang = detectGlyphLanguage(row);
      const spacedRow = insertSpaces(row, storedIndexes);
      const words = splitWords(lang === 'ar' ? toLogicalOrder(spacedRow) : spacedRow);
      if (words.length === 0) return [];
      const box = uniteBoxes(words.map((word) => word.box));
      return {
        words: lang === 'ar' ? words.map(orientBrackets) : words,
        box,
        lang,
        source: 'layer' as const,
      };
    });
}

/** The letters of a ligature share one box, and PDFium lists them in reverse. */
function joinLigatures(glyphs: readonly Glyph[]): Glyph[] {
  const joinedGlyphs: Glyph[] = [];
  for (const { box, ...glyph } of glyphs) {
    const text = glyph.text
      .normalize('NFKC')
      .replace(/ ?\p{M}|ـ/gu, '')
      .replaceAll('ی', 'ي')
      .replaceAll('ھ', 'ه');
    const previous = joinedGlyphs.at(-1);
    const isLigature =
      previous?.box.left === box.left && previous.box.right === box.right && previous.box.top === box.top;
    if (!isLigature) joinedGlyphs.push({ text, box });
    else previous.text = ARABIC_LETTER_PATTERN.test(text) ? text + previous.text : previous.text + text;
  }
  return joinedGlyphs;
}

/** Only the latest rows can grow: two columns have rows at the same heights, but are stored one after the other. */
function splitRows(glyphs: readonly Glyph[]): Glyph[][] {
  const rows: [Glyph, ...Glyph[]][] = [];
  let currentRow: Glyph[] | undefined;
  for (const glyph of glyphs) {
    // The box of a space is unreliable.
    if (glyph.text.trim()) currentRow = rows.slice(-2).findLast(([first]) => isSameRow(first.box, glyph.box));
    if (currentRow) currentRow.push(glyph);
    else if (glyph.text.trim()) currentRow = rows[rows.push([glyph]) - 1];
  }
  return rows;
}

function getRowHeight(row: readonly Glyph[]): number {
  return Math.max(...row.map(({ box }) => getHeight(box)));
}

function getGapBefore(row: readonly Glyph[], index: number): number {
  const [previous, glyph] = [row[index - 1], row[index]];
  return previous && glyph ? glyph.box.left - previous.box.right : 0;
}

function splitLanguageColumns(row: Glyph[]): Glyph[][] {
  const index = maxBy(range(row.length), (candidate) => getGapBefore(row, candidate)) ?? 0;
  const columns = [row.slice(0, index), row.slice(index)];
  const languages = columns
    .filter((column) => column.some(({ text }) => /\p{L}/u.test(text)))
    .map(detectGlyphLanguage);
  return getGapBefore(row, index) > MIN_COLUMN_GAP * getRowHeight(row) && new Set(languages).size > 1
    ? columns
    : [row];
}

/** Arabic lines often quote a long Latin name, and English lines rarely an Arabic one. */
function detectGlyphLanguage(glyphs: readonly Glyph[]): Language {
  const countLetters = (pattern: RegExp): number => glyphs.filter(({ text }) => pattern.test(text)).length;
  return countLetters(ARABIC_LETTER_PATTERN) * 4 > countLetters(LATIN_LETTER_PATTERN) ? 'ar' : 'en';
}

/** Word processors draw a line's last space over its letters, so a space counts only beside a glyph stored next to it. */
function insertSpaces(row: readonly Glyph[], storedIndexes: Map<Glyph | undefined, number>): Glyph[] {
  const isSpace = (glyph?: Glyph): boolean => /^\s+$/.test(glyph?.text ?? '');
  const isStoredTogether = (first?: Glyph, second?: Glyph): boolean =>
    Math.abs((storedIndexes.get(first) ?? NaN) - (storedIndexes.get(second) ?? NaN)) === 1;
  const followsSpace = (glyph: Glyph, index: number): boolean => {
    const [previous, space] = [row[index - 2], row[index - 1]];
    return (
      isSpace(space) &&
      !isStoredTogether(previous, glyph) &&
      (isStoredTogether(previous, space) || isStoredTogether(space, glyph))
    );
  };
  const glyphsAfterSpaces = new Set(row.filter(followsSpace));
  const letters = row.filter((glyph) => !isSpace(glyph));
  const minGap = MIN_WORD_GAP * getRowHeight(letters);
  return letters.flatMap((glyph, index) =>
    glyphsAfterSpaces.has(glyph) || getGapBefore(letters, index) > minGap
      ? [{ ...glyph, text: ' ' }, glyph]
      : glyph,
  );
}

/** L is a Latin letter, D a digit, s a separator inside a word or number, and R anything that runs right to left. */
function classifyGlyph({ text }: Glyph): string {
  if (LATIN_LETTER_PATTERN.test(text)) return 'L';
  if (DIGIT_PATTERN.test(text)) return 'D';
  if (/^[.,:/&@'٫٬،-]$/.test(text)) return 's';
  if (/^[%٪]$/.test(text)) return '%';
  return text === ' ' ? ' ' : 'R';
}

function toLogicalOrder(row: readonly Glyph[]): Glyph[] {
  const runs = [...row.map(classifyGlyph).join('').matchAll(LEFT_TO_RIGHT_RUN_PATTERN)];
  return runs.reverse().flatMap((run) => row.slice(run.index, run.index + run[0].length));
}

function splitWords(row: readonly Glyph[]): Word[] {
  const groups: Glyph[][] = [[]];
  for (const glyph of row) {
    const pair = (groups.at(-1)?.at(-1)?.text ?? '') + glyph.text;
    if (glyph.text === ' ') groups.push([]);
    else if (ARABIC_LETTER_PATTERN.test(pair) && DIGIT_PATTERN.test(pair)) groups.push([glyph]);
    else groups.at(-1)?.push(glyph);
  }
  return groups.flatMap((group) => {
    // Symbol fonts put their bullets in the private use area.
    const text = sanitizeLine(group.map((glyph) => glyph.text).join('')).replace(/\p{Co}/gu, '•');
    return text ? { text, box: uniteBoxes(group.map(({ box }) => box)), confidence: 100 } : [];
  });
}

/** Some PDF writers store a bracket in Arabic text mirrored and some do not, so its place in the word decides. */
function orientBrackets(word: Word): Word {
  const text = word.text
    .replace(/^(و?["«]?)\)(?=.*[\p{L}\p{N}])/u, '$1(')
    .replace(/(?<=.)\((?=\p{P}{0,3}$)/u, ')');
  return { ...word, text };
}
