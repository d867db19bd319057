import { DEFAULT_FEED_IMPORTANCE } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import { orderBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { EventRow } from './event-row';
import type { StockEvent } from './stock-events';

const MAX_ROW_COUNT = 3;

interface UnreadEventsProps {
  /** The unfiltered list. Undefined while it loads or a filter is active. */
  events: StockEvent[] | undefined;
  /** The value from before the page marked the stock read. */
  lastReadAt: string;
}

/** Puts the most important new events on the first screen, since the full list is below the chart and settings. */
export function UnreadEvents({ events, lastReadAt }: UnreadEventsProps): ReactNode {
  const { t } = useLingui();
  const [latestEvents, setLatestEvents] = useState(events);
  if (events && events !== latestEvents) setLatestEvents(events);

  const unreadEvents = (latestEvents ?? []).filter(
    ({ importance, rankedAt, publishedAt }) =>
      importance >= DEFAULT_FEED_IMPORTANCE &&
      Math.max(Date.parse(rankedAt), Date.parse(publishedAt ?? rankedAt)) > Date.parse(lastReadAt),
  );
  if (unreadEvents.length === 0) return null;
  return (
    <Card role="region" aria-label={t`New since your last visit`}>
      <Text
        role="heading"
        aria-level={2}
        variant="labelStrong"
        color="brand"
      >{t`New since your last visit`}</Text>
      {orderBy(unreadEvents, ['importance'], ['desc'])
        .slice(0, MAX_ROW_COUNT)
        .map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
    </Card>
  );
}
