import { getTicker } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useQuery } from 'urql';
import { graphql } from '../../api/graphql';
import { QueryFallback } from '../../api/query-fallback';
import { usePolledQuery } from '../../api/use-polled-query';
import { UpcomingDates } from '../../components/calendar/upcoming-dates';
import { FollowButton } from '../../components/watchlist/follow-button';
import { EmptyState } from '../../ui/empty-state';
import { BackHeader } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { ChartCard } from './chart/chart-card';
import type { ChartRange } from './chart/chart-data';
import { HoldingCard } from './holding-card';
import { useSavedStock } from './saved-stock';
import { StockEventList, useStockEvents } from './stock-events';
import { StockHeader, StockHeaderFragment } from './stock-header';
import { StockQuery } from './stock-query';
import { SubscriptionRightCard } from './subscription-right-card';
import { UnreadEvents } from './unread-events';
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
  const { isPreloaded, unreadEvents } = useStockPreload(id);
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
  const stockEvents = useStockEvents(id, isPreloaded);
  const savedStock = useSavedStock(id, range, result);
  const company = result.data?.company ?? cachedHeader.data?.company ?? savedStock.company;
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

  return (
    <Screen>
      <BackHeader title={getTicker(company.symbol)}>
        <FollowButton company={company} />
      </BackHeader>
      <StockEventList {...stockEvents} onRefresh={refetch}>
        <StockHeader company={company} />
        {subscriptionRight && <SubscriptionRightCard right={subscriptionRight} />}
        <UnreadEvents events={unreadEvents ?? savedStock.unreadEvents} />
        {company.quote && (
          <ChartCard
            chart={result.data?.stock?.chart ?? savedStock.chart}
            quote={company.quote}
            range={range}
            hasFailed={result.error !== undefined && !result.fetching}
            onRangeChange={setRange}
            onRetry={refetch}
          />
        )}
        <HoldingCard company={company} />
        <UpcomingDates heading={t`Upcoming dates`} companyIds={[company.id]} />
      </StockEventList>
    </Screen>
  );
}
