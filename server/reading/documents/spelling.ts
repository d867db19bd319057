import { foldText } from '@egx/rules/folding';
import type { DocumentPage, Word } from '../../model/document';

/** The words that name a payout and its unit. Number words are left out: a guess at one would be a figure. */
const KEY_WORDS =
  'اقتراح مقترح توزيع توزيعات أرباح الأرباح نقدية نقدي كوبون مجانية مجاني جنيه جنيهات جنيهان قرشا سهم أسهم للسهم الجمعية'.split(
    ' ',
  );
/** Letters that differ only in their dots, and a ه inside a word, which OCR takes for a tooth. */
const SIMILAR_LETTERS = [/[بتثني]|ه(?=.)/g, /[جحخ]/g, /[رز]/g, /[سش]/g, /[عغ]/g, /[فق]/g];

const KEY_WORDS_BY_SHAPE = new Map(KEY_WORDS.map((word) => [getShape(word), word]));

/** Restores the key words whose dots OCR misread. */
export function correctKeyWords(page: DocumentPage): DocumentPage {
  return {
    ...page,
    lines: page.lines.map((line) =>
      line.source === 'ocr' && line.lang === 'ar' ? { ...line, words: line.words.map(correctWord) } : line,
    ),
  };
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
