import { hasUnequalPeriods } from '@egx/rules/results';
import type { ResultsFacts, ResultsFigures } from '../../model/facts';
import { describeAmount, fillTemplate, type OptionalPhrase } from '../../wording/phrases';
import { getProfitChange } from './change';

const MEANING = {
  ar: 'تبيّن نتائج الأعمال ما تحقق من ربح أو خسارة خلال الفترة، والأرباح هي مصدر توزيعات المساهمين.',
  en: 'Results show what the business earned or lost in the period, and profit is where dividends come from.',
};
const PROFIT_MEANING = {
  ar: 'صافي الربح هو ما يتبقى من الإيرادات بعد كل المصروفات والضرائب، ومنه تأتي التوزيعات.',
  en: 'Net profit is what is left after all costs and taxes, and dividends come out of it.',
};
const LOSS_MEANING = {
  ar: 'الخسارة تعني أن المصروفات تجاوزت الإيرادات، وهي تُخصم من حقوق المساهمين.',
  en: 'A loss means that costs exceeded income, and it comes out of shareholders’ equity.',
};
const BASIS_MEANINGS = {
  consolidated: {
    ar: 'الأرقام المجمعة تشمل الشركات التابعة.',
    en: 'Consolidated figures include subsidiaries.',
  },
  standalone: {
    ar: 'الأرقام المستقلة لا تشمل الشركات التابعة، وقد تختلف عنها الأرقام المجمعة.',
    en: 'Standalone figures leave out subsidiaries, and the consolidated ones may differ.',
  },
  unstated: {
    ar: 'لا يوضح النص المتاح إن كانت الأرقام تشمل شركات تابعة.',
    en: 'The available text does not say whether the figures include any subsidiaries.',
  },
};
const UNEQUAL_PERIODS_NOTE = {
  ar: 'تختلف الفترة عن فترة المقارنة في الطول، فلا تصح مقارنة الرقمين مباشرة.',
  en: 'The two periods differ in length, so their figures cannot be compared directly.',
};

export function explainResults(facts: ResultsFacts): OptionalPhrase[] {
  if (facts.netProfit === undefined) return [MEANING];
  return [
    hasUnequalPeriods(facts) ? UNEQUAL_PERIODS_NOTE : explainChange(facts),
    explainOppositeBases(facts) ?? BASIS_MEANINGS[facts.basis ?? 'unstated'],
    facts.netProfit < 0 ? LOSS_MEANING : PROFIT_MEANING,
  ];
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
