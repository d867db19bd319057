import type { PhraseMatch } from '@egx/rules/phrases';
import type { ResultsFigures } from '../facts';
import { findAmounts, isPerShareSize, type Amount } from '../text/amounts';
import { findCueAfter, findCueBefore } from '../text/cues';
import { findPercentages } from '../text/percentages';
import { getPunctuation, type Sentence, type Span } from '../text/sentences';
import { AMOUNT_ROLES, DIRECTIONS, MEASURES, PROFIT_QUALIFIERS } from './results-vocabulary';

type Measure = 'profit' | 'loss' | 'revenue' | 'sales' | 'other';

interface SentenceCues {
  sentence: Sentence;
  measures: PhraseMatch<Measure>[];
  qualifiers: PhraseMatch<string>[];
  directions: PhraseMatch<NonNullable<ResultsFigures['direction']>>[];
}

/** Words that may stand between a figure and the measure after it: "21% jump in net income". */
const LINKING_WORDS = new Set(['in', 'of', 'في', 'consolidated', 'standalone', 'yoy']);

/** Reads the figures of one sentence of prose. Each figure belongs to the measure named next to it. */
export function readSentenceFigures(sentence: Sentence): ResultsFigures {
  const { tokens } = sentence;
  const cues = {
    sentence,
    // With the prefix لل, a word such as استثمارات is part of a company's name.
    measures: MEASURES.findLongest(tokens).filter(
      ({ value, prefix }) => value !== 'other' || prefix !== 'لل',
    ),
    qualifiers: PROFIT_QUALIFIERS.findLongest(tokens),
    directions: DIRECTIONS.findLongest(tokens),
  };
  return { ...readAmounts(cues), ...readProfitChange(cues) };
}

function readAmounts(cues: SentenceCues): ResultsFigures {
  const roles = AMOUNT_ROLES.findLongest(cues.sentence.tokens);
  const figures: ResultsFigures = {};
  let previousEnd = 0;
  for (const amount of findAmounts(cues.sentence)) {
    const role = findRole(
      roles.filter(({ start }) => start >= previousEnd),
      amount,
      cues,
    );
    const measure = findMeasure(cues, amount);
    previousEnd = amount.end;
    if (measure === 'other' || role === 'difference' || isPerShareSize(amount)) continue;
    figures.currency ??= amount.currency;
    if (amount.currency !== figures.currency) continue;

    if (measure === 'profit' || measure === 'loss') {
      figures[role === 'prior' ? 'priorNetProfit' : 'netProfit'] ??=
        measure === 'loss' ? -amount.value : amount.value;
    } else if (role === 'current') {
      figures[measure] ??= amount.value;
    }
  }
  return figures;
}

function findRole(
  roles: PhraseMatch<string>[],
  amount: Amount,
  cues: SentenceCues,
): 'current' | 'prior' | 'difference' {
  // "From" and "by" are common words, so they count only directly before the amount or its measure.
  const adjacentRole =
    findCueBefore(roles, amount, 0) ??
    findCueBefore(roles, findCueBefore(cues.measures, amount, 1) ?? amount, 1);
  const isComparative = /^[بل]?(اكثر|اقل|يقرب)$/.test(
    cues.sentence.tokens[(adjacentRole?.start ?? 0) - 1] ?? '',
  );
  if (adjacentRole?.value === 'origin' && !isComparative) return 'prior';
  const directionBefore = findCueBefore(cues.directions, amount, 0)?.value;
  if (adjacentRole?.value === 'difference' || directionBefore === 'up' || directionBefore === 'down')
    return 'difference';
  const role = findCueBefore(
    roles.filter(({ value }) => value === 'current' || value === 'prior'),
    amount,
  );
  return role?.value === 'prior' ? 'prior' : 'current';
}

/** Returns the measure directly after `span` ("5 مليارات جنيه أرباحًا"), or else the nearest before it. */
function findMeasure(cues: SentenceCues, span: Span): Measure {
  const { measures, qualifiers } = cues;
  const measure = findMeasureAfter(cues, span) ?? findCueBefore(measures, span);
  if (!measure) return 'other';
  const lastEnd = Math.max(span.end, measure.end);
  const qualifier = qualifiers.findLast(({ start }) => start >= measure.end && start <= lastEnd);
  return qualifier?.value === 'other' ? 'other' : measure.value;
}

function findMeasureAfter(
  { sentence, measures }: SentenceCues,
  span: Span,
): PhraseMatch<Measure> | undefined {
  const measure = findCueAfter(measures, span, 2);
  if (!measure || !['', 'ال'].includes(measure.prefix) || /[,،]/.test(getPunctuation(sentence, span.end)))
    return undefined;
  return sentence.tokens.slice(span.end, measure.start).every((token) => LINKING_WORDS.has(token))
    ? measure
    : undefined;
}

function readProfitChange(cues: SentenceCues): Pick<ResultsFigures, 'direction' | 'statedChangePercent'> {
  const { sentence, directions, measures } = cues;
  const swing = directions.find(({ value }) => value !== 'up' && value !== 'down');
  if (swing) return { direction: swing.value };

  for (const percentage of findPercentages(sentence)) {
    const directionAfter = findCueAfter(
      directions.filter(({ prefix }) => prefix === ''),
      percentage,
      0,
    );
    const direction = (directionAfter ?? findCueBefore(directions, percentage))?.value;
    const span = { start: percentage.start, end: (directionAfter ?? percentage).end };
    if (direction && findMeasure(cues, span) === 'profit') {
      return { direction, statedChangePercent: direction === 'up' ? percentage.value : -percentage.value };
    }
  }
  const isOnlyAboutProfit = measures.length > 0 && measures.every(({ value }) => value === 'profit');
  const hasOneDirection = new Set(directions.map(({ value }) => value)).size === 1;
  const isQualified = cues.qualifiers.some(({ value }) => value === 'other');
  return isOnlyAboutProfit && hasOneDirection && !isQualified ? { direction: directions[0]?.value } : {};
}
