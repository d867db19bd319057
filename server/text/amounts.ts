import { compileVocabulary, createPhraseMatcher, type PhraseMatch } from '@egx/rules/phrases';
import { findCueAfter, findCueBefore } from './cues';
import { findNumbers, parseNumber, roundFigure, type NumberMention } from './numbers';
import { getPunctuation, sliceSentence, type Sentence, type Span } from './sentences';

export interface Amount extends Span {
  /** In whole currency units. */
  value: number;
  currency: string;
}

type StatedAmount = NumberMention & { currency: string | undefined; isInSubunits?: boolean };

interface Units {
  scales: PhraseMatch<number>[];
  currencies: PhraseMatch<string>[];
}

const DEFAULT_CURRENCY = 'EGP';
const SUBUNITS: Partial<Record<string, { currency: string; countPerUnit: number }>> = {
  piastre: { currency: 'EGP', countPerUnit: 100 },
  millieme: { currency: 'EGP', countPerUnit: 1000 },
  cent: { currency: 'USD', countPerUnit: 100 },
};
/** No share is priced or pays near this, and no company-wide sum is below it. */
const MAX_PER_SHARE_AMOUNT = 10_000;
const EXACT_WORDS = { matchSuffixes: false };

const CURRENCIES = compileVocabulary<string>(
  {
    EGP: [
      'جنيه|جنيها|جنيهات|جنيهين|جنيهان مصري|مصريا|',
      'جم|ج.م',
      'EGP|EGB|LE|L.E',
      'Egyptian| pound|pounds',
    ],
    piastre: ['قرش|قرشا|قروش|قرشين|قرشان', 'piastre|piastres|piaster|piasters|PT'],
    millieme: ['مليم|مليما|مليمات', 'millieme|milliemes'],
    USD: ['دولار|دولارا|دولارات|دولارين|دولاران أمريكي|', 'USD', 'US| dollar|dollars'],
    cent: ['سنت|سنتا|سنتات أمريكي|', 'US| cents|cent'],
    EUR: ['يورو', 'EUR|euro|euros'],
    GBP: ['جنيه إسترليني', 'GBP|pounds-sterling'],
    SAR: ['ريال', 'SAR'],
    QAR: ['ريال قطري', 'QAR'],
    AED: ['درهم', 'AED'],
    MAD: ['درهم مغربي'],
    KWD: ['دينار كويتي', 'KWD|Kuwaiti-dinar'],
    CHF: ['فرنك|فرانك', 'CHF|Swiss-franc'],
  },
  EXACT_WORDS,
);
const CURRENCY_SIGNS: Record<string, string> = { $: 'USD', '€': 'EUR' };
const SCALES = createPhraseMatcher(
  [
    ['ألف|ألفا|ألفي|آلاف|thousand|thousands|k', 1e3],
    ['مليون|مليونا|مليوني|مليونين|مليونان|ملايين|million|millions|mn|mln|m', 1e6],
    ['مليار|مليارا|ملياري|مليارين|ملياران|مليارات|billion|billions|bn|bln|b', 1e9],
    ['تريليون|تريليونات|trillion|tn|trn', 1e12],
  ],
  EXACT_WORDS,
);
const COUNTED_NOUNS = compileVocabulary({
  noun: [
    'سهم|سهما|أسهم|حق|طن|متر|وحدة|عميل|مشترك|فدان|برميل|معاملة|دينار|ليرة|يوان',
    'share|shares|stock|stocks|dinar|dinars|Jordanian-dinars|treasury|rights|tons|tonnes|sqm|units|customers|users|subscribers|transactions',
  ],
});
const TRAILING_FRACTIONS = new Map([
  ['ونصف', 0.5],
  ['وربع', 0.25],
  ['and a half', 0.5],
  ['and a quarter', 0.25],
]);
const FEE_WORD = /^(ك?مصاريف|ك?مصروفات|fees?|expenses)$/;
const PLURAL_ENDING = /(ات|ملايين|الاف|قروش)$/;
const DUAL_ENDING = /(ين|ان|(ليار|ليون|الف)ي)$/;

/** Finds sums of money. One with a scale and no currency takes that of the sum before it, or else pounds. */
export function findAmounts(sentence: Sentence): Amount[] {
  const units = {
    scales: SCALES.findLongest(sentence.tokens),
    currencies: CURRENCIES.findLongest(sentence.tokens),
  };
  const numbers = findNumbers(sentence);
  const countedNouns = COUNTED_NOUNS.findLongest(sentence.tokens).filter(({ prefix }) => prefix === '');
  const statedAmounts = [...numbers, ...findImpliedNumbers(sentence, numbers, units)]
    .sort((first, second) => first.start - second.start)
    .flatMap((number) => readAmount(sentence, number, units) ?? [])
    .filter((amount) => amount.currency ?? !findCueAfter(countedNouns, amount, 0));

  let currency = DEFAULT_CURRENCY;
  return joinCompoundAmounts(sentence, statedAmounts)
    .filter(({ value }) => Number.isFinite(value))
    .map((amount) => {
      currency = amount.currency ?? currency;
      return { start: amount.start, end: amount.end, value: roundFigure(amount.value), currency };
    });
}

export function isPerShareSize({ value }: Pick<Amount, 'value'>): boolean {
  return value > 0 && value < MAX_PER_SHARE_AMOUNT;
}

export function findCurrency({ tokens, separators }: Sentence): string | undefined {
  const word = CURRENCIES.findLongest(tokens).find(({ value }) => !SUBUNITS[value]);
  return word?.value ?? CURRENCY_SIGNS[/[$€]/.exec(separators.join(''))?.[0] ?? ''];
}

/** Returns the multiplier of the first scale in `sentence`: 1000 for "Value In Thousand" and for "EGP '000". */
export function findScale({ tokens }: Sentence): number | undefined {
  return SCALES.findLongest(tokens)[0]?.value ?? (tokens.includes('000') ? 1000 : undefined);
}

/** Arabic writes one and two with the unit alone: مليون جنيه, ملياري جنيه, جنيهين. Their spans are empty. */
function findImpliedNumbers(sentence: Sentence, numbers: NumberMention[], units: Units): NumberMention[] {
  const { scales, currencies } = units;
  return [...scales, ...currencies].flatMap((unit) => {
    if (findCueBefore(numbers, unit, 0) ?? findCueBefore(scales, unit, 0)) return [];
    const value = getImpliedCount(sentence, unit, {
      precedesCurrency: findCueAfter(currencies, unit, 0) !== undefined,
      precedesNumber: findCueAfter(numbers, unit, 0) !== undefined,
    });
    return value ? [{ start: unit.start, end: unit.start, value }] : [];
  });
}

function getImpliedCount(
  { tokens }: Sentence,
  unit: PhraseMatch<unknown>,
  { precedesCurrency, precedesNumber }: { precedesCurrency: boolean; precedesNumber: boolean },
): number | undefined {
  const word = tokens[unit.start] ?? '';
  if (isLatinWord(word) || PLURAL_ENDING.test(word) || /[ال]ل$/.test(unit.prefix)) return undefined;
  if (DUAL_ENDING.test(word)) return 2;
  // مليارا is the dual directly before a currency, and the accusative of one elsewhere.
  if (word.endsWith('ا')) return precedesCurrency ? 2 : 1;
  const next = tokens[unit.end] ?? '';
  const isCounted = precedesNumber ? next.startsWith('و') : /^(و|للسهم|لكل)$/.test(next);
  return precedesCurrency || isCounted ? 1 : undefined;
}

function readAmount(sentence: Sentence, number: NumberMention, units: Units): StatedAmount | undefined {
  const scale = findUnitAfter(sentence, units.scales, number);
  const span = { start: number.start, end: scale?.end ?? number.end };
  const value = number.value * (scale?.value ?? 1);
  if (scale && isAmbiguousWithScale(sentence, number, scale)) return undefined;
  // An ellipsis may have replaced the scale.
  if (getPunctuation(sentence, span.end) === '...') return undefined;

  const currency = findAdjacentCurrency(sentence, span, units.currencies);
  if (!currency) {
    // Without a currency, a one-letter scale is something else: 9M is nine months.
    const hasScaleWord = scale && sentence.tokens[scale.start]?.length !== 1;
    return hasScaleWord ? { ...span, value, currency: undefined } : undefined;
  }
  const fullSpan = { start: Math.min(span.start, currency.start), end: Math.max(span.end, currency.end) };
  const subunit = SUBUNITS[currency.value];
  return subunit
    ? { ...fullSpan, value: value / subunit.countPerUnit, currency: subunit.currency, isInSubunits: true }
    : { ...fullSpan, value, currency: currency.value };
}

/** "54,245,490 million" states its scale twice, and the comma of "66,850 مليون" may be a decimal point. */
function isAmbiguousWithScale(
  { tokens }: Sentence,
  number: NumberMention,
  scale: PhraseMatch<number>,
): boolean {
  if (scale.value < 1e6) return false;
  const isEnglishMillions = scale.value === 1e6 && isLatinWord(tokens[scale.start]);
  return number.value >= 1e6 || (!isEnglishMillions && /^\d+,\d{3}$/.test(tokens[number.start] ?? ''));
}

function findUnitAfter<Unit extends Span>(sentence: Sentence, units: Unit[], span: Span): Unit | undefined {
  const isAdjacent = span.start === span.end || /^-?$/.test(getPunctuation(sentence, span.end));
  return isAdjacent ? findCueAfter(units, span, 0) : undefined;
}

function findAdjacentCurrency(
  sentence: Sentence,
  span: Span,
  currencies: Units['currencies'],
): (Span & { value: string }) | undefined {
  const { tokens } = sentence;
  const leadingSign = CURRENCY_SIGNS[getPunctuation(sentence, span.start).slice(-1)];
  if (leadingSign) return { ...span, value: leadingSign };
  const leadingCode = findCueBefore(currencies, span, 0);
  if (leadingCode && isLatinWord(tokens[leadingCode.start]) && !followsPlusSign(sentence, span.start))
    return leadingCode;

  // A code or sign between two numbers belongs to the second: "in 2025 EGP 3bn".
  const trailingWord = findUnitAfter(sentence, currencies, span);
  if (trailingWord && !isLatinWord(tokens[trailingWord.start])) return trailingWord;
  const trailingSign = CURRENCY_SIGNS[getPunctuation(sentence, span.end).charAt(0)];
  const trailing = trailingSign ? { ...span, value: trailingSign } : trailingWord;
  const isOwn =
    trailing && (parseNumber(tokens[trailing.end]) === undefined || followsPlusSign(sentence, trailing.end));
  return isOwn ? trailing : undefined;
}

function followsPlusSign(sentence: Sentence, index: number): boolean {
  return getPunctuation(sentence, index).includes('+');
}

/** Adds up "مليار و200 مليون جنيه", "3 جنيهات و25 قرشًا" and "جنيه ونصف". */
function joinCompoundAmounts(sentence: Sentence, amounts: StatedAmount[]): StatedAmount[] {
  const { tokens } = sentence;
  const joinedAmounts: StatedAmount[] = [];
  for (const amount of amounts) {
    const previous = joinedAmounts.at(-1);
    if (previous && continuesAmount(sentence, previous, amount)) {
      Object.assign(previous, {
        end: amount.end,
        // The half of "مليار ونصف المليار" is already in the previous part.
        value: previous.value + (TRAILING_FRACTIONS.has(tokens[amount.start] ?? '') ? 0 : amount.value),
        currency: amount.currency,
      });
    } else {
      const fractionEnd = amount.end + (tokens[amount.end] === 'and' ? 3 : 1);
      const fraction = TRAILING_FRACTIONS.get(tokens.slice(amount.end, fractionEnd).join(' ')) ?? 0;
      const end = fraction > 0 ? fractionEnd : amount.end + Number(tokens[amount.end] === 'واحد');
      joinedAmounts.push({
        ...amount,
        end,
        value: amount.value + fraction * getAmountScale(sentence, amount),
      });
    }
  }
  return joinedAmounts;
}

/** A part whose value is NaN continues the sum too, so that the first part is not read alone. */
function continuesAmount(sentence: Sentence, previous: StatedAmount, part: StatedAmount): boolean {
  const { tokens } = sentence;
  const link = tokens.slice(previous.end, part.start).join(' ');
  const isLinked = link
    ? link === 'و' || (link === 'and' && part.isInSubunits)
    : tokens[part.start]?.startsWith('و');
  if (!isLinked || part.value >= getAmountScale(sentence, previous)) return false;
  if (!previous.currency) return true;
  const isFee = tokens.slice(part.end, part.end + 2).some((token) => FEE_WORD.test(token));
  return (
    part.isInSubunits === true && !previous.isInSubunits && part.currency === previous.currency && !isFee
  );
}

function getAmountScale(sentence: Sentence, { start, end }: Span): number {
  return findScale(sliceSentence(sentence, start, end)) ?? 1;
}

function isLatinWord(token = ''): boolean {
  return /^[a-z]/.test(token);
}
