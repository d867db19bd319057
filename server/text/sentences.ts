import { foldText, splitFoldedText, tokenizeText } from '@egx/rules/folding';
import type { Localized } from '@egx/rules/language';
import { LRUCache } from 'lru-cache';
import type { SourceSpan } from '../model/reading';

export interface Sentence {
  /** The output of `tokenizeText`, which phrase matchers take. */
  tokens: string[];
  /** `separators[i]` is the text before `tokens[i]`; the last entry is the text after the last token. */
  separators: string[];
}

export interface SourceSentence extends Sentence {
  text: string;
  /** Where `text` starts in its source. */
  offset: number;
}

/** A range of token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export const CLAUSE_BREAK = /[:،,؛;؟?!|]|\.\./;
export const OPENING_QUOTE = /["«“]/;
// Each lookbehind follows its literal character, so that it is not tried at every position of the text.
// A period after one or two letters ends an abbreviation (ج.م. or No.), not a sentence.
const SENTENCE_BOUNDARY =
  /([\n!?؟;؛•]|\.{2,}|\.(?<=(?:[\p{L}\p{M}]{3}|\p{L}{4} {1,3}|[\d%٪)"»”] {0,3}|bn|mn|\dm)\.)(?=\s(?![a-z]|[AP]M)))/u;
const ARABIC_COMMA_IN_NUMBER = /،(?<=\p{Nd}،)(?=\p{Nd})/gu;
const LINE_BREAK_AFTER_LABEL = /\n(?<=: ?\n)(?![^\n]*:)/g;
const SOURCE_TOKEN = /\p{Nd}+(?:[.,٫٬]\p{Nd}+)*|[\p{L}\p{M}\p{Cf}]+/gu;

/** Splits `text` into sentences. A `label: value` line is one sentence, also with its value on the next line. */
export function splitSentences(text: string, startOffset = 0): SourceSentence[] {
  const parts = text
    .replace(LINE_BREAK_AFTER_LABEL, ' ')
    .replace(ARABIC_COMMA_IN_NUMBER, ',')
    .split(SENTENCE_BOUNDARY);
  const sentences: SourceSentence[] = [];
  let offset = startOffset;
  for (const part of parts) {
    if (/[\p{L}\p{Nd}]/u.test(part)) sentences.push({ ...parseSentence(part), text: part, offset });
    offset += part.length;
  }
  return sentences;
}

/** Returns the characters of the source that the tokens of `span` were folded from. */
export function locateSpan({ text, offset }: SourceSentence, { start, end }: Span): SourceSpan {
  const words = [...text.matchAll(SOURCE_TOKEN)].flatMap((word) => tokenizeText(word[0]).map(() => word));
  const last = words[end - 1];
  return [offset + (words[start]?.index ?? 0), offset + (last ? last.index + last[0].length : text.length)];
}

/** An item's fingerprint reuses the sentences of its reading, and with them the word forms that matchers keep. */
const recentSentences = new LRUCache<string, Sentence>({ max: 64, memoMethod: createSentence });

export function parseSentence(text: string): Sentence {
  return recentSentences.memo(text);
}

function createSentence(text: string): Sentence {
  const foldedText = foldText(text);
  const tokens = splitFoldedText(foldedText);
  const separators: string[] = [];
  let offset = 0;
  for (const token of tokens) {
    const tokenOffset = foldedText.indexOf(token, offset);
    separators.push(foldedText.slice(offset, tokenOffset));
    offset = tokenOffset + token.length;
  }
  return { tokens, separators: [...separators, foldedText.slice(offset)] };
}

export function sliceSentence(
  { tokens, separators }: Sentence,
  start: number,
  end = tokens.length,
): Sentence {
  return { tokens: tokens.slice(start, end), separators: separators.slice(start, end + 1) };
}

/** Returns the punctuation before the token at `index`, without spaces around it. */
export function getPunctuation(sentence: Sentence, index: number): string {
  return sentence.separators[index]?.trim() ?? '';
}

/** Splits a `label: value` line at its first colon. */
export function splitField(sentence: Sentence): { label: Sentence; value: Sentence } | undefined {
  const colonIndex = sentence.separators.findIndex((separator) => separator.includes(':'));
  if (colonIndex < 1) return undefined;
  return { label: sliceSentence(sentence, 0, colonIndex), value: sliceSentence(sentence, colonIndex) };
}

/** Files a quoted `text` under the language of its script. */
export function localizeText(text: string | undefined): Partial<Localized> | undefined {
  return text ? { [/\p{Script=Arabic}/u.test(text) ? 'ar' : 'en']: text } : undefined;
}
