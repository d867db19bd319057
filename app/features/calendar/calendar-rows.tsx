import { countDaysBetween, type IsoDate } from '@egx/rules/market-time';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { CalendarEntry } from '../../components/calendar/calendar-query';
import { SectionHeading } from '../../ui/screen';
import { useToday } from '../../ui/today';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { EntryCard } from './entry-card';

const MAX_COUNTDOWN_DAYS = 7;

type CalendarRow = { type: 'heading'; day: IsoDate } | { type: 'entry'; entry: CalendarEntry };

/** Puts a heading before each day's entries. A period that has started is listed under `today`. */
export function buildCalendarRows(entries: CalendarEntry[], today: IsoDate): CalendarRow[] {
  const entriesByDay = groupBy(entries, ({ date }) => (date < today ? today : date));
  return Object.entries(entriesByDay).flatMap(([day, dayEntries]): CalendarRow[] => [
    { type: 'heading', day },
    ...dayEntries.map((entry): CalendarRow => ({ type: 'entry', entry })),
  ]);
}

export function getCalendarRowKey(row: CalendarRow): string {
  return row.type === 'heading' ? row.day : row.entry.id;
}

export function renderCalendarRow(row: CalendarRow): ReactNode {
  return row.type === 'heading' ? <CountdownHeading day={row.day} /> : <EntryCard entry={row.entry} />;
}

function CountdownHeading({ day }: { day: IsoDate }): ReactNode {
  const { t } = useLingui();
  const date = useDateFormatter().formatDayHeading(day);
  const dayCount = countDaysBetween(useToday(), day);
  const hasCountdown = dayCount > 1 && dayCount <= MAX_COUNTDOWN_DAYS;
  return (
    <SectionHeading>
      {hasCountdown ? t`${date} · in ${plural(dayCount, { one: '# day', other: '# days' })}` : date}
    </SectionHeading>
  );
}
