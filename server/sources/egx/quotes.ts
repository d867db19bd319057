import { isEqual } from 'es-toolkit';
import type { CompanyRecord, FeedBatch, FeedRequest, QuoteRecord } from '../../model/market-feed';
import { computeDigest } from '../../platform/digest';
import type { Endpoint } from '../http';
import { fetchAllRows, fetchPage, getText, type Row } from './client';

const PAGE_SIZE = 500;
const SHARE_SYMBOL_TYPE = 'C';
/** Fund certificates have the `symbolType` of a share, but a fund is not a company. */
const FUND_NAME = /\b(?:fund|etf)\b/i;

const CURRENCY_CODES = new Map([
  ['L.E', 'EGP'],
  ['US$', 'USD'],
]);

/** Returns a quote and a company for each share that has traded today, or nothing if the list is unchanged. */
export async function fetchQuotes(endpoint: Endpoint, request: FeedRequest): Promise<FeedBatch> {
  const rows = await fetchAllRows((pageNumber) =>
    fetchPage(endpoint, {
      path: `market-watch?Page=${pageNumber}&PageSize=${PAGE_SIZE}`,
      signal: request.signal,
    }),
  );
  const shareRows = rows.filter(isShare);
  const quotes = shareRows.map(createQuoteRecord);
  const companies = shareRows.map(createCompanyRecord);
  const checkpoint = { digest: computeDigest(JSON.stringify([quotes, companies])) };
  if (isEqual(checkpoint, request.checkpoint)) return { items: [], quotes: [] };
  return { items: [], quotes, companies, checkpoint };
}

function isShare(row: Row): boolean {
  return getText(row, 'symbolType') === SHARE_SYMBOL_TYPE && !FUND_NAME.test(getText(row, 'name'));
}

function createQuoteRecord(row: Row): Record<keyof QuoteRecord, unknown> {
  return {
    symbol: getText(row, 'reuters'),
    // `chgPer` is computed from `closePrice`, not from `lastPrice`.
    last: row.closePrice,
    changePct: row.chgPer,
    asOf: getText(row, 'writeTime').replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5'),
    currency: getCurrency(row),
    // `mc` is always in pounds, so it does not fit a quote in dollars.
    marketValue: getCurrency(row) === 'EGP' ? getOptionalFigure(row, 'mc') : undefined,
    high: getOptionalFigure(row, 'high'),
    low: getOptionalFigure(row, 'low'),
    // `openPrice` repeats this value. No field holds the session's first trade.
    previousClose: getOptionalFigure(row, 'prevClose'),
    volume: getOptionalFigure(row, 'volume'),
    turnoverEgp: getOptionalFigure(row, 'value'),
  };
}

function createCompanyRecord(row: Row): CompanyRecord {
  return {
    isin: getText(row, 'isin'),
    symbol: getText(row, 'reuters'),
    nameAr: getText(row, 'nameA'),
    nameEn: getText(row, 'name'),
    sectorAr: getText(row, 'sectorA'),
    sectorEn: getText(row, 'sector'),
    currency: getCurrency(row),
    isEgx30: isIndexMember(row, 'case30'),
    isEgx70: isIndexMember(row, 'egx70'),
    isInShariaIndex: isIndexMember(row, 'shariah'),
  };
}

function getCurrency(row: Row): string | undefined {
  return CURRENCY_CODES.get(getText(row, 'currShort'));
}

/** Zero means unknown. An unusable figure is omitted, so that it does not invalidate the price. */
function getOptionalFigure(row: Row, field: string): number | undefined {
  const value = Number(getText(row, field));
  return value > 0 ? value : undefined;
}

/** Other shares have `N` or null. A missing field says nothing. */
function isIndexMember(row: Row, field: string): boolean | undefined {
  return field in row ? row[field] === 'Y' : undefined;
}
