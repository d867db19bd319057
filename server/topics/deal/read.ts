import { compileVocabulary } from '@egx/rules/phrases';
import { takeWhile, uniq } from 'es-toolkit';
import type { DealFacts } from '../../model/facts';
import { findFigure, getNumber, listFigures } from '../../text/figures';
import { localizeText, locateSpan } from '../../text/sentences';
import type { AnnotatedSentence } from '../../text/terms';
import type { Statement } from '../definition';
import { createFigureFinder, mentionsAny, type AnnotatedText } from '../lexicon';
import { buildSchedule, findScheduledDates } from '../schedule';

const ACTIONS: Partial<Record<string, DealFacts['action']>> = {
  tenderOffer: 'tender_offer',
  merger: 'merger',
  acquisition: 'acquisition',
  stakeSale: 'stake_sale',
};
const TRADE = 'tenderOffer|acquisition|stakeSale|stake|purchase|sale|floated|publicOffering|offer';
const OTHER_MEASURES = 'otherMeasure|earnings|netProfit|netLoss|premium|otherPrice';
/** The sums in a sentence with one of these are a party's capital, and not a price. */
const CAPITAL_CHANGES = ['merger', 'increaseListing', 'authorized'] as const;
const MAX_NAME_LENGTH = 12;
/** Allows for "entire 25% stake". */
const MAX_HOLDING_LENGTH = 3;
/** The words that follow a bidder's name. */
const NAME_ENDS =
  /^(لشراء|للاستحواذ|علي|لاسهم|بسعر|وذلك|ليصبح|بشان|حتي|طبقا|وفقا|ش|مقدم|to|up|on|at|about|s|sae)$/;
/** Capitalized words and their connectors, unlike "the offering company". */
const ENGLISH_NAME = /^(?:the (?:company )?)?(?:(?:[^a-z\s]\S*|for|and|of) )*(?:[^a-z\s]\S*|company)$/;

/** What another party acquires from the issuer. The issuer's name is blank here, as in "shares owned by … in". */
const ISSUER_HOLDINGS = compileVocabulary({
  holding: [
    'استحواذ|تستحوذ|يستحوذ|استحوذت على كامل| حصة|مساهمة الشركة|البنك في|البالغة|بشركة',
    'الأسهم|الحصة المملوكة للشركة|للبنك|لشركة|لبنك في',
    'shares|stake owned|held by the-company|the-bank| in',
  ],
  possessive: [
    'acquire|acquires|acquired|acquiring|acquisition-of all-of| the company|bank s',
    'offer|offers|bid to acquire all-of| its',
  ],
});

/** Also reads the terms of a public offering, which is a sale of a stake. */
const findTradeFigures = createFigureFinder({
  other: [
    `${OTHER_MEASURES} ~3 [PERCENT|AMOUNT|PRICE]`,
    'minimum ~8 [PERCENT]',
    'minimum word? word? word? NUMBER share and? representing? [PERCENT]',
    'otherMeasure word? word? NUMBER share and? representing? [PERCENT]',
    '[PERCENT|AMOUNT] premium|earnings|netProfit',
    'parValue|fairValue|fee ~5 [PRICE]',
    'from|insteadOf|raised|changeBy [PERCENT|PRICE|AMOUNT]',
    'from AMOUNT ~3 to [AMOUNT]',
    'capital ~6 becomes [AMOUNT]',
    'otherPrice NUMBER|PERCENT|PRICE and [PERCENT|PRICE]',
  ],
  pricePerShare: ['price ~5 [PRICE]', 'becomes price? [PRICE] perShare'],
  resultingStakePercent: ['stake|stakeSale|acquisition ~~10 to|becomes [PERCENT]'],
  /** "Up to 90%, by buying shares that are 57.5%" seeks 57.5%: the bidder owns the rest. */
  countedStake: ['NUMBER share and? representing? until? [PERCENT]'],
  ceiling: ['until|upTo [PERCENT]'],
  stakePercent: [`${TRADE}|representing ~5 [PERCENT]`, '[PERCENT] stake'],
  partOfShares: [`${TRADE} ~12 [PERCENT] from? word? share|capital`],
  value: [`${TRADE}|consideration ~12 [AMOUNT]`, 'PERCENT ~10 [AMOUNT]', '[AMOUNT] offer|acquisition'],
});
const findBarePrices = createFigureFinder({ pricePerShare: ['[PRICE] perShare|share'] });

export function readDeal(text: AnnotatedText): Statement<DealFacts> {
  const { sentences, publicationDay } = text;
  const { figures, ...price } = readSharePrice(sentences);
  const value = listFigures(figures, 'value').find(
    ({ currency, sentence }) =>
      currency === (price.currency ?? currency) && !mentionsAny([sentence], ...CAPITAL_CHANGES),
  );
  const isTenderOffer = mentionsAny(sentences, 'tenderOffer');
  const stake =
    findFigure(figures, 'countedStake') ??
    (isTenderOffer ? findFigure(figures, 'ceiling') : undefined) ??
    findFigure(figures, 'stakePercent') ??
    // An offer's papers also count the shares that are pledged, tendered or already owned.
    (isTenderOffer ? undefined : findFigure(figures, 'partOfShares'));
  const dates = isTenderOffer ? findScheduledDates(text) : [];
  const [firstAction] = sentences.flatMap(({ terms }) =>
    terms.flatMap(({ concept }) => ACTIONS[concept] ?? []),
  );
  const action =
    firstAction === 'acquisition' && sentences.some(namesIssuerHolding) ? 'stake_sale' : firstAction;
  return {
    facts: {
      action: isTenderOffer ? 'tender_offer' : action,
      ...price,
      value: getNumber(value),
      currency: price.currency ?? value?.currency,
      stakePercent: (getNumber(stake) ?? Infinity) <= 100 ? getNumber(stake) : undefined,
      resultingStakePercent: getNumber(findFigure(figures, 'resultingStakePercent')),
      bidder: isTenderOffer ? sentences.map(findBidder).find(Boolean) : undefined,
      ...buildSchedule(dates, ['offerStart', 'offerEnd'], publicationDay),
    },
    figures: [...figures, ...dates],
  };
}

/** Reads the price of one share. There is none when the text gives several, as competing bids do. */
export function readSharePrice(
  sentences: AnnotatedSentence[],
): Pick<DealFacts, 'pricePerShare' | 'currency'> & { figures: ReturnType<typeof findTradeFigures> } {
  const tradeFigures = findTradeFigures(sentences);
  const barePrices = findBarePrices(sentences).filter(
    (price) =>
      !tradeFigures.some(({ sentence, start }) => sentence === price.sentence && start === price.start),
  );
  const figures = [...tradeFigures, ...barePrices];
  const prices = listFigures(figures, 'pricePerShare');
  const price = uniq(prices.map(getNumber)).length === 1 ? prices[0] : undefined;
  return { figures, pricePerShare: getNumber(price), currency: price?.currency };
}

/** "The company's shares" are its own capital, and not a holding in another company. */
function namesIssuerHolding({ tokens }: AnnotatedSentence): boolean {
  return ISSUER_HOLDINGS.findAll(tokens).some(
    ({ value, end }) => value === 'holding' || tokens.slice(end, end + MAX_HOLDING_LENGTH).includes('stake'),
  );
}

function findBidder(sentence: AnnotatedSentence): DealFacts['bidder'] {
  const { terms, tokens, separators, text, offset } = sentence;
  const start = terms.find(({ concept, context }) => concept === 'bidder' && !context)?.end ?? tokens.length;
  const { length } = takeWhile(tokens.slice(start), (token, index) => {
    const isPreposition = token === 'for' && /^(the|up|all|shares|\d)/.test(tokens[start + index + 1] ?? '');
    // An Arabic filing repeats a foreign bidder's name in Latin letters.
    const isRepeat =
      index > 2 && /^[a-z]/.test(token) && /\p{Script=Arabic}/u.test(tokens[start + index - 1] ?? '');
    return (
      !isRepeat &&
      !NAME_ENDS.test(token) &&
      !isPreposition &&
      (index < 2 || !/[(,،]/.test(separators[start + index] ?? ''))
    );
  });
  const isNamed =
    length > 1 &&
    length <= MAX_NAME_LENGTH &&
    !/^(the company|the bank)$/.test(tokens.slice(start, start + length).join(' '));
  if (!isNamed) return undefined;
  const [from, to] = locateSpan(sentence, { start, end: start + length });
  const name = text.slice(from - offset, to - offset).replace(/["“”«»/()\s]+/g, ' ');
  const bidder = localizeText(name);
  return bidder?.en && !ENGLISH_NAME.test(name) ? undefined : bidder;
}
