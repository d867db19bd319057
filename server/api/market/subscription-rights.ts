import { getMarketDay } from '@egx/rules/market-time';
import { findDelayedRightQuotes } from '../../market/right-quotes';
import type { RightQuote } from '../../model/quote';
import { builder } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { createBatchLoader } from '../loader';
import { CompanyType, loadMarketStatus } from './companies';

const loadTradedRight = createBatchLoader(async ({ runtime }, companyIds) => {
  const quotes = await findDelayedRightQuotes(runtime.db, companyIds, runtime.now());
  const quotedDay = quotes.length > 0 ? (await loadMarketStatus(runtime)).quotedDay : null;
  const currentQuotes = quotes.filter(({ asOf }) => getMarketDay(asOf) === quotedDay);
  return new Map(currentQuotes.map((quote) => [quote.companyId, quote]));
});

const SubscriptionRightType = builder.objectRef<RightQuote>('SubscriptionRight').implement({
  description: 'A right to subscribe for new shares, with a price that is at least 15 minutes old.',
  fields: (t) => ({
    symbol: t.exposeString('symbol'),
    last: t.exposeFloat('last'),
    changePct: t.exposeFloat('changePct'),
    currency: t.exposeString('currency'),
    asOf: t.expose('asOf', { type: 'DateTime' }),
  }),
});

builder.objectField(CompanyType, 'subscriptionRight', (t) =>
  t.field({
    type: SubscriptionRightType,
    nullable: true,
    description: "Null unless the right traded in the market's latest session.",
    extensions: { cost: FIELD_COSTS.batchedLookup },
    resolve: (company, _args, context) => loadTradedRight(context, company.id),
  }),
);
