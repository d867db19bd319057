import { formatTime } from '@egx/rules/format-date';
import { countDaysBetween, type IsoDate } from '@egx/rules/market-time';
import type { Holiday } from '@egx/rules/trading-calendar';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { groupBy, sortBy } from 'es-toolkit';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import type { CalendarEntry } from '../../components/calendar/calendar-query';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { SectionHeading } from '../../ui/screen';
import { useToday } from '../../ui/today';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { EntryCard } from './entry-card';

const MAX_COUNTDOWN_DAYS = 7;

type CalendarRow = { day: IsoDate } & (
  { type: 'heading' } | { type: 'holiday'; holiday: Holiday } | { type: 'entry'; entry: CalendarEntry }
);

/** Puts a heading before each day's holiday and entries. A period that has started is listed under `firstDay`. */
export function buildCalendarRows(
  entries: CalendarEntry[],
  holidays: Holiday[],
  firstDay: IsoDate,
  lastDay?: IsoDate,
): CalendarRow[] {
  const rows = [
    ...holidays.map((holiday): CalendarRow => ({ type: 'holiday', day: holiday.day, holiday })),
    ...entries
      .filter(({ endDate }) => endDate >= firstDay)
      .map((entry): CalendarRow => ({
        type: 'entry',
        day: entry.date < firstDay ? firstDay : entry.date,
        entry,
      })),
  ].filter(({ day }) => day >= firstDay && day <= (lastDay ?? day));
  const rowsByDay = groupBy(sortBy(rows, ['day']), ({ day }) => day);
  return Object.entries(rowsByDay).flatMap(([day, dayRows]): CalendarRow[] => [
    { type: 'heading', day },
    ...dayRows,
  ]);
}

export function getCalendarRowKey(row: CalendarRow): string {
  return row.type === 'entry' ? row.entry.id : `${row.type} ${row.day}`;
}

export function renderCalendarRow(row: CalendarRow): ReactNode {
  if (row.type === 'holiday') return <HolidayNotice holiday={row.holiday} />;
  return row.type === 'heading' ? <CountdownHeading day={row.day} /> : <EntryCard entry={row.entry} />;
}

function HolidayNotice({ holiday: { earlyCloseTime } }: { holiday: Holiday }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const time = earlyCloseTime && formatTime(earlyCloseTime, language);
  return (
    <Callout
      icon={CalendarOff}
      tone="warning"
      text={time ? t`The session ends early, at ${time}` : t`Exchange holiday: no session`}
    />
  );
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
