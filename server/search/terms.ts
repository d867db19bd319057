import { removeGenericWords } from '@egx/rules/company-search';
import { tokenizeText } from '@egx/rules/folding';
import { hasArticle, removePrefixes } from '@egx/rules/phrases';
import { listSpellingKeys } from '@egx/rules/spelling';
import { memoizeByWord } from '@egx/rules/word-cache';
import { compact, uniq } from 'es-toolkit';
import type { Company, CompanyDirectory } from '../model/company';
import { listSynonyms } from './synonyms';

const MAX_TERM_LENGTH = 40;
/** Each word adds its postings to an intersection. The longest words say the most. */
const MAX_WORD_COUNT = 6;
/** In a query, a shorter remainder is mostly an accident of spelling: فوري is not ف + وري. */
const MIN_LENGTH_AFTER_PARTICLE = 4;
/** A shorter prefix matches a large part of the index: as ف + ال + يو, فاليو would find يونيو. */
const MIN_PREFIX_LENGTH = 3;
const SYMBOL_SUFFIX = /\.ca\b/gi;

/** One word of a query. An event matches it with a term that starts with `prefix`, or with one of `exactTerms`. */
export interface QueryWord {
  prefix: string;
  exactTerms: string[];
}

interface CompanyNames {
  companyTerm: string;
  nameTerms: string[];
  /** Of the words of its short names. */
  spellingKeys: Set<string>;
}

const companyNamesByDirectory = new WeakMap<CompanyDirectory, CompanyNames[]>();

const listWordTerms = memoizeByWord((word) =>
  removePrefixes(word)
    .map((form) => form.word)
    .filter((term) => term.length <= MAX_TERM_LENGTH),
);

/** Returns each folded word of `texts`, both with and without its attached prefixes. */
export function listTextTerms(texts: (string | null | undefined)[]): string[] {
  const terms = new Set<string>();
  for (const word of splitWords(texts.join(' '))) for (const term of listWordTerms(word)) terms.add(term);
  return [...terms];
}

/** Events are indexed by company id and not by name, so a new name or alias also finds older events. */
export function getCompanyTerm(companyId: string): string {
  return `#${companyId}`;
}

export function parseQuery(text: string, directory: CompanyDirectory): QueryWord[] {
  const words = removeGenericWords(splitWords(text)).sort((first, second) => second.length - first.length);
  return words.slice(0, MAX_WORD_COUNT).map((word) => {
    const forms = removePrefixes(word);
    const stems = [
      word,
      ...forms.map((form) => form.word).filter((stem) => stem.length >= MIN_LENGTH_AFTER_PARTICLE),
    ];
    const indefiniteForm = forms.find((form) => hasArticle(form) && form.word.length >= MIN_PREFIX_LENGTH);
    // A short word matches only itself, and a short number also its decimals.
    const prefix = word.length < MIN_PREFIX_LENGTH ? `${word}.` : (indefiniteForm?.word ?? word);
    return {
      prefix,
      exactTerms: [...stems, ...listSynonyms(word), ...findCompanyTerms(prefix, stems, directory)],
    };
  });
}

/** A word that starts no company's name may be a misspelling of one. */
function findCompanyTerms(prefix: string, stems: string[], directory: CompanyDirectory): string[] {
  const companies = getCompanyNames(directory);
  const matches = companies.filter(({ nameTerms }) =>
    nameTerms.some((term) => term.startsWith(prefix) || stems.includes(term)),
  );
  const queryKeys = listSpellingKeys(prefix);
  const isMisspelled = ({ spellingKeys }: CompanyNames): boolean =>
    queryKeys.some((key) => spellingKeys.has(key));
  return (matches.length > 0 ? matches : companies.filter(isMisspelled)).map(
    ({ companyTerm }) => companyTerm,
  );
}

/** Returns the distinct words, without single letters, thousands separators and the `.CA` of a symbol. */
function splitWords(text: string): string[] {
  const tokens = tokenizeText(text.replace(SYMBOL_SUFFIX, '')).map((token) => token.replaceAll(',', ''));
  return uniq(tokens).filter((token) => token.length > 1 || /\d/.test(token));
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
    spellingKeys: new Set(listTextTerms([shortNameAr, shortNameEn]).flatMap(listSpellingKeys)),
  };
}
