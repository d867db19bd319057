import { intersection, sortBy, uniq, uniqBy } from 'es-toolkit';
import { tokenizeText } from './folding';
import { getTicker } from './format';
import { listSpellingKeys, removeArticle } from './spelling';

interface SearchableCompany {
  symbol: string;
  nameAr: string | null;
  nameEn: string | null;
  shortNameAr?: string | null;
  shortNameEn?: string | null;
  aliases: readonly string[];
}

interface FoldedName {
  words: string[];
  /** The words without spaces, so that ابو قير equals أبوقير. */
  joinedWords: string;
}

interface FoldedCompany {
  ticker: string;
  names: FoldedName[];
  /** Every word of every name, also without its attached prefix. */
  words: string[];
}

/** A shorter query would occur inside most names. */
const MIN_SUBSTRING_LENGTH = 3;

/** The words that people type around what they search for. */
const GENERIC_WORDS = new Set(
  tokenizeText(`
    سهم أسهم شركة خبر أخبار آخر عاجل عن في على من يا جماعة هل هو هي إيه كام بكام إمتى
    stock stocks share shares company news latest about the of for in on what when sahm akhbar
  `),
);

/** The kinds of match, best first. */
const MATCHERS: ((company: FoldedCompany, query: FoldedName) => boolean)[] = [
  ({ ticker }, query) => ticker === query.joinedWords,
  ({ names }, query) => names.some((name) => name.joinedWords === query.joinedWords),
  ({ names }, query) => names.some((name) => name.joinedWords.startsWith(query.joinedWords)),
  ({ words }, query) =>
    query.words.map(removeArticle).every((queryWord) => words.some((word) => word.startsWith(queryWord))),
  ({ names }, query) =>
    query.joinedWords.length >= MIN_SUBSTRING_LENGTH &&
    names.some((name) => name.joinedWords.includes(query.joinedWords)),
];

/**
 * Folds `companies` once and returns a search over their symbols, names and aliases. Results are ordered by
 * the kind of match, then as in `companies`. A query with no letter or digit returns all companies.
 */
export function createCompanySearch<Company extends SearchableCompany>(
  companies: readonly Company[],
): (queryText: string) => readonly Company[] {
  const entries = companies.map((company) => ({ company, folded: foldCompany(company) }));

  function findByName(query: FoldedName): Company[] {
    const matches = entries
      .map(({ company, folded }) => ({
        company,
        rank: MATCHERS.findIndex((isMatch) => isMatch(folded, query)),
      }))
      .filter(({ rank }) => rank >= 0);
    return sortBy(matches, ['rank']).map(({ company }) => company);
  }

  return (queryText) => {
    const typedQuery = foldName(queryText);
    if (typedQuery.words.length === 0) return companies;
    const query = foldName(removeGenericWords(typedQuery.words).join(' '));
    const matches = uniqBy([typedQuery, query], ({ joinedWords }) => joinedWords).flatMap(findByName);
    if (matches.length > 0) return uniq(matches);
    return entries
      .filter(({ folded }) =>
        folded.names.some((name) => isMisspelling(query, name) || containsName(query, name)),
      )
      .map(({ company }) => company);
  };
}

/** Returns `words` unchanged when all of them are generic. */
export function removeGenericWords(words: string[]): string[] {
  const specificWords = words.filter((word) => !GENERIC_WORDS.has(removeArticle(word)));
  return specificWords.length > 0 ? specificWords : words;
}

function isMisspelling(query: FoldedName, name: FoldedName): boolean {
  if (Math.abs(query.joinedWords.length - name.joinedWords.length) > 1) return false;
  return intersection(listSpellingKeys(query.joinedWords), listSpellingKeys(name.joinedWords)).length > 0;
}

function containsName(query: FoldedName, name: FoldedName): boolean {
  return (
    name.joinedWords.length >= MIN_SUBSTRING_LENGTH &&
    ` ${query.words.join(' ')} `.includes(` ${name.words.join(' ')} `)
  );
}

function foldCompany(company: SearchableCompany): FoldedCompany {
  const { symbol, nameAr, nameEn, shortNameAr, shortNameEn, aliases } = company;
  const names = [symbol, nameAr, nameEn, shortNameAr, shortNameEn, ...aliases].map((name) =>
    foldName(name ?? ''),
  );
  const words = names.flatMap((name) => name.words).flatMap((word) => [word, removeArticle(word)]);
  return { ticker: tokenizeText(getTicker(symbol)).join(''), names, words: [...new Set(words)] };
}

function foldName(name: string): FoldedName {
  const words = tokenizeText(name);
  return { words, joinedWords: words.join('') };
}
