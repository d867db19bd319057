import type { AlertLevel, RefusedEdit, Removal } from '@egx/rules/watchlist';
import type { JSONColumnType } from 'kysely';

interface WatchItemTable {
  userId: number;
  companyId: string;
  position: number;
  isOwned: boolean;
  alertLevel: AlertLevel;
  lastReadAt: Date;
}

interface WatchlistClientTable {
  userId: number;
  clientId: string;
  lastSequence: number;
  refusedEdits: JSONColumnType<RefusedEdit[]>;
  removals: JSONColumnType<Removal[]>;
  updatedAt: Date;
}

declare module '../platform/db/tables' {
  interface Tables {
    watchItems: WatchItemTable;
    watchlistClients: WatchlistClientTable;
  }
}
