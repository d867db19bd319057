import { MAX_PAGE_SIZE } from '@egx/rules/limits';
import { chunk, difference, intersection, keyBy, sortBy } from 'es-toolkit';
import type { AnyVariables, DocumentInput } from 'urql';
import { graphql, type ResultOf } from '../../api/graphql';
import { getLanguage } from '../../i18n/language';
import {
  getUnlistedEntry,
  OfflineEventsQuery,
  removeEvents,
  removeUnusedDetails,
  saveEvents,
  useEventStore,
} from '../event/event-store';

/** Small enough to finish on a weak connection. Each batch is saved, so an interrupted download resumes. */
const BATCH_SIZE = 20;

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

  const openedIds = await removeUnlistedEvents(fetchData, eventManifest.entries);
  const entries = [
    ...eventManifest.entries,
    ...openedIds.map((eventId) => ({ eventId, ...getUnlistedEntry() })),
  ];
  updatePersonalFlags(entries);
  const savedEventsById = keyBy(useEventStore.getState().events, ({ card }) => card.id);
  const changedEntries = entries.filter(
    ({ eventId, revision }) => savedEventsById[eventId]?.revision !== revision,
  );
  for (const batch of chunk(changedEntries, BATCH_SIZE)) {
    await downloadEvents(fetchData, batch);
    useEventStore.setState({ updatedAt });
  }
  // The offline feed takes its order among equals from the manifest.
  const rankedIds = entries.map(({ eventId }) => eventId);
  const events = sortBy(useEventStore.getState().events, [({ card }) => rankedIds.indexOf(card.id)]);
  useEventStore.setState({ events, manifestDigest: eventManifest.digest, updatedAt });
  // An edited event whose new detail exceeds the limits still has its previous row.
  await removeUnusedDetails();
}

/** Returns the ids of the unlisted events that stay saved, because the user opened them and they are published. */
async function removeUnlistedEvents(fetchData: QueryFetcher, entries: ManifestEntry[]): Promise<string[]> {
  const unlistedIds = difference(
    useEventStore.getState().events.map(({ card }) => card.id),
    entries.map(({ eventId }) => eventId),
  );
  const publishedIds: string[] = [];
  // An unlisted event is older or withdrawn. The response evicts the withdrawn ones from open lists: see cache.ts.
  for (const ids of chunk(unlistedIds, MAX_PAGE_SIZE)) {
    const { events } = await fetchData(PublishedEventsQuery, { ids });
    publishedIds.push(...events.map(({ id }) => id));
  }
  const openedIds = intersection(publishedIds, useEventStore.getState().openedIds);
  await removeEvents(difference(unlistedIds, openedIds));
  return openedIds;
}

function updatePersonalFlags(entries: ManifestEntry[]): void {
  const entriesById = keyBy(entries, ({ eventId }) => eventId);
  const events = useEventStore.getState().events.map((event) => {
    const { isPersonal } = entriesById[event.card.id] ?? event;
    return { ...event, isPersonal };
  });
  useEventStore.setState({ events });
}

async function downloadEvents(fetchData: QueryFetcher, entries: ManifestEntry[]): Promise<void> {
  const ids = entries.map(({ eventId }) => eventId);
  const { cards, details } = await fetchData(OfflineEventsQuery, { ids, lang: getLanguage() });
  await saveEvents(
    entries.flatMap(({ eventId, revision, isPersonal }) => {
      const card = cards.find(({ id }) => id === eventId);
      const detail = details.find(({ id }) => id === eventId);
      return card && detail ? { card, detail, revision, isPersonal } : [];
    }),
  );
}
