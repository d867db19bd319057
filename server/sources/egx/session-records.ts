import { detectLanguage, type Language } from '@egx/rules/language';
import { sanitizeText, truncateText } from '@egx/rules/sanitize';
import { escape as escapeHtml } from 'es-toolkit';
import type { ItemRecord } from '../../model/market-feed';
import { convertHtmlToText } from '../html';
import { getText, type Row } from './client';
import { createFilingRecords } from './filing-records';

/** Used for readers' links only. The server sends no request to it. */
const MEDIA_CENTER_ORIGIN = 'https://beta.egx.com.eg';
const MAX_DERIVED_TITLE_LENGTH = 300;

/** In order of preference. A label's value is on its line, or on the next if that has no label itself. */
const TITLE_PATTERNS = [
  /^ ?(?:العنوان|Title|Subject) ?:(?: ?\n(?![^:\d\n]{1,30}:))? ?(\S.*)/m,
  /^ ?(?:(?:موضوع|مضمون) ال[اإ]علان|Content) ?:(?: ?\n(?![^:\d\n]{1,30}:))? ?(\S.*)/m,
  /^(.+)/,
];

interface Translation {
  title: string;
  html: string;
}

/** Reads a row of the session list, which has no heading and may hold either language in `content`. */
export function createSessionRecords(row: Row, publisher: string): ItemRecord[] {
  if (getText(row, 'heading') || getText(row, 'headingArabic')) return createFilingRecords(row, publisher);
  const translations = [getText(row, 'contentArabic'), getText(row, 'content')]
    .map((html) => ({ title: extractTitle(html), html }))
    .filter(({ title }) => title);
  const arabic = findTranslation(translations, 'ar');
  const english = findTranslation(translations, 'en');
  const filingRow = {
    ...row,
    headingArabic: arabic && escapeHtml(arabic.title),
    contentArabic: arabic?.html,
    heading: english && escapeHtml(english.title),
    content: english?.html,
  };
  const code = getText(row, 'code');
  return createFilingRecords(filingRow, publisher).map((record) => ({
    ...record,
    // The two lists may be numbered separately, and a shared id would overwrite an unrelated filing.
    sourceId: code && `session-${code}`,
    url:
      code &&
      `${MEDIA_CENTER_ORIGIN}/${record.lang}/media-center?newsCode=${code}&openNewsDetails=1&marketSessionNews=true`,
  }));
}

function findTranslation(translations: Translation[], language: Language): Translation | undefined {
  return translations.find(({ title }) => detectLanguage(title) === language);
}

function extractTitle(html: string): string {
  const text = sanitizeText(convertHtmlToText(html));
  const title = TITLE_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean) ?? '';
  return truncateText(title, MAX_DERIVED_TITLE_LENGTH);
}
