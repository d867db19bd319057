import type { IsoDate } from '@egx/rules/market-time';
import { uniq } from 'es-toolkit';
import type { CompanyHistory, RightsIssue } from '../model/history';
import type { Quote } from '../model/quote';

type Close = Pick<Quote, 'last' | 'currency' | 'previousClose'>;

export function listExDates({ shareChanges, rightsIssues }: CompanyHistory): IsoDate[] {
  return uniq([...shareChanges, ...rightsIssues].flatMap(({ exDate }) => exDate ?? []));
}

/**
 * Returns the divisor of the prices before `exDate`, given the closes on each side of it. It is 1 for imported
 * closes that show no such step, because their publisher adjusted them already.
 */
export function getPriceDivisor(
  history: CompanyHistory,
  exDate: IsoDate,
  before: Close,
  after: Close,
): number {
  const divisor = getFiledDivisor(history, exDate, before);
  const isExchangeQuote = before.previousClose !== null;
  const step = before.last / after.last;
  return isExchangeQuote || isCloserRatio(step, divisor, 1) ? divisor : 1;
}

/** Returns the divisor that the terms of the capital changes of `exDate` give. */
export function getFiledDivisor(history: CompanyHistory, exDate: IsoDate, before: Close): number {
  return [
    ...history.shareChanges.filter((change) => change.exDate === exDate).map(({ factor }) => factor),
    ...history.rightsIssues
      .filter((issue) => issue.exDate === exDate)
      .map((issue) => getRightsDivisor(issue, before)),
  ].reduce((product, factor) => product * factor, 1);
}

/** Measures the change of a quote on its ex-date from the adjusted close, unless its source did so. */
export function adjustDailyChange(quote: Quote, closeBefore: number, divisor: number): Quote {
  const adjustedClose = closeBefore / divisor;
  const statedClose = quote.last / (1 + quote.changePct / 100);
  if (!isCloserRatio(statedClose, closeBefore, adjustedClose)) return quote;
  const changePct = Math.round((quote.last / adjustedClose - 1) * 10_000) / 100;
  return { ...quote, changePct, previousClose: adjustedClose };
}

/** The close over the theoretical price after the issue. A right to pay more than the market price is worthless. */
function getRightsDivisor(
  { shareRatio, pricePerShare, currency }: RightsIssue,
  { last, ...close }: Close,
): number {
  if (!shareRatio || !pricePerShare || currency !== close.currency) return 1;
  return Math.max(1, (last * (1 + shareRatio)) / (last + shareRatio * pricePerShare));
}

function isCloserRatio(value: number, candidate: number, alternative: number): boolean {
  return Math.abs(Math.log(value / candidate)) < Math.abs(Math.log(value / alternative));
}
