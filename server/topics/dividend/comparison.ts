import { countDaysBetween } from '@egx/rules/market-time';
import { getChangeFractionDigits } from '@egx/rules/results';
import { compact, round, sumBy } from 'es-toolkit';
import type { DividendFacts } from '../../model/facts';
import type { CompanyHistory } from '../../model/history';
import {
  composeSentence,
  describeMoney,
  describePercent,
  fillTemplate,
  joinPhrases,
  type OptionalPhrase,
} from '../../wording/phrases';

/** An annual dividend moves by some months from year to year. */
const YEAR_EARLIER_DAYS = { min: 270, max: 450 };
const DAYS_PER_YEAR = 365;
const AMOUNT_FRACTION_DIGITS = 3;
const ADJUSTMENT_NOTE = {
  ar: 'بعد احتساب أثر الأسهم المجانية والتجزئة',
  en: 'adjusted for bonus shares and splits',
};

/** Compares an annual dividend with last year's. For a company that pays more often, it gives the year's total. */
export function compareWithPastDividends(
  { perShare, currency, cutOffDate }: DividendFacts,
  history: CompanyHistory | undefined,
): OptionalPhrase {
  if (!history) return null;
  const { dividends, proposedDividend } = history;
  const current = compact([...dividends, proposedDividend]).findLast(
    (dividend) =>
      dividend.perShare === perShare &&
      dividend.currency === currency &&
      dividend.cutOffDate === (cutOffDate ?? null),
  );
  if (!current) return null;

  const recent = dividends
    .map((dividend) => ({ ...dividend, ageDays: countDaysBetween(dividend.date, current.date) }))
    .filter(
      (dividend) =>
        dividend.currency === currency && dividend.ageDays > 0 && dividend.ageDays <= YEAR_EARLIER_DAYS.max,
    );
  const isAnnual = recent.length === 1 && recent.every(({ ageDays }) => ageDays >= YEAR_EARLIER_DAYS.min);
  const past = isAnnual ? recent : recent.filter(({ ageDays }) => ageDays <= DAYS_PER_YEAR);
  // Per share as the shares are at this dividend.
  const pastTotal =
    (sumBy(past, ({ adjustedPerShare }) => adjustedPerShare) * current.perShare) / current.adjustedPerShare;
  const roundedTotal = round(pastTotal, AMOUNT_FRACTION_DIGITS);
  const amount = describeMoney(roundedTotal, currency, 'accusative');
  if (!amount) return null;

  const comparison = isAnnual
    ? joinPhrases([
        describeDifference((current.perShare / pastTotal - 1) * 100),
        fillTemplate(amount, 'توزيع العام السابق البالغ {}', 'last year’s {}'),
      ])
    : fillTemplate(
        amount,
        'بلغت توزيعات السهم في 12 شهرًا قبله {}',
        'The dividends of the 12 months before it came to {} a share',
      );
  const isAdjusted =
    roundedTotal !==
    round(
      sumBy(past, (dividend) => dividend.perShare),
      AMOUNT_FRACTION_DIGITS,
    );
  return composeSentence(joinPhrases([comparison, isAdjusted && ADJUSTMENT_NOTE], { ar: '، ', en: ', ' }));
}

function describeDifference(changePercent: number): OptionalPhrase {
  const percent = describePercent(changePercent, getChangeFractionDigits(Math.abs(changePercent)));
  if (!percent) return { ar: 'يساوي المبلغ', en: 'The amount equals' };
  return changePercent > 0
    ? fillTemplate(percent, 'يزيد المبلغ {} على', 'The amount is {} more than')
    : fillTemplate(percent, 'يقل المبلغ {} عن', 'The amount is {} less than');
}
