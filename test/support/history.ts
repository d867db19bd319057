import { getMonthEnd, getMonthStart } from '@egx/rules/months';
import { deriveMatters } from '@egx/server/events/matters/derive';
import { deriveHistory } from '@egx/server/history/derive';
import { createStatement } from './statements';

/** Filed at the end of the month after its period. */
export function createResultsStatement(
  end,
  monthCount,
  netProfit,
  { filedOn = getMonthEnd(end, 1), ...facts } = {},
) {
  const figures = {
    basis: 'consolidated',
    currency: 'EGP',
    period: { end, monthCount },
    netProfit,
    ...facts,
  };
  return createDatedStatement(filedOn, 'results', 'unstated', figures);
}

export function createDatedStatement(day, topic, stage, facts) {
  return createStatement(topic, facts, { day, stage });
}

export function deriveFromStatements(statements, today = '2026-06-01') {
  return deriveHistory(deriveMatters(statements), today);
}

function formatFormDate(day) {
  return day.split('-').reverse().join('/');
}

function createFiling(ticker, day, title, lines, kind = 'disclosure') {
  const symbol = `${ticker}.CA`;
  return {
    kind,
    symbol,
    title: `(${symbol}) ${title}`,
    body: lines.join('\n'),
    publishedAt: `${day}T09:00:00`,
  };
}

/** The exchange's results form, filed at the end of the month after its period. */
export function createResultsFiling(ticker, end, monthCount, netProfit, priorNetProfit) {
  const formatPeriod = (periodEnd) =>
    `F/S Consolidated Period : From ${formatFormDate(getMonthStart(periodEnd, 1 - monthCount))} To ${formatFormDate(periodEnd)}`;
  const lines = [
    'Currency : EGP',
    formatPeriod(end),
    `Net Profit : ${netProfit.toLocaleString('en-US')}`,
    formatPeriod(getMonthEnd(end, -12)),
    `Net Comparative Profit : ${priorNetProfit.toLocaleString('en-US')}`,
  ];
  return createFiling(
    ticker,
    getMonthEnd(end, 1),
    `Reports ${monthCount} Months Consolidated Results`,
    lines,
    'earnings',
  );
}

export function createDividendFiling(ticker, day, { couponNumber, perShare, cutOffDate, paymentDate }) {
  return createFiling(ticker, day, 'Declares Cash Dividends', [
    `Coupon No. : ${couponNumber}`,
    `Dividend per Share : EGP ${perShare}`,
    `Payment Date : ${formatFormDate(paymentDate)}`,
    `Dividend Date : ${formatFormDate(cutOffDate)}`,
  ]);
}

export function createBonusFiling(ticker, day, { shareRatio, cutOffDate, exDate }) {
  return createFiling(ticker, day, 'Declares a Stock Dividends', [
    `Stock dividend of ${shareRatio} bonus share for each 1 original share`,
    `Dividend Date : ${formatFormDate(cutOffDate)}`,
    `Ex-Dividend Date : ${formatFormDate(exDate)}`,
  ]);
}
