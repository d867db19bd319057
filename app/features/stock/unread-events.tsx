import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { ResultOf } from '../../api/graphql';
import { EventRow, type EventRowFragment } from '../../components/event/event-row';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

/** Puts the most important new events on the first screen, since the full list is below the chart and settings. */
export function UnreadEvents({ events }: { events: ResultOf<typeof EventRowFragment>[] }): ReactNode {
  const { t } = useLingui();
  if (events.length === 0) return null;
  const heading = t`New since your last visit`;
  return (
    <Card role="region" aria-label={heading}>
      <Text role="heading" aria-level={2} variant="labelStrong" color="brand">
        {heading}
      </Text>
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </Card>
  );
}
