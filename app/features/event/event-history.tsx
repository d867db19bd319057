import { getMarketDay } from '@egx/rules/market-time';
import { getMonthStart } from '@egx/rules/months';
import type { ReactNode } from 'react';
import { useQuery } from 'urql';
import { graphql, type ResultOf } from '../../api/graphql';
import { DividendChartCards } from '../../components/history/dividend-chart-card';
import { DividendHistoryFragment, ProfitHistoryFragment } from '../../components/history/history-data';
import { ProfitCard } from '../../components/history/profit-card';
import { useOfflineStock } from '../../components/history/stock-store';

/** Two years of quarters, and the months until the last was filed. */
const CHARTED_MONTH_COUNT = 27;

export const EventHistoryFragment = graphql(`
  fragment EventHistory on Event {
    id
    topic
    standing
    rankedAt
    companies {
      id
    }
  }
`);

const EventProfitsQuery = graphql(
  `
    query EventProfits($companyId: ID!, $since: Date) {
      companyHistory(companyId: $companyId) {
        ...ProfitHistory
      }
    }
  `,
  [ProfitHistoryFragment],
);

const EventDividendsQuery = graphql(
  `
    query EventDividends($companyId: ID!) {
      companyHistory(companyId: $companyId) {
        ...DividendHistory
      }
    }
  `,
  [DividendHistoryFragment],
);

type HistoryEvent = ResultOf<typeof EventHistoryFragment>;

/** Charts the company's past beside official results or a dividend. It renders nothing until that has loaded. */
export function EventHistory({ event }: { event: HistoryEvent }): ReactNode {
  const companyId = event.companies[0]?.id;
  if (!companyId || event.standing !== 'official') return null;
  if (event.topic === 'results') return <EventProfits companyId={companyId} event={event} />;
  return event.topic === 'dividend' && <EventDividends companyId={companyId} />;
}

function EventProfits({ companyId, event }: { companyId: string; event: HistoryEvent }): ReactNode {
  const eventDay = getMarketDay(new Date(event.rankedAt));
  const since = getMonthStart(eventDay, -CHARTED_MONTH_COUNT);
  const [{ data }] = useQuery({
    query: EventProfitsQuery,
    variables: { companyId, since },
    requestPolicy: 'cache-and-network',
  });
  const offlineStock = useOfflineStock(companyId);
  const history = data?.companyHistory ?? offlineStock?.companyHistory;
  if (!history) return null;
  // The chart ends with the event's own period.
  const lastEnd = history.statements.findLast(({ eventId }) => eventId === event.id)?.end ?? eventDay;
  const isCharted = ({ end }: { end: string }): boolean => end <= lastEnd;
  return (
    <ProfitCard
      history={{
        id: history.id,
        statements: history.statements.filter(isCharted),
        quarters: history.quarters.filter(isCharted),
        years: history.years.filter(isCharted),
      }}
    />
  );
}

function EventDividends({ companyId }: { companyId: string }): ReactNode {
  const [{ data }] = useQuery({
    query: EventDividendsQuery,
    variables: { companyId },
    requestPolicy: 'cache-and-network',
  });
  const offlineStock = useOfflineStock(companyId);
  const history = data?.companyHistory ?? offlineStock?.companyHistory;
  return history && <DividendChartCards history={history} />;
}
