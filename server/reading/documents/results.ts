import { tokenizeText } from '@egx/rules/folding';
import { getMarketDay } from '@egx/rules/market-time';
import { isUndefined, maxBy, omitBy, sortBy, uniq } from 'es-toolkit';
import type { Period, ResultsFigures } from '../../model/facts';
import { parseItemText } from '../../text/item-text';
import { countSignificantDigits } from '../../text/numbers';
import { findPeriod } from '../../text/periods';
import { parseSentence } from '../../text/sentences';
import { readFacts } from '../../topics/read-facts';
import { BASES } from '../../topics/results/phrases';
import type { ConfirmedSentence } from './confirmation';
import { joinWords, type DocumentSentence } from './sentences';
import { ACCOUNT_WORDS, PROFIT_HEADINGS } from './vocabulary';

const MAX_BASIS_DISTANCE = 4;

export interface ProfitStatement {
  sentence: ConfirmedSentence;
  figures: ResultsFigures & { netProfit: number };
}

/** False for a profit in a budget, or in a release about something else, where it may be another company's. */
export function isUnderResultsHeading(
  sentence: DocumentSentence,
  allSentences: readonly DocumentSentence[],
): boolean {
  const index = allSentences.findIndex(({ words }) => words.some((word) => word === sentence.words[0]));
  const headings = allSentences
    .slice(0, index + 1)
    .flatMap(({ words }) => PROFIT_HEADINGS.findAll(tokenizeText(joinWords(words))));
  return headings.at(-1)?.value === 'results';
}

/**
 * Returns the sentences that state a document's main net profit. A release also states the last quarter's, the
 * standalone one and those of its segments; the main one is the first, unless another is consolidated or cumulative.
 */
export function findProfitStatements(
  sentences: readonly ConfirmedSentence[],
  publishedAt: Date,
): ProfitStatement[] {
  const statements = sentences.flatMap((sentence) => {
    const figures = readFigures(sentence.prose, publishedAt);
    const { netProfit } = figures;
    // Where OCR drops a number, "مليار جنيه" reads as one billion.
    const isImplied = (value?: number): boolean =>
      sentence.isScanned && /^[12]0+$/.test(String(Math.abs(value ?? 0)));
    if (netProfit === undefined || [netProfit, figures.priorNetProfit, figures.revenue].some(isImplied))
      return [];
    return { sentence, figures: { ...figures, netProfit } };
  });
  const groups = statements.map((first) =>
    statements.filter(({ figures }) => isEqualAtStatedPrecision(first.figures.netProfit, figures.netProfit)),
  );
  const [firstGroup = []] = groups;
  const first = mergeFigures(firstGroup);
  const outranksFirst = ({ basis, period, currency }: ResultsFigures): boolean =>
    currency === first.currency &&
    (first.basis === 'standalone'
      ? basis === 'consolidated'
      : basis !== 'standalone' &&
        period?.end === first.period?.end &&
        (period?.monthCount ?? 0) > (first.period?.monthCount ?? 12));
  return groups.find((group) => outranksFirst(mergeFigures(group))) ?? firstGroup;
}

/** Joins `statements`, and takes the basis and the period that they omit from the rest of the document. */
export function buildResults(
  statements: readonly ProfitStatement[],
  allSentences: readonly DocumentSentence[],
  opening: readonly ConfirmedSentence[],
  publishedAt: Date,
): ResultsFigures {
  const figures = mergeFigures(statements);
  const bases = uniq(allSentences.flatMap(listBases));
  const documentPeriod = findDocumentPeriod(opening, figures.period, publishedAt);
  // A sentence may name only the period that it compares with.
  const isOwnPeriod = (figures.period?.end ?? '') >= (documentPeriod?.end ?? '');
  return omitBy(
    {
      ...figures,
      basis: figures.basis ?? (bases.length === 1 ? bases[0] : undefined),
      period: isOwnPeriod ? figures.period : documentPeriod,
    },
    isUndefined,
  );
}

/** True if one figure is the other one, rounded or cut to fewer digits. */
export function isEqualAtStatedPrecision(first: number, second: number): boolean {
  const difference = Math.abs(first - second);
  return (
    difference < Math.max(getPrecision(first), getPrecision(second)) && difference <= 0.05 * Math.abs(first)
  );
}

/** "Separate" and مستقلة name a basis only beside a word for the accounts. */
function listBases({ words }: DocumentSentence): ResultsFigures['basis'][] {
  const tokens = tokenizeText(joinWords(words));
  const accountWords = ACCOUNT_WORDS.findAll(tokens);
  return BASES.findLongest(tokens)
    .filter((basis) => accountWords.some(({ start }) => Math.abs(start - basis.start) <= MAX_BASIS_DISTANCE))
    .map(({ value }) => value);
}

function getPrecision(value: number): number {
  return 10 ** (Math.floor(Math.log10(Math.abs(value))) + 1 - countSignificantDigits(value));
}

function readFigures(body: string, publishedAt: Date): ResultsFigures {
  const action = readFacts(parseItemText({ title: '', body, publishedAt }), {
    topic: 'results',
    stage: 'unstated',
  });
  return action.topic === 'results' ? omitBy(action.facts, isUndefined) : {};
}

/** Both figures of a comparison come from one sentence, so that they have the same rounding. */
function mergeFigures(statements: readonly ProfitStatement[]): ResultsFigures {
  const allFigures = statements.map(({ figures }) => figures);
  const [best] = sortBy(allFigures, [
    ({ priorNetProfit }) => Number(priorNetProfit === undefined),
    ({ netProfit }) => getPrecision(netProfit),
  ]);
  const periods = allFigures.flatMap(({ period }) => period ?? []);
  return {
    ...allFigures.reduceRight<ResultsFigures>((later, earlier) => ({ ...later, ...earlier }), {}),
    netProfit: best?.netProfit,
    priorNetProfit: best?.priorNetProfit,
    period: maxBy(periods, ({ end }) => (end ? Date.parse(end) : 0)),
  };
}

function findDocumentPeriod(
  opening: readonly ConfirmedSentence[],
  stated: Period | undefined,
  publishedAt: Date,
): Period | undefined {
  const day = getMarketDay(publishedAt);
  const periods = opening
    .flatMap(({ prose }) => findPeriod(parseSentence(prose), day) ?? [])
    .filter(
      ({ end, monthCount }) => end && end < day && (!stated?.monthCount || monthCount === stated.monthCount),
    );
  const latestPeriods = periods.filter(({ end = '' }) => periods.every((other) => (other.end ?? '') <= end));
  const hasOneLength = uniq(latestPeriods.flatMap(({ monthCount }) => monthCount ?? [])).length === 1;
  return hasOneLength
    ? latestPeriods.find(({ monthCount }) => monthCount)
    : latestPeriods[0] && { end: latestPeriods[0].end };
}
