import { getLaterTimestamp, type WatchItem } from '@egx/rules/watchlist';
import { isEqual, minBy } from 'es-toolkit';
import type { Client } from 'urql';
import { graphql, type ResultOf, type VariablesOf } from '../../../api/graphql';
import { fetchQuery } from '../../../api/requests';
import { CalendarEntryFragment } from '../../../components/calendar/calendar-query';
import { LargeMoveFragment } from '../../../components/market/large-move';
import { getWatchlistVariables } from '../../../components/watchlist/watchlist-query';
import { clearCacheStore, createCacheStore } from '../../../stores/cache-store';
import { recordServerTime } from '../../../stores/server-clock';
import { onSignOut } from '../../../stores/session-store';
import { correctReadMarkers, useWatchlist } from '../../../stores/watchlist-store';
import { MarketStripFragment } from '../../market/market-strip';
import { useVisit } from './visit-store';

// One request serves all that is above the feed.
const BriefingQuery = graphql(
  `
    query Briefing($markers: [ReadMarkerInput!]!) {
      market {
        ...MarketStrip
      }
      briefing(markers: $markers) {
        fetchedAt
        checkedAt
        isPressBehind
        deadlines {
          ...CalendarEntry
          namedCompanies: companies {
            id
            symbol
            shortNameAr
            shortNameEn
          }
        }
        stocks {
          company {
            id
            symbol
            shortNameAr
            shortNameEn
          }
          eventCount
          events {
            id
            titleAr
            titleEn
            rankedAt
            importance
            topic
            standing
          }
          largeMove {
            ...LargeMove
          }
        }
      }
    }
  `,
  [MarketStripFragment, CalendarEntryFragment, LargeMoveFragment],
);

export type Briefing = ResultOf<typeof BriefingQuery>['briefing'];
export type BriefingStock = Briefing['stocks'][number];

interface BriefingState {
  data: ResultOf<typeof BriefingQuery> | null;
  /** The earliest marker of `data`. */
  since: string | null;
}

/** The screen always reads the saved briefing, so it is the same online and offline. */
export const useBriefingStore = createCacheStore<BriefingState>('briefing', BriefingQuery, {
  data: null,
  since: null,
});

onSignOut(() => clearCacheStore(useBriefingStore));

function getBriefingVariables(
  items: readonly WatchItem[],
  lastVisitAt: string | null,
): VariablesOf<typeof BriefingQuery> {
  return getWatchlistVariables(
    items.map((item) => ({
      ...item,
      lastReadAt: getLaterTimestamp(item.lastReadAt, lastVisitAt ?? item.lastReadAt),
    })),
  );
}

export function getCurrentVariables(): VariablesOf<typeof BriefingQuery> {
  return getBriefingVariables(useWatchlist.getState().items, useVisit.getState().lastVisitAt);
}

/** Rejects if the request fails. */
export async function downloadBriefing(client: Client): Promise<void> {
  const variables = getCurrentVariables();
  const data = await fetchQuery(client, BriefingQuery, variables);
  // The user may have edited the list or signed out meanwhile.
  if (!isEqual(variables, getCurrentVariables())) return;
  const oldestMarker = minBy(variables.markers, ({ lastReadAt }) => Date.parse(lastReadAt));
  useBriefingStore.setState({ data, since: oldestMarker?.lastReadAt ?? null });
  recordServerTime(data.briefing.fetchedAt);
  correctReadMarkers(data.briefing.fetchedAt);
}
