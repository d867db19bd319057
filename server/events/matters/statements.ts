import { isMaterialTopic, type EventStatus } from '@egx/rules/events';
import { getMarketDay } from '@egx/rules/market-time';
import { minBy, uniqBy } from 'es-toolkit';
import type { DerivedEvent, StoredItem } from '../../model/event';
import type { MatterTopic, Statement, Terms } from '../../model/matter';
import { listActions, type Action, type Reading } from '../../model/reading';
import { groupByReport } from '../../model/source-item';
import { getAction } from '../corrections';
import { selectAuthoritativeItems } from '../sourcing';
import { listChanges, listExtraTerms, listKeyTerms } from './terms';

/** An event as its own reports and its editors have it, before any other event is considered. */
export interface ReportedEvent extends Pick<DerivedEvent, 'reading' | 'standing' | 'importance' | 'text'> {
  id: string;
  /** `reading` without its editors' corrections. */
  sourceReading: Reading;
  status: EventStatus;
  threadId: string | null;
  deniedBy: string | null;
  /** Oldest first. */
  items: StoredItem[];
}

/** Returns undefined for an action that belongs to no matter. */
export function getMatterTopic({ topic, stage }: Action, { kind }: Reading): MatterTopic | undefined {
  if (stage === 'denial') return undefined;
  if (isMaterialTopic(topic)) return topic;
  return kind === 'board_meeting' ? kind : undefined;
}

export function listStatements(event: ReportedEvent): Statement[] {
  const { reading, status, threadId, importance } = event;
  if (status !== 'published') return [];
  const isOfficial = event.standing === 'official';
  const statements = listActions(reading).flatMap((action): Statement[] => {
    const topic = getMatterTopic(action, reading);
    const facts = action.facts as Terms;
    // The press names fiscal periods loosely, and a pause in trading ends without a notice.
    const isIdentifiable = isOfficial || (reading.companyIds.length > 0 && topic !== 'results');
    const item =
      topic &&
      isIdentifiable &&
      !facts.durationMinutes &&
      findStatingItem(event.items, getAction(event.sourceReading, action.topic));
    if (!item) return [];
    return [
      {
        eventId: event.id,
        threadId,
        filedAtMs: item.publishedAt.getTime(),
        day: getMarketDay(item.publishedAt),
        sequence: item.sourceId,
        isOfficial,
        importance,
        companyIds: reading.companyIds,
        topic,
        stage: action.stage,
        facts,
      },
    ];
  });
  return uniqBy(statements, ({ topic }) => topic);
}

/**
 * Returns the last filing that states all of `action`, or else the first report. A filing that restores earlier
 * terms joins their event, and must still count as later than the correction between them.
 */
function findStatingItem(items: StoredItem[], action: Action): StoredItem | undefined {
  const terms = action.facts as Terms;
  const statesAction = ({ kind, reading }: StoredItem): boolean =>
    kind !== 'news' &&
    reading.topic === action.topic &&
    (reading.stage === action.stage || listKeyTerms(terms).length > 0) &&
    listChanges(terms, reading.facts).length === 0 &&
    listExtraTerms(terms, reading.facts).length === 0;
  const reports = groupByReport(selectAuthoritativeItems(items));
  const report = reports.slice(1).findLast((versions) => versions.some(statesAction)) ?? reports[0];
  return minBy(report ?? [], ({ publishedAt }) => publishedAt.getTime());
}
