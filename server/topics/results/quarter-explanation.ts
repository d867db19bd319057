import { formatCount } from '@egx/rules/format';
import { formatMonth } from '@egx/rules/format-date';
import { getMonthEnd, getYear, MONTHS_PER_QUARTER, QUARTERS_PER_YEAR } from '@egx/rules/months';
import { compareProfit, getChangeFractionDigits, type ProfitChange } from '@egx/rules/results';
import { takeWhile } from 'es-toolkit';
import type { ResultsFigures } from '../../model/facts';
import type { CompanyHistory, Quarter } from '../../model/history';
import {
  composeSentence,
  createLocalized,
  describeAmount,
  describePercent,
  fillTemplate,
  joinPhrases,
  type OptionalPhrase,
} from '../../wording/phrases';

const MIN_RUN_LENGTH = 3;
const MIN_RECORD_LENGTH = 2 * QUARTERS_PER_YEAR;
/** After a larger restatement, last year's filed figures measure something else. */
const MAX_RESTATEMENT = 0.02;

/** Says what the last quarter of `figures` made alone, and how that compares with the company's past. */
export function explainQuarter(
  figures: ResultsFigures,
  history: CompanyHistory | undefined,
): OptionalPhrase[] {
  const record = history ? listUnbrokenRecord(figures, history) : [];
  return [explainAmount(record), explainRun(record), explainHighest(record)];
}

/** Returns the last quarter of `figures`, and those before it up to the first gap. Newest first. */
function listUnbrokenRecord({ netProfit, period }: ResultsFigures, { quarters }: CompanyHistory): Quarter[] {
  const end = period?.end && getMonthEnd(period.end);
  const latest = quarters.find((quarter) => quarter.end === end && quarter.statement.netProfit === netProfit);
  if (!latest) return [];
  const series = quarters.filter(
    (quarter) =>
      quarter.basis === latest.basis && quarter.currency === latest.currency && quarter.end <= latest.end,
  );
  return series
    .reverse()
    .filter((quarter, index) => quarter.end === getMonthEnd(latest.end, -index * MONTHS_PER_QUARTER));
}

function compareWithYearEarlier(record: Quarter[], index: number): ProfitChange | null {
  const [quarter, yearEarlier] = [record[index], record[index + QUARTERS_PER_YEAR]];
  if (!quarter || !yearEarlier) return null;
  const filedProfit = yearEarlier.statement.netProfit;
  const isRestated =
    Math.abs((quarter.statement.priorNetProfit ?? filedProfit) / filedProfit - 1) > MAX_RESTATEMENT;
  return isRestated
    ? null
    : compareProfit({ netProfit: quarter.netProfit, priorNetProfit: yearEarlier.netProfit });
}

function describeResult(quarter: Quarter | undefined): OptionalPhrase {
  const amount = describeAmount(quarter?.netProfit, quarter?.currency);
  return quarter && quarter.netProfit < 0
    ? fillTemplate(amount, 'صافي خسارة بقيمة {}', 'a net loss of {}')
    : fillTemplate(amount, 'صافي ربح بقيمة {}', 'a net profit of {}');
}

function explainAmount(record: Quarter[]): OptionalPhrase {
  const [latest, previous] = record;
  if (!latest) return null;
  // The title of a first quarter has its amount and its change.
  if (latest.number === 1)
    return fillTemplate(
      describeResult(previous),
      'سجّل الربع السابق مباشرة {}.',
      'The quarter before it made {}.',
    );

  const month = createLocalized((language) => formatMonth(latest.end, language));
  const result = joinPhrases([
    fillTemplate(month, 'سجّل الربع المنتهي في {} وحده', 'The quarter to {} alone made'),
    describeResult(latest),
  ]);
  return composeSentence(joinPhrases([result, describeYearlyChange(record)], { ar: '، ', en: ', ' }));
}

function describeYearlyChange(record: Quarter[]): OptionalPhrase {
  const change = compareWithYearEarlier(record, 0);
  const percent = describePercent(change?.percent, getChangeFractionDigits(change?.percent ?? 0));
  if (change?.kind === 'profit_rose')
    return fillTemplate(percent, 'بزيادة {} على أساس سنوي', '{} more than a year earlier');
  if (change?.kind === 'profit_fell')
    return fillTemplate(percent, 'بانخفاض {} على أساس سنوي', '{} less than a year earlier');
  return (
    change &&
    fillTemplate(describeResult(record[QUARTERS_PER_YEAR]), 'مقابل {} قبل عام', 'against {} a year earlier')
  );
}

/** A run whose start is not on record is worded as a minimum. */
function explainRun(record: Quarter[]): OptionalPhrase {
  const isLoss = (record[0]?.netProfit ?? 0) < 0;
  const kinds = record.map(({ netProfit }, index) => {
    if (netProfit < 0) return 'loss';
    return isLoss ? 'profit' : compareWithYearEarlier(record, index)?.kind;
  });
  const [kind] = kinds;
  const length = takeWhile(kinds, (other) => other === kind).length;
  if (length < MIN_RUN_LENGTH) return null;
  const count = createLocalized((language) => formatCount(length, 'quarter', language, 'genitive'));
  const run = kinds[length]
    ? fillTemplate(count, 'في {} على التوالي', '{} in a row')
    : fillTemplate(count, 'فيما لا يقل عن {} على التوالي', 'at least {} in a row');
  if (kind === 'loss')
    return fillTemplate(run, 'سجّلت الشركة خسارة {}.', 'The company has made a loss for {}.');
  if (kind === 'profit_rose')
    return fillTemplate(
      run,
      'زاد الربح الفصلي على نظيره قبل عام {}.',
      'Quarterly profit has risen year on year for {}.',
    );
  return (
    kind === 'profit_fell' &&
    fillTemplate(
      run,
      'قلّ الربح الفصلي عن نظيره قبل عام {}.',
      'Quarterly profit has fallen year on year for {}.',
    )
  );
}

function explainHighest([latest, ...earlier]: Quarter[]): OptionalPhrase {
  if (!latest || latest.netProfit <= 0) return null;
  const lowerQuarters = takeWhile(earlier, ({ netProfit }) => netProfit < latest.netProfit);
  const higherQuarter = earlier[lowerQuarters.length];
  const oldest = higherQuarter ?? lowerQuarters.at(-1);
  if (!oldest || lowerQuarters.length < MIN_RECORD_LENGTH) return null;
  const year = getYear(oldest.end);
  return higherQuarter
    ? { ar: `هذا أعلى ربح فصلي منذ ${year}.`, en: `This is the highest quarterly profit since ${year}.` }
    : {
        ar: `هذا أعلى ربح فصلي في سجلنا المتصل الذي يبدأ في ${year}.`,
        en: `This is the highest quarterly profit in our unbroken record, which starts in ${year}.`,
      };
}
