import type { Holiday } from '@egx/rules/trading-calendar';
import { builder } from '../builder';
import { getQueryCost } from '../field-limits';

/** About five years, with Ramadan's early closes. */
const MAX_HOLIDAY_COUNT = 200;

const HolidayType = builder.objectRef<Holiday>('Holiday').implement({
  fields: (t) => ({
    day: t.expose('day', { type: 'Date' }),
    earlyCloseTime: t.exposeString('earlyCloseTime', {
      nullable: true,
      description: 'Cairo time as HH:mm. Null when the exchange is closed all day.',
    }),
  }),
});

builder.queryField('holidays', (t) =>
  t.field({
    type: [HolidayType],
    description: `The exchange's ${MAX_HOLIDAY_COUNT} latest holidays and shortened sessions, newest first.`,
    extensions: { maxItems: MAX_HOLIDAY_COUNT, cost: getQueryCost(MAX_HOLIDAY_COUNT) },
    resolve: (_root, _args, { runtime }) =>
      runtime.db
        .selectFrom('holidays')
        .select(['day', 'earlyCloseTime'])
        .orderBy('day', 'desc')
        .limit(MAX_HOLIDAY_COUNT)
        .execute(),
  }),
);
