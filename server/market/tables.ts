import type { IsoDate } from '@egx/rules/market-time';
import type { Holiday } from '@egx/rules/trading-calendar';
import type { Generated } from 'kysely';
import type { Company } from '../model/company';
import type { Quote } from '../model/quote';

type DefaultedColumn = 'currency' | 'isEgx30' | 'isListed' | 'aliases' | 'ambiguousAliases' | 'formerSymbols';

declare module '../platform/db/tables' {
  interface Tables {
    companies: Omit<Company, DefaultedColumn> & { [Column in DefaultedColumn]: Generated<Company[Column]> };
    quotes: Quote;
    holidays: Holiday;
    seededHolidays: { day: IsoDate };
  }
}
