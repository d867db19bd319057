import type { IsoDate } from '@egx/rules/market-time';
import type { DateChange } from '../model/facts';
import type { DateCheck } from '../model/reading';
import { isInDayRange, type DayRange } from '../text/dates';
import { findFigure, getIsoValue, type Figure } from '../text/figures';
import type { Term } from '../text/terms';
import { createFigureFinder, isTermOf, type AnnotatedText } from './lexicon';

/** In the order in which they occur. */
export const ENTITLEMENT_ROLES = ['cutOffDate', 'exDate', 'paymentDate'] as const;
export const SUBSCRIPTION_ROLES = ['subscriptionStart', 'subscriptionEnd'] as const;

const ASSEMBLY = 'ordinary|extraordinary|bothAssemblies|assembly';
const PAYOUT = 'dividend|couponNumber|payment|instalment|bonus';

/** Narrower than a year each way, so that a date with the wrong year is outside its range. */
const POSSIBLE_DAYS = {
  cutOffDate: { min: -60, max: 300 },
  exDate: { min: -60, max: 300 },
  paymentDate: { min: -30, max: 364 },
  subscriptionStart: { min: -90, max: 180 },
  subscriptionEnd: { min: -60, max: 210 },
  offerStart: { min: -60, max: 60 },
  offerEnd: { min: -30, max: 120 },
  date: { min: -3, max: 120 },
} satisfies Record<string, DayRange>;
/** From a cut-off to its payment, which the exchange sets three sessions later. */
const SETTLEMENT_DAYS = { min: 1, max: 10 };
type DateRole = keyof typeof POSSIBLE_DAYS;
export type ScheduledDate = Figure<DateRole | 'former' | 'moved' | 'other'>;

const findDateFigures = createFigureFinder({
  other: [
    'held|before session? [DATE]',
    'board meeting? [DATE]',
    'negation word call ~2 [DATE]',
    '[DATE] before word? closing subscription',
  ],
  former: ['insteadOf [DATE]'],
  exDate: [
    'exDate ~2 [DATE]',
    '[DATE] firstExDay',
    'splitDate [DATE]',
    'split|reverseSplit ~~12 starting ~3 [DATE]',
  ],
  cutOffDate: [
    'cutOff ~5 [DATE]',
    'cutOff ~5 PRICE perShare|share? [DATE]',
    'holder ~5 sessionEnd word? session? [DATE]',
    'holder until? session? word? [DATE]',
    'holder starting [DATE] entitled',
  ],
  subscriptionStart: [
    'opening subscription to? rights? ~4 [DATE]',
    '[DATE] opening subscription and? closing|until',
    'subscription ~4 from|starting|opening [DATE]',
  ],
  subscriptionEnd: [
    'closing subscription to? rights? ~4 [DATE]',
    'subscription ~4 until|closing [DATE]',
    'subscription ~4 from|starting? DATE and? to|until|closing [DATE]',
  ],
  offerStart: ['offerPeriod ~~8 from|starting ~3 [DATE]'],
  offerEnd: ['offerPeriod ~~14 to|until|closing|sessionEnd ~2 [DATE]'],
  moved: ['amended|postponed|extended|correction ~~12 DATE TIME? to|becomes|until [DATE]'],
  paymentDate: [
    'payment ~7 [DATE]',
    'payment ~3 PRICE perShare? [DATE]',
    `${PAYOUT} ~~14 starting [DATE]`,
    'instalment|ordinal PRICE? perShare? becomes? [DATE]',
    'instalments DATE? and? [DATE]',
  ],
  date: [`${ASSEMBLY}|call|secondMeeting ~8 [DATE]`, `${ASSEMBLY}|call ~3 TIME ~2 [DATE]`],
});

/** Finds the dates of corporate actions. In a text with both, `owner` selects the dividend's or the new shares'. */
export function findScheduledDates(text: AnnotatedText, owner?: 'dividend' | 'capital'): ScheduledDate[] {
  const dates = findDateFigures(text.sentences).map((date, index, all): ScheduledDate => {
    // The first date of "postponed from 21 March to 18 April" no longer holds.
    if (all[index + 1]?.role === 'moved') return { ...date, role: 'former' };
    return date.role === 'moved' ? { ...date, role: all[index - 1]?.role ?? 'other' } : date;
  });
  return owner ? dates.filter((date) => listOwners(date, text)?.includes(owner) ?? true) : dates;
}

/** Returns the actions that were last named, without a date between them, before `date`. */
function listOwners(date: ScheduledDate, { sentences }: AnnotatedText): string[] | undefined {
  const getOwner = (term: Term, next: Term | undefined): string[] => {
    if (isTermOf(term, ['bonus', 'rights', 'split', 'RATIO'])) return ['capital'];
    return term.concept === 'dividend' && next?.concept !== 'RATIO' ? ['dividend'] : [];
  };
  const lastIndex = sentences.findIndex((sentence) => sentence === date.sentence);
  return sentences
    .slice(0, lastIndex + 1)
    .map(({ terms }, index) => {
      const earlier = index < lastIndex ? terms : terms.filter(({ start }) => start < date.start);
      const owners = earlier.map((term, termIndex) => getOwner(term, terms[termIndex + 1]));
      const lastOwnerIndex = owners.findLastIndex((names) => names.length > 0);
      const start = earlier.slice(0, lastOwnerIndex + 1).findLastIndex(({ concept }) => concept === 'DATE');
      return owners.slice(start + 1).flat();
    })
    .findLast((owners) => owners.length > 0);
}

/** Takes the first date of each of `roles`, and drops those out of range or out of the order of `roles`. */
export function buildSchedule<Role extends DateRole>(
  dates: ScheduledDate[],
  roles: readonly Role[],
  publicationDay: IsoDate,
): Partial<Record<Role, IsoDate>> & DateCheck {
  const statedDates = roles.flatMap((role) => {
    const figure = findFigure(dates, role);
    return figure ? [{ role, ...checkDate(figure, publicationDay, POSSIBLE_DAYS[role]) }] : [];
  });
  const possibleEntries = statedDates.flatMap(({ role, date }) => (date ? [[role, date] as const] : []));
  const entries = hasMistypedExDate(Object.fromEntries(possibleEntries))
    ? possibleEntries.filter(([role]) => role !== 'exDate')
    : possibleEntries;
  const orderedEntries = entries.filter(([, date], index) =>
    entries.every(([, otherDate], otherIndex) =>
      otherIndex < index ? otherDate <= date : otherDate >= date,
    ),
  );
  const schedule = Object.fromEntries(orderedEntries) as Partial<Record<Role, IsoDate>>;
  return { ...schedule, ...(orderedEntries.length < statedDates.length && { hasImpossibleDate: true }) };
}

/** Of a cut-off and an ex-date that are out of order, the payment date can confirm the cut-off. */
function hasMistypedExDate({ cutOffDate, exDate, paymentDate }: Partial<Record<string, IsoDate>>): boolean {
  if (!cutOffDate || !exDate || exDate >= cutOffDate) return false;
  return (
    isInDayRange(paymentDate, cutOffDate, SETTLEMENT_DAYS) &&
    !isInDayRange(paymentDate, exDate, SETTLEMENT_DAYS)
  );
}

/** Reads the Y of "X instead of Y", or else the date that a recalled notice gave for the same role. */
export function readFormerDates(dates: ScheduledDate[], roles: readonly DateRole[]): DateChange {
  const entries = roles.flatMap((role) => {
    const current = findFigure(dates, role);
    if (!current) return [];
    const index = dates.indexOf(current);
    const former =
      [dates[index + 1], dates[index - 1]].find(
        (date) => date?.role === 'former' && date.sentence === current.sentence,
      ) ?? dates.find((date) => date.role === role && date.context === 'past');
    return former?.value && former.value !== current.value ? [[role, former.value] as const] : [];
  });
  return entries.length > 0 ? { formerDates: Object.fromEntries(entries) } : {};
}

/** Returns the date of `term`, or the mark of an impossible date when it is outside `range`. */
export function checkDate(
  term: Term | undefined,
  publicationDay: IsoDate,
  range: DayRange,
): { date?: IsoDate } & DateCheck {
  if (!term) return {};
  const date = getIsoValue(term);
  return isInDayRange(date, publicationDay, range) ? { date } : { hasImpossibleDate: true };
}
