import { tokenizeText } from '@egx/rules/folding';
import { detectLanguage } from '@egx/rules/language';
import { compileVocabulary } from '@egx/rules/phrases';
import { memoizeByWord } from '@egx/rules/word-cache';
import { uniq } from 'es-toolkit';
import type { Company } from '../../model/company';
import {
  CONCEPTS,
  BROAD_CONCEPTS,
  MATTER_CONCEPTS,
  NAME_CONCEPTS,
  RARE_CONCEPTS,
  STOP_WORDS,
  type Concept,
} from './vocabulary';

// The lookarounds leave a stem of at least three letters.
const ARABIC_ARTICLE = /^و?(?:[بكف]?ال|لل)(?=.{3})/;
const ARABIC_PARTICLES = /^[وبل]{1,3}(?=.{3})/;
const ARABIC_SUFFIX = /(?<=.{3})(?:اتها|اته|تها|يات|ات|ها|ون|ين|يه|يا|ته|ه|ي|ا)$/;
const ENGLISH_SUFFIX = /(?<=.{3})(?:ing|ed|es|e|s)$/;

const QUOTATION = /[«"“”]([^«»"“”]{2,60})[»"“”]/g;

const LATIN_WORDS = /[a-z]+(?: [a-z]+)*/gi;

/** A light stemmer: a stem need not be a word, only the same for the inflections of one word. */
const stemWord = memoizeByWord((word) =>
  word
    .replace(ARABIC_ARTICLE, '')
    .replace(ARABIC_SUFFIX, '')
    .replace(ARABIC_PARTICLES, '')
    .replace(ENGLISH_SUFFIX, ''),
);

const conceptMatcher = compileVocabulary(CONCEPTS);
const stopStems = new Set(tokenizeText(STOP_WORDS).map(stemWord));
const rareTerms = new Set(RARE_CONCEPTS.map(toConceptTerm));
const nameTerms = new Set(NAME_CONCEPTS.map(toConceptTerm));
const matterTerms = new Set(MATTER_CONCEPTS.map(toConceptTerm));
const broadTerms = new Set([...MATTER_CONCEPTS, ...BROAD_CONCEPTS].map(toConceptTerm));

export function toConceptTerm(concept: Concept): string {
  return `#${concept}`;
}

/** Returns a filter that drops the words of the companies' names, which all their headlines share. */
export function createNameFilter(companies: Company[]): (token: string) => boolean {
  const names = companies.flatMap((company) => [
    company.symbol,
    company.nameAr,
    company.nameEn,
    company.shortNameAr,
    company.shortNameEn,
    ...company.aliases,
    ...company.ambiguousAliases,
  ]);
  const nameStems = new Set(tokenizeText(names.join(' ')).map(stemWord));
  return (token) => !nameStems.has(stemWord(token));
}

/** Returns the distinct concepts and stems of `tokens`, without numbers, stop words and company names. */
export function listTerms(tokens: string[], isOutsideName: (token: string) => boolean): string[] {
  const concepts = conceptMatcher.findLongest(tokens);
  const stems = tokens
    .filter((_token, index) => !concepts.some(({ start, end }) => start <= index && index < end))
    .filter((token) => /^\p{L}{2}/u.test(token) && isOutsideName(token))
    .map(stemWord)
    .filter((stem) => !stopStems.has(stem));
  return uniq([...concepts.map(({ value }) => toConceptTerm(value)), ...stems]);
}

/** Returns the terms of each name in `title`. The Arabic press quotes a firm or project, or keeps its Latin letters. */
export function listQuotedNames(title: string, isOutsideName: (token: string) => boolean): string[][] {
  return (
    [...title.matchAll(QUOTATION), ...(detectLanguage(title) === 'ar' ? title.matchAll(LATIN_WORDS) : [])]
      // A name before a colon is the speaker.
      .filter(({ 0: quotation, index }) => title[index + quotation.length] !== ':')
      .map(([quotation]) => listTerms(tokenizeText(quotation), isOutsideName).filter(isSpecificTerm))
      .filter((terms) => terms.length > 0)
  );
}

/** Returns the index of the first token that names a kind of matter, such as a deal or a dividend. */
export function findMatterIndex(tokens: string[]): number | undefined {
  return conceptMatcher.findLongest(tokens).find(({ value }) => MATTER_CONCEPTS.includes(value))?.start;
}

export function isNameTerm(term: string): boolean {
  return nameTerms.has(term);
}

export function isMatterTerm(term: string): boolean {
  return matterTerms.has(term);
}

export function isSpecificTerm(term: string): boolean {
  return !broadTerms.has(term);
}

export function isConceptTerm(term: string): boolean {
  return term.startsWith('#');
}

/** How much a term says about which story an item is. */
export function getTermWeight(term: string): number {
  if (!isSpecificTerm(term)) return 0;
  return rareTerms.has(term) ? 2 : 1;
}
