import type { IsoDate } from '@egx/rules/market-time';
import type { Holiday } from '@egx/rules/trading-calendar';
import type { Generated } from 'kysely';
import type { Company } from '../model/company';
import type { IndexQuote, MarketSummary } from '../model/market-index';
import type { Quote, RightQuote } from '../model/quote';

type DefaultedColumn =
  | 'currency'
  | 'isEgx30'
  | 'isEgx70'
  | 'isInShariaIndex'
  | 'isListed'
  | 'aliases'
  | 'ambiguousAliases'
  | 'formerSymbols';

declare module '../platform/db/tables' {
  interface Tables {
    companies: Omit<Company, DefaultedColumn> & { [Column in DefaultedColumn]: Generated<Company[Column]> };
    quotes: Quote;
    adjustedCloses: { companyId: string; exDate: IsoDate };
    rightQuotes: RightQuote;
    indexQuotes: IndexQuote;
    marketSummaries: MarketSummary;
    delistings: { companyId: string; announcedAt: Date };
    holidays: Holiday;
    seededHolidays: { day: IsoDate };
  }
}
