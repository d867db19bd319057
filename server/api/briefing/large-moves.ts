import { LARGE_MOVE_PERCENT } from '@egx/rules/large-moves';
import { addDays, getMarketDay } from '@egx/rules/market-time';
import { compact, orderBy } from 'es-toolkit';
import { MOVE_WINDOW_DAYS } from '../../briefing/briefing';
import { listLargeMoves, type LargeMove } from '../../briefing/large-moves';
import { listSessions } from '../../briefing/sessions';
import { builder } from '../builder';
import { EventType, loadPublishedEvent } from '../events/event';
import { FIELD_COSTS } from '../field-limits';
import { StockType } from '../stocks/stock';

const MAX_LISTED_FILINGS = 3;

export const LargeMoveType = builder.objectRef<LargeMove>('LargeMove').implement({
  description: `A change of ${LARGE_MOVE_PERCENT}% or more in one session, and what coincided with it. It states no cause.`,
  fields: (t) => ({
    day: t.expose('day', { type: 'Date' }),
    asOf: t.expose('asOf', { type: 'DateTime', description: 'At least 15 minutes ago.' }),
    changePct: t.exposeFloat('changePct', {
      description: 'A dividend or a capital change is not part of it.',
    }),
    isExDividend: t.exposeBoolean('isExDividend', {
      description: 'The quoted fall is larger, by the dividend.',
    }),
    volumeRatio: t.exposeFloat('volumeRatio', {
      nullable: true,
      description: "The session's volume so far, over the median of the month before.",
    }),
    sectorChangePct: t.exposeFloat('sectorChangePct', {
      nullable: true,
      description: "The median of the sector's other shares.",
    }),
    indexChangePct: t.exposeFloat('indexChangePct', { nullable: true, description: 'Of the EGX30.' }),
    unfiledUntil: t.expose('unfiledUntil', {
      type: 'DateTime',
      nullable: true,
      description:
        'The time of the check that found no filing. Null if there was one, or one may be missing.',
    }),
    filings: t.field({
      type: [EventType],
      description: 'From the previous close to the end of `day`, the most important first.',
      extensions: { maxItems: MAX_LISTED_FILINGS, cost: MAX_LISTED_FILINGS * FIELD_COSTS.batchedLookup },
      resolve: async ({ filedEventIds }, _args, context) => {
        const events = await Promise.all(
          filedEventIds.map((eventId) => loadPublishedEvent(context, eventId)),
        );
        return orderBy(compact(events), ['importance', 'rankedAt'], ['desc', 'desc']).slice(
          0,
          MAX_LISTED_FILINGS,
        );
      },
    }),
  }),
});

builder.objectField(StockType, 'largeMove', (t) =>
  t.field({
    type: LargeMoveType,
    nullable: true,
    description: `The latest one of the last ${MOVE_WINDOW_DAYS} days.`,
    extensions: { cost: FIELD_COSTS.query },
    resolve: async ({ id }, _args, { runtime }) => {
      for (const session of await listSessions(
        runtime,
        addDays(getMarketDay(runtime.now()), -MOVE_WINDOW_DAYS),
      )) {
        const [move] = await listLargeMoves(runtime, session, ({ company }) => company.id === id);
        if (move) return move;
      }
      return null;
    },
  }),
);
