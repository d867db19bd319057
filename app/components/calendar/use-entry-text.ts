import { formatTime } from '@egx/rules/format-date';
import { selectText } from '@egx/rules/language';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { useLanguage } from '../../i18n/language';
import { bindFigures } from '../../ui/bind-figures';
import { useDateFormatter } from '../../ui/use-date-formatter';
import type { CalendarEntry } from './calendar-query';

const STATUS_LABELS = {
  postponed: msg`Postponed, no new date yet`,
  cancelled: msg({ message: 'Cancelled', context: 'calendar entry' }),
};

/** For a status that only a newer server knows. */
const UNKNOWN_STATUS_LABEL = msg`Date not confirmed`;

interface EntryText {
  title: string;
  /** The time or the last day, and the main terms. Empty when the entry has none of them. */
  subtitle: string;
  /** Null for a scheduled entry. */
  statusLabel: string | null;
}

export function useEntryText(entry: CalendarEntry): EntryText {
  const { t } = useLingui();
  const language = useLanguage();
  const lastDay = useDateFormatter().formatDay(entry.endDate);
  const details = compact([
    entry.time && formatTime(entry.time, language),
    entry.endDate !== entry.date && t`Until ${lastDay}`,
    selectText({ ar: entry.summaryAr, en: entry.summaryEn }, language)?.text,
  ]);
  return {
    title: language === 'ar' ? entry.titleAr : entry.titleEn,
    subtitle: bindFigures(details.join(' · ')),
    statusLabel: entry.status === 'scheduled' ? null : t(STATUS_LABELS[entry.status] ?? UNKNOWN_STATUS_LABEL),
  };
}
