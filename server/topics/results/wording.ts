import { isWithdrawn } from '@egx/rules/events';
import { formatCount } from '@egx/rules/format';
import { formatDate } from '@egx/rules/format-date';
import type { Localized } from '@egx/rules/language';
import {
  getChangeFractionDigits,
  getMonthCount,
  hasUnequalPeriods,
  type ProfitChange,
} from '@egx/rules/results';
import type { Company } from '../../model/company';
import type { EventSubject } from '../../model/event';
import type { Period, ResultsFacts, ResultsFigures } from '../../model/facts';
import { groupShareLines } from '../../model/share-lines';
import { attributeToPress } from '../../wording/attribution';
import { composeCompanyClause, getCompanyName } from '../../wording/company-name';
import {
  composeSentence,
  describeAmount,
  describePercent,
  fillTemplate,
  joinPhrases,
  createLocalized,
  type OptionalPhrase,
  type TopicWording,
} from '../../wording/phrases';
import { composeMentionTitle } from '../../wording/stage';
import { getProfitChange } from './change';
import { explainResults } from './explanation';

const BASIS_NAMES = {
  consolidated: { ar: 'المجمعة', en: 'consolidated' },
  standalone: { ar: 'المستقلة', en: 'standalone' },
};
const CHANGE_VERBS = {
  profit_rose: { ar: 'ترتفع', en: 'rises' },
  profit_fell: { ar: 'تتراجع', en: 'falls' },
  loss_widened: { ar: 'تزيد', en: 'widens' },
  loss_narrowed: { ar: 'تتقلص', en: 'narrows' },
};

export function composeResultsWording(facts: ResultsFacts, subject: EventSubject): TopicWording {
  const { companies, standing, reading, hasWithheldFigures } = subject;
  const [company] = companies;
  // A press report that names several companies does not say whose profit was read.
  const isAmbiguous = standing !== 'official' && groupShareLines(companies).length > 1;
  if (!company || isAmbiguous || isWithdrawn(reading.stage)) return { why: explainResults({}) };

  const reportedFigures = findReportedFigures(facts, subject);
  const reportedSentence = reportedFigures && describeFigures(reportedFigures);
  return {
    title:
      composeTitle(facts, company) ??
      (hasWithheldFigures
        ? composeTitleWithoutFigures(facts, company)
        : !facts.revenue &&
          !facts.sales &&
          !facts.direction &&
          composeMentionTitle(subject, { ar: 'نتائج الأعمال', en: 'its results' })),
    summary: [
      describeFigures(facts),
      facts.standalone && describeFigures({ ...facts.standalone, period: undefined }),
      reportedSentence && attributeToPress(reportedSentence),
    ],
    why: explainResults(facts, subject.history),
  };
}

function composeTitle(figures: ResultsFigures, company: Company): Localized | null {
  const { netProfit = 0, basis } = figures;
  const amount = describeAmount(figures.netProfit, figures.currency);
  if (!amount) return null;
  const change = getProfitChange(figures);
  const duration = fillTemplate(describeDuration(figures.period), 'في {}', 'in {}');

  if (change?.kind === 'turned_to_profit' || change?.kind === 'turned_to_loss') {
    const predicate = joinPhrases([
      { ar: netProfit > 0 ? 'تتحول إلى الربح' : 'تتحول إلى الخسارة', en: 'turned to a' },
      { ar: '', en: netProfit > 0 ? 'profit' : 'loss' },
      fillTemplate(amount, 'بصافي {}', 'of {}'),
      duration,
      fillTemplate(basis && BASIS_NAMES[basis], 'وفق القوائم {}', '({})'),
    ]);
    return composeCompanyClause(company, predicate);
  }

  const name = joinPhrases([getCompanyName(company), basis && BASIS_NAMES[basis]]);
  return joinPhrases([
    netProfit < 0 ? fillTemplate(name, 'خسائر {}', '{} loss') : fillTemplate(name, 'أرباح {}', '{} profit'),
    describeMovement(figures),
    amount,
    duration,
  ]);
}

function describeMovement(figures: ResultsFigures): Localized {
  const { netProfit = 0, direction } = figures;
  const change = getProfitChange(figures);
  const preposition = { ar: 'إلى', en: 'to' };
  if (change?.percent !== undefined)
    return joinPhrases([CHANGE_VERBS[change.kind], describeChangePercent(change, figures), preposition]);
  if (netProfit > 0 && (direction === 'up' || direction === 'down'))
    return joinPhrases([CHANGE_VERBS[direction === 'up' ? 'profit_rose' : 'profit_fell'], preposition]);
  return { ar: 'تبلغ', en: 'is' };
}

function composeTitleWithoutFigures({ basis, period }: ResultsFigures, company: Company): Localized {
  const predicate = joinPhrases([
    { ar: 'تعلن', en: 'reports' },
    fillTemplate(basis && BASIS_NAMES[basis], 'النتائج {}', '{} results') ?? { ar: 'النتائج', en: 'results' },
    fillTemplate(describeDuration(period), 'عن {}', 'for {}'),
  ]);
  return composeCompanyClause(company, predicate);
}

function describeChangePercent(
  { kind, percent = 0 }: ProfitChange,
  { statedChangePercent }: ResultsFigures,
): OptionalPhrase {
  // A fall that rounds to 100% would say that nothing is left.
  const isFall = kind === 'profit_fell' || kind === 'loss_narrowed';
  if (isFall && Math.round(percent) >= 100) return null;
  return describePercent(percent, statedChangePercent ? 1 : getChangeFractionDigits(percent));
}

function describeDuration(period: Period | undefined): Localized | null {
  const monthCount = getMonthCount(period);
  return monthCount
    ? createLocalized((language) => formatCount(monthCount, 'month', language, 'genitive'))
    : null;
}

function describePeriod(period: Period | undefined): Localized | null {
  const end = period?.end;
  const duration = fillTemplate(describeDuration(period), 'في {}', 'in the {}');
  if (!end) return duration;
  const endDate = createLocalized((language) => formatDate(end, language, { hasYear: true }));
  return joinPhrases([
    duration ?? { ar: 'في الفترة', en: 'in the period' },
    fillTemplate(endDate, 'حتى {}', 'to {}'),
  ]);
}

function describeProfit(profit: number | undefined, currency: string | undefined): Localized | null {
  const amount = describeAmount(profit, currency);
  return (profit ?? 0) < 0
    ? fillTemplate(amount, 'صافي خسارة بقيمة {}', 'a net loss of {}')
    : fillTemplate(amount, 'صافي ربح بقيمة {}', 'a net profit of {}');
}

function describeFigures(figures: ResultsFigures): Localized | null {
  const { basis, currency, netProfit = 0, priorNetProfit } = figures;
  const profit = describeProfit(figures.netProfit, currency);
  if (!profit) return null;
  const hasSameSign = Math.sign(netProfit) === Math.sign(priorNetProfit ?? 0);
  const priorProfit =
    !!priorNetProfit && (hasSameSign ? describeAmount : describeProfit)(priorNetProfit, currency);
  const priorPeriod = hasUnequalPeriods(figures)
    ? describePeriod(figures.priorPeriod)
    : { ar: 'في فترة المقارنة', en: 'in the comparative period' };
  return joinPhrases([
    composeSentence(
      fillTemplate(basis && BASIS_NAMES[basis], 'أظهرت القوائم {}', 'The {} statements show') ?? {
        ar: 'أظهرت النتائج',
        en: 'The results show',
      },
      profit,
      describePeriod(figures.period),
      fillTemplate(priorProfit, 'مقابل {}', 'against {}'),
      priorProfit && priorPeriod,
    ),
    fillTemplate(describeAmount(figures.revenue, currency), 'وبلغت الإيرادات {}.', 'Revenue was {}.'),
  ]);
}

/** Returns the press figures that an official event's filings lack: any profit, or the consolidated one. */
function findReportedFigures(filed: ResultsFacts, subject: EventSubject): ResultsFigures | null {
  if (subject.hasWithheldFigures || subject.pressReading?.topic !== 'results') return null;
  const { facts } = subject.pressReading;
  const lacksConsolidated = filed.basis === 'standalone' && facts.basis === 'consolidated';
  return filed.netProfit === undefined || lacksConsolidated ? facts : null;
}
