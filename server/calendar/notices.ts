import type { CalendarEntryType } from '@egx/rules/calendar';
import type { Stage } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { EventRow } from '../events/tables';
import type { AssemblyFacts, CapitalFacts, DividendFacts, IpoFacts } from '../model/facts';
import type { Reading } from '../model/reading';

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

export function isNoticeEvent({ status, standing, reading }: EventRow): boolean {
  return (
    status === 'published' &&
    standing === 'official' &&
    listEntryTypes(reading).length > 0 &&
    (reading.companyIds.length > 0 || reading.topic === 'ipo') &&
    !UNSCHEDULED_STAGES.includes(reading.stage)
  );
}

export function createNotice(event: NoticeEvent, filedAt: Date): Notice {
  const { reading } = event;
  return {
    eventId: event.id,
    threadId: event.threadId,
    filedAt,
    types: listEntryTypes(reading),
    stage: reading.stage,
    companyIds: reading.companyIds,
    facts: reading.facts as ScheduleFacts,
    eventTitle: { ar: event.titleAr, en: event.titleEn },
  };
}

function listEntryTypes({ topic, facts }: Reading): CalendarEntryType[] {
  switch (topic) {
    case 'dividend':
      return ['dividend_cutoff'];
    case 'assembly':
      return ['agm'];
    case 'ipo':
      return ['ipo'];
    case 'capital':
      if (facts.action === 'bonus' || facts.action === 'rights') return [`${facts.action}_cutoff`];
      return !facts.action || facts.action === 'increase' ? ['bonus_cutoff', 'rights_cutoff'] : [];
    default:
      return [];
  }
}
