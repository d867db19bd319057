import { QUARTERS_PER_YEAR } from '@egx/rules/months';
import { hasUnequalPeriods } from '@egx/rules/results';
import type { ResultsFacts, ResultsFigures } from '../../model/facts';
import type { CompanyHistory } from '../../model/history';
import { describeAmount, fillTemplate, type OptionalPhrase } from '../../wording/phrases';
import { getProfitChange } from './change';
import { explainQuarter } from './quarter-explanation';

const MEANING = {
  ar: 'تبيّن نتائج الأعمال ما تحقق من ربح أو خسارة خلال الفترة، والأرباح هي مصدر توزيعات المساهمين.',
  en: 'Results show what the business earned or lost in the period, and profit is where dividends come from.',
};
const STANDALONE_NOTE = {
  ar: 'قد تختلف الأرقام المجمعة عن هذه الأرقام المستقلة.',
  en: 'Consolidated figures may differ from these standalone ones.',
};
const UNEQUAL_PERIODS_NOTE = {
  ar: 'تختلف الفترة عن فترة المقارنة في الطول، فلا تصح مقارنة الرقمين مباشرة.',
  en: 'The two periods differ in length, so their figures cannot be compared directly.',
};

export function explainResults(facts: ResultsFacts, history?: CompanyHistory): OptionalPhrase[] {
  const quarterSentences = explainQuarter(facts, history);
  const sentences = [
    hasUnequalPeriods(facts) && UNEQUAL_PERIODS_NOTE,
    ...(quarterSentences.some(Boolean) ? quarterSentences : [explainChange(facts)]),
    explainOppositeBases(facts),
    facts.basis === 'standalone' && mayConsolidate(history) && STANDALONE_NOTE,
  ];
  return sentences.some(Boolean) ? sentences : [MEANING];
}

/** False when a whole year of statements has no consolidated one. */
function mayConsolidate(history: CompanyHistory | undefined): boolean {
  const statements = history?.statements.slice(-QUARTERS_PER_YEAR) ?? [];
  return statements.length < QUARTERS_PER_YEAR || statements.some(({ basis }) => basis === 'consolidated');
}

/** Returns the signed change in profit, or undefined when the two figures are not comparable. */
function getProfitDifference(figures: ResultsFigures): number | undefined {
  const { netProfit, priorNetProfit } = figures;
  if (netProfit === undefined || !priorNetProfit || hasUnequalPeriods(figures)) return undefined;
  return netProfit - priorNetProfit;
}

function explainChange(figures: ResultsFigures): OptionalPhrase {
  const difference = describeAmount(getProfitDifference(figures), figures.currency);
  switch (getProfitChange(figures)?.kind) {
    case 'profit_rose':
      return fillTemplate(
        difference,
        'زاد الربح بمقدار {} على فترة المقارنة.',
        'The business earned {} more than in the comparative period.',
      );
    case 'profit_fell':
      return fillTemplate(
        difference,
        'ما زال النشاط رابحًا، لكن الربح أقل بمقدار {} من فترة المقارنة.',
        'The business is still profitable, but earned {} less than in the comparative period.',
      );
    case 'loss_widened':
      return fillTemplate(
        difference,
        'زادت الخسارة بمقدار {} على فترة المقارنة.',
        'The business lost {} more than in the comparative period.',
      );
    case 'loss_narrowed':
      return fillTemplate(
        difference,
        'ما زال النشاط خاسرًا، لكن الخسارة أقل بمقدار {} من فترة المقارنة.',
        'The business still made a loss, but lost {} less than in the comparative period.',
      );
    case 'turned_to_profit':
      return fillTemplate(
        difference,
        'تحسنت النتيجة بمقدار {}، فصار النشاط رابحًا بعد خسارة في فترة المقارنة.',
        'The result improved by {}, so the comparative period’s loss turned to a profit.',
      );
    case 'turned_to_loss':
      return fillTemplate(
        difference,
        'تراجعت النتيجة بمقدار {}، فصار النشاط خاسرًا بعد ربح في فترة المقارنة.',
        'The result worsened by {}, so the comparative period’s profit turned to a loss.',
      );
    default:
      return null;
  }
}

function explainOppositeBases(facts: ResultsFacts): OptionalPhrase {
  const consolidatedDifference = getProfitDifference(facts) ?? 0;
  const standaloneDifference = getProfitDifference(facts.standalone ?? {}) ?? 0;
  if (consolidatedDifference * standaloneDifference >= 0) return null;
  return fillTemplate(
    standaloneDifference > 0 ? { ar: 'فتحسنت', en: 'improved' } : { ar: 'فتراجعت', en: 'worsened' },
    'هذه أرقام مجمعة تشمل الشركات التابعة، أما النتيجة المستقلة التي لا تشملها {}.',
    'These consolidated figures include subsidiaries; without them, the standalone result {}.',
  );
}
