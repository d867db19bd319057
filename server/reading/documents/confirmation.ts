import { normalizeDigits } from '@egx/rules/folding';
import type { Language } from '@egx/rules/language';
import { DateTime } from 'luxon';
import type { Line, Word } from '../../model/document';
import { joinWords, type DocumentSentence } from './sentences';
import { findSpelledAmounts } from './spelled-amounts';

/** Stands for unconfirmed digits wherever a scan's text is shown. */
export const MASK = '[…]';
/** A malformed number. The reader takes no value from it, and does not read the unit after it as "one pound". */
export const UNREADABLE_NUMBER = '0,0,0';

const MIN_ENGLISH_CONFIDENCE = 80;
const DIGITS_PATTERN = /\p{Nd}(?:\S*\p{Nd})?/u;
const MASK_RUN_PATTERN = /\[…\](?:[^\p{L}\p{Nd}[]{0,4}\[…\])+/gu;
/** A masked word, or a decimal number typed with a space or the letter ر, whose two parts may be in either order. */
const UNREADABLE_NUMBER_PATTERN = /[^\s(]{0,4}\[…\][^\s)]*|(?<!\d)\d+(?: ?ر ?| [.,] ?)\d+/g;
/** The digits, and any unit, that an amount in words repeats. */
const REPEATED_DIGITS_PATTERN =
  /(?<![\d.,])(\d[\d.,]*)\W{0,3}?((?:مليون|مليار|ألف) )?(?:جني\S+|جم|قرش\S*|دولار\S*|سنت\S*)?((?: مصر[يى]| للسهم| الواحد| لكل سهم| عن كل سهم)*) ?$/;

/** A sentence with only the figures that two readings agree on. */
export interface ConfirmedSentence extends DocumentSentence {
  /** For people. */
  text: string;
  /** For the reader of actions: each amount in words is written once, in digits. */
  prose: string;
  /** The second OCR reading in the form of `prose`. */
  secondProse: string;
}

/** The figures that each language's part of a document can be checked against. */
export type KnownFigures = Record<Language, Set<string>>;

/** Collects the figures of the filing, the text layer and the other language that are too long to agree by chance. */
export function listKnownFigures(sentences: readonly DocumentSentence[], filingText: string): KnownFigures {
  function listFor(lang: Language): Set<string> {
    const words = sentences.flatMap((sentence) =>
      sentence.words.filter((word) => sentence.lang !== lang || isTyped(word)),
    );
    const figures = [...filingText.split(/\s+/), ...words.map(({ text }) => text)].map(getDigits);
    return new Set(figures.filter((digits) => /\d[.,/]0{0,2}[1-9]|[1-9]\d{3}[1-9]/.test(digits)));
  }
  return { ar: listFor('ar'), en: listFor('en') };
}

/** A second reading confirms English digits, and Arabic amounts and ratios in words, which can span lines. */
export function listLinesToReread({ lines, lang, words }: DocumentSentence): Line[] {
  const scannedLines = lines.filter((line) => line.lang === lang && line.source === 'ocr');
  const hasDigits = (word: Word): boolean => DIGITS_PATTERN.test(word.text) && words.includes(word);
  if (lang === 'en') return scannedLines.filter((line) => line.words.some(hasDigits));
  const text = joinWords(words);
  return findSpelledAmounts(text).length > 0 || text.includes('لكل') ? scannedLines : [];
}

/** `secondWords` are the sentence's lines as OCR read them again, or none. */
export function confirmSentence(
  sentence: DocumentSentence,
  secondWords: readonly Word[],
  knownFigures: KnownFigures,
): ConfirmedSentence {
  const { words, lang, isScanned } = sentence;
  function isConfirmed(word: Word, index: number): boolean {
    const digits = getDigits(word.text);
    if (isTyped(word)) return true;
    if (isNumberPart(words[index - 1], word) || isNumberPart(word, words[index + 1])) return false;
    if (knownFigures[lang].has(digits) || isDayOfStatedWeekday(words, index)) return true;
    const isSameReading = (second: Word): boolean =>
      getDigits(second.text) === digits &&
      Math.max(word.confidence, second.confidence) >= MIN_ENGLISH_CONFIDENCE;
    return lang === 'en' && !/[lIOS]\d|\d[lIOS]/.test(word.text) && secondWords.some(isSameReading);
  }

  const text = maskWords(words, isConfirmed);
  const secondText = isScanned ? maskWords(secondWords, () => false) : text;
  // An amount in words is confirmed by its second reading, or by the digits beside it.
  const confirmedAmounts = [
    ...findSpelledAmounts(secondText).map(({ value }) => value),
    ...[...words, ...secondWords]
      .map((word) => getDigits(word.text).replace(',', '.'))
      .filter((digits) => digits.includes('.'))
      .map(Number),
  ];
  return { ...sentence, text, prose: toProse(text, confirmedAmounts), secondProse: toProse(secondText, []) };
}

function isTyped({ confidence }: Word): boolean {
  return confidence === 100;
}

function getDigits(text: string): string {
  return normalizeDigits(DIGITS_PATTERN.exec(text)?.[0] ?? '');
}

/** True for the 15 of "Sunday, March 15 2026" or "Sunday 15 March 2026", if that day is a Sunday. */
function isDayOfStatedWeekday(words: readonly Word[], index: number): boolean {
  return ['EEEE d MMMM yyyy', 'EEEE MMMM d yyyy'].some((format) => {
    const start = index - format.split(' ').indexOf('d');
    const text = joinWords(words.slice(Math.max(0, start), start + 4)).replace(/[^\w ]/g, '');
    return /^\w{3,6}day /.test(text) && DateTime.fromFormat(text, format, { locale: 'en' }).isValid;
  });
}

/** True if OCR may have split one number into these two words. */
function isNumberPart(first?: Word, second?: Word): boolean {
  return /\d [.,]\d|\d\. \d|\d, \d{3}(?!\d)/.test(`${first?.text.slice(-2)} ${second?.text}`);
}

function maskWords(words: readonly Word[], isConfirmed: (word: Word, index: number) => boolean): string {
  return words
    .map((word, index) =>
      DIGITS_PATTERN.test(word.text) && !isConfirmed(word, index)
        ? word.text.replace(DIGITS_PATTERN, MASK)
        : word.text,
    )
    .join(' ')
    .replace(MASK_RUN_PATTERN, MASK)
    .replace(/ (?=[.،,](?: |$))|(?<=[a-z]-) (?=[a-z])/gi, '');
}

function toProse(text: string, confirmedAmounts: readonly number[]): string {
  let prose = normalizeDigits(text).replace(UNREADABLE_NUMBER_PATTERN, UNREADABLE_NUMBER);
  for (const { start, end, value, unit } of findSpelledAmounts(prose).reverse()) {
    const [repeatedText = '', digits = UNREADABLE_NUMBER, scale, qualifier = ''] =
      REPEATED_DIGITS_PATTERN.exec(prose.slice(0, start)) ?? [];
    const isContradicted =
      digits !== UNREADABLE_NUMBER &&
      !scale &&
      ![value, Math.round(value * 1e6) / 1e4].includes(Number(digits.replaceAll(',', '')));
    const number = confirmedAmounts.includes(value) && !isContradicted ? value : UNREADABLE_NUMBER;
    const perShare = prose.slice(start, end).includes('سهم') ? ' للسهم' : '';
    prose = `${prose.slice(0, start - repeatedText.length)} ${number} ${unit}${qualifier}${perShare} ${prose.slice(end)}`;
  }
  // OCR reads the Arabic comma as a semicolon, at which the reader would end the sentence.
  return prose.replace(/[؛;]/g, '،');
}
