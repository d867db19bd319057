const ISSUER_ISIN_LENGTH = 7;
const ISSUER_TICKER_LENGTH = 4;

/** Lines of one issuer share the start of both ISIN and ticker, as FAIT and FAITA do. */
export function getIssuerKey({
  id,
  isin,
  symbol,
}: {
  id: string;
  isin: string | null;
  symbol: string;
}): string {
  return isin ? isin.slice(0, ISSUER_ISIN_LENGTH) + symbol.slice(0, ISSUER_TICKER_LENGTH) : id;
}
