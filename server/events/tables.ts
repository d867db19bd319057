import type { EventKind, EventStatus, Standing, Topic } from '@egx/rules/events';
import type { IsoDate } from '@egx/rules/market-time';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { EventOverrides, Flag, ImportanceReason } from '../model/event';
import type { Reading } from '../model/reading';

interface EventTable {
  id: Generated<string>;
  status: Generated<EventStatus>;
  reading: JSONColumnType<Reading>;
  standing: Standing;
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
