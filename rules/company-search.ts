import { sortBy } from 'es-toolkit';
import { tokenizeText } from './folding';
import { getTicker } from './format';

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
  return (queryText) => {
    const query = foldName(queryText);
    if (query.words.length === 0) return companies;
    const matches = entries
      .map(({ company, folded }) => ({
        company,
        rank: MATCHERS.findIndex((isMatch) => isMatch(folded, query)),
      }))
      .filter(({ rank }) => rank >= 0);
    return sortBy(matches, ['rank']).map(({ company }) => company);
  };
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

function removeArticle(word: string): string {
  return word.replace(/^(?:و?ال|لل)(?=..)/, '');
}
