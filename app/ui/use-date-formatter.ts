import { formatDate, formatMarketTime } from '@egx/rules/format-date';
import { countDaysBetween, getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { useLingui } from '@lingui/react/macro';
import { useLanguage } from '../i18n/language';
import { bindFigures } from './bind-figures';
import { useToday } from './today';

/** All values are in Cairo time. The year appears only when it is not the current one. */
interface DateFormatter {
  /** `19 January`. */
  formatDay: (day: IsoDate) => string;
  /** `Today · Thursday 7 January`, `Monday 4 January`. */
  formatDayHeading: (day: IsoDate) => string;
  /** `Today, 9:02 AM`, `4 January, 9:02 AM`; the time alone when the timestamp is on `impliedDay`. */
  formatTimestamp: (timestamp: string, impliedDay?: IsoDate) => string;
}

export function useDateFormatter(): DateFormatter {
  const { t } = useLingui();
  const language = useLanguage();
  const today = useToday();

  function formatAbsoluteDay(day: IsoDate, hasWeekday = false): string {
    return formatDate(day, language, { hasWeekday, hasYear: day.slice(0, 4) !== today.slice(0, 4) });
  }

  function formatRelativeDay(day: IsoDate): string | null {
    const dayOffset = countDaysBetween(today, day);
    if (dayOffset === 0) return t`Today`;
    if (dayOffset === -1) return t`Yesterday`;
    return dayOffset === 1 ? t`Tomorrow` : null;
  }

  return {
    formatDay: (day) => formatAbsoluteDay(day),
    formatDayHeading: (day) =>
      [formatRelativeDay(day), formatAbsoluteDay(day, true)].filter(Boolean).join(' · '),
    formatTimestamp: (timestamp, impliedDay) => {
      const instant = new Date(timestamp);
      const day = getMarketDay(instant);
      const time = bindFigures(formatMarketTime(instant, language));
      if (day === impliedDay) return time;
      const date = formatRelativeDay(day) ?? formatAbsoluteDay(day);
      return t`${date}, ${time}`;
    },
  };
}
