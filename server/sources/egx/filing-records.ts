import { LANGUAGES, type Language, type Localized } from '@egx/rules/language';
import type { ItemRecord } from '../../model/market-feed';
import { convertHtmlToText } from '../html';
import { readAttachments } from './attachments';
import { getText, type Row } from './client';

const RESULTS_SECTION_ID = '6';
/** For readers' links. The server requests it only if the operator sets it as `documentsOrigin`. */
export const PUBLIC_SITE_URL = 'https://www.egx.com.eg';

const TITLE_FIELDS: Localized = { ar: 'headingArabic', en: 'heading' };
const BODY_FIELDS: Localized = { ar: 'contentArabic', en: 'content' };

/** Returns one record for each language that `row` has a title in. */
export function createFilingRecords(row: Row, publisher: string): ItemRecord[] {
  const records = LANGUAGES.map((lang) => createFilingRecord(row, lang, publisher));
  const titledRecords = records.filter((record) => record.title);
  // A row without any title is passed on, so that it is rejected where editors can see it.
  return titledRecords.length > 0 ? titledRecords : records.slice(0, 1);
}

function createFilingRecord(row: Row, lang: Language, publisher: string): ItemRecord {
  const code = getText(row, 'code');
  return {
    kind: getText(row, 'secId') === RESULTS_SECTION_ID ? 'earnings' : 'disclosure',
    publisher,
    sourceId: code,
    lang,
    title: convertHtmlToText(getText(row, TITLE_FIELDS[lang])),
    body: convertHtmlToText(getText(row, BODY_FIELDS[lang])),
    attachments: readAttachments(row, getText(row, BODY_FIELDS[lang]), PUBLIC_SITE_URL),
    publishedAt: getText(row, 'dateStamp'),
    url: code && `${PUBLIC_SITE_URL}/${lang}/NewsDetails.aspx?NewsID=${code}`,
  };
}
