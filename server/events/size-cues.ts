import { isWithdrawn, type ImportanceReasonCode } from '@egx/rules/events';
import type { EventSubject } from '../model/event';
import { getDividendYield } from '../topics/dividend/yield';
import { getProfitChange } from '../topics/results/change';

const LARGE_PROFIT_CHANGE_PERCENT = 20;
const HIGH_YIELD_PERCENT = 5;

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
