import type { PushNotification } from '@egx/rules/alerts';
import { formatBidiLine } from '@egx/rules/bidi';
import { getTicker } from '@egx/rules/format';
import { getStandingLabel } from '@egx/rules/labels';
import { selectText, type Language, type Localized } from '@egx/rules/language';
import { truncateText } from '@egx/rules/sanitize';
import { compact } from 'es-toolkit';
import type { EventRow } from '../events/tables';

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

const HELD_EVENT_TITLE: Localized = {
  ar: 'حدث مهم ينتظر المراجعة',
  en: 'An important event is held for review',
};

const MISSED_ALERTS_LABEL: Localized = { ar: 'تنبيهات أخرى في التطبيق', en: 'More alerts in the app' };

export const TEST_ALERT_TEXT: Localized<PushText> = {
  ar: { title: 'تنبيه تجريبي', body: 'التنبيهات تعمل على هذا الهاتف.' },
  en: { title: 'Test alert', body: 'Alerts are working on this phone.' },
};

/** The headline goes in the body, because a phone cuts a title to one line. `note` replaces the explanation. */
export function composeEventPushText(
  event: EventRow,
  symbols: string[],
  language: Language,
  note?: Localized,
): PushText {
  const tickers = symbols.slice(0, MAX_TICKER_COUNT).map(getTicker);
  const headline = selectText({ ar: event.titleAr, en: event.titleEn }, language);
  const detail = (note ?? { ar: event.whyAr, en: event.whyEn })[language];
  return {
    title: [getStandingLabel(event.standing, event.reading.topic)[language], ...tickers].join(' · '),
    body: compact([headline?.text, detail]).join('\n'),
  };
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
