import { DAY_MS } from './durations';
import type { IsoDate } from './market-time';

const AVERAGE_MONTH_MS = (365.25 / 12) * DAY_MS;
const WHOLE_PERCENT_THRESHOLD = 20;

// Fields are nullable so that both the server's facts and GraphQL results fit.
interface ResultsPeriod {
  start?: IsoDate | null;
  end?: IsoDate | null;
  monthCount?: number | null;
}

interface ProfitFigures {
  netProfit?: number | null;
  priorNetProfit?: number | null;
  period?: ResultsPeriod | null;
  priorPeriod?: ResultsPeriod | null;
}

/** `percent` is a positive magnitude, relative to the prior profit or loss. */
export type ProfitChange =
  | { kind: 'turned_to_profit' | 'turned_to_loss' | 'unchanged'; percent?: undefined }
  | { kind: 'profit_rose' | 'profit_fell' | 'loss_widened' | 'loss_narrowed'; percent: number };

export function getMonthCount(period: ResultsPeriod | null | undefined): number | null {
  if (period?.monthCount) return period.monthCount;
  if (!period?.start || !period.end) return null;
  const monthCount = Math.round((Date.parse(period.end) - Date.parse(period.start)) / AVERAGE_MONTH_MS);
  return monthCount > 0 ? monthCount : null;
}

/** False when either length is unknown. */
export function hasUnequalPeriods({ period, priorPeriod }: ProfitFigures): boolean {
  const monthCount = getMonthCount(period);
  const priorMonthCount = getMonthCount(priorPeriod);
  return monthCount !== null && priorMonthCount !== null && monthCount !== priorMonthCount;
}

/** Returns null when a figure is missing or zero, or when the periods differ in length. */
export function compareProfit(figures: ProfitFigures): ProfitChange | null {
  const { netProfit, priorNetProfit } = figures;
  if (!netProfit || !priorNetProfit || hasUnequalPeriods(figures)) return null;
  if (netProfit === priorNetProfit) return { kind: 'unchanged' };
  if (Math.sign(netProfit) !== Math.sign(priorNetProfit))
    return { kind: netProfit > 0 ? 'turned_to_profit' : 'turned_to_loss' };

  const growthPercent = ((netProfit - priorNetProfit) * 100) / priorNetProfit;
  const percent = Math.abs(growthPercent);
  if (netProfit > 0) return { kind: growthPercent > 0 ? 'profit_rose' : 'profit_fell', percent };
  return { kind: growthPercent > 0 ? 'loss_widened' : 'loss_narrowed', percent };
}

/** The decimals with which a title and a figure card both show a change of `percent`. */
export function getChangeFractionDigits(percent: number): number {
  // A fall that rounds to 100% would say that nothing is left.
  return percent < WHOLE_PERCENT_THRESHOLD || (percent < 100 && Math.round(percent) === 100) ? 1 : 0;
}
