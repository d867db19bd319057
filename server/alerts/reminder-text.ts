import { getTicker } from '@egx/rules/format';
import { formatDate } from '@egx/rules/format-date';
import type { Localized } from '@egx/rules/language';
import { compact } from 'es-toolkit';
import { findEntry, type VisibleEntry } from '../calendar/entries';
import { listCompanies } from '../model/company';
import type { Runtime } from '../runtime';
import { createLocalized } from '../wording/phrases';
import type { PushText } from './push-text';
import type { AlertRow } from './tables';

const REMINDER_LABEL: Localized = { ar: 'تذكير بنهاية الحق', en: 'Cut-off reminder' };

/** Includes the date, so that a cut-off that moves after its reminder gets another. */
export function getReminderId({ id, date }: VisibleEntry): string {
  return `${id}:${date}`;
}

/** Returns null when the entry has been moved, cancelled or hidden since the reminder was claimed. */
export async function loadReminderText(
  { db, companies }: Runtime,
  { notificationId, calendarEntryId }: AlertRow,
): Promise<Localized<PushText> | null> {
  const entry = calendarEntryId ? await findEntry(db, calendarEntryId) : undefined;
  if (entry?.status !== 'scheduled' || getReminderId(entry) !== notificationId) return null;

  const tickers = listCompanies(companies.getDirectory(), entry.companyIds).map(({ symbol }) =>
    getTicker(symbol),
  );
  const title = { ar: entry.titleAr, en: entry.titleEn };
  const summary = { ar: entry.summaryAr, en: entry.summaryEn };
  return createLocalized((language) => {
    const date = formatDate(entry.date, language, { hasWeekday: true });
    return {
      title: [REMINDER_LABEL[language], ...tickers].join(' · '),
      body: compact([`${title[language]}: ${date}`, summary[language]]).join('\n'),
    };
  });
}
