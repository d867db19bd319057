import type { IsoDate } from '@egx/rules/market-time';
import type { Holiday } from '@egx/rules/trading-calendar';
import type { Generated } from 'kysely';
import type { Company } from './company';
import type { Quote } from './quote';

type DefaultedColumn = 'currency' | 'isEgx30' | 'isListed' | 'aliases' | 'ambiguousAliases' | 'formerSymbols';

export interface MarketTables {
  companies: Omit<Company, DefaultedColumn> & { [Column in DefaultedColumn]: Generated<Company[Column]> };
  quotes: Quote;
  holidays: Holiday;
  seededHolidays: { day: IsoDate };
}
