import { MINUTE_MS } from '@egx/rules/durations';
import { HIGH_IMPORTANCE, MIN_IMPORTANCE } from '@egx/rules/events';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@egx/rules/limits';
import { compact, uniq, uniqBy } from 'es-toolkit';
import { array, object } from 'yup';
import { getFeedPage, type FeedRequest } from '../../events/feed';
import { createPublicCache } from '../../events/public-cache';
import type { EventRow } from '../../events/tables';
import { computeDigest } from '../../platform/digest';
import { parseInput } from '../../platform/validation';
import type { Runtime } from '../../runtime';
import { builder, type RequestContext } from '../builder';
import { loadEventEntries } from '../calendar/entries';
import { getQueryCost } from '../field-limits';
import { EventType, loadPublishedEvent } from './event';
import { feedArgumentsSchema } from './feed';
import { loadThread } from './thread';

const OFFLINE_EVENT_COUNT = 200;
const MAX_MANIFEST_LENGTH = OFFLINE_EVENT_COUNT + 2 * DEFAULT_PAGE_SIZE;
const REVISION_LENGTH = 8;
/** Loading and hashing one event with its thread and its dates. */
const REVISION_COST = 250;

interface ManifestEntry {
  eventId: string;
  revision: string;
  isPersonal: boolean;
}

interface Manifest {
  digest: string;
  entries: ManifestEntry[];
}

const sharedEntryLists = createPublicCache<ManifestEntry[]>({ maxAgeMs: MINUTE_MS });
const personalRevisions = createPublicCache<string>({ maxAgeMs: MINUTE_MS });

const eventsArgumentsSchema = object({ ids: array().max(MAX_PAGE_SIZE) });

const ManifestEntryType = builder.objectRef<ManifestEntry>('EventManifestEntry').implement({
  fields: (t) => ({
    eventId: t.exposeID('eventId'),
    revision: t.exposeString('revision', { description: 'Changes with the event, its thread or its dates.' }),
    isPersonal: t.exposeBoolean('isPersonal', { description: 'Listed only because of `companyIds`.' }),
  }),
});

const ManifestType = builder.objectRef<Manifest>('EventManifest').implement({
  fields: (t) => ({
    digest: t.exposeString('digest'),
    entries: t.expose('entries', {
      type: [ManifestEntryType],
      extensions: { maxItems: MAX_MANIFEST_LENGTH },
    }),
  }),
});

builder.queryFields((t) => ({
  eventManifest: t.field({
    type: ManifestType,
    nullable: true,
    description: `The events to keep offline: the first ${OFFLINE_EVENT_COUNT} of the feed, and the first page for high importance and for \`companyIds\`. Null when its digest is \`knownDigest\`.`,
    args: {
      minImportance: t.arg.int({ required: true }),
      companyIds: t.arg.idList({ required: true }),
      knownDigest: t.arg.string(),
    },
    extensions: { cost: MAX_MANIFEST_LENGTH * REVISION_COST },
    resolve: async (_root, { minImportance, companyIds, knownDigest }, context) => {
      parseInput(feedArgumentsSchema, { minImportance, companyIds });
      const entries = await listManifestEntries(context, minImportance, companyIds);
      const digest = computeDigest(JSON.stringify(entries));
      return digest === knownDigest ? null : { digest, entries };
    },
  }),
  events: t.field({
    type: [EventType],
    description: 'The published events among `ids`, in no order. Hidden and merged events are left out.',
    args: { ids: t.arg.idList({ required: true }) },
    extensions: { maxItems: ({ ids }) => ids.length, cost: ({ ids }) => getQueryCost(ids.length) },
    resolve: async (_root, args, context) => {
      parseInput(eventsArgumentsSchema, args);
      const eventIds = uniq(args.ids.map((id) => id.toLowerCase()));
      return compact(await Promise.all(eventIds.map((eventId) => loadPublishedEvent(context, eventId))));
    },
  }),
}));

async function listManifestEntries(
  context: RequestContext,
  minImportance: number,
  companyIds: string[],
): Promise<ManifestEntry[]> {
  const { runtime } = context;
  const sharedEntries = await sharedEntryLists.loadValue(runtime, String(minImportance), () =>
    listSharedEntries(context, minImportance),
  );
  if (companyIds.length === 0) return sharedEntries;

  const followedEvents = await listFeedEvents(runtime, {
    minImportance: MIN_IMPORTANCE,
    omitsPaperwork: minImportance > MIN_IMPORTANCE,
    companyIds,
    pageSize: DEFAULT_PAGE_SIZE,
  });
  const sharedIds = new Set(sharedEntries.map(({ eventId }) => eventId));
  const personalEntries = followedEvents
    .filter(({ id }) => !sharedIds.has(id))
    .map(async (event) => ({
      eventId: event.id,
      revision: await personalRevisions.loadValue(runtime, event.id, () => computeRevision(context, event)),
      isPersonal: true,
    }));
  return [...sharedEntries, ...(await Promise.all(personalEntries))];
}

async function listSharedEntries(context: RequestContext, minImportance: number): Promise<ManifestEntry[]> {
  const eventLists = await Promise.all([
    listFeedEvents(context.runtime, { minImportance, companyIds: null, pageSize: OFFLINE_EVENT_COUNT }),
    listFeedEvents(context.runtime, {
      minImportance: HIGH_IMPORTANCE,
      companyIds: null,
      pageSize: DEFAULT_PAGE_SIZE,
    }),
  ]);
  return Promise.all(
    uniqBy(eventLists.flat(), ({ id }) => id).map(async (event) => ({
      eventId: event.id,
      revision: await computeRevision(context, event),
      isPersonal: false,
    })),
  );
}

async function listFeedEvents(
  runtime: Runtime,
  request: Pick<FeedRequest, 'minImportance' | 'companyIds' | 'omitsPaperwork' | 'pageSize'>,
): Promise<EventRow[]> {
  const page = await getFeedPage(runtime, { ...request, kinds: null, ownedCompanyIds: [], cursor: null });
  return page.events;
}

async function computeRevision(context: RequestContext, event: EventRow): Promise<string> {
  const [thread, calendarEntries] = await Promise.all([
    loadThread(context, event),
    loadEventEntries(context, event.id),
  ]);
  return computeDigest(JSON.stringify([event, thread, calendarEntries])).slice(0, REVISION_LENGTH);
}
