import type { PhraseMatcher } from '@egx/rules/phrases';
import { sliceSentence, type Sentence, type Span } from './sentences';

// A cue is a phrase that gives a nearby figure its meaning, such as "payment date" before a date.

/** Returns the last of `cues` that ends at most `maxGap` tokens before `span`. */
export function findCueBefore<Cue extends Span>(
  cues: readonly Cue[],
  span: Span,
  maxGap = Infinity,
): Cue | undefined {
  return cues.findLast(({ end }) => end <= span.start && span.start - end <= maxGap);
}

/** Returns the first of `cues` that starts at most `maxGap` tokens after `span`. */
export function findCueAfter<Cue extends Span>(
  cues: readonly Cue[],
  span: Span,
  maxGap = Infinity,
): Cue | undefined {
  return cues.find(({ start }) => start >= span.end && start - span.end <= maxGap);
}

/** Returns the values of the longest matches in `sentences`, in text order. */
export function listCueValues<Value>(matcher: PhraseMatcher<Value>, sentences: readonly Sentence[]): Value[] {
  return sentences.flatMap(({ tokens }) => matcher.findLongest(tokens)).map(({ value }) => value);
}

/** Returns the part of `sentence` before the first match, or all of it without a match. */
export function truncateAtCue(sentence: Sentence, matcher: PhraseMatcher<unknown>): Sentence {
  const [cue] = matcher.findAll(sentence.tokens);
  // Matchers cache word forms by token array, so a copy would be analysed again.
  return cue ? sliceSentence(sentence, 0, cue.start) : sentence;
}
