import { createCompanyDirectory } from '@egx/server/model/company';
import { readItem } from '@egx/server/reading/read-report';
import { parseItemRecord } from '@egx/server/sources/records';
import { parseItemText } from '@egx/server/text/item-text';
import { readFacts } from '@egx/server/topics/read-facts';
import { omit } from 'es-toolkit';
import { createCompany } from './derived-events';

export const PUBLICATION_DAY = '2027-01-10';

function createShareLine(ticker, isin, nameAr, nameEn, overrides = {}) {
  return createCompany(ticker, {
    id: ticker,
    isin,
    nameAr,
    nameEn,
    shortNameAr: nameAr,
    shortNameEn: nameEn,
    aliases: [],
    ambiguousAliases: [],
    formerSymbols: [],
    ...overrides,
  });
}

/** Invented companies, each with its ticker as its id. */
export const DIRECTORY = createCompanyDirectory([
  createShareLine('GLAS', 'EGS00011C011', 'الواحة للزجاج', 'Oasis Glass', { formerSymbols: ['OGLS.CA'] }),
  createShareLine('PAPR', 'EGS00021C012', 'البردي للورق', 'Papyrus Paper'),
  createShareLine('DUALA', 'EGS00032C014', 'بنك المرسى', 'Marsa Bank', { currency: 'USD' }),
  createShareLine('DUAL', 'EGS00031C013', 'بنك المرسى', 'Marsa Bank'),
  createShareLine('BOND', 'EGS00041C015', null, 'Ibis Stocks & Bonds Projects'),
]);

export function createOfficialItem(title, body = '', overrides = {}) {
  return parseItemRecord(
    { kind: 'disclosure', title, body, publishedAt: `${PUBLICATION_DAY}T11:00`, ...overrides },
    'EGX',
  );
}

export function readOfficialItem(title, body = '', overrides = {}) {
  return readItem(createOfficialItem(title, body, overrides), DIRECTORY);
}

/** Reads a filing whose title says nothing. */
export function readRelease(body) {
  return readOfficialItem('Release from Oasis Glass (GLAS.CA)', body);
}

/** Reads the facts of a given topic, so that a test does not depend on classification. */
export function readTopic(topic, title, { body = '', stage = 'unstated', day = PUBLICATION_DAY } = {}) {
  const text = parseItemText({ title, body, publishedAt: new Date(`${day}T09:00Z`) });
  return omit(readFacts(text, { topic, stage }), ['stage', 'spans']);
}
