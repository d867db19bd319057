import { formatDate } from './format-date';
import type { Language, Localized } from './language';
import { countDaysBetween, type IsoDate } from './market-time';

/** The calendar entries after which an owner can no longer act or qualify. `{}` is the company's name. */
const DEADLINE_PHRASES: Partial<Record<string, Localized>> = {
  dividend_cutoff: { ar: 'لاستحقاق توزيع «{}»', en: 'to qualify for the {} dividend' },
  bonus_cutoff: { ar: 'لاستحقاق أسهم «{}» المجانية', en: 'to qualify for {} bonus shares' },
  rights_cutoff: { ar: 'لاستحقاق حق الاكتتاب في «{}»', en: 'to qualify for {} rights' },
  subscription_end: { ar: 'للاكتتاب في زيادة رأس مال «{}»', en: 'of the {} rights subscription' },
  offer_end: { ar: 'في عرض الشراء على «{}»', en: 'of the tender offer for {}' },
};

export function isDeadlineType(entryType: string): boolean {
  return entryType in DEADLINE_PHRASES;
}

/** `Tomorrow is the last day` and `to qualify for the Marsa dividend`. Null for an entry that is no deadline. */
export function describeDeadline(
  entry: { type: string; endDate: IsoDate },
  companyName: string,
  language: Language,
  today: IsoDate,
): { lead: string; subject: string } | null {
  const phrase = DEADLINE_PHRASES[entry.type];
  if (!phrase) return null;
  const relativeDays = { ar: ['اليوم', 'غدًا'], en: ['Today', 'Tomorrow'] }[language];
  const day =
    relativeDays[countDaysBetween(today, entry.endDate)] ??
    formatDate(entry.endDate, language, { hasWeekday: true });
  return {
    lead: { ar: `${day} آخر يوم`, en: `${day} is the last day` }[language],
    subject: phrase[language].replace('{}', () => companyName),
  };
}
