import { foldText, tokenizeText } from '@egx/rules/folding';
import { compileVocabulary, type PhraseMatch } from '@egx/rules/phrases';
import type { Span } from '../../text/sentences';
import { ASSEMBLY_VOCABULARY } from '../../topics/assembly/press';
import { CAPITAL_VOCABULARY } from '../../topics/capital/press';
import { DEAL_VOCABULARY } from '../../topics/deal/press';
import { DIVIDEND_VOCABULARY } from '../../topics/dividend/press';
import { HALT_VOCABULARY } from '../../topics/halt/press';
import { IPO_VOCABULARY } from '../../topics/ipo/press';
import { RATE_VOCABULARY } from '../../topics/rate/press';
import { FIGURE_VOCABULARY, RESULTS_VOCABULARY } from '../../topics/results/press';
import { MARKET_VOCABULARY } from './vocabulary/market';
import { OFF_TOPIC_VOCABULARY } from './vocabulary/off-topic';
import { PLACE_VOCABULARY } from './vocabulary/places';
import { STAGE_VOCABULARY } from './vocabulary/stages';
import { TIP_VOCABULARY } from './vocabulary/tips';

// A vocabulary maps each cue to its phrases, in the syntax of `createPhraseMatcher`; `NUM` stands for a
// number, `YYYY` for a year and `ISSUER` for a word of a listed company's name. Within one vocabulary a longer
// phrase overrides the phrases that it contains, which is the only purpose of `unrelated` and the `not` cues.
const VOCABULARIES = [
  {
    ...ASSEMBLY_VOCABULARY,
    ...CAPITAL_VOCABULARY,
    ...DEAL_VOCABULARY,
    ...DIVIDEND_VOCABULARY,
    ...HALT_VOCABULARY,
    ...IPO_VOCABULARY,
  },
  FIGURE_VOCABULARY,
  MARKET_VOCABULARY,
  OFF_TOPIC_VOCABULARY,
  PLACE_VOCABULARY,
  RATE_VOCABULARY,
  RESULTS_VOCABULARY,
  STAGE_VOCABULARY,
  TIP_VOCABULARY,
] as const;

type KeyOfUnion<Union> = Union extends unknown ? keyof Union : never;
export type Cue = KeyOfUnion<(typeof VOCABULARIES)[number]>;

/** A headline or a lead, with the cues found in it. */
export interface Passage {
  /** Folded, with its punctuation. */
  text: string;
  tokens: readonly string[];
  /** The first match of each cue. */
  cues: ReadonlyMap<Cue, PhraseMatch<Cue>>;
}

export interface Article {
  headline: Passage;
  lead: Passage;
  /** The first words of the lead, which state the news; the rest is often background. */
  opening: Passage;
}

export interface CuePattern {
  cue: Cue;
  /** This must also occur. */
  and?: Cue;
  /** At least one of these must also occur. */
  withAny?: readonly Cue[];
  /** None of these may occur. */
  without?: readonly Cue[];
  /** None of these may start at or before `cue`. */
  notAfter?: readonly Cue[];
}

/** Replaces each word of a company's name, in which "Acquisition" or "Capital" is no cue. */
export const ISSUER_TOKEN = 'issuer';
const OPENING_TOKEN_COUNT = 24;
/** لـ«البورصة» credits the newspaper of that name and does not refer to the exchange. */
const NEWSPAPER_CREDIT = /(?<!\p{L})ل ?["«»“”]البورصه["«»“”]/gu;
const MATCHERS = VOCABULARIES.map((vocabulary) => compileVocabulary<Cue>(vocabulary));

function replaceNumber(token: string): string {
  if (/^20\d\d$/.test(token)) return 'yyyy';
  return /^\d/.test(token) ? 'num' : token;
}

function readPassage(source: string, nameSpans: readonly Span[] = []): Passage {
  const text = foldText(source).replace(NEWSPAPER_CREDIT, 'ل صحيفه');
  const tokens = tokenizeText(text).map((token, index) =>
    nameSpans.some(({ start, end }) => start <= index && index < end) ? ISSUER_TOKEN : replaceNumber(token),
  );
  const cues = new Map<Cue, PhraseMatch<Cue>>();
  for (const match of MATCHERS.flatMap((matcher) => matcher.findLongest(tokens))) {
    if (!cues.has(match.value)) cues.set(match.value, match);
  }
  return { text, tokens, cues };
}

export function readArticle(title: string, body: string, nameSpans: readonly Span[]): Article {
  const lead = readPassage(body);
  const openingCues = new Map([...lead.cues].filter(([, match]) => match.start < OPENING_TOKEN_COUNT));
  return { headline: readPassage(title, nameSpans), lead, opening: { ...lead, cues: openingCues } };
}

export function hasAnyCue(passage: Passage, cues: readonly Cue[]): boolean {
  return cues.some((cue) => passage.cues.has(cue));
}

/** Returns the token index of the earliest of `cues`, or `Infinity` when none occurs. */
export function findCueIndex(passage: Passage, cues: readonly Cue[]): number {
  return Math.min(...cues.map((cue) => passage.cues.get(cue)?.start ?? Infinity));
}

export function matchesPattern(passage: Passage, pattern: CuePattern): boolean {
  const { cue, and, withAny, without = [], notAfter = [] } = pattern;
  const match = passage.cues.get(cue);
  return (
    match !== undefined &&
    (!withAny || hasAnyCue(passage, withAny)) &&
    (!and || passage.cues.has(and)) &&
    !hasAnyCue(passage, without) &&
    match.start < findCueIndex(passage, notAfter)
  );
}
