import { groupBy, sortBy, sumBy } from 'es-toolkit';
import type { IsoDate } from './market-time';
import { getMonthStart } from './months';
import { multiplyShares } from './personal-line/entitlement';

export const PAYMENT_STATUSES = ['paid', 'declared', 'proposed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export interface ShareChange {
  factor: number;
  exDate: IsoDate;
}

export interface Position {
  shareCount: number;
  /** True when a bonus issue or a split took effect after the count was entered. */
  isOutdated: boolean;
  quote: { last: number; changePct: number; currency: string };
  /** False when the quote's change is that of an earlier session. */
  isInLatestSession: boolean;
}

export interface Valuation {
  currency: string;
  /** Null while a count is outdated. */
  total: { value: number; change: number; changePercent: number } | null;
}

export interface Income {
  status: PaymentStatus;
  amount: number;
  paymentDate: IsoDate | null;
}

export interface MonthlyIncome extends Omit<Income, 'paymentDate'> {
  /** The month's first day. Null for proposed income, and for declared income without a date. */
  month: IsoDate | null;
}

/** Returns the changes that took effect after `startDay`, up to and including `endDay`. */
export function listChangesBetween<Change extends ShareChange>(
  changes: readonly Change[],
  startDay: IsoDate,
  endDay: IsoDate,
): Change[] {
  return changes.filter(({ exDate }) => exDate > startDay && exDate <= endDay);
}

export function applyShareChanges(shareCount: number, changes: readonly ShareChange[]): number {
  return changes.reduce((count, { factor }) => multiplyShares(count, factor), shareCount);
}

/** Takes today's count back through the bonus issues and splits that took effect after `day`. */
export function computePastShareCount(
  shareCount: number,
  changes: readonly ShareChange[],
  day: IsoDate,
  today: IsoDate,
): number {
  return Math.round(
    listChangesBetween(changes, day, today).reduce((count, { factor }) => count / factor, shareCount),
  );
}

/** Values `positions` in each currency apart. */
export function computeValuations(positions: readonly Position[]): Valuation[] {
  const valuations = Object.entries(groupBy(positions, ({ quote }) => quote.currency)).map(
    ([currency, group]) => {
      const value = sumBy(group, ({ shareCount, quote }) => shareCount * quote.last);
      const previousValue = sumBy(
        group,
        ({ shareCount, quote, isInLatestSession }) =>
          (shareCount * quote.last) / (isInLatestSession ? 1 + quote.changePct / 100 : 1),
      );
      const total = {
        value,
        change: value - previousValue,
        changePercent: (value / previousValue - 1) * 100,
      };
      return { currency, total: group.some(({ isOutdated }) => isOutdated) ? null : total };
    },
  );
  return sortBy(valuations, ['currency']);
}

export function getPaymentStatus(
  { isProposed, paymentDate }: { isProposed: boolean; paymentDate: IsoDate | null },
  today: IsoDate,
): PaymentStatus {
  if (isProposed) return 'proposed';
  return paymentDate && paymentDate <= today ? 'paid' : 'declared';
}

/** Returns every past month from the first payment on, then each month with declared income, then the proposals. */
export function sumIncomeByMonth(incomes: readonly Income[], today: IsoDate): MonthlyIncome[] {
  const entries = incomes.map(({ status, amount, paymentDate }) => ({
    status,
    amount,
    month: paymentDate && status !== 'proposed' ? getMonthStart(paymentDate) : null,
  }));
  const paidMonths = entries.flatMap(({ status, month }) => (status === 'paid' && month ? month : []));
  for (
    let month = paidMonths.sort()[0];
    month && month < getMonthStart(today);
    month = getMonthStart(month, 1)
  )
    entries.push({ status: 'paid', amount: 0, month });

  return PAYMENT_STATUSES.flatMap((status) => {
    const statusEntries = entries.filter((entry) => entry.status === status);
    // As a string, null sorts after every date.
    return [...new Set(statusEntries.map(({ month }) => month))].sort().map((month) => ({
      status,
      month,
      amount: sumBy(statusEntries, (entry) => (entry.month === month ? entry.amount : 0)),
    }));
  });
}
