import type { IsoDate } from '@egx/rules/market-time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { EventCardFragment } from '../../components/event/event-card';
import { createCacheStore } from '../../stores/cache-store';
import { EventDetailFragment } from './event-detail';

const DETAIL_KEY_PREFIX = 'cache/event/';

// It does not select `day`, so that a card on screen is updated in place and keeps its section.
export const OfflineEventsQuery = graphql(
  `
    query OfflineEvents($ids: [ID!]!, $lang: Language!) {
      cards: events(ids: $ids) {
        kind
        ...EventCard
      }
      details: events(ids: $ids) {
        ...EventDetail
      }
    }
  `,
  [EventCardFragment, EventDetailFragment],
);

type SavedCard = ResultOf<typeof OfflineEventsQuery>['cards'][number] & { day: IsoDate };
type EventDetail = ResultOf<typeof EventDetailFragment>;

interface SavedEvent {
  card: SavedCard;
  revision: string;
  /** True for an event that is saved only because the user follows its company. */
  isPersonal: boolean;
  /** The size of the detail's row, or 0 when the detail is not saved. */
  detailByteCount: number;
}

interface EventStoreState {
  events: SavedEvent[];
  /** The digest of the manifest that `events` match, or null after an unfinished download. */
  manifestDigest: string | null;
  updatedAt: string | null;
}

/** Holds the cards, which the first screen needs. Each detail has its own row, which is read when it is opened. */
export const useEventStore = createCacheStore<EventStoreState>('events', OfflineEventsQuery, {
  events: [],
  manifestDigest: null,
  updatedAt: null,
});

export function useSavedEventDetail(eventId: string): EventDetail | undefined {
  const revision = useEventStore(({ events }) => events.find(({ card }) => card.id === eventId)?.revision);
  const [detail, setDetail] = useState<EventDetail>();
  useEffect(() => {
    if (revision) readDetail(eventId).then(setDetail, () => setDetail(undefined));
  }, [eventId, revision]);
  return revision && detail?.id === eventId ? detail : undefined;
}

async function readDetail(eventId: string): Promise<EventDetail | undefined> {
  const json = await AsyncStorage.getItem(getDetailKey(eventId));
  return json ? (JSON.parse(json) as EventDetail) : undefined;
}

export async function writeDetails(jsonByEventId: Map<string, string>): Promise<void> {
  if (jsonByEventId.size === 0) return;
  await AsyncStorage.multiSet([...jsonByEventId].map(([eventId, json]) => [getDetailKey(eventId), json]));
}

export async function removeUnusedDetails(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const eventsWithDetail = useEventStore.getState().events.filter((event) => event.detailByteCount > 0);
  const usedKeys = new Set(eventsWithDetail.map(({ card }) => getDetailKey(card.id)));
  const unusedKeys = keys.filter((key) => key.startsWith(DETAIL_KEY_PREFIX) && !usedKeys.has(key));
  if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
}

function getDetailKey(eventId: string): string {
  return `${DETAIL_KEY_PREFIX}${eventId}`;
}
