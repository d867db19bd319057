import { compact, maxBy } from 'es-toolkit';
import { useEffect } from 'react';
import type { UseQueryState } from 'urql';
import { useStore } from 'zustand';
import type { ResultOf } from '../../api/graphql';
import { useSavedCompanies } from '../../components/company/companies-query';
import { savedWatchlist } from '../../components/watchlist/watchlist-query';
import { createCacheStore } from '../../stores/cache-store';
import { getFreshData } from '../../stores/saved-result';
import { useEventStore } from '../event/event-store';
import type { Chart, ChartEvent, ChartRange } from './chart/chart-data';
import type { StockHeaderFragment } from './stock-header';
import { StockQuery } from './stock-query';

const MAX_SAVED_CHARTS = 20;

type Company = ResultOf<typeof StockHeaderFragment>;

/** It holds the ids of its events and not their text, so that a withdrawn event leaves it. */
interface SavedChart extends Omit<Chart, 'events'> {
  company: Company;
  eventIds: string[];
}

/** The charts that were viewed last, newest first. */
export const useChartStore = createCacheStore<{ charts: SavedChart[] }>('charts', StockQuery, { charts: [] });

/** Saves each successful `result`, and returns what is saved of the stock. */
export function useSavedStock(
  companyId: string,
  range: ChartRange,
  result: UseQueryState<ResultOf<typeof StockQuery>>,
): { company: Company | undefined; chart: Chart | undefined } {
  const freshData = getFreshData(result);
  useEffect(() => {
    if (freshData?.company && freshData.stock) saveChart(freshData.company, freshData.stock.chart);
  }, [freshData]);

  const charts = useChartStore((state) => state.charts).filter(({ company }) => company.id === companyId);
  const watchedStock = useStore(savedWatchlist.store).data?.watchedStocks.find(({ id }) => id === companyId);
  const quotedCompany = maxBy(compact([charts[0]?.company, watchedStock?.company]), ({ quote }) =>
    quote ? Date.parse(quote.asOf) : 0,
  );
  const namedCompany = useSavedCompanies().find(({ id }) => id === companyId);
  // Only after a failure, since a header without a quote says that there is no price.
  const unquotedCompany = result.error &&
    namedCompany && { ...namedCompany, quote: null, tradingState: null };

  const cards = useEventStore((state) => state.events).map(({ card }) => card);
  const findEvents = (eventIds: string[]): ChartEvent[] =>
    eventIds.flatMap((eventId) => cards.find(({ id }) => id === eventId) ?? []);
  const chart = charts.find((candidate) => candidate.range === range);
  return {
    company: quotedCompany ?? unquotedCompany,
    chart: chart && { ...chart, events: findEvents(chart.eventIds) },
  };
}

function saveChart(company: Company, { range, events, ...prices }: Chart): void {
  const chart = { ...prices, company, range, eventIds: events.map(({ id }) => id) };
  const otherCharts = useChartStore
    .getState()
    .charts.filter((saved) => saved.company.id !== company.id || saved.range !== range);
  useChartStore.setState({ charts: [chart, ...otherCharts].slice(0, MAX_SAVED_CHARTS) });
}
