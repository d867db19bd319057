import { countBy, omit, pick, uniqBy } from 'es-toolkit';
import type { Quote } from '../market/quote';
import type { DividendFacts, ResultsFigures } from '../reading/facts';
import type { Reading } from '../reading/reading';
import { isOfficialItem } from '../sources/source-item';
import type { EventInputs, StoredItem } from './event';

/** A distressed company can truly lose more than its market value. */
const MAX_LOSS_TO_MARKET_VALUE = 10;

/** Returns the reading of `item` without its figures if they are implausible, and null if they are plausible. */
export function redactImplausibleFigures(item: StoredItem, inputs: EventInputs): Reading | null {
  const { reading } = item;
  const quote = inputs.quotes.get(reading.companyIds[0] ?? '');
  if (reading.topic === 'dividend' && exceedsSharePrice(reading.facts, quote))
    return { ...reading, facts: omit(reading.facts, ['perShare', 'totalAmount', 'currency', 'instalments']) };
  if (
    reading.topic === 'results' &&
    (exceedsMarketValue(reading.facts, quote) || hasOddCurrency(item, inputs))
  )
    return { ...reading, facts: pick(reading.facts, ['basis', 'period']) };
  return null;
}

/** Every other reporting currency is worth more than the pound, so exceeding a pound amount needs no rate. */
function isComparableWithQuote(currency: string | undefined, quote: Quote): boolean {
  return currency === quote.currency || quote.currency === 'EGP';
}

function exceedsSharePrice({ perShare = 0, currency }: DividendFacts, quote: Quote | undefined): boolean {
  return !!quote?.last && isComparableWithQuote(currency, quote) && perShare > quote.last;
}

function exceedsMarketValue({ netProfit = 0, currency }: ResultsFigures, quote: Quote | undefined): boolean {
  if (!quote?.marketValue || !isComparableWithQuote(currency, quote)) return false;
  return netProfit > quote.marketValue || -netProfit > quote.marketValue * MAX_LOSS_TO_MARKET_VALUE;
}

/**
 * True when more of the company's results filings use another currency. The trading currency only breaks a
 * tie, since some companies trade in pounds and report in dollars.
 */
function hasOddCurrency(item: StoredItem, { items, companies, priorFilingCurrencies }: EventInputs): boolean {
  const currency = getFilingCurrency(item);
  if (!currency) return false;
  const filings = uniqBy(items, (other) => `${other.sourceId}:${getFilingCurrency(other)}`);
  const currencies = [
    ...filings.flatMap((other) => getFilingCurrency(other) ?? []),
    ...priorFilingCurrencies,
  ];
  const { [currency]: ownCount = 0, ...otherCounts } = countBy(currencies, (code) => code);
  const largestOtherCount = Math.max(0, ...Object.values(otherCounts));
  if (largestOtherCount !== ownCount) return largestOtherCount > ownCount;
  return currency !== companies.find((company) => company.id === item.reading.companyIds[0])?.currency;
}

function getFilingCurrency(item: StoredItem): string | undefined {
  return isOfficialItem(item) && item.reading.topic === 'results' ? item.reading.facts.currency : undefined;
}
