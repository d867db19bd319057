import { LANGUAGES } from '@egx/rules/language';
import type { IsoDate } from '@egx/rules/market-time';
import SchemaBuilder from '@pothos/core';
import { DateTime } from 'luxon';
import { ApiError } from '../platform/errors';
import type { Runtime } from '../runtime';

// Other years have an ISO form that PostgreSQL refuses, or that does not sort as text.
const MIN_YEAR = 1;
const MAX_YEAR = 9999;

export interface RequestContext {
  runtime: Runtime;
  /** The `Authorization` header. A WebSocket has none, because it would outlive a sign-out. */
  authorization?: string;
  ipAddress: string;
}

export const builder = new SchemaBuilder<{
  Context: RequestContext;
  DefaultFieldNullability: false;
  Scalars: {
    ID: { Input: string; Output: string };
    Date: { Input: IsoDate; Output: IsoDate };
    DateTime: { Input: Date; Output: Date };
  };
}>({ defaultFieldNullability: false });

builder.queryType({});
builder.mutationType({});
builder.subscriptionType({});

builder.scalarType('Date', {
  description: 'A Cairo calendar day as YYYY-MM-DD.',
  serialize: (day) => day,
  parseValue: (value) => parseIsoValue(value).toISODate(),
});

builder.scalarType('DateTime', {
  description: 'An ISO 8601 timestamp.',
  serialize: (instant) => instant.toISOString(),
  parseValue: (value) => parseIsoValue(value).toJSDate(),
});

export const LanguageEnum = builder.enumType('Language', { values: LANGUAGES });

function parseIsoValue(value: unknown): DateTime<true> {
  const dateTime = DateTime.fromISO(typeof value === 'string' ? value : '', { setZone: true });
  if (!dateTime.isValid) throw new ApiError('INVALID_INPUT', 'Expected an ISO 8601 value');
  if (dateTime.year < MIN_YEAR || dateTime.year > MAX_YEAR)
    throw new ApiError(
      'INVALID_INPUT',
      `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}, got ${dateTime.year}`,
    );
  return dateTime;
}
