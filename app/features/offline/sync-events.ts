import { MAX_PAGE_SIZE } from '@egx/rules/limits';
import { getMarketDay } from '@egx/rules/market-time';
import { chunk, keyBy, sumBy } from 'es-toolkit';
import type { AnyVariables, DocumentInput } from 'urql';
import { graphql, type ResultOf } from '../../api/graphql';
import { getLanguage } from '../../i18n/language';
import { countBytes } from '../../stores/cache-store';
import { OfflineEventsQuery, removeUnusedDetails, useEventStore, writeDetails } from '../event/event-store';

/** Small enough to finish on a weak connection. Each batch is saved, so an interrupted download resumes. */
const BATCH_SIZE = 20;
/** Half of the 6 MB that Android allows for all of AsyncStorage. */
const MAX_TOTAL_DETAIL_BYTES = 3_000_000;
/** The crops of newer events leave this much to the text of older ones. */
const RESERVED_TEXT_BYTES = 800_000;
/** Android cannot read a row above 2 MB. */
const MAX_DETAIL_BYTES = 200_000;

const EventManifestQuery = graphql(`
  query EventManifest($minImportance: Int!, $companyIds: [ID!]!, $knownDigest: String) {
    eventManifest(minImportance: $minImportance, companyIds: $companyIds, knownDigest: $knownDigest) {
      digest
      entries {
        eventId
        revision
        isPersonal
      }
    }
  }
`);

const PublishedEventsQuery = graphql(`
  query PublishedEvents($ids: [ID!]!) {
    events(ids: $ids) {
      id
    }
  }
`);

type ManifestEntry = NonNullable<ResultOf<typeof EventManifestQuery>['eventManifest']>['entries'][number];

export type QueryFetcher = <Data, Variables extends AnyVariables>(
  query: DocumentInput<Data, Variables>,
  variables: Variables,
) => Promise<Data>;

export interface SyncScope {
  minImportance: number;
  companyIds: string[];
}

/** Makes the saved events match the server's manifest, and downloads only those that are new or changed. */
export async function syncEvents(fetchData: QueryFetcher, scope: SyncScope): Promise<void> {
  const knownDigest = useEventStore.getState().manifestDigest;
  const { eventManifest } = await fetchData(EventManifestQuery, { ...scope, knownDigest });
  const updatedAt = new Date().toISOString();
  if (!eventManifest) {
    useEventStore.setState({ updatedAt });
    return;
  }

  await removeUnlistedEvents(fetchData, eventManifest.entries);
  const savedEventsById = keyBy(useEventStore.getState().events, ({ card }) => card.id);
  const changedEntries = eventManifest.entries.filter(
    ({ eventId, revision }) => savedEventsById[eventId]?.revision !== revision,
  );
  for (const entries of chunk(changedEntries, BATCH_SIZE))
    await downloadEvents(fetchData, entries, updatedAt);
  useEventStore.setState({ manifestDigest: eventManifest.digest, updatedAt });
  // An edited event whose new detail exceeds the limits still has its previous row.
  await removeUnusedDetails();
}

export async function removePersonalEvents(): Promise<void> {
  const events = useEventStore.getState().events.filter((event) => !event.isPersonal);
  useEventStore.setState({ events, manifestDigest: null });
  await removeUnusedDetails();
}

async function removeUnlistedEvents(fetchData: QueryFetcher, entries: ManifestEntry[]): Promise<void> {
  const entriesById = keyBy(entries, ({ eventId }) => eventId);
  const savedEvents = useEventStore.getState().events;
  const unlistedIds = savedEvents.map(({ card }) => card.id).filter((id) => !entriesById[id]);
  // An unlisted event is older or withdrawn. The response evicts the withdrawn ones from open lists: see cache.ts.
  for (const ids of chunk(unlistedIds, MAX_PAGE_SIZE)) await fetchData(PublishedEventsQuery, { ids });

  const events = savedEvents.flatMap((event) => {
    const entry = entriesById[event.card.id];
    return entry ? { ...event, isPersonal: entry.isPersonal } : [];
  });
  useEventStore.setState({ events, manifestDigest: null });
  await removeUnusedDetails();
}

async function downloadEvents(
  fetchData: QueryFetcher,
  entries: ManifestEntry[],
  updatedAt: string,
): Promise<void> {
  const ids = entries.map(({ eventId }) => eventId);
  const { cards, details } = await fetchData(OfflineEventsQuery, { ids, lang: getLanguage() });
  const previousEvents = useEventStore.getState().events;
  const events = previousEvents.filter(({ card }) => !ids.includes(card.id));
  const jsonByEventId = new Map<string, string>();
  for (const { eventId, revision, isPersonal } of entries) {
    const card = cards.find(({ id }) => id === eventId);
    const detail = details.find(({ id }) => id === eventId);
    if (!card || !detail) continue;
    const freeByteCount = MAX_TOTAL_DETAIL_BYTES - sumBy(events, (event) => event.detailByteCount);
    const passages = detail.passages.filter(({ crop }) => !crop || freeByteCount > RESERVED_TEXT_BYTES);
    const json = JSON.stringify({ ...detail, passages });
    const byteCount = countBytes(json);
    const isWithinLimits = byteCount <= Math.min(MAX_DETAIL_BYTES, freeByteCount);
    if (isWithinLimits) jsonByEventId.set(eventId, json);
    const day = getMarketDay(new Date(card.rankedAt));
    events.push({
      card: { ...card, day },
      revision,
      isPersonal,
      detailByteCount: isWithinLimits ? byteCount : 0,
    });
  }
  await writeDetails(jsonByEventId);
  // Saving now would restore the events that a sign-out has just erased.
  if (useEventStore.getState().events !== previousEvents)
    throw new Error('useEventStore.events changed during writeDetails');
  useEventStore.setState({ events, updatedAt });
}
