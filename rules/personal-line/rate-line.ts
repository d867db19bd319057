import { isolateLtr } from '../format';
import type { Language, Localized } from '../language';

/** The sectors whose income or funding follows the rate, by the exchange's English name in lower case. */
const RATE_SENSITIVE_SECTORS = new Map<string, Localized>([
  ['banks', { ar: 'البنوك', en: 'banks' }],
  ['non-bank financial services', { ar: 'الخدمات المالية غير المصرفية', en: 'non-bank finance' }],
  ['real estate', { ar: 'العقارات', en: 'real estate' }],
]);

/** Names the `holdings` in those sectors, and predicts nothing. Returns null when there are none. */
export function describeRateHoldings(
  holdings: readonly { ticker: string; sectorEn: string | null }[],
  language: Language,
): string | null {
  const separator = { ar: '، ', en: ', ' }[language];
  const groups = [...RATE_SENSITIVE_SECTORS].flatMap(([sector, names]) => {
    const tickers = holdings
      .filter(({ sectorEn }) => sectorEn?.toLowerCase() === sector)
      .map(({ ticker }) => isolateLtr(ticker));
    return tickers.length > 0 ? `${names[language]} (${tickers.join(separator)})` : [];
  });
  if (groups.length === 0) return null;
  const lead = {
    ar: 'أسهمك في القطاعات التي يرتبط دخلها أو تمويلها بالفائدة',
    en: 'Your stocks in sectors whose income or funding follows the rate',
  }[language];
  return `${lead}: ${groups.join(separator)}`;
}
