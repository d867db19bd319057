import type { DividendFacts } from '../../model/facts';
import type { Quote } from '../../model/quote';

/** Returns the dividend as a percentage of the price, or null unless both are in one currency. */
export function getDividendYield({ perShare, currency }: DividendFacts, quote: Quote | null): number | null {
  if (!perShare || !quote?.last || currency !== quote.currency) return null;
  // Rounding removes the floating-point error that would put an exact 5% below the threshold.
  return Number(((perShare * 100) / quote.last).toFixed(6));
}
