import { isMaterialTopic } from '@egx/rules/events';
import { countBy, omit, pick, uniqBy } from 'es-toolkit';
import type { EventInputs, StoredItem } from '../model/event';
import type { DividendFacts, ResultsFigures } from '../model/facts';
import type { Quote } from '../model/quote';
import { listActions, omitDisputedFacts, type Reading } from '../model/reading';
import { isOfficialItem } from '../model/source-item';

/** A distressed company can truly lose more than its market value. */
const MAX_LOSS_TO_MARKET_VALUE = 10;
/** Lower bounds, far below the market rates, so that the checks need no exchange-rate feed. */
const MIN_POUND_RATES: Partial<Record<string, number>> = { USD: 25, EUR: 25 };
/** The share lines that trade in pounds although their company reports in dollars. */
const DOLLAR_REPORTER_SYMBOLS = ['ORAS.CA', 'VLMRA.CA'];
/** A missing "in thousands" is a factor of 1,000, and a first quarter against a year takes back up to six of it. */
const MAX_SCALE_FACTOR = 150;
/** Two filings, in two languages each. */
const MIN_SCALE_SAMPLE_SIZE = 4;
/** A share at five times its earnings seems to cost 5,000 times them when "in thousands" is missing. */
const MAX_MARKET_VALUE_TO_RESULT = 5000;

/** Returns the reading of `item` without its figures if they are implausible, and null if they are plausible. */
export function redactImplausibleFigures(item: StoredItem, inputs: EventInputs): Reading | null {
  const reading = omitDisputedFacts(item.reading);
  const quote = inputs.quotes.get(reading.companyIds[0] ?? '');
  if (reading.topic === 'dividend' && exceedsSharePrice(reading.facts, quote))
    return { ...reading, facts: omit(reading.facts, ['perShare', 'totalAmount', 'currency', 'instalments']) };
  if (
    reading.topic === 'results' &&
    // A result of exactly 0 is most likely a field that was left unfilled.
    (reading.facts.netProfit === 0 ||
      exceedsMarketValue(reading.facts, quote) ||
      hasOddCurrency(item, inputs) ||
      hasOddScale(reading.facts, inputs.priorResults, quote))
  )
    return { ...reading, facts: pick(reading.facts, ['basis', 'period']) };
  const isDisputed = listActions(item.reading).some(
    ({ topic, disputedFacts }) => disputedFacts && isMaterialTopic(topic),
  );
  return isDisputed ? reading : null;
}

/** Returns a lower bound for one unit of `currency` in the quote's currency, or 0 when none is known. */
function getMinRate(currency: string | undefined, quote: Quote): number {
  if (currency === quote.currency) return 1;
  return quote.currency === 'EGP' ? (MIN_POUND_RATES[currency ?? ''] ?? 0) : 0;
}

function exceedsSharePrice({ perShare = 0, currency }: DividendFacts, quote: Quote | undefined): boolean {
  return !!quote?.last && perShare * getMinRate(currency, quote) > quote.last;
}

function exceedsMarketValue({ netProfit = 0, currency }: ResultsFigures, quote: Quote | undefined): boolean {
  if (!quote?.marketValue) return false;
  const profit = netProfit * getMinRate(currency, quote);
  return profit > quote.marketValue || -profit > quote.marketValue * MAX_LOSS_TO_MARKET_VALUE;
}

/**
 * True when more of the company's results filings use another currency. Some companies trade in pounds and
 * report in dollars, so the trading currency decides only a tie, or a lone filing with no market value to check.
 */
function hasOddCurrency(item: StoredItem, inputs: EventInputs): boolean {
  const { items, companies, quotes, priorResults } = inputs;
  const [companyId = ''] = item.reading.companyIds;
  const currency = getFilingCurrency(item);
  if (!currency) return false;
  const filings = uniqBy(items, (other) => `${other.sourceId}:${getFilingCurrency(other)}`);
  const currencies = [
    ...filings.flatMap((other) => getFilingCurrency(other) ?? []),
    ...priorResults.flatMap((figures) => figures.currency ?? []),
  ];
  const { [currency]: ownCount = 0, ...otherCounts } = countBy(currencies, (code) => code);
  const largestOtherCount = Math.max(0, ...Object.values(otherCounts));
  const isUnverifiable = currencies.length === 1 && currency !== 'EGP' && !quotes.get(companyId)?.marketValue;
  if (largestOtherCount !== ownCount && !isUnverifiable) return largestOtherCount > ownCount;
  const company = companies.find(({ id }) => id === companyId);
  return currency !== (DOLLAR_REPORTER_SYMBOLS.includes(company?.symbol ?? '') ? 'USD' : company?.currency);
}

/**
 * True when both figures of a filing are far from those of each recent one, as when it omits "in thousands".
 * With too few recent filings, the market value is the reference.
 */
function hasOddScale(
  figures: ResultsFigures,
  priorResults: ResultsFigures[],
  quote: Quote | undefined,
): boolean {
  const getSize = ({ netProfit = 0, priorNetProfit = 0 }: ResultsFigures): number =>
    Math.max(Math.abs(netProfit), Math.abs(priorNetProfit));
  const factors = priorResults
    .filter(({ currency, netProfit }) => netProfit && currency === figures.currency)
    .map((prior) => getSize(figures) / getSize(prior));
  if (!figures.priorNetProfit) return false;
  if (factors.length < MIN_SCALE_SAMPLE_SIZE)
    return (
      quote?.currency === figures.currency &&
      (quote?.marketValue ?? 0) > getSize(figures) * MAX_MARKET_VALUE_TO_RESULT
    );
  return Math.min(...factors) > MAX_SCALE_FACTOR || Math.max(...factors) < 1 / MAX_SCALE_FACTOR;
}

function getFilingCurrency(item: StoredItem): string | undefined {
  return isOfficialItem(item) && item.reading.topic === 'results' ? item.reading.facts.currency : undefined;
}
