import { listCompanies } from '@egx/server/model/company';
import { readReport } from '@egx/server/reading/read-report';
import { deriveFromItems } from './derived-events';
import { createOfficialItem, DIRECTORY } from './reading';

const ISSUERS = { ar: 'الواحة للزجاج (GLAS.CA)', en: 'Oasis Glass (GLAS.CA)' };

/** Reads one filing. Each language is its title, with X for the issuer, and then the lines of its body. */
export function readVersions(linesByLanguage, overrides = {}) {
  const items = Object.entries(linesByLanguage).map(([lang, [title, ...lines]]) =>
    createOfficialItem(title.replace(/\bX\b/, ISSUERS[lang]), lines.join('\n'), {
      lang,
      sourceId: '1',
      ...overrides,
    }),
  );
  return readReport(items, DIRECTORY).map((reading, index) => ({ ...items[index], reading }));
}

/** Returns the reading of the first language. */
export function readFiling(linesByLanguage, overrides) {
  return readVersions(linesByLanguage, overrides)[0].reading;
}

export function deriveFromFiling(linesByLanguage, overrides) {
  const items = readVersions(linesByLanguage, overrides);
  return deriveFromItems(items, { companies: listCompanies(DIRECTORY, items[0].reading.companyIds) });
}
