import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { NextPageFooter } from '../../api/next-page-footer';
import { QueryFallback } from '../../api/query-fallback';
import { useEventPages } from '../../api/use-event-pages';
import type { Company } from '../../components/company/companies-query';
import { EventCard, EventCardFragment } from '../../components/event/event-card';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { SectionHeading } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { CheckOffer } from './check-offer';
import { StockLinks } from './stock-links';

const SearchEventsQuery = graphql(
  `
    query SearchEvents($text: String!, $after: String) {
      searchEvents(text: $text, after: $after) {
        events {
          ...EventCard
        }
        nextCursor
      }
    }
  `,
  [EventCardFragment],
);

type MatchingEvent = ResultOf<typeof EventCardFragment>;

interface SearchResultsProps {
  searchText: string;
  /** The stocks that match `searchText`. They show while the events load, and offline. */
  companies: Company[];
}

export function SearchResults({ searchText, companies }: SearchResultsProps): ReactNode {
  const { t } = useLingui();
  const pages = useEventPages(
    SearchEventsQuery,
    { text: searchText },
    (data) => data.searchEvents.nextCursor,
  );
  const events = pages.result.data?.searchEvents.events;

  function renderStatus(): ReactElement {
    if (events?.length)
      return <NextPageFooter status={pages.nextPageStatus} onRetry={() => void pages.loadNextPage()} />;
    return (
      <View style={styles.placeholder}>
        {events ? (
          <EmptyState
            icon={SearchX}
            title={t`No matching events`}
            message={t`Try fewer words, another spelling, or the company's symbol.`}
          />
        ) : (
          <QueryFallback result={pages.result} onRetry={pages.retryQuery} cardCount={3} />
        )}
      </View>
    );
  }

  return (
    <CardList
      items={events ?? []}
      getKey={getEventId}
      renderItem={renderEvent}
      estimatedItemHeight={110}
      header={
        <Column gap="sm" style={styles.header}>
          <StockLinks heading={t`Stocks`} companies={companies} />
          {searchText.includes(' ') && <CheckOffer text={searchText} />}
          {!!events?.length && <SectionHeading>{t`Latest events`}</SectionHeading>}
        </Column>
      }
      footer={renderStatus()}
      onEndReached={() => void pages.loadNextPage()}
    />
  );
}

function getEventId(event: MatchingEvent): string {
  return event.id;
}

function renderEvent(event: MatchingEvent): ReactNode {
  return <EventCard event={event} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  placeholder: { minHeight: 320 },
});
