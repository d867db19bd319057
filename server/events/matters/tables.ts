import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { AppliedStatement, Matter, MatterStep, Terms } from '../../model/matter';

interface MatterTable extends Pick<Matter, 'topic' | 'companyIds' | 'standing' | 'stage' | 'status'> {
  /** A change replaces the row, so nothing refers to this id. */
  id: Generated<number>;
  /** The first of `companyIds`, or '' without one. */
  companyId: string;
  terms: JSONColumnType<Terms>;
  statements: JSONColumnType<AppliedStatement[]>;
  steps: JSONColumnType<MatterStep[]>;
  /** Oldest first. */
  eventIds: string[];
  /** The event of the last filing, or of the press report of a `reported` matter. */
  latestEventId: string;
  startedAt: Date;
  updatedAt: Date;
}

export type MatterRow = Selectable<MatterTable>;

declare module '../../platform/db/tables' {
  interface Tables {
    matters: MatterTable;
  }
}
