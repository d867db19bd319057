import { tokenizeText } from '@egx/rules/folding';
import { hasArticle, removePrefixes } from '@egx/rules/phrases';
import { compact, uniq } from 'es-toolkit';
import type { Company, CompanyDirectory } from '../model/company';

const MAX_TERM_LENGTH = 40;
/** In a query, a shorter remainder is mostly an accident of spelling: فوري is not ف + وري. */
const MIN_LENGTH_AFTER_PARTICLE = 4;
const SYMBOL_SUFFIX = /\.ca\b/gi;

/** One word of a query. An event matches it with a term that starts with `prefix`, or with one of `exactTerms`. */
export interface QueryWord {
  prefix: string;
  exactTerms: string[];
}

interface CompanyNames {
  companyTerm: string;
  nameTerms: string[];
}

const companyNamesByDirectory = new WeakMap<CompanyDirectory, CompanyNames[]>();

/** Returns each folded word of `texts`, both with and without its attached prefixes. */
export function listTextTerms(texts: (string | null | undefined)[]): string[] {
  const words = compact(texts).flatMap(splitWords);
  const terms = words.flatMap(removePrefixes).map((form) => form.word);
  return uniq(terms).filter((term) => term.length <= MAX_TERM_LENGTH);
}

/** Events are indexed by company id and not by name, so a new name or alias also finds older events. */
export function getCompanyTerm(companyId: string): string {
  return `#${companyId}`;
}

export function parseQuery(text: string, directory: CompanyDirectory): QueryWord[] {
  return uniq(splitWords(text)).map((word) => {
    const forms = removePrefixes(word);
    const prefix = forms.find(hasArticle)?.word ?? word;
    const stems = forms.map((form) => form.word).filter((stem) => stem.length >= MIN_LENGTH_AFTER_PARTICLE);
    const companyTerms = getCompanyNames(directory)
      .filter(({ nameTerms }) => nameTerms.some((term) => term.startsWith(prefix) || stems.includes(term)))
      .map(({ companyTerm }) => companyTerm);
    // A single digit would otherwise match every number that starts with it.
    return { prefix: word.length === 1 ? `${word}.` : prefix, exactTerms: [word, ...stems, ...companyTerms] };
  });
}

/** Drops single letters, thousands separators and the `.CA` of a symbol. */
function splitWords(text: string): string[] {
  return tokenizeText(text.replace(SYMBOL_SUFFIX, ''))
    .filter((token) => token.length > 1 || /\d/.test(token))
    .map((token) => token.replaceAll(',', ''));
}

function getCompanyNames(directory: CompanyDirectory): CompanyNames[] {
  const companyNames = companyNamesByDirectory.get(directory) ?? directory.companies.map(foldCompanyNames);
  companyNamesByDirectory.set(directory, companyNames);
  return companyNames;
}

function foldCompanyNames(company: Company): CompanyNames {
  const { symbol, formerSymbols, nameAr, nameEn, shortNameAr, shortNameEn, aliases } = company;
  const shortNames = compact([shortNameAr, shortNameEn, ...aliases, ...company.ambiguousAliases]);
  // Without its spaces, أبو قير also matches أبوقير.
  const joinedNames = shortNames.map((name) => name.replaceAll(' ', ''));
  return {
    companyTerm: getCompanyTerm(company.id),
    nameTerms: listTextTerms([symbol, ...formerSymbols, nameAr, nameEn, ...shortNames, ...joinedNames]),
  };
}
