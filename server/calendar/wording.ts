import type { CalendarEntryType } from '@egx/rules/calendar';
import type { Localized } from '@egx/rules/language';
import type { Company } from '../model/company';
import type { Terms } from '../model/matter';
import { describeRatio } from '../topics/capital/wording';
import { describeInstalments } from '../topics/dividend/wording';
import { getCompanyName } from '../wording/company-name';
import {
  describeDate,
  describeMoney,
  fillTemplate,
  joinPhrases,
  type OptionalPhrase,
} from '../wording/phrases';
import { describeSchedule, explainEntitlement } from '../wording/schedule';
import type { DerivedEntry } from './derive';
import type { EntryContent } from './tables';

type TitleSubject = Pick<DerivedEntry, 'type'> & Partial<Pick<DerivedEntry, 'facts' | 'isInstalment'>>;

/** The Arabic and the English template. `{}` is the company's name. */
const TITLE_TEMPLATES = {
  dividend_cutoff: ['نهاية الحق في توزيع {}', '{} dividend cut-off'],
  instalment_cutoff: ['نهاية الحق في قسط من توزيع {}', '{} dividend instalment cut-off'],
  dividend_payment: ['صرف توزيع {}', '{} dividend payment'],
  instalment_payment: ['صرف قسط من توزيع {}', '{} dividend instalment payment'],
  bonus_cutoff: ['نهاية الحق في أسهم {} المجانية', '{} bonus share cut-off'],
  rights_cutoff: ['نهاية الحق في اكتتاب {}', '{} rights issue cut-off'],
  subscription_end: ['آخر يوم للاكتتاب في زيادة رأس مال {}', '{} rights issue closes'],
  offer_end: ['آخر يوم لعرض شراء أسهم {}', 'Tender offer for {} closes'],
  agm: ['جمعية عامة لـ{}', '{} general assembly'],
  ordinary: ['جمعية عامة عادية لـ{}', '{} ordinary general assembly'],
  extraordinary: ['جمعية عامة غير عادية لـ{}', '{} extraordinary general assembly'],
  both: ['جمعيتان عادية وغير عادية لـ{}', '{} ordinary and extraordinary assemblies'],
  board_meeting: ['اجتماع مجلس إدارة {}', '{} board meeting'],
  ipo: ['الاكتتاب في طرح {}', '{} IPO subscription'],
  ipo_end: ['آخر يوم للاكتتاب في طرح {}', '{} IPO subscription closes'],
} as const;

const ENTITLEMENTS: Partial<Record<CalendarEntryType, Localized>> = {
  dividend_cutoff: { ar: 'التوزيع', en: 'the dividend' },
  bonus_cutoff: { ar: 'الأسهم المجانية', en: 'the bonus shares' },
  rights_cutoff: { ar: 'المشاركة في الاكتتاب', en: 'the option to subscribe' },
};
const SECOND_MEETING = { ar: 'الاجتماع الثاني', en: 'Second meeting' };
const SUMMARY_SEPARATOR = { ar: ' · ', en: ' · ' };
const LINE_SEPARATOR = { ar: '\n', en: '\n' };

export const RATE_MEETING_TEXT = {
  titleAr: 'اجتماع لجنة السياسة النقدية',
  titleEn: 'Monetary Policy Committee meeting',
  summaryAr: 'قرار البنك المركزي في أسعار الفائدة',
  summaryEn: 'Central bank interest rate decision',
};

/** Returns null for a type whose title needs a company, when there is none. */
export function composeEntryTitle(subject: TitleSubject, company: Company | undefined): Localized | null {
  const { type, facts = {}, isInstalment } = subject;
  if (type === 'rate_decision') return { ar: RATE_MEETING_TEXT.titleAr, en: RATE_MEETING_TEXT.titleEn };
  let templateName: keyof typeof TITLE_TEMPLATES = facts.type ?? type;
  if (isInstalment) templateName = type === 'dividend_payment' ? 'instalment_payment' : 'instalment_cutoff';
  if (type === 'ipo' && facts.subscriptionEnd && !facts.subscriptionStart) templateName = 'ipo_end';
  const [arTemplate, enTemplate] = TITLE_TEMPLATES[templateName];
  return fillTemplate(company && getCompanyName(company), arTemplate, enTemplate);
}

/** `shareLines` are those of the entry's company. Without any, the entry takes `eventTitle`. */
export function composeEntryContent(
  entry: DerivedEntry,
  shareLines: Company[],
  eventTitle: Localized<string | null> = { ar: null, en: null },
): EntryContent {
  const { type, status, date, facts } = entry;
  const title = composeEntryTitle(entry, shareLines[0]) ?? eventTitle;
  const subscriptionEnd = type === 'ipo' ? facts.subscriptionEnd : undefined;
  const endDate = subscriptionEnd && subscriptionEnd > date ? subscriptionEnd : date;
  const terms = joinPhrases(listTerms(facts), SUMMARY_SEPARATOR);
  // The other dates of a postponed or cancelled action no longer hold.
  const isScheduled = status === 'scheduled';
  const summary = joinPhrases([terms, isScheduled && describePayment(facts)], SUMMARY_SEPARATOR);
  const details = joinPhrases([terms, ...(isScheduled ? listDetails(entry) : [])], LINE_SEPARATOR);
  return {
    type,
    status,
    companyIds: shareLines.map(({ id }) => id),
    date,
    endDate,
    time: facts.time ?? null,
    titleAr: title.ar ?? title.en ?? '',
    titleEn: title.en ?? title.ar ?? '',
    summaryAr: summary.ar || null,
    summaryEn: summary.en || null,
    detailsAr: details.ar || null,
    detailsEn: details.en || null,
  };
}

function listTerms(facts: Terms): OptionalPhrase[] {
  return [
    facts.isSecondMeeting && SECOND_MEETING,
    fillTemplate(describeMoney(facts.perShare, facts.currency, 'nominative'), '{} للسهم', '{} a share'),
    fillTemplate(describeRatio(facts.shareRatio), '{}', 'Issue {}'),
    fillTemplate(describeMoney(facts.pricePerShare, facts.currency), 'بسعر {} للسهم', '{} a share'),
  ];
}

function hasInstalments({ instalments = [] }: Terms): boolean {
  return instalments.length > 1;
}

function describePayment(facts: Terms): OptionalPhrase {
  if (!facts.perShare) return null;
  return hasInstalments(facts)
    ? fillTemplate(describeDate(facts.instalments?.[0]?.paymentDate), 'أول قسط {}', 'first instalment {}')
    : fillTemplate(describeDate(facts.paymentDate), 'الصرف {}', 'payment {}');
}

function listDetails({ type, facts }: DerivedEntry): OptionalPhrase[] {
  const entitlement = ENTITLEMENTS[type];
  return [
    ...describeSchedule(hasInstalments(facts) ? { ...facts, paymentDate: undefined } : facts),
    describeInstalments(facts),
    entitlement && explainEntitlement(entitlement, facts),
  ];
}
