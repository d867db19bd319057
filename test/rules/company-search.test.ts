import { createCompanySearch } from '@egx/rules/company-search';
import { loadBundledCompanies } from '@egx/server/market/bundled-companies';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const companies = loadBundledCompanies().map((company) => ({
  ...company,
  aliases: [...company.aliases, ...company.ambiguousAliases, ...company.formerSymbols],
}));
const search = createCompanySearch(companies);

function searchSymbols(queryText) {
  return search(queryText).map((company) => company.symbol);
}

it.each([
  ['cib', 'COMI.CA'],
  [' comi.ca ', 'COMI.CA'],
  ['فورى', 'FWRY.CA'],
  ['جهينه', 'JUFO.CA'],
  ['أبوقير', 'ABUK.CA'],
  ['ابو قير', 'ABUK.CA'],
  ['بنك تجاري دولي', 'COMI.CA'],
  ['سهم فوري', 'FWRY.CA'],
  ['اخبار فوري', 'FWRY.CA'],
  ['شركة فوري', 'FWRY.CA'],
  ['اديتا', 'EFID.CA'],
  ['جوهينه', 'JUFO.CA'],
  ['juhaina', 'JUFO.CA'],
  ['أبو قير هتوزع كام', 'ABUK.CA'],
  ['egypt telecom', 'ETEL.CA'],
])('ranks first for %s: %s', (queryText, expectedSymbol) => {
  expect(searchSymbols(queryText)[0]).toBe(expectedSymbol);
});

it.each(['الأسكندرية', 'الإسكندريه', 'اسكندرية'])('finds the Alexandria companies by %s', (queryText) => {
  expect(searchSymbols(queryText)).toEqual(expect.arrayContaining(['ALCN.CA', 'AMOC.CA']));
});

it('ranks every company first for its own ticker', () => {
  const firstMatches = companies.map(({ symbol }) => searchSymbols(symbol.replace('.CA', ''))[0]);
  expect(firstMatches).toEqual(companies.map(({ symbol }) => symbol));
});

it('returns all companies for a blank query', () => {
  expect(search('  ')).toEqual(companies);
});

it('returns no company for an unknown name', () => {
  expect(search('zzzzzz')).toEqual([]);
});

it('returns each company at most once for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (queryText) => {
      const matches = search(queryText);
      expect(new Set(matches).size).toBe(matches.length);
    }),
    { seed: 1 },
  );
});
