import type { AccountTables } from '../accounts/tables';
import type { AdTables } from '../ads/tables';
import type { AlertTables } from '../alerts/tables';
import type { CalendarTables } from '../calendar/tables';
import type { JoiningTables } from '../events/joining/tables';
import type { EventTables } from '../events/tables';
import type { MarketTables } from '../market/tables';
import type { ReviewTables } from '../review/tables';
import type { SearchTables } from '../search/tables';
import type { SourceTables } from '../sources/tables';
import type { WatchlistTables } from '../watchlist/tables';

export type Tables = AccountTables &
  AdTables &
  AlertTables &
  CalendarTables &
  EventTables &
  JoiningTables &
  MarketTables &
  ReviewTables &
  SearchTables &
  SourceTables &
  WatchlistTables;
