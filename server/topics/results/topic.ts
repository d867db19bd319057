import { addDays } from '@egx/rules/market-time';
import { hasUnequalPeriods } from '@egx/rules/results';
import type { ResultsFacts } from '../../model/facts';
import type { TopicDefinition } from '../definition';
import { getProfitChange } from './change';
import { hasResultsForm } from './form';
import { readResults } from './read';
import { composeResultsWording } from './wording';

const LARGE_PROFIT_CHANGE_PERCENT = 20;
const MAX_USUAL_DELAY_DAYS = 300;

export const RESULTS_TOPIC: TopicDefinition<ResultsFacts> = {
  subjects: ['results', 'netProfit', 'netLoss'],
  isForm: ({ body }) => hasResultsForm(body),
  resolveStage: (stated) => (stated === 'correction' ? stated : 'unstated'),
  readStatement: readResults,
  listUnlikelyFacts(facts, publicationDay) {
    const isStale = (facts.period?.end ?? publicationDay) < addDays(publicationDay, -MAX_USUAL_DELAY_DAYS);
    return isStale || hasUnequalPeriods(facts) ? ['period', 'priorPeriod'] : [];
  },
  keyFacts: ['netProfit', 'revenue'],
  getWeightCode: () => 'results',
  findSizeCue(facts) {
    const change = getProfitChange(facts);
    if (change?.kind === 'turned_to_profit' || change?.kind === 'turned_to_loss') return 'profit_swing';
    return (change?.percent ?? 0) >= LARGE_PROFIT_CHANGE_PERCENT ? 'profit_change' : null;
  },
  composeWording: composeResultsWording,
};
