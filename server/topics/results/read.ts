import type { IsoDate } from '@egx/rules/market-time';
import { isUndefined, omitBy, pick } from 'es-toolkit';
import type { Period, ResultsFacts, ResultsFigures } from '../../model/facts';
import type { DateCheck } from '../../model/reading';
import { listCueValues, truncateAtCue } from '../../text/cues';
import { isInDayRange } from '../../text/dates';
import type { ItemText } from '../../text/item-text';
import { findPeriod } from '../../text/periods';
import type { Sentence } from '../../text/sentences';
import type { Statement } from '../definition';
import type { AnnotatedText } from '../lexicon';
import { findBasis, readResultsForm } from './form';
import { COMPARISONS, DIGRESSIONS, PARTIAL_SCOPES } from './phrases';
import { readSentenceFigures } from './sentence';

/** Some companies file years late, but none before its period ends. */
const POSSIBLE_END_DAYS = { min: -8 * 365, max: 0 };
/** A headline rounds the lead's figure by up to this fraction. */
const ROUNDING_TOLERANCE = 0.05;

export function readResults(text: AnnotatedText): Statement<ResultsFacts> {
  const statements = readResultsForm(text.body, text.publicationDay);
  const main = statements.find(({ facts }) => facts.basis === 'consolidated') ?? statements[0];
  if (!main) {
    const period = findMainPeriod(text);
    return {
      facts: checkPeriods({ ...readProse(selectSentences(text, period)), period }, text.publicationDay),
    };
  }

  const titleBasis = findBasis(text.title);
  const { basis = titleBasis, period = findMainPeriod(text) } = main.facts;
  const standalone = statements.find(({ facts }) => basis === 'consolidated' && facts.basis === 'standalone');
  return {
    facts: {
      ...checkPeriods({ ...main.facts, basis, period }, text.publicationDay),
      standalone: standalone?.facts,
    },
    figures: main.figures,
    disputedFacts: [
      ...(main.disputedFacts ?? []),
      ...(titleBasis && titleBasis !== basis && !standalone ? ['basis'] : []),
    ],
  };
}

function checkPeriods(figures: ResultsFigures, publicationDay: IsoDate): ResultsFigures & DateCheck {
  const { period, priorPeriod } = figures;
  const isOrdered = ({ start = '', end }: Period = {}): boolean => !end || start < end;
  if (!isOrdered(period) || (period?.end && !isInDayRange(period.end, publicationDay, POSSIBLE_END_DAYS)))
    return { ...figures, period: undefined, hasImpossibleDate: true };
  const isPriorPossible = isOrdered(priorPeriod) && isOrdered({ start: priorPeriod?.end, end: period?.end });
  return isPriorPossible ? figures : { ...figures, priorPeriod: undefined };
}

/** Returns the first period of the text, with the dates of a later mention when it has none itself. */
function findMainPeriod({ sentences, publicationDay }: ItemText): Period | undefined {
  const periods = sentences.flatMap(
    (sentence) => findReportedPeriod(removeDigression(sentence), publicationDay) ?? [],
  );
  const [first] = periods;
  return periods.find((period) => period.end && period.monthCount && isSamePeriod(period, first)) ?? first;
}

/** A period after "compared with" is the prior one. */
function findReportedPeriod(sentence: Sentence, publicationDay: IsoDate): Period | undefined {
  return findPeriod(truncateAtCue(sentence, COMPARISONS), publicationDay);
}

function removeDigression(sentence: Sentence): Sentence {
  return truncateAtCue(sentence, DIGRESSIONS);
}

/** True unless the periods differ in a field that both have. */
function isSamePeriod(first: Period | undefined, second: Period | undefined): boolean {
  return (['end', 'monthCount'] as const).every(
    (key) => !first?.[key] || !second?.[key] || first[key] === second[key],
  );
}

/** Keeps what the text reports of the whole company for `period`. A sentence without a period continues the last. */
function selectSentences(
  { title, sentences, publicationDay }: ItemText,
  period: Period | undefined,
): Sentence[] {
  if (listCueValues(PARTIAL_SCOPES, title.map(removeDigression)).length > 0) return [];
  let currentPeriod = period;
  return sentences.map(removeDigression).filter((sentence) => {
    currentPeriod = findReportedPeriod(sentence, publicationDay) ?? currentPeriod;
    return isSamePeriod(currentPeriod, period) && listCueValues(PARTIAL_SCOPES, [sentence]).length === 0;
  });
}

function readProse(sentences: Sentence[]): ResultsFigures {
  const figures = sentences
    .map((sentence) => ({ ...readSentenceFigures(sentence), basis: findBasis([sentence]) }))
    .reduce<ResultsFigures>(mergeFigures, {});
  const { netProfit, priorNetProfit } = figures;
  // "Up" and a percentage describe a profit that follows a profit.
  const involvesLoss = Math.min(netProfit ?? 0, priorNetProfit ?? 0) < 0;
  const isSwing = figures.direction?.startsWith('turned');
  return {
    ...figures,
    priorNetProfit: netProfit === undefined ? undefined : priorNetProfit,
    direction: involvesLoss && !isSwing ? undefined : figures.direction,
    statedChangePercent: involvesLoss || isSwing ? undefined : figures.statedChangePercent,
  };
}

/** Earlier figures win. A later sentence adds to them only if it does not contradict them. */
function mergeFigures(earlier: ResultsFigures, later: ResultsFigures): ResultsFigures {
  const isContradiction = (['currency', 'direction', 'basis'] as const).some(
    (key) => earlier[key] && later[key] && earlier[key] !== later[key],
  );
  const profitRatio = earlier.netProfit && later.netProfit ? later.netProfit / earlier.netProfit : 1;
  if (isContradiction || Math.abs(profitRatio - 1) > ROUNDING_TOLERANCE) return earlier;

  const merged = { ...later, ...omitBy(earlier, isUndefined) };
  // Both figures of a comparison come from one sentence, so that they have the same rounding.
  const addsComparison = later.netProfit && later.priorNetProfit && !earlier.priorNetProfit;
  return addsComparison ? { ...merged, ...pick(later, ['netProfit']) } : merged;
}
