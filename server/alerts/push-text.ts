import type { PushNotification } from '@egx/rules/alerts';
import { formatBidiLine } from '@egx/rules/bidi';
import { isWithdrawn } from '@egx/rules/events';
import { getTicker } from '@egx/rules/format';
import { getStandingLabel } from '@egx/rules/labels';
import { selectText, type Language, type Localized } from '@egx/rules/language';
import { truncateText } from '@egx/rules/sanitize';
import { compact } from 'es-toolkit';
import { listChanges } from '../events/matters/terms';
import { composeStateNote, describeChanges } from '../events/matters/wording';
import type { EventRow } from '../events/tables';
import type { Terms } from '../model/matter';
import type { ToldFacts } from './told-facts';

// A UTF-16 code unit takes at most three bytes of UTF-8, so both texts use under 2,400 of a payload's 4,096 bytes.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 700;
const MAX_TICKER_COUNT = 3;

export interface PushText {
  title: string;
  body: string;
}

export const REVERSAL_NOTE: Localized = {
  ar: 'تحديث: جاءت النتائج المجمعة في عكس اتجاه النتائج المستقلة المعلنة قبلها.',
  en: 'Update: the consolidated results moved the opposite way to the standalone results announced earlier.',
};

const UPDATE_NOTE: Localized = {
  ar: 'تحديث: تغيّرت البيانات التي وردت في تنبيه سابق.',
  en: 'Update: the facts of an earlier alert have changed.',
};

const HELD_EVENT_TITLE: Localized = {
  ar: 'حدث مهم ينتظر المراجعة',
  en: 'An important event is held for review',
};

const MISSED_ALERTS_LABEL: Localized = { ar: 'تنبيهات أخرى في التطبيق', en: 'More alerts in the app' };

// `addWatchedLines` gives these two their bodies.
export const BRIEFING_TEXT: Localized<PushText> = {
  ar: { title: 'أسهمك قبل الجلسة', body: '' },
  en: { title: 'Your stocks before the open', body: '' },
};
export const LARGE_MOVE_TEXT: Localized<PushText> = {
  ar: { title: 'حركة كبيرة · السعر متأخر 15 دقيقة', body: '' },
  en: { title: 'Large move · price delayed 15 min', body: '' },
};

export const TEST_ALERT_TEXT: Localized<PushText> = {
  ar: { title: 'تنبيه تجريبي', body: 'التنبيهات تعمل على هذا الهاتف.' },
  en: { title: 'Test alert', body: 'Alerts are working on this phone.' },
};

/** The headline goes in the body, because a phone cuts a title to one line. A note replaces the explanation. */
export function composeEventPushText(
  event: EventRow,
  symbols: string[],
  language: Language,
  note?: Localized,
): PushText {
  const tickers = symbols.slice(0, MAX_TICKER_COUNT).map(getTicker);
  const headline = selectText({ ar: event.titleAr, en: event.titleEn }, language);
  // The title of a denial often names no subject.
  const deniedClaim =
    event.reading.stage === 'denial'
      ? selectText({ ar: event.summaryAr, en: event.summaryEn }, language)
      : null;
  const detail =
    (note ?? composeStateNote(event))?.[language] ??
    deniedClaim?.text ??
    { ar: event.whyAr, en: event.whyEn }[language];
  return {
    title: [getStandingLabel(event.standing, event.reading.topic)[language], ...tickers].join(' · '),
    body: compact([headline?.text, detail]).join('\n'),
  };
}

/** Says how `event` differs from `told`, which need not be what its own filing changed. */
export function composeUpdateNote(told: ToldFacts, event: EventRow): Localized {
  const terms = event.reading.facts as Terms;
  const hasTerms = told.reading.topic === event.reading.topic && !isWithdrawn(event.reading.stage);
  const changes = hasTerms ? listChanges(told.reading.facts, terms) : [];
  return describeChanges(changes, terms) ?? composeStateNote(event) ?? UPDATE_NOTE;
}

export function composeHeldEventPushText(event: EventRow, language: Language): PushText {
  const headline = selectText({ ar: event.titleAr, en: event.titleEn }, language);
  return { title: HELD_EVENT_TITLE[language], body: headline?.text ?? '' };
}

/** Adds the bidi controls that plain text needs, and applies the size limit. */
export function formatPushText({ title, body }: PushText): PushText {
  return {
    title: truncateText(formatBidiLine(title), MAX_TITLE_LENGTH),
    body: truncateText(body.split('\n').map(formatBidiLine).join('\n'), MAX_BODY_LENGTH),
  };
}

/** Puts the count below the headline, where a collapsed notification still shows it. */
export function addMissedAlertCount(
  notification: PushNotification,
  count: number,
  language: Language,
): PushNotification {
  if (count === 0) return notification;
  const countLine = formatBidiLine(`${MISSED_ALERTS_LABEL[language]}: ${count}`);
  const [headline, ...details] = notification.body.split('\n');
  return { ...notification, body: [headline, countLine, ...details].join('\n') };
}
