import { getTicker } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useQuery } from 'urql';
import { graphql } from '../../api/graphql';
import { QueryFallback } from '../../api/query-fallback';
import { usePolledQuery } from '../../api/use-polled-query';
import { useOfflineStock } from '../../components/history/stock-store';
import { LargeMoveCard } from '../../components/market/large-move';
import { EmptyState } from '../../ui/empty-state';
import { BackHeader } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SectionPlaceholder } from '../../ui/section-placeholder';
import { Tabs } from '../../ui/tabs';
import { ChartCard } from './chart/chart-card';
import type { ChartRange } from './chart/chart-data';
import { DividendsTab } from './dividends-tab';
import { HoldingControls } from './holding-controls';
import { KeyFigures } from './key-figures';
import { ResultsTab } from './results/results-tab';
import { useSavedStock } from './saved-stock';
import { StockEventList, useStockEvents } from './stock-events';
import { StockHeader, StockHeaderFragment } from './stock-header';
import { StockHistoryQuery, StockQuery } from './stock-query';
import { SubscriptionRightCard } from './subscription-right-card';
import { INITIAL_RANGE, useStockPreload } from './use-stock-preload';

/** The watchlist or an event has usually cached the header, which then shows at once and offline. */
const CachedStockHeaderQuery = graphql(
  `
    query CachedStockHeader($id: ID!) {
      company(id: $id) {
        ...StockHeader
      }
    }
  `,
  [StockHeaderFragment],
);

export function StockScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [range, setRange] = useState<ChartRange>(INITIAL_RANGE);
  const [tab, setTab] = useState<'news' | 'results' | 'dividends' | 'filings'>('news');
  const isPreloaded = useStockPreload(id);
  const [result, refetch] = usePolledQuery(
    StockQuery,
    { id, range },
    { isPreloaded: isPreloaded && range === INITIAL_RANGE },
  );
  const [cachedHeader] = useQuery({
    query: CachedStockHeaderQuery,
    variables: { id },
    requestPolicy: 'cache-only',
  });
  const [historyResult, refetchHistory] = useQuery({
    query: StockHistoryQuery,
    variables: { id },
    requestPolicy: 'cache-and-network',
  });
  const stockEvents = useStockEvents(id, tab === 'filings' ? tab : 'news', isPreloaded);
  const savedStock = useSavedStock(id, range, result);
  const company = result.data?.company ?? cachedHeader.data?.company ?? savedStock.company;
  const offlineStock = useOfflineStock(company?.id ?? id);
  const figures = result.data?.company ?? offlineStock?.company ?? undefined;
  const history = historyResult.data?.companyHistory ?? offlineStock?.companyHistory ?? undefined;
  const offlineChart =
    offlineStock?.stock?.chart.range === range ? { ...offlineStock.stock.chart, events: [] } : undefined;
  const largeMove = result.data?.stock?.largeMove;
  const subscriptionRight = result.data?.company?.subscriptionRight;

  if (!company) {
    // A resolver error also makes `company` null.
    const isMissing = result.data?.company === null && !result.error;
    return (
      <Screen>
        <BackHeader />
        {isMissing ? (
          <EmptyState
            icon={SearchX}
            title={t`This stock was not found`}
            message={t`The link may be incomplete. Search by the company's name or symbol.`}
            action={{ label: t`Search for a stock`, onPress: () => router.replace('/search') }}
          />
        ) : (
          <QueryFallback result={result} onRetry={refetch} cardCount={3} />
        )}
      </Screen>
    );
  }

  function refreshPage(): void {
    refetch();
    refetchHistory();
  }

  function renderHistoryTab(): ReactNode {
    if (history)
      return tab === 'results' ? <ResultsTab history={history} /> : <DividendsTab history={history} />;
    if (historyResult.fetching) return <SectionPlaceholder />;
    return (
      <SectionPlaceholder message={t`The company's history could not be loaded`} onRetry={refetchHistory} />
    );
  }

  const showsEvents = tab === 'news' || tab === 'filings';
  return (
    <Screen>
      <BackHeader title={getTicker(company.symbol)}>
        <HoldingControls company={company} />
      </BackHeader>
      <StockEventList
        {...stockEvents}
        companyId={company.id}
        showsEvents={showsEvents}
        onRefresh={refreshPage}
      >
        <StockHeader company={company} figures={figures} />
        <Tabs
          label={t`Sections of the stock page`}
          options={[
            { value: 'news', label: t({ message: 'News', context: 'tab' }) },
            { value: 'results', label: t({ message: 'Results', context: 'tab' }) },
            { value: 'dividends', label: t({ message: 'Dividends', context: 'tab' }) },
            { value: 'filings', label: t({ message: 'Filings', context: 'tab' }) },
          ]}
          value={tab}
          onChange={setTab}
        />
        {tab !== 'filings' && (
          <KeyFigures
            quote={figures?.quote ?? null}
            history={history}
            showsPeriod={tab === 'results'}
            // Saved figures can be of an earlier session than the price.
            showsSession={tab === 'news' && figures?.quote?.asOf === company.quote?.asOf}
          />
        )}
        {tab === 'news' && largeMove && <LargeMoveCard move={largeMove} />}
        {tab === 'news' && subscriptionRight && <SubscriptionRightCard right={subscriptionRight} />}
        {tab === 'news' && company.quote && (
          <ChartCard
            chart={result.data?.stock?.chart ?? offlineChart ?? savedStock.chart}
            quote={company.quote}
            range={range}
            hasFailed={result.error !== undefined && !result.fetching}
            onRangeChange={setRange}
            onRetry={refetch}
          />
        )}
        {!showsEvents && renderHistoryTab()}
      </StockEventList>
    </Screen>
  );
}
