import { detectLanguage, LANGUAGES } from '@egx/rules/language';
import { parseMarketTime } from '@egx/rules/market-time';
import { sanitizeLine, sanitizeText, truncateText } from '@egx/rules/sanitize';
import { uniqBy } from 'es-toolkit';
import { array, boolean, date, number, object, string, type InferType, type StringSchema } from 'yup';
import { getShareSymbol, ISIN_PATTERN, normalizeSymbol } from '../model/company';
import { ITEM_KINDS, type Attachment, type CompanyRecord } from '../model/market-feed';
import type { SourceItem } from '../model/source-item';
import { computeDigest } from '../platform/digest';

const MAX_TITLE_LENGTH = 1000;
const MAX_BODY_LENGTH = 100_000;
const MAX_URL_LENGTH = 4000;
const MAX_IDENTIFIER_LENGTH = 300;
export const MAX_ATTACHMENTS_PER_ITEM = 30;
/** A press article belongs to its publisher, so only its lead is stored. */
const MAX_LEAD_LENGTH = 400;

export const TYPE_ERROR = '${path} must be a ${type}';

export const timestampSchema = date()
  .transform((_value, input: unknown) => parseTimestamp(input))
  .typeError('${path} must be an ISO 8601 timestamp')
  .min(new Date(0).toISOString())
  .required();

const symbolSchema = createTextSchema(20, sanitizeLine).matches(
  /^[\w.=-]*$/,
  '${path} must be a Reuters code',
);

export const finiteNumberSchema = number()
  .typeError(TYPE_ERROR)
  .test('finite', '${path} must be finite', (value) => value == null || Number.isFinite(value));

const currencySchema = string()
  .typeError(TYPE_ERROR)
  .uppercase()
  .matches(/^[A-Z]{3}$/, '${path} must be an ISO 4217 code')
  .nullable();

const nameSchema = createTextSchema(MAX_IDENTIFIER_LENGTH, sanitizeLine).nullable();

const attachmentSchema = object({
  name: createTextSchema(MAX_BODY_LENGTH, sanitizeLine).nullable(),
  url: createTextSchema(MAX_URL_LENGTH, sanitizeLine).required(),
  sizeBytes: finiteNumberSchema.min(0).nullable(),
}).typeError(TYPE_ERROR);

const itemSchema = object({
  kind: string().typeError(TYPE_ERROR).trim().lowercase().oneOf(ITEM_KINDS).required(),
  title: createTextSchema(MAX_TITLE_LENGTH, sanitizeLine).required(),
  publishedAt: timestampSchema,
  isUndated: boolean().typeError(TYPE_ERROR),
  body: createTextSchema(MAX_BODY_LENGTH, sanitizeBody).nullable(),
  attachments: array(attachmentSchema).typeError(TYPE_ERROR).nullable(),
  url: createTextSchema(MAX_URL_LENGTH, sanitizeLine).nullable(),
  symbol: symbolSchema.nullable(),
  lang: string().typeError(TYPE_ERROR).trim().lowercase().oneOf(LANGUAGES).nullable(),
  sourceName: nameSchema,
  sourceId: createTextSchema(MAX_IDENTIFIER_LENGTH, sanitizeLine).nullable(),
  publisher: nameSchema,
})
  .label('record')
  .typeError('record must be a JSON object');

const quoteSchema = object({
  symbol: symbolSchema.required(),
  last: finiteNumberSchema.positive().required(),
  changePct: finiteNumberSchema.required(),
  asOf: timestampSchema,
  currency: currencySchema,
  marketValue: finiteNumberSchema.positive().nullable(),
  high: finiteNumberSchema.positive().nullable(),
  low: finiteNumberSchema.positive().nullable(),
  previousClose: finiteNumberSchema.positive().nullable(),
  volume: finiteNumberSchema.min(0).nullable(),
  turnoverEgp: finiteNumberSchema.min(0).nullable(),
})
  .label('record')
  .typeError('record must be a JSON object');

const companySchema = object({
  isin: createTextSchema(20, sanitizeLine).matches(ISIN_PATTERN, '${path} must be an ISIN').required(),
  symbol: symbolSchema.required(),
  nameAr: nameSchema,
  nameEn: nameSchema,
  sectorAr: nameSchema,
  sectorEn: nameSchema,
  currency: currencySchema,
  isEgx30: boolean().typeError(TYPE_ERROR),
  isEgx70: boolean().typeError(TYPE_ERROR),
  isInShariaIndex: boolean().typeError(TYPE_ERROR),
})
  .label('record')
  .typeError('record must be a JSON object');

export type ParsedItem = SourceItem & { isUndated?: boolean };
export type ParsedQuote = InferType<typeof quoteSchema>;

/** @throws ValidationError naming the invalid field. */
export function parseItemRecord(input: unknown, feedName: string): ParsedItem {
  const { kind, title, publishedAt, ...record } = itemSchema.validateSync(input, { stripUnknown: true });
  const sourceName = record.sourceName || feedName;
  const body = record.body ?? '';
  const url = parseWebUrl(record.url ?? '');
  const symbol = record.symbol ? getShareSymbol(normalizeSymbol(record.symbol)) : null;
  return {
    kind,
    publisher: (record.publisher || sourceName.replace(/^(www|ar|en|arabic|english)\./i, '')).toLowerCase(),
    sourceName,
    sourceId: record.sourceId || computeDigest(JSON.stringify([symbol, title, publishedAt, url])),
    lang: record.lang ?? detectLanguage(title),
    title,
    body: kind === 'news' ? truncateText(body, MAX_LEAD_LENGTH) : body,
    attachments: normalizeAttachments(record.attachments ?? []),
    url,
    symbol,
    publishedAt,
    ...(record.isUndated && { isUndated: true }),
  };
}

/** Drops unusable and repeated links. An attachment without a name is named after its file. */
function normalizeAttachments(records: InferType<typeof attachmentSchema>[]): Attachment[] {
  const attachments = records.flatMap((record) => {
    const url = parseWebUrl(record.url);
    if (!url) return [];
    const { pathname } = new URL(url);
    const name = truncateText(
      record.name || pathname.slice(pathname.lastIndexOf('/') + 1),
      MAX_IDENTIFIER_LENGTH,
    );
    return { name, url, ...(record.sizeBytes ? { sizeBytes: Math.round(record.sizeBytes) } : {}) };
  });
  return uniqBy(attachments, ({ url }) => url).slice(0, MAX_ATTACHMENTS_PER_ITEM);
}

/** @throws ValidationError naming the invalid field. */
export function parseQuoteRecord(input: unknown): ParsedQuote {
  const quote = quoteSchema.validateSync(input, { stripUnknown: true });
  return { ...quote, symbol: normalizeSymbol(quote.symbol) };
}

/** @throws ValidationError naming the invalid field. */
export function parseCompanyRecord(input: unknown): CompanyRecord {
  const company = companySchema.validateSync(input, { stripUnknown: true });
  return { ...company, symbol: normalizeSymbol(company.symbol) };
}

/** Requires a full date: Luxon would read a bare time as a time of the current day. */
export function parseTimestamp(input: unknown): Date {
  const text =
    typeof input === 'string' && /^\d{4}-\d{2}-\d{2}/.test(input) ? input.trim().replace(' ', 'T') : '';
  return parseMarketTime(text).toJSDate();
}

/** Text that was stripped of its HTML has LF where a tag broke the line, and CRLF where the markup was only wrapped. */
function sanitizeBody(text: string): string {
  const hasBareLineFeed = /(?<!\r)\n/.test(text);
  return sanitizeText(hasBareLineFeed ? text.replaceAll('\r\n', ' ') : text);
}

/** An oversized value skips `sanitize` and fails the length check, so it is rejected in constant time. */
function createTextSchema(maxLength: number, sanitize: (text: string) => string): StringSchema {
  return string()
    .typeError(TYPE_ERROR)
    .transform((value: unknown) =>
      typeof value === 'string' && value.length <= maxLength ? sanitize(value) : value,
    )
    .max(maxLength);
}

/** An unusable link does not invalidate its record: the item is stored without one. */
export function parseWebUrl(text: string, baseUrl?: string): string | null {
  const url = URL.parse(text, baseUrl);
  return url?.protocol === 'https:' || url?.protocol === 'http:' ? url.href : null;
}
