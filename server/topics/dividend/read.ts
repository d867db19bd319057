import { compileVocabulary } from '@egx/rules/phrases';
import { omit, sum, uniqBy } from 'es-toolkit';
import type { DividendFacts } from '../../model/facts';
import type { DateCheck } from '../../model/reading';
import { findAmounts, findCurrency, isPerShareSize, type Amount } from '../../text/amounts';
import { findCueAfter, findCueBefore, listCueValues } from '../../text/cues';
import type { ItemText } from '../../text/item-text';
import { parseNumber, roundFigure } from '../../text/numbers';
import { splitField, type Sentence, type Span } from '../../text/sentences';
import { findBonusShareRatio } from '../capital/read';
import { buildSchedule, ENTITLEMENT_ROLES, findScheduledDates, type ScheduledDate } from '../schedule';
import { PAR_VALUE_PHRASES, PER_SHARE } from '../terms';

interface DividendAmount {
  value: number;
  currency: string | undefined;
  /** A `field` is a `label: value` line, which filings repeat for instalments. */
  form: 'instalment' | 'field' | 'prose';
}

/** Allows for instalments that the source rounded. */
const SUM_TOLERANCE = 0.005;

const INSTALMENTS_PHRASES = ['قسطين|دفعتين|أقساط|دفعات', 'instalments|installments|tranches'];
const AMOUNT_CUES = compileVocabulary({
  dividend: [
    'توزيع|توزيعا|توزيعات|توزع|يوزع|صرف|تصرف|كوبون|كوبونا أرباح|أرباحا|',
    'أرباح|أرباحا نقدية|على-المساهمين',
    'عن|من صافي| أرباح',
    'dividend|dividends|coupon|pay|pays|payout|distribute|distributes|DPS',
  ],
  instalment: ['قسط|دفعة', 'instalment|installment|tranche'],
  instalments: INSTALMENTS_PHRASES,
  other: [
    ...PAR_VALUE_PHRASES,
    'أرباح|ربح|تربح|يربح|ربحية|إيرادات|مبيعات|رأسمال|رأس-مال|سعر|احتجاز|ترحيل|احتياطي|العاملين|مكافأة',
    'بدلا-من|مقابل|مقارنة|يعادل|البالغة',
    'profit|profits|income|earnings|EPS|revenue|revenues|capital|price|employees|instead-of|versus|compared',
  ],
});
const REPLACEMENTS = compileVocabulary({ replacement: ['ليصبح|لتصبح|ليكون الكوبون|التوزيع|', 'إلى|to'] });
const AMOUNT_LABELS = compileVocabulary({ label: ['قيمة الكوبون', 'dividend|dividends per share'] });
const PLAN_CUES = compileVocabulary({
  instalments: INSTALMENTS_PHRASES,
  equal: ['متساويين|متساويتين|متساوية|بالتساوي', 'equal'],
});

export function readDividendFacts(text: ItemText): DividendFacts & DateCheck {
  const bodyAmounts = text.body.flatMap(
    (sentence) => readBareField(sentence, text) ?? findDividendAmounts(sentence),
  );
  const amounts = [...text.title.flatMap(findDividendAmounts), ...bodyAmounts];
  const statedPerShare = amounts.find(isPerShareSize);
  const currency = (statedPerShare ?? amounts[0])?.currency;
  const totalAmount = amounts.find(
    (amount) => amount.currency === currency && !isPerShareSize(amount),
  )?.value;

  const dates = findScheduledDates(text);
  const paymentCount = uniqBy(
    dates.filter(({ role }) => role === 'paymentDate'),
    ({ date }) => date,
  ).length;
  const planCues = listCueValues(PLAN_CUES, text.sentences);
  const perShareAmounts = bodyAmounts.filter(
    (amount) => amount.currency === currency && isPerShareSize(amount),
  );
  const parts = listInstalmentAmounts(perShareAmounts, paymentCount, planCues);
  const buildInstalmentSchedule = (index: number): DividendFacts & DateCheck =>
    buildSchedule(selectInstalmentDates(dates, index), ENTITLEMENT_ROLES, text.publicationDay);

  const facts = {
    perShare: statedPerShare?.value,
    totalAmount,
    currency,
    bonusShareRatio: findBonusShareRatio(text.sentences),
    ...buildInstalmentSchedule(0),
  };
  // The first payment date of an unknown plan would read as the day on which the whole amount is paid.
  if (parts.length === 0) return planCues.includes('instalments') ? omit(facts, ['paymentDate']) : facts;

  const instalments = parts.map((perShare, index) => ({ ...buildInstalmentSchedule(index), perShare }));
  return {
    ...facts,
    perShare: roundFigure(sum(parts)),
    instalments: instalments.map((instalment) => omit(instalment, ['hasImpossibleDate'])),
    hasImpossibleDate: instalments.some(({ hasImpossibleDate }) => hasImpossibleDate),
  };
}

function findDividendAmounts(sentence: Sentence): DividendAmount[] {
  const cues = AMOUNT_CUES.findLongest(sentence.tokens);
  const perShareCues = PER_SHARE.findLongest(sentence.tokens);
  return findAmounts(sentence).flatMap((amount, index, amounts): DividendAmount[] => {
    const perShareCue = findCueAfter(perShareCues, amount, 0);
    const nextCue = findCueAfter(cues, perShareCue ?? amount, 1)?.value;
    const cue = findCueBefore(cues, amount)?.value ?? nextCue;
    const isFormerAmount =
      ['من', 'from'].includes(sentence.tokens[amount.start - 1] ?? '') ||
      isReplacedBy(sentence, perShareCue ?? amount, amounts[index + 1]);
    if (isFormerAmount || (cue ? cue === 'other' : !perShareCue)) return [];

    if (cue === 'instalment' || cue === 'instalments' || nextCue === 'instalment')
      return [{ ...amount, form: 'instalment' }];
    // The amount of "US $ 0.3" starts at the value's second token.
    const valueStart = splitField(sentence)?.label.tokens.length ?? -Infinity;
    const isField = amount.start - valueStart <= 1 && nextCue !== 'instalments';
    return [{ ...amount, form: isField ? 'field' : 'prose' }];
  });
}

/** True when only "to" or "ليصبح" stands between `amount` and `nextAmount`. */
function isReplacedBy({ tokens }: Sentence, amount: Span, nextAmount: Amount | undefined): boolean {
  if (!nextAmount || !isPerShareSize(nextAmount)) return false;
  const link = tokens.slice(amount.end, nextAmount.start);
  return REPLACEMENTS.findLongest(link).some(({ start, end }) => end - start === link.length);
}

/** Reads "Dividend per Share : 0.5", whose currency is on another line or not stated. */
function readBareField(sentence: Sentence, { body }: ItemText): DividendAmount | undefined {
  const field = splitField(sentence);
  if (field?.value.tokens.length !== 1 || findAmounts(sentence).length > 0) return undefined;
  const value = parseNumber(field.value.tokens[0]);
  if (!value || listCueValues(AMOUNT_LABELS, [field.label]).length === 0) return undefined;
  return { value: roundFigure(value), currency: body.map(findCurrency).find(Boolean), form: 'field' };
}

/** Returns two or more amounts per share, or none when `amounts` are not a complete plan. */
function listInstalmentAmounts(
  amounts: DividendAmount[],
  paymentCount: number,
  planCues: string[],
): number[] {
  const values = amounts.map(({ value }) => value);
  const [first, ...rest] = values;
  if (first === undefined) return [];
  const hasOwnPaymentDates = rest.length > 0 && paymentCount === values.length;
  if (hasOwnPaymentDates && amounts.every(({ form }) => form !== 'prose')) return values;

  const parts = rest.filter((value) => value !== first);
  if (parts.length >= 2 && Math.abs(first - sum(parts)) <= SUM_TOLERANCE) return parts;

  const form = amounts[0]?.form;
  if (rest.length > 0 && form !== 'prose' && amounts.every((amount) => amount.form === form)) {
    // A company with two share lines states one payment twice.
    const isRepetition = paymentCount < 2 && planCues.length === 0 && rest.every((value) => value === first);
    return isRepetition ? [] : values;
  }
  const isEqualPlan = planCues.includes('equal') && paymentCount >= 2 && form !== 'instalment';
  return isEqualPlan ? Array<number>(paymentCount).fill(first / paymentCount) : [];
}

/** The dates of each role are stated in the order of the instalments. */
function selectInstalmentDates(dates: ScheduledDate[], index: number): ScheduledDate[] {
  return ENTITLEMENT_ROLES.flatMap((role) => dates.filter((date) => date.role === role)[index] ?? []);
}
