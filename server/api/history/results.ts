import type { NextResults, TrailingProfit } from '../../history/latest-results';
import type { SectorReporter, SectorResults } from '../../history/sector';
import { STATEMENT_ORIGINS, type Quarter, type Statement } from '../../model/history';
import { builder } from '../builder';
import { BasisEnum } from '../events/facts';
import { CompanyType } from '../market/companies';

/** The largest sector has about 40 companies. */
export const MAX_SECTOR_SIZE = 60;

const StatementOriginEnum = builder.enumType('StatementOrigin', {
  description:
    "`rescaled`: the filing misstates its unit, as another filing proves. `summed`: it gives the last quarter alone, which was added to the period before. `comparative`: the figure comes from the next year's filing.",
  values: STATEMENT_ORIGINS,
});

export const StatementType = builder.objectRef<Statement>('Statement').implement({
  description: 'The net profit from the start of a fiscal year to `end`.',
  fields: (t) => ({
    end: t.expose('end', { type: 'Date' }),
    monthCount: t.exposeInt('monthCount'),
    basis: t.expose('basis', { type: BasisEnum, nullable: true }),
    currency: t.exposeString('currency'),
    netProfit: t.exposeFloat('netProfit'),
    priorNetProfit: t.exposeFloat('priorNetProfit', {
      nullable: true,
      description: 'For the same months of the year before, as this filing states it.',
    }),
    origin: t.expose('origin', { type: StatementOriginEnum }),
    eventId: t.exposeID('eventId'),
    filedOn: t.expose('filedOn', { type: 'Date' }),
  }),
});

export const QuarterType = builder.objectRef<Quarter>('Quarter').implement({
  description: 'The net profit of three months: `statement` less `previousStatement`.',
  fields: (t) => ({
    end: t.expose('end', { type: 'Date' }),
    number: t.exposeInt('number', { description: 'The position in the fiscal year, from 1.' }),
    basis: t.expose('basis', {
      type: BasisEnum,
      nullable: true,
      description: 'Null when the filings name none.',
    }),
    currency: t.exposeString('currency'),
    netProfit: t.exposeFloat('netProfit'),
    statement: t.expose('statement', { type: StatementType }),
    previousStatement: t.expose('previousStatement', { type: StatementType, nullable: true }),
  }),
});

export const TrailingProfitType = builder.objectRef<TrailingProfit>('TrailingProfit').implement({
  description: 'The net profit of the twelve months to `end`.',
  fields: (t) => ({
    end: t.expose('end', { type: 'Date' }),
    basis: t.expose('basis', { type: BasisEnum, nullable: true }),
    currency: t.exposeString('currency'),
    netProfit: t.exposeFloat('netProfit'),
  }),
});

export const NextResultsType = builder.objectRef<NextResults>('NextResults').implement({
  description: 'The period after the latest one that was filed.',
  fields: (t) => ({
    end: t.expose('end', { type: 'Date' }),
    monthCount: t.exposeInt('monthCount'),
    lastYear: t.expose('lastYear', {
      type: StatementType,
      nullable: true,
      description: 'The first filing for the same period of the year before.',
    }),
  }),
});

const SectorReporterType = builder.objectRef<SectorReporter>('SectorReporter').implement({
  fields: (t) => ({
    company: t.expose('company', { type: CompanyType }),
    statement: t.expose('statement', { type: StatementType, description: 'Consolidated, if there is one.' }),
    changePercent: t.exposeFloat('changePercent', {
      nullable: true,
      description: 'Null unless both periods made a profit.',
    }),
  }),
});

export const SectorResultsType = builder.objectRef<SectorResults>('SectorResults').implement({
  fields: (t) => ({
    companyCount: t.exposeInt('companyCount', { description: "The sector's listed companies." }),
    reporters: t.expose('reporters', {
      type: [SectorReporterType],
      description: 'The largest change first.',
      extensions: { maxItems: MAX_SECTOR_SIZE },
    }),
    medianChangePercent: t.exposeFloat('medianChangePercent', {
      nullable: true,
      description: 'Null with fewer than three changes.',
    }),
  }),
});
