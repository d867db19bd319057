import { containsAdvice } from '@egx/rules/advice';
import { tokenizeText } from '@egx/rules/folding';
import { LANGUAGES } from '@egx/rules/language';
import { inRange, intersection, meanBy, sortBy, sum, uniq } from 'es-toolkit';
import { isTableRow, joinWords, type DocumentSentence } from './sentences';
import { FUNCTION_WORDS, PASSAGE_CUES } from './vocabulary';

const MAX_PASSAGES_PER_LANGUAGE = 3;
const MIN_NEWS_SCORE = 6;
const MIN_PASSAGE_SCORE = 4;
/** A further passage must have this share of the best one's score, or else `STRONG_SCORE`. */
const MIN_SHARE_OF_BEST = 0.65;
const STRONG_SCORE = 7.5;
const MIN_WORDS = 6;
/** A longer run of words is a table or several paragraphs that were joined by mistake. */
const MAX_WORDS = 160;
const MIN_MEAN_CONFIDENCE = 60;
export const CURRENCY_PATTERN = /EGP|USD|\$|جني[هة]|دولار|قرش/;

const SUBJECT_WEIGHTS: Partial<Record<Cue, number>> = {
  payout: 6,
  profit: 5,
  denial: 6,
  change: 4,
  business: 2,
};
const FORM_WEIGHTS: Partial<Record<Cue, number>> = {
  decision: 2,
  leadIn: 2.5,
  reference: -3,
  routine: -4,
  rule: -4,
};

type Cue = ReturnType<typeof PASSAGE_CUES.findAll>[number]['value'];

export interface Candidate extends DocumentSentence {
  /** The reference to earlier news before the sentence's opening formula. */
  recital?: DocumentSentence;
  cues: Cue[];
  score: number;
}

/** False for letterheads, tables, lists of names and the noise that OCR makes of stamps. */
export function isProse({ words, lines }: DocumentSentence): boolean {
  const letterWords = words.filter(({ text }) => /\p{L}{2}/u.test(text));
  return (
    letterWords.length >= MIN_WORDS &&
    meanBy(letterWords, ({ confidence }) => confidence) >= MIN_MEAN_CONFIDENCE &&
    !lines.some(isTableRow) &&
    [FUNCTION_WORDS, PASSAGE_CUES].some(
      (matcher) => matcher.findAll(tokenizeText(joinWords(words))).length > 0,
    )
  );
}

/** Scores the sentences that could be quoted, each without its opening formula, and keeps their order. */
export function listCandidates(sentences: readonly DocumentSentence[]): Candidate[] {
  const counts = { ar: 0, en: 0 };
  return sentences.flatMap((wholeSentence) => {
    const sentence = removeLeadIn(wholeSentence);
    const text = joinWords(sentence.words);
    const cues = uniq(PASSAGE_CUES.findLongest(tokenizeText(text)).map(({ value }) => value));
    if (sentence !== wholeSentence) cues.push('leadIn');
    if (
      !isProse(wholeSentence) ||
      !inRange(sentence.words.length, MIN_WORDS, MAX_WORDS) ||
      cues.includes('formality') ||
      containsAdvice(text, 'source')
    )
      return [];

    const [mainWeight = 0, ...otherWeights] = cues
      .map((cue) => SUBJECT_WEIGHTS[cue] ?? 0)
      .sort((first, second) => second - first);
    const isIntroduction = mainWeight === 0 && /(?::-?|يل[يى]|following|follows)\W?$/.test(text);
    const hasSum = mainWeight > 0 && CURRENCY_PATTERN.test(text);
    const score = sum([
      mainWeight,
      Math.min(1, sum(otherWeights) / 4),
      ...cues.map((cue) => FORM_WEIGHTS[cue] ?? 0),
      hasSum ? 1.5 : 0,
      isIntroduction ? -4 : 0,
      // The main news comes first: the bonus falls from 2.5 towards -2.5.
      5 * 0.88 ** counts[sentence.lang] - 2.5,
    ]);
    if (mainWeight > 0 && !cues.includes('routine')) counts[sentence.lang]++;
    return { ...sentence, cues, score };
  });
}

/** Returns the best sentences of each language that do not repeat each other, best first. */
export function selectPassages<Sentence extends Candidate>(candidates: readonly Sentence[]): Sentence[] {
  const passages = LANGUAGES.flatMap((lang) => {
    const ranked = sortBy(
      candidates.filter((candidate) => candidate.lang === lang),
      [({ score }) => -score],
    );
    const minScore = Math.max(
      MIN_PASSAGE_SCORE,
      Math.min(STRONG_SCORE, MIN_SHARE_OF_BEST * (ranked[0]?.score ?? 0)),
    );
    const selected: Sentence[] = [];
    for (const candidate of ranked) {
      if (candidate.score < minScore || selected.length === MAX_PASSAGES_PER_LANGUAGE) break;
      if (!selected.some((passage) => isRepetition(passage, candidate))) selected.push(candidate);
    }
    return selected;
  });
  return sortBy(passages, [({ score }) => -score]);
}

/** False for a passage that only says, for example, that statements were approved. */
export function isNews({ score, cues, words }: Candidate): boolean {
  const hasSubstance = cues.some(
    (cue) => cue in SUBJECT_WEIGHTS && (cue !== 'business' || CURRENCY_PATTERN.test(joinWords(words))),
  );
  return hasSubstance && score >= MIN_NEWS_SCORE;
}

function removeLeadIn(sentence: DocumentSentence): DocumentSentence & Pick<Candidate, 'recital'> {
  const tokens = sentence.words.flatMap(({ text }, wordIndex) =>
    tokenizeText(text).map((token) => ({ token, wordIndex })),
  );
  const matches = PASSAGE_CUES.findLongest(tokens.map(({ token }) => token));
  const [recitalStart, newsStart] = ['reference', 'leadIn'].map((cue) => {
    const match = matches.find(({ value }) => value === cue);
    return match && (tokens[match.end - 1]?.wordIndex ?? 0) + 1;
  });
  if (!newsStart) return sentence;
  return {
    ...sliceWords(sentence, newsStart),
    recital: recitalStart ? sliceWords(sentence, recitalStart, newsStart) : undefined,
  };
}

function sliceWords(sentence: DocumentSentence, start: number, end?: number): DocumentSentence {
  const words = sentence.words.slice(start, end);
  return {
    ...sentence,
    words,
    lines: sentence.lines.filter((line) => intersection(line.words, words).length > 0),
  };
}

function isRepetition(first: DocumentSentence, second: DocumentSentence): boolean {
  const [firstTokens = [], secondTokens = []] = [first, second].map(({ words }) =>
    uniq(tokenizeText(joinWords(words)).filter((token) => token.length > 3)),
  );
  return (
    intersection(firstTokens, secondTokens).length > 0.65 * Math.min(firstTokens.length, secondTokens.length)
  );
}
