import type { FilingKind, Stage, Standing, Topic } from '@egx/rules/events';
import { countDaysBetween, getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { omit, orderBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { selectCompanyEntries } from '../events/company-entries';
import { getReportedReading } from '../events/matters/development';
import type { MatterRow } from '../events/matters/tables';
import { listDates } from '../events/matters/terms';
import type { EventRow } from '../events/tables';
import type { NoticeFacts } from '../model/facts';
import { KEY_TERMS, type Matter, type MatterTopic, type Terms } from '../model/matter';
import { listActions } from '../model/reading';
import type { ShareLines } from '../model/share-lines';
import type { Database } from '../platform/db/database';
import { createEventText, type EventText } from './event-text';

/** An official matter, or an event outside any: a notice, a press report or a denial. */
export interface Evidence extends Pick<Matter, 'status' | 'companyIds'> {
  topic: Topic | MatterTopic;
  kind?: FilingKind;
  standing: Standing;
  stage: Stage;
  terms: Terms & Pick<NoticeFacts, 'amount' | 'side'>;
  text: EventText;
  /** Oldest first. */
  eventIds: string[];
  latestEventId: string;
  updatedAt: Date;
}

const EVENT_COLUMNS = [
  'id',
  'reading',
  'standing',
  'state',
  'development',
  'rankedAt',
  'titleAr',
  'titleEn',
  'summaryAr',
  'summaryEn',
] as const;
const MATTER_COLUMNS = [
  'topic',
  'companyIds',
  'standing',
  'stage',
  'status',
  'terms',
  'eventIds',
  'latestEventId',
  'updatedAt',
] as const;
type LoadedEvent = Pick<EventRow, (typeof EVENT_COLUMNS)[number]>;
type LoadedMatter = Pick<MatterRow, (typeof MATTER_COLUMNS)[number]>;

const MAX_MATTER_COUNT = 20;
const MAX_EVENT_COUNT = 100;
const RECENT_DAY_COUNT = 30;
/** A proposal, an offer or a suspension without dates counts as open for this long after its last filing. */
const OPEN_DAY_COUNT = 120;
const UNDECIDED_STAGES: Stage[] = ['intended', 'proposed', 'approved'];

/** Loads an issuer's newest matters of `topic` and its newest events. No word of the message reaches the database. */
export async function loadEvidence(
  db: Database,
  lines: ShareLines,
  topic: MatterTopic | undefined,
): Promise<Evidence[]> {
  const companyIds = lines.map(({ id }) => id);
  const matters = await db
    .selectFrom('matters')
    .select(MATTER_COLUMNS)
    .where(
      sql<boolean>`company_id = any(${companyIds}) and topic = ${topic ?? null} and standing = 'official'`,
    )
    .orderBy('updatedAt', 'desc')
    .limit(MAX_MATTER_COUNT)
    .execute();
  const newestEventIds = companyIds.map(
    (companyId) => sql`array(
      select event_id from ${selectCompanyEntries(companyId)} as entry
      where superseded_by is null order by day desc limit ${MAX_EVENT_COUNT}
    )`,
  );
  const latestEventIds = sql`${matters.map(({ latestEventId }) => latestEventId)}::uuid[]`;
  const events = await db
    .selectFrom('events')
    .select(EVENT_COLUMNS)
    .where(sql<boolean>`id = any(${sql.join([...newestEventIds, latestEventIds], sql` || `)})`)
    .where('status', '=', 'published')
    .execute();
  return [
    ...matters.map((matter) => createMatterEvidence(matter, events)),
    ...events.flatMap((event) => listEventEvidence(event, matters)),
  ];
}

/** True within 30 days of the last filing, and for as long as the matter is open. */
export function isRecent(evidence: Evidence, today: IsoDate): boolean {
  const { topic, standing, stage, status, terms, updatedAt } = evidence;
  const ageDays = countDaysBetween(getMarketDay(updatedAt), today);
  if (ageDays <= RECENT_DAY_COUNT) return true;
  if (standing !== 'official' || status === 'cancelled' || status === 'ended') return false;
  const isSuspended = terms.action === 'suspension' && !terms.durationMinutes;
  const lastDate = isSuspended || status === 'postponed' ? undefined : listDates(terms).at(-1);
  if (lastDate) return lastDate >= today;
  const isUndecided =
    ['dividend', 'capital', 'deal', 'ipo', 'halt'].includes(topic) && UNDECIDED_STAGES.includes(stage);
  return (
    ageDays <= OPEN_DAY_COUNT &&
    (isSuspended || isUndecided || status === 'postponed' || terms.action === 'tender_offer')
  );
}

function isFilingOf({ eventIds }: LoadedMatter, { id, standing }: LoadedEvent): boolean {
  return standing === 'official' && eventIds.includes(id);
}

function createMatterEvidence(matter: LoadedMatter, events: LoadedEvent[]): Evidence {
  const filings = orderBy(
    events.filter((event) => isFilingOf(matter, event)),
    [({ id }) => id === matter.latestEventId, 'rankedAt'],
    ['desc', 'desc'],
  );
  // The last filing may be titled by another of its actions, such as the resumption that follows an offer.
  const titledFiling = filings.find(
    ({ reading, state }) => reading.topic === matter.topic && state === 'current',
  );
  // A call of two assemblies has this cause when one of them was moved, and each keeps its terms.
  const hasWithdrawnTerms =
    matter.topic !== 'assembly' &&
    filings.some(({ development }) => development?.cause?.effect === 'unread_correction');
  return {
    ...matter,
    terms: hasWithdrawnTerms ? omit(matter.terms, [...KEY_TERMS, 'instalments']) : matter.terms,
    latestEventId: titledFiling?.id ?? matter.latestEventId,
    text: createEventText(hasWithdrawnTerms ? filings.filter(({ state }) => state === 'current') : filings),
  };
}

function listEventEvidence(event: LoadedEvent, matters: LoadedMatter[]): Evidence[] {
  const { id, state, development } = event;
  const reading = event.standing === 'official' ? event.reading : getReportedReading(event);
  const latestEventId = development?.latestEventId ?? id;
  return listActions(reading)
    .filter(({ topic }) => !matters.some((matter) => matter.topic === topic && isFilingOf(matter, event)))
    .map(({ topic, stage, facts }) => ({
      topic,
      kind: reading.kind,
      companyIds: reading.companyIds,
      standing: stage === 'denial' || state === 'denied' ? 'denied' : event.standing,
      stage,
      status: stage === 'cancelled' || stage === 'postponed' ? stage : state === 'ended' ? state : 'active',
      terms: facts,
      text: createEventText([event]),
      eventIds: uniq([
        ...(development?.eventIds ?? []),
        ...(development?.followedEventIds ?? []),
        id,
        latestEventId,
      ]),
      latestEventId: event.standing === 'reported' ? id : latestEventId,
      updatedAt: event.rankedAt,
    }));
}
