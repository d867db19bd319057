import { LANGUAGES, type Language } from '@egx/rules/language';
import { MAX_USER_STOCKS } from '@egx/rules/limits';
import { addDays, getMarketDay } from '@egx/rules/market-time';
import { compact } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findEntry, listEntries, MAX_RANGE_DAYS } from '../calendar/entries';
import { serializeCalendar, serializeFeed } from '../calendar/icalendar';
import { ACTION_COSTS } from '../platform/http/limits';
import type { Runtime } from '../runtime';

const CONTENT_TYPE = 'text/calendar; charset=utf-8';
/** A subscribed calendar deletes what the feed no longer lists. */
const FEED_HISTORY_DAYS = 30;

const querystring = {
  type: 'object',
  properties: { lang: { enum: LANGUAGES, default: 'ar' }, symbols: { type: 'string' } },
};
const params = {
  type: 'object',
  properties: { id: { type: 'string', format: 'uuid', maxLength: 36 } },
};

export function registerCalendarRoutes(http: FastifyInstance, { db, companies, now }: Runtime): void {
  http.get<{ Querystring: { lang: Language; symbols?: string } }>(
    '/calendar.ics',
    { schema: { querystring }, config: { cost: ACTION_COSTS.calendarFeed, isPublic: isMarketFeed } },
    async ({ query }, reply) => {
      const symbols = compact((query.symbols ?? '').split(/[\s,]+/));
      if (symbols.length > MAX_USER_STOCKS)
        return reply.code(400).send(`symbols must list at most ${MAX_USER_STOCKS} symbols`);
      // A subscription's address cannot change, so a symbol that is not known is skipped.
      const companyIds = symbols.map((symbol) => companies.getDirectory().findBySymbol(symbol)?.id);

      const today = getMarketDay(now());
      const entries = await listEntries(db, {
        from: addDays(today, -FEED_HISTORY_DAYS),
        to: addDays(today, MAX_RANGE_DAYS),
        companyIds: symbols.length > 0 ? compact(companyIds) : null,
      });
      reply.type(CONTENT_TYPE);
      return serializeFeed(entries, query.lang);
    },
  );

  http.get<{ Params: { id: string }; Querystring: { lang: Language } }>(
    '/calendar/:id.ics',
    { schema: { params, querystring } },
    async (request, reply) => {
      const entry = await findEntry(db, request.params.id);
      if (!entry) return reply.code(404).send(`Calendar entry ${request.params.id} does not exist`);
      return reply
        .type(CONTENT_TYPE)
        .header('content-disposition', `attachment; filename="${entry.type}-${entry.date}.ics"`)
        .send(serializeCalendar([entry], request.query.lang));
    },
  );
}

/** A list of symbols is a user's watchlist, which no cache may keep. */
function isMarketFeed({ query }: FastifyRequest): boolean {
  return !(query as { symbols?: unknown }).symbols;
}
