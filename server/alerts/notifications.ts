import type { AlertKind, PushNotification } from '@egx/rules/alerts';
import type { Language, Localized } from '@egx/rules/language';
import { findEvent, findPublishedEvent } from '../events/lookup';
import { listCompanies } from '../model/company';
import type { Runtime } from '../runtime';
import { getPushId } from './alerts';
import {
  BRIEFING_TEXT,
  composeEventPushText,
  composeHeldEventPushText,
  formatPushText,
  LARGE_MOVE_TEXT,
  REVERSAL_NOTE,
  TEST_ALERT_TEXT,
  type PushText,
} from './push-text';
import { loadReminderText } from './reminder-text';
import type { AlertRow } from './tables';

/** Returns null when the alert must no longer be sent. */
type TextLoader = (runtime: Runtime, alert: AlertRow) => Promise<Localized<PushText> | null>;

const TEXT_LOADERS: Record<AlertKind, TextLoader> = {
  event: loadEventText,
  update: (runtime, alert) => loadEventText(runtime, alert, alert.note ?? undefined),
  results_reversal: (runtime, alert) => loadEventText(runtime, alert, REVERSAL_NOTE),
  held_event: loadHeldEventText,
  cut_off_reminder: loadReminderText,
  briefing: () => Promise.resolve(BRIEFING_TEXT),
  large_move: () => Promise.resolve(LARGE_MOVE_TEXT),
  test: () => Promise.resolve(TEST_ALERT_TEXT),
};

/** Composes an alert from the current state of its subject. Returns null when it must no longer be sent. */
export async function composeNotifications(
  runtime: Runtime,
  alert: AlertRow,
): Promise<Localized<PushNotification> | null> {
  const texts = await TEXT_LOADERS[alert.kind](runtime, alert);
  if (!texts) return null;
  const composeNotification = (language: Language): PushNotification => ({
    id: getPushId(alert),
    ...formatPushText(texts[language]),
    data: { kind: alert.kind, eventId: alert.eventId ?? undefined },
  });
  return { ar: composeNotification('ar'), en: composeNotification('en') };
}

async function loadEventText(
  { db, companies }: Runtime,
  { eventId }: AlertRow,
  note?: Localized,
): Promise<Localized<PushText> | null> {
  const event = eventId && (await findPublishedEvent(db, eventId));
  if (!event) return null;
  const symbols = listCompanies(companies.getDirectory(), event.reading.companyIds).map(
    ({ symbol }) => symbol,
  );
  return {
    ar: composeEventPushText(event, symbols, 'ar', note),
    en: composeEventPushText(event, symbols, 'en', note),
  };
}

async function loadHeldEventText(
  { db }: Runtime,
  { eventId }: AlertRow,
): Promise<Localized<PushText> | null> {
  const event = eventId ? await findEvent(db, eventId) : null;
  if (event?.status !== 'pending') return null;
  return { ar: composeHeldEventPushText(event, 'ar'), en: composeHeldEventPushText(event, 'en') };
}
