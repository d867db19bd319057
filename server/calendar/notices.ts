import type { CalendarEntryType } from '@egx/rules/calendar';
import type { Stage } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { EventRow } from '../events/tables';
import type { AssemblyFacts, CapitalFacts, DividendFacts, IpoFacts } from '../model/facts';
import { listActions } from '../model/reading';
import { findTopicDefinition } from '../topics/table';

export type ScheduleFacts = DividendFacts & CapitalFacts & AssemblyFacts & IpoFacts;

/** What one official event says about a dated corporate action. */
export interface Notice {
  eventId: string;
  threadId: string | null;
  filedAt: Date;
  /** Several when an amendment does not say which capital action it amends. */
  types: CalendarEntryType[];
  stage: Stage;
  companyIds: string[];
  facts: ScheduleFacts;
  eventTitle: Localized<string | null>;
}

type NoticeEvent = Pick<EventRow, 'id' | 'threadId' | 'reading' | 'titleAr' | 'titleEn'>;

/** The dates of these stages are not final. */
const UNSCHEDULED_STAGES: Stage[] = ['intended', 'proposed', 'denial'];

export function isNoticeEvent(event: EventRow): boolean {
  return (
    event.status === 'published' &&
    event.standing === 'official' &&
    createNotices(event, event.rankedAt).length > 0
  );
}

/** Returns one notice for each action of `event` that the calendar follows. */
export function createNotices(event: NoticeEvent, filedAt: Date): Notice[] {
  const { companyIds, kind } = event.reading;
  return listActions(event.reading).flatMap(({ topic, stage, facts }) => {
    const definition = findTopicDefinition(topic);
    const types =
      !definition && kind === 'board_meeting' ? [kind] : (definition?.listCalendarTypes?.(facts) ?? []);
    if (
      types.length === 0 ||
      UNSCHEDULED_STAGES.includes(stage) ||
      (companyIds.length === 0 && topic !== 'ipo')
    )
      return [];
    return {
      eventId: event.id,
      threadId: event.threadId,
      filedAt,
      types,
      stage,
      companyIds,
      facts: facts as ScheduleFacts,
      eventTitle: { ar: event.titleAr, en: event.titleEn },
    };
  });
}
