import { useLingui } from '@lingui/react/macro';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/today';
import { useIsAdded } from './added-events';
import { CalendarEntryFragment, type CalendarEntry } from './calendar-query';
import { DatedEntryList } from './upcoming-dates';
import { useAddToCalendar } from './use-add-to-calendar';

export const EventDatesFragment = graphql(
  `
    fragment EventDates on Event {
      id
      calendarEntries {
        ...CalendarEntry
      }
    }
  `,
  [CalendarEntryFragment],
);

/** Offers the upcoming entries of an event for the phone's calendar. */
export function EventDates({ event }: { event: ResultOf<typeof EventDatesFragment> }): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const upcomingEntries = event.calendarEntries.filter(({ endDate }) => endDate >= today);
  // Until it passes, the cut-off is the one date that an owner must not miss.
  const hasCutOff = upcomingEntries.some(({ type }) => type === 'dividend_cutoff');
  const entries = upcomingEntries.filter(({ type }) => !hasCutOff || type !== 'dividend_payment');
  const [entry] = entries;
  if (!entry) return null;
  // An earlier step of the matter may not show the date, so its entries state their own.
  if (entries.length === 1 && entry.status === 'scheduled' && entry.eventId === event.id)
    return <AddEntryButton entry={entry} />;
  return <DatedEntryList heading={t`Dates as last announced`} entries={entries} showsTerms={false} />;
}

function AddEntryButton({ entry }: { entry: CalendarEntry }): ReactNode {
  const { t } = useLingui();
  const isAdded = useIsAdded(entry.id);
  const addToCalendar = useAddToCalendar();
  return (
    <Button
      variant={isAdded ? 'secondary' : 'primary'}
      icon={isAdded ? Check : CalendarPlus}
      label={isAdded ? t`In your calendar` : t`Add to calendar`}
      onPress={() => addToCalendar(entry)}
    />
  );
}
