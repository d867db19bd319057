import { statSync } from 'node:fs';
import type { Localized } from '@egx/rules/language';
import type { ItemRecord } from '@egx/server/model/market-feed';
import type { DateTime } from 'luxon';
import { resolveProjectPath } from '../tooling/paths';
import { LOTUS, NAWL, SANABEL, type Issuer } from './issuers';
import { createRelease, formatIssuer } from './records';
import { getSessionTime } from './sessions';

export const DOCUMENT_DIRECTORY = resolveProjectPath('dev/sample-market/documents');

const BOARD_DECISIONS = { ar: 'قرارات مجلس الإدارة', en: 'Decisions of the Board of Directors' };
const ASSEMBLY_DECISIONS = { ar: 'قرارات الجمعية العامة العادية', en: 'AGM Decisions' };
const RELEASE = { ar: 'بيان من الشركة', en: 'Release from the Company' };
const SHAREHOLDER_LIST = { ar: 'كشف حضور المساهمين', en: 'List of Shareholders' };

/** Returns filings whose news is only in their PDFs, which `origin` serves. */
export function createDocumentStories(now: DateTime, origin: string): ItemRecord[] {
  function createFiling(
    time: DateTime,
    issuer: Issuer,
    subject: Localized,
    files: Record<string, Localized>,
  ): ItemRecord[] {
    const name = formatIssuer(issuer);
    const title = { ar: `${name.ar} - ${subject.ar}`, en: `${name.en} - ${subject.en}` };
    return createRelease(time, issuer, { title, body: subject }).map((record) => ({
      ...record,
      attachments: Object.entries(files).map(([fileName, names]) => ({
        name: names[record.lang ?? 'ar'],
        url: `${origin}/${fileName}`,
        sizeBytes: statSync(`${DOCUMENT_DIRECTORY}/${fileName}`).size,
      })),
    }));
  }
  return [
    createFiling(getSessionTime(now, -20, 15, 5), SANABEL, BOARD_DECISIONS, {
      'dividend-in-words.pdf': BOARD_DECISIONS,
    }),
    createFiling(getSessionTime(now, -2, 13, 40), SANABEL, ASSEMBLY_DECISIONS, {
      'assembly-decisions.pdf': ASSEMBLY_DECISIONS,
      'shareholders.pdf': SHAREHOLDER_LIST,
    }),
    createFiling(getSessionTime(now, -1, 11, 25), NAWL, RELEASE, { 'factory-stop.pdf': RELEASE }),
    createFiling(getSessionTime(now, -1, 15, 10), LOTUS, BOARD_DECISIONS, {
      'dividend-in-digits.pdf': BOARD_DECISIONS,
    }),
  ].flat();
}
