import type { Language } from '@egx/rules/language';
import { median, sortBy, uniq } from 'es-toolkit';
import { getHeight, getHorizontalOverlap, getWidth, isSameRow, uniteBoxes } from '../../documents/boxes';
import type { Box, DocumentPage, Line, Word } from '../../model/document';

export interface DocumentSentence {
  page: DocumentPage;
  lang: Language;
  isScanned: boolean;
  words: Word[];
  /** The lines that hold `words`. */
  lines: Line[];
  /** The sentences of one paragraph share this array. */
  paragraph: Line[];
}

/** OCR reads a bullet as one of several letters and signs. */
const BULLET_PATTERN = /^(?:[-−–—•▪■●○◦✓➢►*»«¢©®=+_.٠eo]|\(?(?:\p{Nd}{1,2}|[a-hأب])[-.)]|[-.]\p{Nd}{1,2})$/u;
const ORDINAL_PATTERN =
  /^(?:أول|اول|ثاني|ثالث|رابع|خامس|سادس|سابع|ثامن|تاسع|عاشر)\p{M}?ا\p{M}?[:-]*$|^[\p{L}\p{M}]{2,6}ا\p{M}?:-?$/u;
const ABBREVIATION_PATTERN =
  /^\(?(?:\p{L}|(?:\p{L}{1,2}\.)+\p{L}|mrs?|ms|dr|eng|acc|prof|nos?|co|st|vs|ltd|inc|approx|art|\p{Nd}{1,2})\.$/iu;
/** In line heights. */
const MAX_LINE_PITCH = 2.3;
const MIN_CELL_GAP = 3;

/** Joins a page's lines into paragraphs by their positions, and splits those into sentences. */
export function listSentences(page: DocumentPage): DocumentSentence[] {
  return groupParagraphs(joinRowParts(page.lines)).flatMap((paragraph) => {
    const linesByWord = new Map(paragraph.flatMap((line) => line.words.map((word) => [word, line] as const)));
    return splitAtPeriods([...linesByWord.keys()]).flatMap((words) => {
      const lines = uniq(words.flatMap((word) => linesByWord.get(word) ?? []));
      const [line] = lines;
      return line ? { page, lang: line.lang, isScanned: line.source === 'ocr', words, lines, paragraph } : [];
    });
  });
}

export function joinWords(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

/** Rejoins a line that was cut at a column's gutter, or stored in pieces. */
function joinRowParts(lines: readonly Line[]): Line[] {
  const rows: Line[] = [];
  for (const line of sortBy(lines, [({ box }) => box.left])) {
    const row = rows.find(
      ({ box, lang, source }) =>
        lang === line.lang &&
        source === line.source &&
        isSameRow(box, line.box) &&
        Math.abs(line.box.left - box.right) < 0.7 * getHeight(box),
    );
    if (!row) rows.push({ ...line });
    else {
      row.words = row.lang === 'ar' ? [...line.words, ...row.words] : [...row.words, ...line.words];
      row.box = uniteBoxes([row.box, line.box]);
    }
  }
  return sortBy(rows, [({ box }) => box.top + box.bottom]);
}

function groupParagraphs(lines: readonly Line[]): Line[][] {
  const paragraphs: Line[][] = [];
  for (const line of lines) {
    const above = paragraphs.findLast((paragraph) => continuesLine(paragraph.at(-1) ?? line, line, lines));
    if (above) above.push(line);
    else paragraphs.push([line]);
  }
  return paragraphs;
}

function continuesLine(previous: Line, line: Line, pageLines: readonly Line[]): boolean {
  const height = Math.max(getTextHeight(previous), getTextHeight(line));
  const pitch = (line.box.top + line.box.bottom - previous.box.top - previous.box.bottom) / 2;
  const isBelow =
    pitch > height / 2 && pitch < MAX_LINE_PITCH * height && getHorizontalOverlap(previous.box, line.box) > 0;
  const hasLetters = line.words.some(({ text }) => /\p{L}/u.test(text));
  if (!isBelow || previous.source !== line.source || (previous.lang !== line.lang && hasLetters))
    return false;
  const [firstWord] = line.words;
  if (!firstWord || startsListItem(line) || isTableRow(previous) || isTableRow(line)) return false;
  if (/:-?$/.test(joinWords(previous.words))) return false;
  if (/^[a-z]/.test(firstWord.text)) return true;
  if (/^[«•*-][A-Z]|^\d\d?[.-][A-Z]/.test(firstWord.text)) return false;

  // A line wraps only when the next word does not fit before the margin that the lines near it have.
  const getEnd = ({ left, right }: Box): number => (previous.lang === 'ar' ? -left : right);
  const neighbors = pageLines.filter(
    ({ box, lang }) =>
      lang === previous.lang &&
      Math.abs(box.top - previous.box.top) < 2.5 * pitch &&
      getHorizontalOverlap(box, previous.box) > 0,
  );
  const room = Math.max(...neighbors.map(({ box }) => getEnd(box))) - getEnd(previous.box);
  return previous.words.length > 3 && room < getWidth(firstWord.box) + 0.15 * getWidth(previous.box);
}

function getTextHeight({ words, box, source }: Line): number {
  return source === 'ocr' ? getHeight(box) : median(words.map((word) => getHeight(word.box)));
}

/** An English line may wrap before the number of "Plant (2)", and an item before it ends with a period anyway. */
function startsListItem({ words: [word], lang }: Line): boolean {
  return word !== undefined && isListMarker(word) && !(lang === 'en' && /^\(\d/.test(word.text));
}

function isListMarker({ text }: Word): boolean {
  return BULLET_PATTERN.test(text) || ORDINAL_PATTERN.test(text);
}

/** True for a line with a wide gap before a number. */
export function isTableRow({ words, box }: Line): boolean {
  return words.some(
    (word, index) =>
      index > 1 &&
      /\p{Nd}/u.test(word.text) &&
      -getHorizontalOverlap(word.box, words[index - 1]?.box ?? box) > MIN_CELL_GAP * getHeight(box),
  );
}

function splitAtPeriods(words: readonly Word[]): Word[][] {
  const sentences: Word[][] = [[]];
  for (const [index, word] of words.entries()) {
    const sentence = sentences.at(-1) ?? [];
    if (sentence.length > 0 || !(isListMarker(word) || word.text === ':')) sentence.push(word);
    const isEnd = /[.؟?!]["”»]?$/.test(word.text) && !ABBREVIATION_PATTERN.test(word.text);
    // OCR reads the Arabic-Indic zero as a period.
    const isMisreadZero =
      word.confidence < 100 && /\p{Nd}/u.test(word.text) && !/^[A-Z]/.test(words[index + 1]?.text ?? '');
    if (isEnd && !isMisreadZero && !/^[a-z\p{Nd}]/u.test(words[index + 1]?.text ?? '')) sentences.push([]);
  }
  return sentences;
}
