import { DAY_MS } from '@egx/rules/durations';
import type { Language } from '@egx/rules/language';
import { DEFAULT_ALERT_LEVEL, type WatchItem } from '@egx/rules/watchlist';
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

const SHARE_COUNTS = { [SANABEL.isin]: 500, [MANARA.isin]: 1200 };

export const DEFAULT_WATCHLIST = {
  items: [SANABEL, MANARA, LOTUS, MARSA].map(({ isin }): WatchItem => ({
    companyId: isin,
    isOwned: isin in SHARE_COUNTS,
    alertLevel: DEFAULT_ALERT_LEVEL,
    lastReadAt: new Date(SAMPLE_TIME.getTime() - DAY_MS).toISOString(),
  })),
  shareCounts: SHARE_COUNTS,
};
