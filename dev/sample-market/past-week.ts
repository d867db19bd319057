import type { ItemRecord } from '@egx/server/model/market-feed';
import type { DateTime } from 'luxon';
import {
  createContractStory,
  createDenialStory,
  createIpoStory,
  createRightsStory,
  createSuspensionStory,
} from './company-stories';
import {
  createAssemblyFiling,
  createBonusFiling,
  createDividendFiling,
  createResultsFiling,
} from './filings';
import { createFlaggedStories } from './flagged-stories';
import { LATEST_RESULTS } from './history';
import { LOTUS, MANARA, MARSA, NAWL, QANDIL, SANABEL, WAHA } from './issuers';
import { createBondCouponNotice, createRateStory, createSessionCloseStory } from './market-stories';
import { getSessionTime } from './sessions';

/** Returns the stories of the five sessions before the day of `now`. */
export function createPastWeekItems(now: DateTime): ItemRecord[] {
  return [
    createResultsFiling(getSessionTime(now, -5, 9, 12), NAWL, LATEST_RESULTS.nawl, now),
    createResultsFiling(getSessionTime(now, -5, 14, 51), SANABEL, LATEST_RESULTS.sanabel, now),

    createSuspensionStory(getSessionTime(now, -4, 9, 55), NAWL),
    createAssemblyFiling(getSessionTime(now, -4, 12, 20), WAHA, 'ordinary'),
    createBondCouponNotice(getSessionTime(now, -4, 13, 5)),

    createDividendFiling(getSessionTime(now, -3, 9, 40), MARSA, { instalments: [0.02], sessionsToCutOff: 5 }),
    createAssemblyFiling(getSessionTime(now, -3, 11, 15), LOTUS, 'extraordinary'),
    createDenialStory(getSessionTime(now, -3, 17, 30)),

    createRightsStory(getSessionTime(now, -2, 10, 22)),
    createContractStory(getSessionTime(now, -2, 12, 8)),
    createResultsFiling(getSessionTime(now, -2, 15, 3), LOTUS, LATEST_RESULTS.lotus, now),

    createBonusFiling(getSessionTime(now, -1, 9, 18), MANARA, 0.25),
    createDividendFiling(getSessionTime(now, -1, 10, 46), QANDIL, {
      instalments: [0.75, 0.5],
      sessionsToCutOff: 6,
    }),
    createIpoStory(getSessionTime(now, -1, 12, 30)),
    createFlaggedStories(getSessionTime(now, -1, 13, 20)),
    createSessionCloseStory(getSessionTime(now, -1, 14, 50)),
    createRateStory(getSessionTime(now, -1, 18, 10)),
  ].flat();
}
