import type { IsoDate } from '@egx/rules/market-time';
import type { Period, ResultsFigures } from '../../model/facts';
import { findCurrency, findScale } from '../../text/amounts';
import { listCueValues } from '../../text/cues';
import { getIsoValue, type Figure } from '../../text/figures';
import { parseNumber, roundFigure } from '../../text/numbers';
import { buildRange, findPeriod } from '../../text/periods';
import { splitField, type Sentence } from '../../text/sentences';
import type { AnnotatedSentence } from '../../text/terms';
import type { Statement } from '../definition';
import { isTermOf, mentionsAny } from '../lexicon';
import { BASES, PROFIT_QUALIFIERS } from './phrases';

/** A "Net Profit : 1,200" line, with the line above it that names its period. */
interface ResultRow {
  line: AnnotatedSentence;
  value: Sentence;
  periodLine: AnnotatedSentence | undefined;
}

const MAX_UNSCALED_FACTOR = 30;
const LOSS_WORD = /^(?:loss|losses|خساره|خساير|خسائر)$/;
const SCALE_NOTE = /^\D*(?:in thousands?|in millions?|بالالف|بالالاف|بالمليون|بالملايين)\D*$/;
const COMPARATIVE = /^(?:ال)?مقارنه$|^compar(?:ative|ison)$/;

export function hasResultsForm(body: readonly AnnotatedSentence[]): boolean {
  return listRows(body).length > 0;
}

/** Reads the exchange's results form: one statement, or one for each basis. */
export function readResultsForm(
  body: readonly AnnotatedSentence[],
  publicationDay: IsoDate,
): Statement<ResultsFigures>[] {
  const rows = listRows(body);
  const currencyLine = body.find(({ terms }) => terms[0]?.concept === 'currencyLabel');
  const scaleNote = body.find(({ tokens }) => SCALE_NOTE.test(tokens.join(' ')));
  const formScale = (currencyLine && findScale(currencyLine)) ?? (scaleNote && findScale(scaleNote)) ?? 1;
  const getPeriod = (row: ResultRow | undefined): Period | undefined =>
    row?.periodLine && (findDateRange(row.periodLine) ?? findPeriod(row.periodLine, publicationDay));
  const isComparative = (row: ResultRow): boolean =>
    [...row.line.tokens, ...(row.periodLine?.tokens ?? [])].some((token) => COMPARATIVE.test(token)) ||
    (getPeriod(row)?.end ?? '9999') < (getPeriod(rows[0])?.end ?? '');

  return rows.flatMap((row, index) => {
    if (isComparative(row)) return [];
    const priorRow = rows.slice(index + 1, index + 2).find(isComparative);
    const [current, prior] = [readResult(row, formScale), priorRow && readResult(priorRow, formScale)];
    const facts = {
      basis: findBasis(row.periodLine ? [row.periodLine] : []),
      period: getPeriod(row),
      priorPeriod: getPeriod(priorRow),
      currency: findCurrency(row.value) ?? (currencyLine && findCurrency(currencyLine)),
      netProfit: current?.profit,
      priorNetProfit: prior?.profit,
    };
    const figures = [
      current && { ...current, role: 'netProfit' },
      prior && { ...prior, role: 'priorNetProfit' },
    ];
    const statedFigures = figures.filter((figure) => figure !== undefined);
    // Of two numbers of like size, one "in thousands", the other has most likely lost its scale.
    const unscaledFigures = statedFigures.filter((figure) =>
      statedFigures.some(
        (other) => other.scale > figure.scale && Math.abs(other.profit / figure.profit) > MAX_UNSCALED_FACTOR,
      ),
    );
    return { facts, figures: statedFigures, disputedFacts: unscaledFigures.map(({ role }) => role) };
  });
}

function findDateRange({ terms }: AnnotatedSentence): Period | undefined {
  const [start, end] = terms.filter(({ concept }) => concept === 'DATE').map(getIsoValue);
  return start && end ? buildRange(start, end) : undefined;
}

export function findBasis(sentences: readonly Sentence[]): ResultsFigures['basis'] {
  const bases = listCueValues(BASES, sentences);
  return new Set(bases).size === 1 ? bases[0] : undefined;
}

function listRows(body: readonly AnnotatedSentence[]): ResultRow[] {
  let periodLine: AnnotatedSentence | undefined;
  return body.flatMap((line) => {
    if (mentionsAny([line], 'statements', 'periodLabel') && mentionsAny([line], 'DATE')) periodLine = line;
    const field = isTermOf(line.terms[0], ['netProfit', 'netLoss']) ? splitField(line) : undefined;
    const hasNumber = field?.value.tokens.slice(0, 2).some((token) => /^\d/.test(token));
    if (!field || !hasNumber || listCueValues(PROFIT_QUALIFIERS, [line]).includes('other')) return [];
    const row = { line, value: field.value, periodLine };
    periodLine = undefined;
    return row;
  });
}

/** A loss is a number under a loss label or beside that word, in parentheses, or with a minus sign on either side. */
function readResult(
  { line, value }: ResultRow,
  formScale: number,
): (Omit<Figure, 'role'> & { profit: number; scale: number }) | undefined {
  const index = value.tokens.findIndex((token) => /^\d/.test(token));
  const number = parseNumber(value.tokens[index]);
  // Digits directly after the number are the rest of a mistyped one: "12, 345,678".
  const isBroken = /^[1-9]|^0+[1-9]/.test(value.tokens[index + 1] ?? '');
  const scale = findScale(value) ?? formScale;
  // Only millions are given with three decimals. Elsewhere, the point of "45.300" may separate thousands.
  const isAmbiguous = scale < 1e6 && /^\d+\.\d{3,}$|,(?:\d{1,2}|\d{4,})$/.test(value.tokens[index] ?? '');
  // The dash of ":- 45" and of a final "45 -" may be a minus sign or punctuation.
  const hasLooseDash = /:[-–] $/.test(value.separators[index] ?? '') || /\d [-−–]\s*$/.test(line.text);
  if (number === undefined || isBroken || isAmbiguous || hasLooseDash) return undefined;
  const magnitude = roundFigure(number * scale);
  const isLoss =
    line.terms[0]?.concept === 'netLoss' ||
    /[-−–(]\s*$/.test(value.separators.slice(0, index + 1).join('')) ||
    LOSS_WORD.test(value.tokens[index === 0 ? 1 : 0] ?? '') ||
    /^[-−–]/.test(value.separators[index + 1] ?? '');
  const start = line.tokens.length - value.tokens.length + index;
  const profit = isLoss && magnitude > 0 ? -magnitude : magnitude;
  return { concept: 'NUMBER', sentence: line, start, end: start + 1, value: magnitude, profit, scale };
}
