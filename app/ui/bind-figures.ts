const CURRENCY_CODE_SPACE = /\b(EGP|USD) (?=\d)/g;
const DAY_PERIOD_SPACE = /(:\d\d) (?=[AP]M|[صم](?![ء-ي]))/g;

/** Puts a no-break space between a currency code and its amount, and between a time and its AM or PM. */
export function bindFigures(text: string): string {
  return text.replaceAll(CURRENCY_CODE_SPACE, '$1\u00a0').replaceAll(DAY_PERIOD_SPACE, '$1\u00a0');
}
