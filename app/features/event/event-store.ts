import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sumBy, uniq } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { EventCardFragment } from '../../components/event/event-card';
import { countBytes, createCacheStore } from '../../stores/cache-store';
import { EventDetailFragment } from './event-detail';

const DETAIL_KEY_PREFIX = 'cache/event/';
/** Half of the 6 MB that Android allows for all of AsyncStorage. */
const MAX_TOTAL_DETAIL_BYTES = 3_000_000;
/** Opened events can exceed the total by this much, so that downloaded ones cannot crowd them out. */
const OPENED_EVENT_EXTRA_BYTES = 300_000;
/** The crops of newer events leave this much to the text of older ones. */
const RESERVED_TEXT_BYTES = 800_000;
/** Android cannot read a row above 2 MB. */
const MAX_DETAIL_BYTES = 200_000;
const MAX_OPENED_EVENTS = 50;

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

type EventCard = ResultOf<typeof OfflineEventsQuery>['cards'][number];
type EventDetail = ResultOf<typeof EventDetailFragment>;

interface SavedEvent {
  card: EventCard & { day: IsoDate };
  revision: string;
  /** True for an event that is saved only because the user follows its company, or opened it. */
  isPersonal: boolean;
  /** The size of the detail's row, or 0 when the detail is not saved. */
  detailByteCount: number;
}

interface ReceivedEvent extends Pick<SavedEvent, 'revision' | 'isPersonal'> {
  card: EventCard;
  detail: EventDetail;
}

interface EventStoreState {
  events: SavedEvent[];
  /** The events that the user opened last, newest first. They stay saved when the manifest does not list them. */
  openedIds: string[];
  /** The digest of the manifest that `events` match, or null after an unfinished download. */
  manifestDigest: string | null;
  updatedAt: string | null;
}

/** Holds the cards, which the first screen needs. Each detail has its own row, which is read when it is opened. */
export const useEventStore = createCacheStore<EventStoreState>('events', OfflineEventsQuery, {
  events: [],
  openedIds: [],
  manifestDigest: null,
  updatedAt: null,
});

let erasureCount = 0;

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

/** Saves an event that the user has opened, from any screen, link or alert. */
export async function saveOpenedEvent(card: EventCard, detail: EventDetail): Promise<void> {
  const { events, openedIds } = useEventStore.getState();
  useEventStore.setState({ openedIds: uniq([card.id, ...openedIds]).slice(0, MAX_OPENED_EVENTS) });
  const savedEvent = events.find((event) => event.card.id === card.id);
  const { revision, isPersonal } = savedEvent ?? getUnlistedEntry();
  await saveEvents([{ card, detail, revision, isPersonal }]);
}

/** Replaces the manifest's entry for an opened event that has none. Its revision makes it download once a day. */
export function getUnlistedEntry(): Pick<SavedEvent, 'revision' | 'isPersonal'> {
  return { revision: getMarketDay(new Date()), isPersonal: true };
}

/** Adds or replaces saved events. Only the card is saved of an event whose detail exceeds the limits. */
export async function saveEvents(receivedEvents: ReceivedEvent[]): Promise<void> {
  const receivedIds = receivedEvents.map(({ card }) => card.id);
  const { openedIds } = useEventStore.getState();
  const usedByteCount = sumBy(listEventsExcept(receivedIds), (event) => event.detailByteCount);
  let freeByteCount = MAX_TOTAL_DETAIL_BYTES - usedByteCount;
  const rows: [string, string][] = [];
  const events: SavedEvent[] = [];
  for (const { card, detail, revision, isPersonal } of receivedEvents) {
    const passages = detail.passages.filter(({ crop }) => !crop || freeByteCount > RESERVED_TEXT_BYTES);
    const json = JSON.stringify({ ...detail, passages });
    const byteCount = countBytes(json);
    const extraByteCount = openedIds.includes(card.id) ? OPENED_EVENT_EXTRA_BYTES : 0;
    const isWithinLimits = byteCount <= Math.min(MAX_DETAIL_BYTES, freeByteCount + extraByteCount);
    if (isWithinLimits) rows.push([getDetailKey(card.id), json]);
    const detailByteCount = isWithinLimits ? byteCount : 0;
    freeByteCount -= detailByteCount;
    const day = getMarketDay(new Date(card.rankedAt));
    events.push({ card: { ...card, day }, revision, isPersonal, detailByteCount });
  }

  const initialErasureCount = erasureCount;
  if (rows.length > 0) await AsyncStorage.multiSet(rows);
  // Saving now would restore the events that a sign-out has just erased.
  if (erasureCount !== initialErasureCount) throw new Error('removePersonalEvents ran during saveEvents');
  useEventStore.setState({ events: [...listEventsExcept(receivedIds), ...events] });
}

/** Makes the next sync check every saved event. Withdrawing an unlisted one does not change the manifest. */
export function invalidateManifest(): void {
  useEventStore.setState({ manifestDigest: null });
}

export async function removeEvents(eventIds: string[]): Promise<void> {
  useEventStore.setState(({ openedIds }) => ({
    events: listEventsExcept(eventIds),
    openedIds: openedIds.filter((eventId) => !eventIds.includes(eventId)),
    manifestDigest: null,
  }));
  await removeUnusedDetails();
}

export async function removePersonalEvents(): Promise<void> {
  erasureCount += 1;
  const events = useEventStore.getState().events.filter((event) => !event.isPersonal);
  useEventStore.setState({ events, openedIds: [], manifestDigest: null });
  await removeUnusedDetails();
}

function listEventsExcept(eventIds: string[]): SavedEvent[] {
  return useEventStore.getState().events.filter(({ card }) => !eventIds.includes(card.id));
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
