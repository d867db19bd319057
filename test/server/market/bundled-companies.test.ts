import { tokenizeText } from '@egx/rules/folding';
import { loadBundledCompanies } from '@egx/server/market/bundled-companies';
import { createCompanyDirectory } from '@egx/server/model/company';
import { findShareLines, groupShareLines } from '@egx/server/model/share-lines';
import { findCompanies } from '@egx/server/reading/companies/find-companies';
import { expect, test } from 'vitest';

const companies = loadBundledCompanies();
const directory = createCompanyDirectory(companies);

function joinSymbols(lines) {
  return lines.map(({ symbol }) => symbol).join();
}

test('every line has a short name in both languages', () => {
  expect(companies.filter(({ shortNameAr, shortNameEn }) => !shortNameAr || !shortNameEn)).toEqual([]);
});

test('only lines of the same issuer are grouped', () => {
  const groups = groupShareLines(companies).filter((lines) => lines.length > 1);
  expect(groups.map(joinSymbols)).toEqual(['FAIT.CA,FAITA.CA', 'SEIG.CA,SEIGA.CA', 'VLMRA.CA,VLMR.CA']);
});

test.each([
  ['Arabic short name', (company) => [`${company.shortNameAr} تعلن خطتها`]],
  ['English short name', (company) => [`${company.shortNameEn} announces its plan`]],
  [
    'registered name',
    (company) => [company.nameAr, company.nameEn].filter(Boolean).map((name) => `«${name}»`),
  ],
  ['alias', (company) => company.aliases.map((alias) => `جديد ${alias} اليوم`)],
  ['quoted ambiguous alias', (company) => company.ambiguousAliases.map((alias) => `جديد «${alias}» اليوم`)],
  ['symbol', (company) => [company.symbol, ...company.formerSymbols].map((symbol) => `Trade on ${symbol}`)],
])('every %s in a headline finds its issuer and no other', (_, buildTitles) => {
  const failedTitles = companies.flatMap((company) => {
    const expectedSymbols = joinSymbols(findShareLines(company, directory));
    return buildTitles(company).filter(
      (title) => joinSymbols(findCompanies({ title, body: '', symbol: null }, directory)) !== expectedSymbols,
    );
  });
  expect(failedTitles).toEqual([]);
});

test('no alias is shared by different issuers', () => {
  const aliases = groupShareLines(companies).flatMap((lines) => {
    const spellings = lines.flatMap((line) => [...line.aliases, ...line.ambiguousAliases]);
    return [...new Set(spellings.map((spelling) => tokenizeText(spelling).join('')))];
  });
  expect(aliases.filter((alias, index) => aliases.indexOf(alias) !== index)).toEqual([]);
});
