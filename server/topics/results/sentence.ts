import type { PhraseMatch } from '@egx/rules/phrases';
import type { ResultsFigures } from '../../model/facts';
import { findAmounts, isPerShareSize, type Amount } from '../../text/amounts';
import { findCueAfter, findCueBefore } from '../../text/cues';
import { findPercentages } from '../../text/percentages';
import {
  getPunctuation,
  OPENING_QUOTE,
  sliceSentence,
  splitField,
  type Sentence,
  type Span,
} from '../../text/sentences';
import { AMOUNT_ROLES, DIRECTIONS, MEASURES, PROFIT_QUALIFIERS, SWINGS } from './phrases';

type Measure = 'profit' | 'loss' | 'revenue' | 'sales' | 'other';

interface SentenceCues {
  sentence: Sentence;
  measures: PhraseMatch<Measure>[];
  qualifiers: PhraseMatch<string>[];
  directions: PhraseMatch<'up' | 'down'>[];
}

/** What may stand between a figure and the measure after it: "EGP 13m in 9M-25 consolidated net profits". */
const LINKING_WORD = /^(in|of|في|consolidated|standalone|unaudited|yoy|fy|[hqm]|\d+)$/;
const MAX_LINK_LENGTH = 8;
/** A figure after a second verb is that verb's: "تودع الخسائر وتحقق 410 ملايين جنيه". */
const COORDINATED_VERB = /^و[تي].+[^ه]$/;

/** Reads the figures of one sentence of prose. Each figure belongs to the measure named next to it. */
export function readSentenceFigures(sentence: Sentence): ResultsFigures {
  const cues = {
    sentence,
    measures: findMeasures(sentence),
    qualifiers: PROFIT_QUALIFIERS.findLongest(sentence.tokens),
    directions: DIRECTIONS.findLongest(sentence.tokens),
  };
  return { ...readAmounts(cues), ...(readSwing(cues) ?? readProfitChange(cues)) };
}

function findMeasures(sentence: Sentence): PhraseMatch<Measure>[] {
  const speakerEnd = splitField(sentence)?.label.tokens.length ?? Infinity;
  // In "Company: sales of «Name»", the quoted name is one of the company's projects or services.
  const namesSegment = ({ start, end }: Span): boolean =>
    start >= speakerEnd && OPENING_QUOTE.test(getPunctuation(sentence, end));
  // With the prefix لل, a word such as استثمارات is part of a company's name.
  return MEASURES.findLongest(sentence.tokens)
    .filter(({ value, prefix }) => value !== 'other' || prefix !== 'لل')
    .map((measure) => (namesSegment(measure) ? { ...measure, value: 'other' } : measure));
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
  if (adjacentRole?.value === 'origin') return 'prior';
  const approximation = adjacentRole?.value === 'approximation' ? adjacentRole : undefined;
  // The verb may have its object before the amount: "تقلص خسائرها 40 مليون جنيه".
  const object = findCueBefore(cues.measures, approximation ?? amount, 0);
  const followsDirection = findCueBefore(cues.directions, object ?? approximation ?? amount, 0);
  if (adjacentRole?.value === 'difference' || followsDirection) return 'difference';
  const role = findCueBefore(
    roles.filter(({ value }) => value === 'current' || value === 'prior'),
    amount,
  );
  return role?.value === 'prior' ? 'prior' : 'current';
}

/** Returns the measure directly after `span` ("5 مليارات جنيه أرباحًا"), or else the nearest before it. */
function findMeasure(cues: SentenceCues, span: Span): Measure {
  const { sentence, measures, qualifiers } = cues;
  const measure = findMeasureAfter(cues, span) ?? findCueBefore(measures, span);
  if (!measure) return 'other';
  if (sentence.tokens.slice(measure.end, span.start).some((token) => COORDINATED_VERB.test(token)))
    return 'other';
  // A qualifier may also trail: "3 مليارات جنيه أرباح البنك في 2026 قبل الضرائب".
  const lastEnd = Math.max(span.end, measure.end);
  const nextMeasureStart = measures.find(({ start }) => start >= lastEnd)?.start ?? Infinity;
  const ownQualifiers = qualifiers.filter(({ start }) => start >= measure.end && start < nextMeasureStart);
  const qualifier =
    ownQualifiers.findLast(({ start, prefix }) => start < lastEnd || (start === lastEnd && prefix !== 'و')) ??
    ownQualifiers[0];
  return qualifier?.value === 'other' ? 'other' : measure.value;
}

function findMeasureAfter(
  { sentence, measures }: SentenceCues,
  span: Span,
): PhraseMatch<Measure> | undefined {
  const measure = findCueAfter(measures, span, MAX_LINK_LENGTH);
  if (!measure || !['', 'ال'].includes(measure.prefix)) return undefined;
  const link = sliceSentence(sentence, span.end, measure.start);
  const isLinked =
    link.tokens.every((token) => LINKING_WORD.test(token)) && !/[,،]/.test(link.separators.join(''));
  return isLinked ? measure : undefined;
}

/** Reads "swings to a loss", "تتحول للربحية" and "تتحول من الخسارة". */
function readSwing({ sentence, measures }: SentenceCues): ResultsFigures | undefined {
  const [swing] = SWINGS.findLongest(sentence.tokens);
  const measure = swing && findCueAfter(measures, swing, MAX_LINK_LENGTH);
  if (!measure || (measure.value !== 'profit' && measure.value !== 'loss')) return undefined;
  // Directly after the verb, a bare Arabic noun is its subject: "تحولت أرباح الشركة إلى خسائر".
  const isSubject =
    measure.start === swing.end &&
    !measure.prefix.startsWith('ل') &&
    sentence.tokens[measure.start] !== 'profitable';
  const isOrigin =
    isSubject ||
    sentence.tokens.slice(swing.end, measure.start).some((token) => token === 'من' || token === 'from');
  return { direction: (measure.value === 'profit') === isOrigin ? 'turned_to_loss' : 'turned_to_profit' };
}

function readProfitChange(cues: SentenceCues): ResultsFigures {
  const { sentence, directions, measures } = cues;
  const bareDirections = directions.filter(({ prefix }) => prefix === '');
  // A list of changes "respectively" is in the order of the measures, so the nearest measure is not theirs.
  const isList = sentence.tokens.some((token) => ['respectively', 'التوالي', 'الترتيب'].includes(token));
  for (const percentage of isList ? [] : findPercentages(sentence)) {
    // The direction follows in "21% jump in profit" and "21% profit jump", and precedes in "profit up 21%".
    const adjacentDirection = findCueAfter(bareDirections, percentage, 0);
    const adjacentMeasure = findCueAfter(measures, percentage, 0);
    const direction =
      findCueAfter(bareDirections, adjacentMeasure ?? percentage, 0) ?? findCueBefore(directions, percentage);
    const span = { start: percentage.start, end: (adjacentDirection ?? percentage).end };
    if (direction && findMeasure(cues, span) === 'profit') {
      const sign = direction.value === 'up' ? 1 : -1;
      return { direction: direction.value, statedChangePercent: sign * percentage.value };
    }
  }
  const isOnlyAboutProfit = measures.length > 0 && measures.every(({ value }) => value === 'profit');
  const hasOneDirection = new Set(directions.map(({ value }) => value)).size === 1;
  const isQualified = cues.qualifiers.some(({ value }) => value === 'other');
  return isOnlyAboutProfit && hasOneDirection && !isQualified ? { direction: directions[0]?.value } : {};
}
