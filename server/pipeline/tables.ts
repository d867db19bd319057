import type { IsoDate } from '@egx/rules/market-time';
import type { JSONColumnType } from 'kysely';

declare module '../platform/db/tables' {
  interface Tables {
    backfills: { feedName: string; fromDay: IsoDate; cursor: JSONColumnType<object> };
  }
}
