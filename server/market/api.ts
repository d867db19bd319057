import { builder } from '../api/builder';
import { createBatchLoader } from '../api/loader';
import type { Company } from './company';
import type { Quote } from './quote';
import { findDelayedQuotes } from './quotes';

const loadDelayedQuote = createBatchLoader(({ runtime }, companyIds) =>
  findDelayedQuotes(runtime.db, companyIds, runtime.now()),
);

const QuoteType = builder.objectRef<Quote>('Quote').implement({
  description: 'A price that is at least 15 minutes old.',
  fields: (t) => ({
    last: t.exposeFloat('last'),
    changePct: t.exposeFloat('changePct'),
    currency: t.exposeString('currency'),
    asOf: t.expose('asOf', { type: 'DateTime' }),
  }),
});

export const CompanyType = builder.objectRef<Company>('Company').implement({
  fields: (t) => ({
    id: t.exposeID('id', { description: 'Stable across a change of symbol.' }),
    symbol: t.exposeString('symbol'),
    isin: t.exposeString('isin', { nullable: true }),
    nameAr: t.exposeString('nameAr', { nullable: true }),
    nameEn: t.exposeString('nameEn', { nullable: true }),
    shortNameAr: t.string({ nullable: true, resolve: (company) => company.shortNameAr ?? company.nameAr }),
    shortNameEn: t.string({ nullable: true, resolve: (company) => company.shortNameEn ?? company.nameEn }),
    sectorAr: t.exposeString('sectorAr', { nullable: true }),
    sectorEn: t.exposeString('sectorEn', { nullable: true }),
    currency: t.exposeString('currency'),
    isEgx30: t.exposeBoolean('isEgx30'),
    isListed: t.exposeBoolean('isListed'),
    aliases: t.stringList({
      description: 'Other names and former symbols, for search.',
      resolve: (company) => [...company.aliases, ...company.ambiguousAliases, ...company.formerSymbols],
    }),
    quote: t.field({
      type: QuoteType,
      nullable: true,
      resolve: (company, _args, context) => loadDelayedQuote(context, company.id),
    }),
  }),
});

builder.queryFields((t) => ({
  companies: t.field({
    type: [CompanyType],
    resolve: (_root, _args, { runtime }) => runtime.companies.getDirectory().companies,
  }),
  company: t.field({
    type: CompanyType,
    nullable: true,
    args: { id: t.arg.id({ required: true, description: 'A company id, or a current or former symbol.' }) },
    resolve: (_root, { id }, { runtime }) => {
      const directory = runtime.companies.getDirectory();
      return directory.findById(id) ?? directory.findBySymbol(id);
    },
  }),
}));
