import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { QueryFallback } from '../../api/query-fallback';
import { usePolledQuery } from '../../api/use-polled-query';
import { useSavedData } from '../../stores/saved-result';
import { Disclaimer } from '../../ui/disclaimer';
import { BackHeader } from '../../ui/header';
import { Screen, ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';
import { IndexCard } from './index-card';
import { MarketQuery, savedMarket, type IndexRange } from './market-query';
import { MoversCard } from './movers-card';
import { RateCard } from './rate-card';
import { SectorsCard } from './sectors-card';
import { SessionCard } from './session-card';

export function MarketScreen(): ReactNode {
  const { t } = useLingui();
  const [range, setRange] = useState<IndexRange>('day');
  // The session's points are always selected. A month stands in for them where only closes are stored.
  const [result, refetch] = usePolledQuery(MarketQuery, { range: range === 'day' ? 'month' : range });
  const market = useSavedData(savedMarket, result)?.market;
  const isRangeLoaded = result.data !== undefined && !result.fetching;
  return (
    <Screen>
      <BackHeader title={t`The market`} />
      {market ? (
        <ScreenScroll tabIndex={0}>
          <Text variant="caption" color="muted">
            {market.summary || market.indices.length > 0
              ? t`All prices are delayed by 15 minutes.`
              : t`No prices have arrived yet. They appear 15 minutes after trading starts.`}
          </Text>
          <IndexCard
            indices={market.indices}
            range={range}
            rangeStatus={isRangeLoaded ? 'loaded' : getPendingStatus(result.fetching)}
            onRangeChange={setRange}
            onRetry={refetch}
          />
          <SessionCard market={market} />
          <MoversCard market={market} />
          <SectorsCard sectors={market.sectors} />
          <RateCard market={market} />
          <Disclaimer />
        </ScreenScroll>
      ) : (
        <QueryFallback result={result} onRetry={refetch} cardCount={3} />
      )}
    </Screen>
  );
}

function getPendingStatus(isFetching: boolean): 'loading' | 'failed' {
  return isFetching ? 'loading' : 'failed';
}
