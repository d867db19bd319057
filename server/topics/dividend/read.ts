import { omit, partition, sortBy, sum, uniq, uniqBy } from 'es-toolkit';
import type { DividendFacts } from '../../model/facts';
import type { DateCheck } from '../../model/reading';
import { findCurrency } from '../../text/amounts';
import { findFigure, getNumber, listFigures, type Figure } from '../../text/figures';
import { isSameFigure, roundFigure } from '../../text/numbers';
import type { Statement } from '../definition';
import { assertsAny, createFigureFinder, type AnnotatedText } from '../lexicon';
import { buildSchedule, ENTITLEMENT_ROLES, findScheduledDates, readFormerDates } from '../schedule';

/** A form rounds or truncates each amount to three decimals. */
const ROUNDING_STEP = 0.001;
const MAX_RELATIVE_ERROR = 0.02;
const ORDINALS = [/اول|first|1/, /ثاني|second|2/, /ثالث|third|3/, /رابع|fourth|4/];
const TWO_INSTALMENTS = /قسطين|دفعتين/;
const OTHER_MEASURES =
  'parValue|earnings|netProfit|capital|increase|price|otherPrice|employees|insteadOf|from';

const findFigures = createFigureFinder({
  couponNumber: ['couponNumber [NUMBER]'],
  other: [
    `${OTHER_MEASURES} ~4 [PRICE|AMOUNT]`,
    `${OTHER_MEASURES} word? to? [PRICE] perShare`,
    'PRICE|AMOUNT perShare? consideration [PRICE|AMOUNT]',
    '[PRICE] perShare? to|becomes dividend? PRICE',
    '[AMOUNT] employees',
    '[PRICE] perOtherUnit',
    '[PRICE] perShare? netOfTax',
    '[PRICE] consideration? word NUMBER share',
    'comparison dividend? [PRICE]',
  ],
  instalmentCount: ['[NUMBER] equal? instalments'],
  special: [
    'PRICE perShare? ~2 and payment|dividend? special ~~3 [PRICE]',
    'PRICE perShare? ~2 and [PRICE] perShare? dividend|payment? special',
  ],
  instalment: ['instalment|instalments ordinal? ~3 [PRICE]', 'ordinal ~1 [PRICE]'],
  perShare: [
    'dividend|couponNumber|payment ~10 [PRICE]',
    'dividend|payment ~6 from PRICE perShare? to [PRICE]',
    '[PRICE] perShare? dividend',
    '[PRICE] perShare',
    'dividend perShare word? [NUMBER]',
  ],
  trailingInstalment: ['[PRICE] consideration? ordinal? instalment'],
  percentOfPar: ['dividend ~2 [PERCENT] from? share? capital|parValue'],
  totalAmount: ['dividend|payment ~8 [AMOUNT]', '[AMOUNT] dividend'],
});

export function readDividend(text: AnnotatedText): Statement<DividendFacts> {
  const figures = findFigures(text.sentences);
  const amounts = figures.filter(
    ({ role, context }) =>
      ['perShare', 'instalment', 'trailingInstalment'].includes(role) && context !== 'past',
  );
  const special = findFigure(figures, 'special');
  const total = findFigure(figures, 'totalAmount');
  const currency = amounts[0]
    ? (amounts[0].currency ?? text.body.map(findCurrency).find(Boolean))
    : total?.currency;
  const dates = findScheduledDates(text, 'dividend');
  const datesByRole = ENTITLEMENT_ROLES.map((role) =>
    sortBy(
      uniqBy(listFigures(dates, role), ({ value }) => value),
      ['value'],
    ),
  );
  const buildInstalmentSchedule = (index: number): DividendFacts & DateCheck =>
    buildSchedule(
      datesByRole.flatMap((roleDates) => roleDates[index] ?? []),
      ENTITLEMENT_ROLES,
      text.publicationDay,
    );

  const facts = {
    couponNumber: getNumber(figures.find(({ role }) => role === 'couponNumber')),
    instalmentNumber: amounts.every(isInstalment) ? findInstalmentNumber(text) : undefined,
    perShare: addSpecialDividend(amounts, special),
    percentOfPar: getNumber(findFigure(figures, 'percentOfPar')),
    totalAmount: total?.value && total.currency === currency ? getNumber(total) : undefined,
    currency,
    ...buildInstalmentSchedule(0),
    ...readFormerDates(dates, ENTITLEMENT_ROLES),
  };
  const statement = { facts, figures: [...figures, ...dates] };
  const bodyAmounts = amounts.filter(
    (amount) =>
      (amount.currency ?? currency) === currency &&
      !text.title.some((sentence) => sentence === amount.sentence),
  );
  const paymentCount = datesByRole.at(-1)?.length ?? 0;
  const plan = findPlan(bodyAmounts, paymentCount, hasEqualInstalments(text, figures, paymentCount));
  if (plan === 'inconsistent' || (plan.length === 0 && !special && hasConflictingAmounts(bodyAmounts)))
    return { ...statement, disputedFacts: ['perShare'] };
  // The first payment date of an unknown plan would read as the day on which the whole amount is paid.
  if (plan.length === 0)
    return assertsAny(text.sentences, 'instalments')
      ? { ...statement, facts: omit(facts, ['paymentDate']) }
      : statement;

  const instalments = plan.map((perShare, index) => ({ ...buildInstalmentSchedule(index), perShare }));
  return {
    ...statement,
    facts: {
      ...facts,
      perShare: isSumOf(facts.perShare, plan) ? facts.perShare : roundFigure(sum(plan)),
      instalments: instalments.map((instalment) => omit(instalment, ['hasImpossibleDate'])),
      hasImpossibleDate: instalments.some(({ hasImpossibleDate }) => hasImpossibleDate),
    },
  };
}

/** "A regular dividend of 1.00 and a special one of 1.50" pays 2.50, whether or not it states that sum first. */
function addSpecialDividend(amounts: Figure[], special: Figure | undefined): number | undefined {
  const [first, second = 0] = sortBy(amounts, [(amount) => Number(isInstalment(amount))]).map(getNumber);
  const extra = getNumber(special);
  return first && extra && !isSumOf(first, [second, extra]) ? roundFigure(first + extra) : first;
}

/** True when two different amounts each read as the dividend, as in "was given as 1.50, and is 1.05". */
function hasConflictingAmounts(amounts: Figure[]): boolean {
  const [first, ...others] = amounts.filter((amount) => !amount.context && !isInstalment(amount));
  return others.some((other) => !isSameFigure(Number(other.value), Number(first?.value)));
}

/** True when the text names equal instalments, and no other count of them than `paymentCount`. */
function hasEqualInstalments({ sentences }: AnnotatedText, figures: Figure[], paymentCount: number): boolean {
  const hasDual = sentences.some(({ tokens }) => tokens.some((token) => TWO_INSTALMENTS.test(token)));
  const statedCount = hasDual ? 2 : getNumber(findFigure(figures, 'instalmentCount'));
  return paymentCount > 1 && (statedCount ?? paymentCount) === paymentCount && assertsAny(sentences, 'equal');
}

function findInstalmentNumber({ sentences }: AnnotatedText): number | undefined {
  const [first, ...others] = uniq(
    sentences.flatMap(({ terms, tokens }) =>
      terms
        .filter(
          ({ concept, context }, index) =>
            concept === 'ordinal' &&
            !context &&
            [-1, 1].some((side) => terms[index + side]?.concept === 'instalment'),
        )
        .map(({ start }) => ORDINALS.findIndex((ordinal) => ordinal.test(tokens[start] ?? '')) + 1),
    ),
  );
  return first && others.length === 0 ? first : undefined;
}

function isSumOf(total: number | undefined, parts: number[]): boolean {
  const tolerance = Math.min(ROUNDING_STEP * parts.length, (total ?? 0) * MAX_RELATIVE_ERROR);
  return !!total && parts.length > 1 && parts.every(Boolean) && Math.abs(total - sum(parts)) <= tolerance;
}

/** True for "first instalment: EGP 1", and for "Dividend per share: EGP 1 (first instalment)". */
function isInstalment({ role, sentence }: Figure): boolean {
  const isOnlySum = sentence.terms.filter(({ concept }) => concept === 'PRICE').length === 1;
  return (
    role !== 'perShare' ||
    (isOnlySum && assertsAny([sentence], 'instalment') && !assertsAny([sentence], 'instalments'))
  );
}

/** Returns two or more amounts per share, or none when `amounts` are not a complete plan. */
function findPlan(amounts: Figure[], paymentCount: number, isEqualPlan: boolean): number[] | 'inconsistent' {
  const [values = [], parts = [], [total] = []] = [amounts, ...partition(amounts, isInstalment)].map(
    (figures) => figures.flatMap((figure) => getNumber(figure) ?? []),
  );
  const hasOneKind = parts.length === 0 || total === undefined;
  if (hasOneKind && values.length > 1 && paymentCount === values.length) return values;
  // A filing may repeat the total, or the whole plan, for a second share line.
  const plan = [parts, parts.slice(0, paymentCount), values.filter((value) => value !== values[0])].find(
    (candidate) => isSumOf(total ?? values[0], candidate),
  );
  if (plan) return plan;
  if (parts.length > 1 && parts.length >= paymentCount) return total ? 'inconsistent' : parts;
  return total && isEqualPlan ? Array<number>(paymentCount).fill(roundFigure(total / paymentCount)) : [];
}
