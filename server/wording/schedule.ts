import type { Localized } from '@egx/rules/language';
import type { DateChange, EntitlementDates, OfferTerms } from '../model/facts';
import { describeDate, describeFullDate, fillTemplate, joinPhrases, type OptionalPhrase } from './phrases';

const MOVABLE_DATES = [
  ['cutOffDate', { ar: 'نهاية الحق في', en: 'cut-off' }],
  ['paymentDate', { ar: 'صرف', en: 'payment' }],
  ['subscriptionStart', { ar: 'بدء الاكتتاب في', en: 'subscription start' }],
  ['subscriptionEnd', { ar: 'نهاية الاكتتاب في', en: 'subscription deadline' }],
] as const;

/** Words the first date of `action`, a definite noun phrase, that a filing moves. */
export function describeDateChange(
  action: Localized,
  facts: EntitlementDates & OfferTerms & DateChange,
): OptionalPhrase {
  const [name, label] =
    MOVABLE_DATES.find(([candidate]) => facts[candidate] && facts.formerDates?.[candidate]) ?? [];
  return (
    name &&
    fillTemplate(
      describeDate(facts[name]),
      `نقل موعد ${label.ar} ${action.ar} إلى {}`,
      `${action.en} ${label.en} moved to {}`,
    )
  );
}

export function appendCutOff(title: Localized, { cutOffDate }: EntitlementDates): Localized {
  const cutOff = fillTemplate(describeDate(cutOffDate), 'ونهاية الحق {}', 'cut-off {}');
  return joinPhrases([title, cutOff], { ar: '، ', en: ', ' });
}

/** Returns one sentence for each date that is stated. */
export function describeSchedule(dates: EntitlementDates & OfferTerms): OptionalPhrase[] {
  return [
    fillTemplate(describeFullDate(dates.cutOffDate), 'نهاية الحق: {}.', 'Cut-off: {}.'),
    fillTemplate(describeFullDate(dates.exDate), 'التداول بدون الحق: {}.', 'Ex-date: {}.'),
    fillTemplate(describeFullDate(dates.paymentDate), 'الصرف: {}.', 'Payment: {}.'),
    fillTemplate(describeFullDate(dates.subscriptionStart), 'بدء الاكتتاب: {}.', 'Subscription opens: {}.'),
    fillTemplate(describeFullDate(dates.subscriptionEnd), 'نهاية الاكتتاب: {}.', 'Subscription closes: {}.'),
  ];
}

/** Says who gets `entitlement`, a definite noun phrase. */
export function explainEntitlement(entitlement: Localized, dates: EntitlementDates): OptionalPhrase {
  const deadline =
    fillTemplate(describeDate(dates.cutOffDate), 'عند إغلاق جلسة {}', 'at the close on {}') ??
    fillTemplate(describeDate(dates.exDate), 'عند إغلاق آخر جلسة قبل {}', 'at the last close before {}');
  return fillTemplate(
    deadline,
    `يستحق ${entitlement.ar} من يملك السهم {}، ويُتداول السهم بعدها بدون هذا الحق.`,
    `Whoever owns the share {} gets ${entitlement.en}; after that, the share trades without this right.`,
  );
}
