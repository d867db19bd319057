import { compareProfit, hasUnequalPeriods, type ProfitChange } from '@egx/rules/results';
import type { ResultsFigures } from '../../model/facts';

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
