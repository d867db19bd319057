import { MAX_SUCCESSOR_LOOKUP_COUNT } from '@egx/rules/calendar-export';
import type { Language } from '@egx/rules/language';
import type { IsoDate } from '@egx/rules/market-time';
import { chunk } from 'es-toolkit';
import type { Client } from 'urql';
import { graphql } from '../../api/graphql';
import {
  listUnlistedEntryIds,
  syncAddedEvents,
  syncSuccessors,
} from '../../components/calendar/added-events';
import { CalendarEntryFragment, type CalendarEntry } from '../../components/calendar/calendar-query';
import type { DeviceCalendar } from '../../device/device-calendar';

const CalendarSuccessorsQuery = graphql(
  `
    query CalendarSuccessors($ids: [ID!]!) {
      calendarSuccessors(ids: $ids) {
        formerId
        entry {
          ...CalendarEntry
        }
      }
    }
  `,
  [CalendarEntryFragment],
);

/** Updates the events that the user added from `entries`, and asks the server what became of those that it lacks. */
export async function syncDeviceCalendar(
  client: Client,
  deviceCalendar: DeviceCalendar,
  { entries, language, today }: { entries: CalendarEntry[]; language: Language; today: IsoDate },
): Promise<void> {
  await syncAddedEvents(deviceCalendar, entries, language, today);
  for (const ids of chunk(listUnlistedEntryIds(entries, today), MAX_SUCCESSOR_LOOKUP_COUNT)) {
    const { data } = await client.query(CalendarSuccessorsQuery, { ids }, { requestPolicy: 'network-only' });
    if (data) await syncSuccessors(deviceCalendar, data.calendarSuccessors, language);
  }
}
