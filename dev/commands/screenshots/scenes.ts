import { DAY_MS } from '@egx/rules/durations';
import type { Language } from '@egx/rules/language';
import { DEFAULT_ALERT_LEVEL, type WatchItem } from '@egx/rules/watchlist';
import type { CompanyDirectory } from '@egx/server/model/company';
import { mapKeys } from 'es-toolkit';
import { LOTUS, MANARA, MARSA, SANABEL } from '../../sample-market/issuers';

export type ColorScheme = 'light' | 'dark';

export interface Scene {
  /** The start of the file's name. */
  name: string;
  route: string;
  language: Language;
  colorScheme: ColorScheme;
}

export const README_SCENES: Scene[] = [
  { name: 'feed', route: '/', language: 'ar', colorScheme: 'light' },
  { name: 'event', route: '/event/:dividend', language: 'ar', colorScheme: 'light' },
  { name: 'calendar', route: '/calendar', language: 'ar', colorScheme: 'dark' },
  { name: 'watchlist', route: '/watchlist', language: 'en', colorScheme: 'dark' },
  { name: 'stock', route: `/stock/${MANARA.isin}`, language: 'en', colorScheme: 'light' },
];

/** A fixed time during a session, so that every run shows the same sample market. */
export const SAMPLE_TIME = new Date('2027-01-13T14:00:00+02:00');

/** By symbol. A stock with no shares is followed and not owned. */
type ShareCounts = Record<string, number>;

export const SAMPLE_SHARE_COUNTS: ShareCounts = {
  [SANABEL.symbol]: 500,
  [MANARA.symbol]: 1200,
  [LOTUS.symbol]: 0,
  [MARSA.symbol]: 4000,
};
export const ARCHIVE_SHARE_COUNTS: ShareCounts = {
  COMI: 500,
  SWDY: 1200,
  ABUK: 300,
  EAST: 800,
  FWRY: 0,
  TMGH: 0,
  ETEL: 0,
  HRHO: 0,
};

/** Returns the state of the app's watchlist store, last read a day before `now`. */
export function createWatchlist(
  shareCounts: ShareCounts,
  directory: CompanyDirectory,
  now: Date,
): { items: WatchItem[]; shareCounts: Record<string, number> } {
  const holdings = Object.entries(
    mapKeys(shareCounts, (_count, symbol) => directory.findBySymbol(symbol)?.id ?? symbol),
  );
  return {
    items: holdings.map(([companyId, shareCount]) => ({
      companyId,
      isOwned: shareCount > 0,
      alertLevel: DEFAULT_ALERT_LEVEL,
      lastReadAt: new Date(now.getTime() - DAY_MS).toISOString(),
    })),
    shareCounts: Object.fromEntries(holdings.filter(([, shareCount]) => shareCount > 0)),
  };
}
