import type { IsoDate } from '@egx/rules/market-time';
import { compileVocabulary } from '@egx/rules/phrases';
import type { ResultsFigures } from '../../model/facts';
import { findCurrency, findScale } from '../../text/amounts';
import { listCueValues } from '../../text/cues';
import { parseNumber, roundFigure } from '../../text/numbers';
import { findPeriod } from '../../text/periods';
import { getPunctuation, splitField, type Sentence } from '../../text/sentences';
import { PROFIT_QUALIFIERS } from './phrases';

interface Row {
  line: Sentence;
  labelWords: string[];
  value: Sentence;
}

/** A longer text before a colon is prose, not a label. */
const MAX_LABEL_LENGTH = 10;

const LABEL_WORDS = compileVocabulary({
  profit: ['صافي ربح|أرباح', 'net comparative| profit|profits'],
  loss: ['صافي خسارة|خسائر', 'net comparative| loss|losses'],
  comparative: ['مقارنة', 'comparative|comparison'],
  currency: ['العملة', 'currency'],
  period: ['القوائم المالية', 'أرقام', 'F/S'],
});

/** Reads the exchange's results form. Returns undefined when `body` has no net profit row. */
export function readResultsTable(
  body: readonly Sentence[],
  publicationDay: IsoDate,
): ResultsFigures | undefined {
  const rows = parseRows(body);
  const selectRows = (word: string): Row[] => rows.filter(({ labelWords }) => labelWords.includes(word));
  const resultRows = rows.filter(isResultRow);
  const currentRow = resultRows.find(({ labelWords }) => !labelWords.includes('comparative'));
  if (!currentRow) return undefined;

  const priorRow = resultRows.find(({ labelWords }) => labelWords.includes('comparative'));
  const [period, priorPeriod] = selectRows('period').map(({ line }) => findPeriod(line, publicationDay));
  const currencyText = (selectRows('currency')[0] ?? currentRow).value;
  return {
    period,
    priorPeriod,
    currency: findCurrency(currencyText),
    netProfit: readResult(currentRow, currencyText),
    priorNetProfit: priorRow && readResult(priorRow, currencyText),
  };
}

export function hasResultsTable(body: readonly Sentence[]): boolean {
  return parseRows(body).some(isResultRow);
}

function parseRows(body: readonly Sentence[]): Row[] {
  return body.flatMap((line) => {
    const field = splitField(line);
    if (!field || field.label.tokens.length > MAX_LABEL_LENGTH) return [];
    if (listCueValues(PROFIT_QUALIFIERS, [field.label]).includes('other')) return [];
    const labelWords = LABEL_WORDS.findAll(field.label.tokens).map(({ value }) => value);
    return [{ line, labelWords, value: field.value }];
  });
}

function isResultRow({ labelWords, value }: Row): boolean {
  return (
    (labelWords.includes('profit') || labelWords.includes('loss')) &&
    parseNumber(value.tokens[0]) !== undefined
  );
}

/** A loss is a positive number under a loss label, or a number with a minus sign or in parentheses. */
function readResult({ labelWords, value }: Row, currencyText: Sentence): number {
  const scale = findScale(value) ?? findScale(currencyText) ?? 1;
  const magnitude = roundFigure((parseNumber(value.tokens[0]) ?? 0) * scale);
  const isLoss = labelWords.includes('loss') || /[-−(]$/.test(getPunctuation(value, 0));
  return isLoss && magnitude > 0 ? -magnitude : magnitude;
}
