import type { JoiningTables } from '../events/joining/tables';
import type { EventTables } from '../events/tables';
import type { MarketTables } from '../market/tables';
import type { SourceTables } from '../sources/tables';

export type Tables = EventTables & JoiningTables & MarketTables & SourceTables;
