import { foldText } from '@egx/rules/folding';
import type { DocumentPage, Line, Word } from '../../model/document';
import { findMonths } from '../../text/dates';
import { parseSentence } from '../../text/sentences';
import { joinWords } from './sentences';

/** The words that name a payout and its unit. Number words are left out: a guess at one would be a figure. */
const KEY_WORDS =
  'اقتراح مقترح توزيع توزيعات أرباح الأرباح نقدية نقدي كوبون مجانية مجاني جنيه جنيهات جنيهان قرشا سهم أسهم للسهم الجمعية'.split(
    ' ',
  );
/** Letters that differ only in their dots, and a ه inside a word, which OCR takes for a tooth. */
const SIMILAR_LETTERS = [/[بتثني]|ه(?=.)/g, /[جحخ]/g, /[رز]/g, /[سش]/g, /[عغ]/g, /[فق]/g];

const KEY_WORDS_BY_SHAPE = new Map(KEY_WORDS.map((word) => [getShape(word), word]));

/** Restores the Arabic key words whose dots OCR misread, and removes what it made of the raised "th" of a day. */
export function correctSpelling(page: DocumentPage): DocumentPage {
  const correctLine = (line: Line): Line => ({
    ...line,
    words: line.words.map(line.lang === 'ar' ? correctWord : removeDaySuffix),
  });
  return { ...page, lines: page.lines.map((line) => (line.source === 'ocr' ? correctLine(line) : line)) };
}

function removeDaySuffix(word: Word, index: number, words: Word[]): Word {
  const text = word.text.replace(/^(\d\d?)[%*"'”™®°]{1,2}/, '$1');
  const isDay =
    text !== word.text &&
    findMonths(parseSentence(joinWords(words.slice(Math.max(0, index - 1), index + 2)))).length > 0;
  return isDay ? { ...word, text } : word;
}

export function correctWord(word: Word): Word {
  return {
    ...word,
    text: word.text.replace(
      /[\p{L}\p{M}]+/gu,
      (letters) => KEY_WORDS_BY_SHAPE.get(getShape(letters)) ?? letters,
    ),
  };
}

function getShape(word: string): string {
  return SIMILAR_LETTERS.reduce(
    (shape, letters, index) => shape.replace(letters, String(index)),
    foldText(word),
  );
}
