import { compileVocabulary } from '@egx/rules/phrases';
import { parseSentence } from '../../text/sentences';
import { CONTEXT_VOCABULARY } from './context-vocabulary';

type Cue = keyof typeof CONTEXT_VOCABULARY;

/** A headline or a lead, with the punctuation, letter case and cues that decide what a name in it means. */
export interface Passage {
  tokens: readonly string[];
  /** Returns the spaces and punctuation before token `index`; `tokens.length` gives those at the end. */
  getSeparator(index: number): string;
  /** Returns token `index` in its original letter case if it is a Latin word, and undefined otherwise. */
  getLatinSpelling(index: number): string | undefined;
  /** Returns the index of the token at which `cue` first starts, or Infinity if it is absent. */
  findCue(cue: Cue): number;
  hasCue(cue: Cue): boolean;
  hasCueStartingAt(cue: Cue, index: number): boolean;
  hasCueEndingAt(cue: Cue, index: number): boolean;
}

const cueMatcher = compileVocabulary<Cue>(CONTEXT_VOCABULARY);

export function parsePassage(text: string): Passage {
  const { tokens, separators } = parseSentence(text);
  // In both maps the entries are reversed, so that a key's first occurrence is the one kept.
  const latinWords = text.match(/\p{Script=Latin}+/gu) ?? [];
  const latinSpellings = new Map(latinWords.toReversed().map((word) => [word.toLowerCase(), word]));
  const cues = cueMatcher.findAll(tokens);
  const firstIndexByCue = new Map(cues.toReversed().map(({ value, start }) => [value, start]));
  const cueStarts = new Set(cues.map(({ value, start }) => `${value}:${start}`));
  const cueEnds = new Set(cues.map(({ value, end }) => `${value}:${end}`));
  return {
    tokens,
    getSeparator: (index) => separators[index] ?? '',
    getLatinSpelling: (index) => latinSpellings.get(tokens[index] ?? ''),
    findCue: (cue) => firstIndexByCue.get(cue) ?? Infinity,
    hasCue: (cue) => firstIndexByCue.has(cue),
    hasCueStartingAt: (cue, index) => cueStarts.has(`${cue}:${index}`),
    hasCueEndingAt: (cue, index) => cueEnds.has(`${cue}:${index}`),
  };
}
