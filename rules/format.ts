import { memoize } from 'es-toolkit';
import type { Language } from './language';
import { CURRENCY_NOUNS, NOUNS, type ArabicNoun } from './nouns';

// Hermes lacks compact notation and `signDisplay`, so scales and signs are applied here.

export type GrammaticalCase = 'nominative' | 'accusative' | 'genitive';

const MINUS_SIGN = '−';
const MAX_FRACTION_DIGITS = 6;
const THREE_DECIMAL_PRICE_LIMIT = 2;
const COMPACT_SIGNIFICANT_DIGITS = 3;
const THOUSAND_SCALE = { factor: 1e3, ar: 'ألف', en: 'thousand', enSuffix: 'k' };
const SCALES = [
  { factor: 1e12, ar: 'تريليون', arPlural: 'تريليونات', en: 'trillion', enSuffix: 'tn' },
  { factor: 1e9, ar: 'مليار', arPlural: 'مليارات', en: 'billion', enSuffix: 'bn' },
  { factor: 1e6, ar: 'مليون', arPlural: 'ملايين', en: 'million', enSuffix: 'm' },
];

// Constructing an Intl.NumberFormat costs far more than using one.
const getNumberFormat = memoize((minimumFractionDigits: number) =>
  memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat('en-US', { minimumFractionDigits, maximumFractionDigits }),
  ),
);

/** Keeps a ticker or a signed number left-to-right inside Arabic text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** `COMI` for the symbol `COMI.CA`. */
export function getTicker(symbol: string): string {
  return symbol.replace(/\.CA$/, '');
}

/** `1,234.5`, in Western digits for both languages. A negative number is isolated with its sign. */
export function formatNumber(value: number, maxFractionDigits = 2, minFractionDigits = 0): string {
  const digits = getNumberFormat(minFractionDigits)(maxFractionDigits).format(Math.abs(value));
  return value < 0 && /[1-9]/.test(digits) ? isolateLtr(`${MINUS_SIGN}${digits}`) : digits;
}

/** The magnitude of `percent`, for text that words the direction: `6.1%`. */
export function formatPercent(percent: number, maxFractionDigits = 1): string {
  return `${formatNumber(Math.abs(percent), maxFractionDigits)}%`;
}

/** `+1.20%` or `−0.86%`, isolated. A value that rounds to zero has no sign. */
export function formatSignedPercent(percent: number, fractionDigits = 2): string {
  const digits = formatNumber(Math.abs(percent), fractionDigits, fractionDigits);
  const sign = percent < 0 ? MINUS_SIGN : '+';
  return isolateLtr(`${/[1-9]/.test(digits) ? sign : ''}${digits}%`);
}

/** `سهم واحد`, `سهمان`, `5 أسهم`, `15 سهمًا`, `500 سهم`; `1 share`, `500 shares`. */
export function formatCount(
  count: number,
  nounName: keyof typeof NOUNS,
  language: Language,
  grammaticalCase: GrammaticalCase = 'nominative',
): string {
  const { ar, en } = NOUNS[nounName];
  const digits = formatNumber(count, MAX_FRACTION_DIGITS);
  if (language === 'ar') return inflectArabicNoun(digits, ar, grammaticalCase);
  return `${digits} ${digits === '1' ? en.singular : en.plural}`;
}

/** A quote's price for a list or a card: `31.15 ج.م`, `EGP 1.842`. */
export function formatPrice(price: number, currency: string, language: Language): string {
  const digits = formatPriceDigits(price);
  if (language === 'ar' && currency === 'EGP') return `${digits} ج.م`;
  return attachCurrency(digits, currency, language, 'genitive');
}

/** A price without its currency. The exchange quotes three decimals below 2. */
export function formatPriceDigits(price: number): string {
  const fractionDigits = Math.abs(price) < THREE_DECIMAL_PRICE_LIMIT ? 3 : 2;
  return formatNumber(price, fractionDigits, fractionDigits);
}

/** An unscaled sum with up to six decimals: `1.90 جنيه`, `950 جنيهًا`, `EGP 0.125`. */
export function formatMoney(
  amount: number,
  currency: string,
  language: Language,
  grammaticalCase: GrammaticalCase = 'genitive',
): string {
  const digits = formatNumber(amount, MAX_FRACTION_DIGITS, 2).replace(/\.00(?!\d)/, '');
  return attachCurrency(digits, currency, language, grammaticalCase);
}

/** A computed amount per share: `EGP 1.27`, `0.057 دولار`. Above 1, three decimals would read as thousands. */
export function formatPerShare(amount: number, currency: string, language: Language): string {
  return formatMoney(Number(amount.toFixed(amount < 1 ? 3 : 2)) || amount, currency, language, 'nominative');
}

/** A rounded sum, scaled from a million up: `4.2 مليار جنيه`, `EGP 22.58 billion`, `EGP 146,884`. */
export function formatAmount(
  amount: number,
  currency: string,
  language: Language,
  grammaticalCase: GrammaticalCase = 'genitive',
): string {
  // The tolerance makes 999,999,999 "1 billion" instead of "1,000 million".
  const scale = SCALES.find(({ factor }) => Math.abs(amount) >= factor * 0.999995);
  if (!scale) return formatMoney(Math.round(amount * 100) / 100, currency, language, grammaticalCase);
  const digits = formatNumber(amount / scale.factor);
  if (language === 'en') return `${currency} ${digits} ${scale.en}`;
  const currencyName = getArabicCurrencyName(currency);
  if (digits === '1') return `${scale.ar} ${currencyName}`;
  // A dual loses its final ن before the noun that it counts.
  if (digits === '2') return `${scale.ar}${grammaticalCase === 'nominative' ? 'ا' : 'ي'} ${currencyName}`;
  return `${digits} ${getArabicPluralCategory(digits) === 'few' ? scale.arPlural : scale.ar} ${currencyName}`;
}

/** A sum for a narrow column: `42.2 مليار ج.م`, `EGP 42.2bn`. */
export function formatCompactAmount(amount: number, currency: string, language: Language): string {
  const rounded = Number(amount.toPrecision(COMPACT_SIGNIFICANT_DIGITS));
  const scale = findCompactScale(rounded);
  const digits = formatNumber(rounded / (scale?.factor ?? 1));
  if (language === 'en') return `${currency} ${digits}${scale?.enSuffix ?? ''}`;
  return [digits, scale?.ar, currency === 'EGP' ? 'ج.م' : getArabicCurrencyName(currency)]
    .filter(Boolean)
    .join(' ');
}

/** One unit for all amounts of a chart, such as `بالمليار جنيه` or `EGP billion`, and their format in it. */
export function getChartUnit(
  amounts: readonly number[],
  currency: string,
  language: Language,
): { name: string; formatValue: (amount: number) => string } {
  const scale = findCompactScale(Math.max(...amounts.map(Math.abs), 0));
  const words = language === 'en' ? [currency, scale?.en] : [scale?.ar, getArabicCurrencyName(currency)];
  return {
    name: (language === 'ar' ? 'بال' : '') + words.filter(Boolean).join(' '),
    formatValue: (amount) => {
      const value = Number((amount / (scale?.factor ?? 1)).toPrecision(COMPACT_SIGNIFICANT_DIGITS));
      return formatNumber(value, Math.abs(value) < 0.1 ? 3 : 2);
    },
  };
}

function findCompactScale(amount: number): typeof THOUSAND_SCALE | undefined {
  return [...SCALES, THOUSAND_SCALE].find(({ factor }) => Math.abs(amount) >= factor);
}

function getArabicCurrencyName(currency: string): string {
  return CURRENCY_NOUNS[currency]?.singular ?? currency;
}

function attachCurrency(
  digits: string,
  currency: string,
  language: Language,
  grammaticalCase: GrammaticalCase,
): string {
  if (language === 'en') return `${currency} ${digits}`;
  const noun = CURRENCY_NOUNS[currency];
  return noun ? inflectArabicNoun(digits, noun, grammaticalCase) : `${digits} ${currency}`;
}

function inflectArabicNoun(digits: string, noun: ArabicNoun, grammaticalCase: GrammaticalCase): string {
  if (digits === '1') return grammaticalCase === 'accusative' ? noun.oneAccusative : noun.one;
  if (digits === '2') return grammaticalCase === 'nominative' ? noun.dual : noun.dualOblique;
  const forms = { few: noun.plural, many: noun.singularAccusative, other: noun.singular };
  return `${digits} ${forms[getArabicPluralCategory(digits)]}`;
}

/** The CLDR category of a number above two as it is displayed, which is after rounding. */
function getArabicPluralCategory(digits: string): 'few' | 'many' | 'other' {
  if (digits.includes('.')) return 'other';
  const lastTwoDigits = Number(digits.replace(/\D/g, '').slice(-2));
  if (lastTwoDigits < 3) return 'other';
  return lastTwoDigits <= 10 ? 'few' : 'many';
}
