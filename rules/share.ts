import { formatBidiLine } from './bidi';
import type { Standing, Topic } from './events';
import { formatMarketDateTime } from './format-date';
import { DISCLAIMER, getStandingLabel } from './labels';
import type { Language, Localized } from './language';

const SOURCE_LABEL: Localized = { ar: 'المصدر', en: 'Source' };

/** Public fields only, so that a shared message cannot reveal the sharer's holdings. */
interface SharedEvent {
  id: string;
  title: string;
  topic: Topic;
  standing: Standing;
  publisherName: string;
  publishedAt: Date;
}

/** The server's page and the app's route have this same path, so one link opens either. */
export function getEventUrl(baseUrl: string, eventId: string, language: Language): string {
  return `${baseUrl}/event/${eventId}${language === 'ar' ? '' : `?lang=${language}`}`;
}

export function composeShareText(event: SharedEvent, baseUrl: string, language: Language): string {
  const standingLabel = getStandingLabel(event.standing, event.topic)[language];
  const lines = [
    event.title,
    `${standingLabel} · ${SOURCE_LABEL[language]}: ${event.publisherName}`,
    // A forwarded message outlives "today", so the date is complete.
    formatMarketDateTime(event.publishedAt, language),
    DISCLAIMER[language],
  ];
  // The link gets no bidi controls: chat apps would read them as part of the URL.
  return [...lines.map(formatBidiLine), getEventUrl(baseUrl, event.id, language)].join('\n');
}
