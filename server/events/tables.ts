import type { EventKind, EventState, EventStatus, Standing, Topic } from '@egx/rules/events';
import type { IsoDate } from '@egx/rules/market-time';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { EventOverrides, Flag, ImportanceReason } from '../model/event';
import type { Development } from '../model/matter';
import type { Reading } from '../model/reading';

interface EventTable {
  id: Generated<string>;
  status: Generated<EventStatus>;
  /** With the present terms of the event's matters, as are its texts. */
  reading: JSONColumnType<Reading>;
  standing: Standing;
  state: Generated<EventState>;
  development: JSONColumnType<Development | null, string | undefined>;
  importance: Generated<number>;
  importanceReasons: JSONColumnType<ImportanceReason[], string | undefined>;
  sourceCount: Generated<number>;
  titleAr: string | null;
  titleEn: string | null;
  summaryAr: string | null;
  summaryEn: string | null;
  whyAr: string | null;
  whyEn: string | null;
  /** The flags that no editor has approved. */
  flags: JSONColumnType<Flag[], string | undefined>;
  overrides: JSONColumnType<EventOverrides, string | undefined>;
  /** Increases with each editor's action, and whenever rescoring changes what an editor reviews. */
  version: Generated<number>;
  threadId: string | null;
  deniedBy: string | null;
  mergedInto: string | null;
  firstSeenAt: Date;
  rankedAt: Date;
  scoredAt: Date | null;
  publishedAt: Date | null;
}

interface FeedEntryTable {
  id: Generated<number>;
  eventId: string;
  supersededBy: number | null;
  day: IsoDate;
  importance: number;
  rankedAt: Date;
  kind: EventKind;
  /** Of every action of the event. */
  topics: Topic[];
  isPaperwork: boolean;
  companyIds: string[];
  companySize: number;
}

export type EventRow = Selectable<EventTable>;

declare module '../platform/db/tables' {
  interface Tables {
    events: EventTable;
    feedEntries: FeedEntryTable;
  }
}
