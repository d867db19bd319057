import type { IsoDate } from '@egx/rules/market-time';
import { compileVocabulary } from '@egx/rules/phrases';
import type { DateCheck } from '../model/reading';
import { findCueBefore } from '../text/cues';
import { findDates, isInDayRange, type DateMention, type DayRange } from '../text/dates';
import type { ItemText } from '../text/item-text';
import type { Sentence, Span } from '../text/sentences';
import { AMENDING_WORDS, STAGE_PHRASES } from './stage-vocabulary';

/** In the order in which they occur. */
export const ENTITLEMENT_ROLES = ['cutOffDate', 'exDate', 'paymentDate'] as const;
export const SUBSCRIPTION_ROLES = ['subscriptionStart', 'subscriptionEnd'] as const;
type DateRole = (typeof ENTITLEMENT_ROLES | typeof SUBSCRIPTION_ROLES)[number];

export interface ScheduledDate {
  role: DateRole;
  date: IsoDate | undefined;
}

/** Allows for a weekday between a cue and its date: "يوم الأحد الموافق". */
const MAX_WEEKDAY_GAP = 3;
const MAX_NEW_DATE_CUE_LENGTH = 2;

/** Narrower than a year each way, so that a date with the wrong year is outside its range. */
const POSSIBLE_DAYS: Record<DateRole, DayRange> = {
  cutOffDate: { min: -30, max: 300 },
  exDate: { min: -30, max: 300 },
  paymentDate: { min: -30, max: 364 },
  subscriptionStart: { min: -90, max: 180 },
  subscriptionEnd: { min: -60, max: 210 },
};

/** Phrases that introduce the date of a past meeting, notice or financial period. */
export const REFERENCE_DATE_PHRASES = [
  'المنعقدة|المنعقد|انعقدت|المنتهية|المنتهي|المنشور|الصادر|المؤرخ',
  'بدلا من',
  'held|ended|published|dated|instead-of',
  'period|year ending',
];

const MOVE_CUES = compileVocabulary({
  move: [
    ...STAGE_PHRASES.postponed,
    'تعديل|تغيير|تصحيح|مد|تمديد',
    `${AMENDING_WORDS}|correcting|moved|moving|extended|extending|extension`,
  ],
});
const NEW_DATE_CUES = compileVocabulary({
  newDate: ['إلى|ليصبح|لتصبح|ليكون|لتكون|لتنعقد|لتعقد|ليوم|الجديد|الصحيح', 'to|until|new-date|correct-date'],
  other: ['scheduled|due|was to', 'to be'],
});
const DATE_CUES = compileVocabulary({
  cutOffDate: [
    'نهاية|ينتهي|انتهاء|سينتهي حق|انتقاله|انتقال-الحق في| توزيع|اكتتاب|',
    'حتى|بنهاية|بإغلاق|نهاية|إغلاق جلسة|تداول|تعاملات',
    'حامل|حاملي|مالك|مالكي|مشتري السهم|الأسهم',
    'آخر موعد|يوم للاستحقاق|للأحقية',
    'تاريخ الاستحقاق|الأحقية',
    'dividend|dividends|record|due|eligibility|entitlement due| date',
    'cut-off|cutoff|of-record|end-of-right|end-of-the-right',
    'shareholders|holders until|till|as-of|registered',
    'end|close of the| trading|session',
  ],
  exDate: [
    'تحريك الحدود',
    'غير محمل بالحق|بالكوبون|بالتوزيع|بحق-الاكتتاب|',
    'ex dividend|coupon|right|rights|bonus|date date|',
  ],
  paymentDate: [
    'تاريخ|موعد توزيع|سداد',
    'يبدأ|بدء|يتم|سيتم توزيع',
    'التوزيع اعتبارا|يوم',
    'صرف|يصرف|تصرف|سيصرف|ستصرف|يسدد|تسدد|يستحق',
    'payment|paid|payable|distributed|disbursed|disbursement|distribution-date',
  ],
  subscription: ['اكتتاب', 'subscription|subscriptions|subscribe|offering-period|offer-period'],
  other: [
    ...REFERENCE_DATE_PHRASES,
    'تداول على| حق|حقوق الاكتتاب|',
    'trading on|of|in| the| subscription| right|rights',
    'rights trading',
  ],
});
/** Together these mark a payment date that has no cue of its own: "توزيع الكوبون ... اعتبارًا من". */
const PAYMENT_HINTS = compileVocabulary({
  distribution: ['توزيع|توزع|قسط|دفعة|تجزئة', 'distribute|distribution|pay|instalment|installment|split'],
  starting: ['اعتبارا|بدءا|ابتداء من', 'starting|as-of|as-from|effective'],
});
const SUBSCRIPTION_BOUNDS = compileVocabulary({
  subscriptionStart: ['من|فتح|يفتح|بداية|بدء|يبدأ|تبدأ', 'from|start|starts|starting|opens|opening|begins'],
  subscriptionEnd: [
    'حتى|إلى|غلق|إغلاق|يغلق|نهاية|انتهاء|ينتهي|تنتهي',
    'to|until|till|through|end|ends|ending|closes|closing',
  ],
});

/** Finds the dates of a corporate action, each with the role that the nearest phrase before it gives. */
export function findScheduledDates({ sentences, publicationDay }: ItemText): ScheduledDate[] {
  return sentences.flatMap((sentence) => findSentenceDates(sentence, publicationDay));
}

/** Takes the first date of each of `roles`, and drops those out of range or out of the order of `roles`. */
export function buildSchedule<Role extends DateRole>(
  dates: readonly ScheduledDate[],
  roles: readonly Role[],
  publicationDay: IsoDate,
): Partial<Record<Role, IsoDate>> & DateCheck {
  const statedDates = roles.flatMap((role) => dates.find((date) => date.role === role) ?? []);
  const entries = statedDates.flatMap(({ role, date }) =>
    date && isInDayRange(date, publicationDay, POSSIBLE_DAYS[role]) ? [[role, date] as const] : [],
  );
  const orderedEntries = entries.filter(([, date], index) =>
    entries.every(([, otherDate], otherIndex) =>
      otherIndex < index ? otherDate <= date : otherDate >= date,
    ),
  );
  const schedule = Object.fromEntries(orderedEntries) as Partial<Record<Role, IsoDate>>;
  return { ...schedule, ...(orderedEntries.length < statedDates.length && { hasImpossibleDate: true }) };
}

/** Returns the date of `mention`, or the mark of an impossible date when it is outside `range`. */
export function checkDate(
  mention: DateMention | undefined,
  publicationDay: IsoDate,
  range: DayRange,
): { date?: IsoDate } & DateCheck {
  if (!mention) return {};
  return isInDayRange(mention.date, publicationDay, range)
    ? { date: mention.date }
    : { hasImpossibleDate: true };
}

/** True when `mention` follows a phrase such as "to" or "ليصبح". */
export function isNewDate({ tokens }: Sentence, mention: Span): boolean {
  const start = Math.max(0, mention.start - MAX_WEEKDAY_GAP - MAX_NEW_DATE_CUE_LENGTH);
  const context = tokens.slice(start, mention.start);
  const cue = NEW_DATE_CUES.findLongest(context).at(-1);
  return cue?.value === 'newDate' && context.length - cue.end <= MAX_WEEKDAY_GAP;
}

function findSentenceDates(sentence: Sentence, publicationDay: IsoDate): ScheduledDate[] {
  const mentions = findDates(sentence, publicationDay);
  if (mentions.length === 0) return [];
  const cues = DATE_CUES.findLongest(sentence.tokens);
  const bounds = SUBSCRIPTION_BOUNDS.findLongest(sentence.tokens);
  const paymentHints = PAYMENT_HINTS.findLongest(sentence.tokens);
  const isMove = mentions.length > 1 && MOVE_CUES.findAll(sentence.tokens).length > 0;
  return mentions.flatMap((mention, index): ScheduledDate[] => {
    const nearestCue = findCueBefore(cues, mention);
    const next = mentions[index + 1];
    // The first date of "postponed from 21 March to 18 April" no longer holds.
    if (isMove && next && findCueBefore(cues, next) === nearestCue && isNewDate(sentence, next)) return [];

    const hasOwnCue = nearestCue && nearestCue.start >= (mentions[index - 1]?.end ?? 0);
    const startsDistribution =
      findCueBefore(paymentHints, mention, MAX_WEEKDAY_GAP)?.value === 'starting' &&
      paymentHints.some(({ value }) => value === 'distribution');
    if (!hasOwnCue && startsDistribution) return [{ role: 'paymentDate', date: mention.date }];

    const cue = nearestCue?.value;
    const role = cue === 'subscription' ? findCueBefore(bounds, mention)?.value : cue;
    return role && role !== 'other' ? [{ role, date: mention.date }] : [];
  });
}
