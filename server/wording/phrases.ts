import { formatAmount, formatMoney, formatPercent, type GrammaticalCase } from '@egx/rules/format';
import { formatDate, formatTime } from '@egx/rules/format-date';
import type { Language, Localized } from '@egx/rules/language';
import { getMarketDay, type IsoDate, type IsoTime } from '@egx/rules/market-time';
import { compact } from 'es-toolkit';
import type { OfferTerms } from '../model/facts';
import type { Quote } from '../model/quote';

/** A phrase in both languages, or a falsy value when a fact that it needs is absent. */
export type OptionalPhrase = Localized | null | undefined | false;

/** What a topic's module writes. Without a title or a summary, the source's own is kept. */
export interface TopicWording {
  title?: OptionalPhrase;
  summary?: OptionalPhrase[];
  /** Sentences, the most important first: the last ones are dropped to fit the length limit. */
  why: OptionalPhrase[];
  /** What such an event means in general. It explains one whose facts give `why` no sentence. */
  meaning?: OptionalPhrase;
}

export function createLocalized<Value>(getValue: (language: Language) => Value): Localized<Value> {
  return { ar: getValue('ar'), en: getValue('en') };
}

export function joinPhrases(
  phrases: OptionalPhrase[],
  separator: Localized = { ar: ' ', en: ' ' },
): Localized {
  return createLocalized((language) =>
    compact(phrases.map((phrase) => phrase && phrase[language])).join(separator[language]),
  );
}

export function composeSentence(...phrases: OptionalPhrase[]): Localized {
  const { ar, en } = joinPhrases(phrases);
  return { ar: `${ar}.`, en: `${en}.` };
}

/** Replaces `{}` in each language's template with `value`. Returns null when `value` is absent. */
export function fillTemplate(
  value: OptionalPhrase,
  arTemplate: string,
  enTemplate: string,
): Localized | null {
  if (!value) return null;
  return { ar: arTemplate.replace('{}', () => value.ar), en: enTemplate.replace('{}', () => value.en) };
}

export function describeDate(date: IsoDate | undefined): Localized | null {
  return date ? createLocalized((language) => formatDate(date, language)) : null;
}

export function describeFullDate(date: IsoDate | undefined): Localized | null {
  return date
    ? createLocalized((language) => formatDate(date, language, { hasWeekday: true, hasYear: true }))
    : null;
}

export function describeTime(time: IsoTime | undefined): Localized | null {
  return time ? createLocalized((language) => formatTime(time, language)) : null;
}

/** An exact sum, such as a price per share. */
export function describeMoney(
  amount: number | undefined,
  currency: string | undefined,
  grammaticalCase?: GrammaticalCase,
): Localized | null {
  if (!amount || !currency) return null;
  return createLocalized((language) => formatMoney(amount, currency, language, grammaticalCase));
}

/** The rounded magnitude of a large sum. */
export function describeAmount(amount: number | undefined, currency: string | undefined): Localized | null {
  if (amount === undefined || !currency) return null;
  return createLocalized((language) => formatAmount(Math.abs(amount), currency, language));
}

export function describePercent(percent: number | null | undefined, maxFractionDigits = 3): Localized | null {
  const text = formatPercent(percent ?? 0, maxFractionDigits);
  return text === '0%' ? null : { ar: text, en: text };
}

/** The text is stored, so a figure that was computed from a quote names its price and day. */
export function describeQuote({ last, currency, asOf }: Quote): Localized {
  return joinPhrases([
    fillTemplate(describeMoney(last, currency, 'accusative'), 'سعر السهم البالغ {}', 'the share price of {}'),
    fillTemplate(describeDate(getMarketDay(asOf)), 'في {}', 'on {}'),
  ]);
}

/** Says how far a price, which `name` denotes, is from the share price. */
export function compareWithQuote(
  name: Localized,
  { pricePerShare, currency }: OfferTerms,
  quote: Quote | null,
): OptionalPhrase {
  if (!pricePerShare || !quote?.last || currency !== quote.currency) return null;
  const gap = describePercent((pricePerShare / quote.last - 1) * 100, 1);
  const comparison =
    pricePerShare > quote.last
      ? fillTemplate(gap, `يزيد ${name.ar} {} على`, `${name.en} is {} above`)
      : fillTemplate(gap, `يقل ${name.ar} {} عن`, `${name.en} is {} below`);
  return comparison && composeSentence(comparison, describeQuote(quote));
}
