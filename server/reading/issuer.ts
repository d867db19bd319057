import { foldText } from '@egx/rules/folding';
import { sortBy, uniq } from 'es-toolkit';
import type { Company, CompanyDirectory } from '../model/company';
import { isOfficialItem, type SourceItem } from '../model/source-item';
import { splitSentences } from '../text/sentences';
import { annotateText, assertsAny, mentionsAny, type AnnotatedText } from '../topics/lexicon';
import { findCompanies } from './companies/find-companies';
import { hasShareCode, parseFiling, type Filing } from './filings/filing';
import { findCompanyByName } from './filings/registered-names';

export type Issuer = Pick<Company, 'id' | 'symbol'> & Partial<Pick<Company, 'isin' | 'nameAr' | 'nameEn'>>;

const MAX_LIST_LINE_LENGTH = 120;
/** A subscription right has its issuer's symbol, and a name of its own. */
const RIGHT_NAME = /^(?:rights? issue|subscription right|حق (?:ال)?اكتتاب)/;

/** Returns the share lines whose ISIN, symbol or former symbol `filing` carries, those in pounds first. */
export function findIssuers({ isins, symbols }: Filing, directory: CompanyDirectory): Company[] {
  const linesByIsin = isins.flatMap((isin) => directory.findByIsin(isin) ?? []);
  const linesBySymbol = symbols.flatMap((symbol) => directory.findBySymbol(symbol) ?? []);
  // A mistyped symbol can be another company's, so symbols add lines only when they outnumber the known ISINs.
  const lines = symbols.length > linesByIsin.length ? uniq([...linesByIsin, ...linesBySymbol]) : linesByIsin;
  return sortBy(lines, [({ currency }) => Number(currency !== 'EGP')]);
}

/**
 * Returns the companies that a filing without codes names. The listing committee names one in its title, or lists
 * several on lines of their own. Its prose also names clearing houses, advisers and buyers, which are no issuers.
 */
export function findNamedIssuers(
  versions: { item: SourceItem; text: AnnotatedText }[],
  directory: CompanyDirectory,
): Company[] {
  if (!versions.some(({ text }) => assertsAny(text.body, 'listingCommittee')))
    return uniq(versions.flatMap(({ item }) => findCompanies(item, directory)));
  const findIn = (texts: string[]): Company[] =>
    uniq(texts.flatMap((text) => findCompanyByName(text, directory)));
  const [titleIssuers] = versions.map(({ item }) => findIn([item.title])).filter((lines) => lines.length > 0);
  const listLines = versions
    .flatMap(({ item }) => item.body.split('\n'))
    .filter((line) => line.length <= MAX_LIST_LINE_LENGTH);
  const listedIssuers = titleIssuers ?? findIn(listLines);
  return listedIssuers.length > 0
    ? listedIssuers
    : uniq(versions.flatMap(({ item }) => findCompanies({ ...item, body: '' }, directory)));
}

/** For a filing that names no known share: true when it is about a bond, sukuk, bill or fund certificate. */
export function isDebtFiling(filing: Filing): boolean {
  if (filing.hasBondCode) return true;
  const title = splitSentences(filing.heading);
  const { sentences } = annotateText({
    title,
    body: [],
    sentences: title,
    publicationDay: filing.text.publicationDay,
  });
  return mentionsAny(sentences, 'bond') || (mentionsAny(sentences, 'fund') && hasShareCode(filing));
}

/**
 * Returns the share issuer of a filing when `directory` lacks it, or lacks its name in the filing's language.
 * A bond or a fund is never returned.
 */
export function readUnregisteredIssuer(item: SourceItem, directory: CompanyDirectory): Issuer | null {
  if (!isOfficialItem(item)) return null;
  const filing = parseFiling(item);
  const nameField = item.lang === 'ar' ? 'nameAr' : 'nameEn';
  const { issuerName } = filing;
  const name = issuerName && !RIGHT_NAME.test(foldText(issuerName)) ? { [nameField]: issuerName } : undefined;

  const [knownLine] = findIssuers(filing, directory);
  if (knownLine)
    return name && !knownLine[nameField] ? { id: knownLine.id, symbol: knownLine.symbol, ...name } : null;

  const [symbol] = filing.symbols;
  const [isin] = filing.isins;
  if (!symbol || isDebtFiling(filing)) return null;
  return { id: isin ?? symbol, symbol, ...(isin && { isin }), ...name };
}
