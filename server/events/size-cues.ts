import { isWithdrawn, type ImportanceReasonCode } from '@egx/rules/events';
import { compareProfit, hasUnequalPeriods, type ProfitChange } from '@egx/rules/results';
import type { EventSubject } from '../model/event';
import type { DividendFacts, ResultsFigures } from '../model/facts';
import type { Quote } from '../model/quote';

const LARGE_PROFIT_CHANGE_PERCENT = 20;
const HIGH_YIELD_PERCENT = 5;

/** Like `compareProfit`, but a percentage that the press states beats one computed from its rounded figures. */
export function getProfitChange(figures: ResultsFigures): ProfitChange | null {
  const { statedChangePercent, netProfit = 0, priorNetProfit, direction } = figures;
  const isStatedSwing = direction === 'turned_to_profit' || direction === 'turned_to_loss';
  if (isStatedSwing && priorNetProfit === undefined) return { kind: direction };
  const computedChange = compareProfit(figures);
  // The sign of a percentage that is stated for a loss is ambiguous.
  if (!statedChangePercent || netProfit < 0 || priorNetProfit === 0 || hasUnequalPeriods(figures))
    return computedChange;
  const kind = statedChangePercent > 0 ? 'profit_rose' : 'profit_fell';
  if (computedChange && computedChange.kind !== kind) return computedChange;
  return { kind, percent: Math.abs(statedChangePercent) };
}

/** Returns the dividend as a percentage of the price, or null unless both are in one currency. */
export function getDividendYield({ perShare, currency }: DividendFacts, quote: Quote | null): number | null {
  if (!perShare || !quote?.last || currency !== quote.currency) return null;
  // Rounding removes the floating-point error that would put an exact 5% below the threshold.
  return Number(((perShare * 100) / quote.last).toFixed(6));
}

export function findSizeCue({ reading, quote }: EventSubject): ImportanceReasonCode | null {
  if (reading.stage === 'denial' || isWithdrawn(reading.stage)) return null;
  switch (reading.topic) {
    case 'results': {
      const change = getProfitChange(reading.facts);
      if (change?.kind === 'turned_to_profit' || change?.kind === 'turned_to_loss') return 'profit_swing';
      return (change?.percent ?? 0) >= LARGE_PROFIT_CHANGE_PERCENT ? 'profit_change' : null;
    }
    case 'dividend':
      return (getDividendYield(reading.facts, quote) ?? 0) >= HIGH_YIELD_PERCENT ? 'dividend_yield' : null;
    case 'rate':
      return reading.facts.decision === 'raised' || reading.facts.decision === 'cut' ? 'rate_change' : null;
    default:
      return null;
  }
}
