import type { EventTables } from '../events/tables';
import type { MarketTables } from '../market/tables';
import type { SourceTables } from '../sources/tables';

export type Tables = EventTables & MarketTables & SourceTables;
