import { compileVocabulary } from '@egx/rules/phrases';
import type { CompanyDirectory } from '../../market/company';
import { matchNames, type NameMatch } from './name-index';
import { SHARED_BRANDS } from './name-vocabulary';
import type { Passage } from './passage';
import type { ShareLines } from './share-lines';

export interface Mention {
  lines: ShareLines;
  /** Index of the name's first token. */
  start: number;
  /** Index after the name's last token. */
  end: number;
  /** False for an ambiguous name whose context does not show that it means the company. */
  isCertain: boolean;
}

const QUOTE = /["'«»“”„‘’()]/;
const CLAUSE_BREAK = /[:،,؛;؟?!|]|\.\./;
const sharedBrandMatcher = compileVocabulary({ brand: SHARED_BRANDS });

/** The article turns a name into an ordinary word: الفوري, الطاقة العربية. */
function hasAddedArticle({ prefix }: NameMatch): boolean {
  return prefix.endsWith('ال') || prefix.endsWith('لل');
}

function crossesClauseBreak({ start, end, value }: NameMatch, passage: Passage): boolean {
  if (CLAUSE_BREAK.test(value.spelling)) return false;
  const laterTokens = passage.tokens.slice(start + 1, end);
  return laterTokens.some((_, offset) => CLAUSE_BREAK.test(passage.getSeparator(start + 1 + offset)));
}

/** Tells "Cairo Housing" from "Cairo housing", and "WE" from "We". */
function hasProperCase({ start, end, value }: NameMatch, passage: Passage): boolean {
  const lastWord = passage.getLatinSpelling(end - 1);
  if (!lastWord) return true;
  const hasCapital = lastWord !== lastWord.toLowerCase();
  if (value.kind === 'distinctive') return hasCapital || end - start === 1 || !value.spelling.includes(' ');
  const isAbbreviation = value.spelling === value.spelling.toUpperCase();
  return isAbbreviation ? lastWord === lastWord.toUpperCase() : hasCapital;
}

function isForeignNamesake({ start, end }: NameMatch, passage: Passage): boolean {
  if (!passage.hasCue('foreign') || passage.hasCue('domestic')) return false;
  return sharedBrandMatcher.findAll(passage.tokens.slice(start, end)).length > 0;
}

/** A line of business that no listed name includes belongs to another company: شركة عامر للمقاولات. */
function hasOtherBusiness({ end }: NameMatch, passage: Passage): boolean {
  if (passage.hasCueStartingAt('adverbial', end)) return false;
  return passage.hasCueStartingAt('otherBusiness', end) || (passage.tokens[end] ?? '').startsWith('لل');
}

function hasCompanyContext(match: NameMatch, passage: Passage): boolean {
  const { start, end } = match;
  const before = passage.getSeparator(start);
  const after = passage.getSeparator(end);
  if (QUOTE.test(before) && QUOTE.test(after)) return true;
  if (hasOtherBusiness(match, passage)) return false;
  const opensClause = start === 0 || CLAUSE_BREAK.test(before);
  return (
    (opensClause && passage.hasCueStartingAt('businessVerb', end)) ||
    passage.hasCueEndingAt('financials', start) ||
    passage.hasCueEndingAt('designator', start) ||
    passage.hasCueStartingAt('attribute', end)
  );
}

/** Finds the names in `passage` that may refer to a listed company, in reading order. */
export function findMentions(passage: Passage, directory: CompanyDirectory): Mention[] {
  return matchNames(passage.tokens, directory)
    .filter(
      (match) =>
        hasProperCase(match, passage) &&
        !hasAddedArticle(match) &&
        !crossesClauseBreak(match, passage) &&
        !isForeignNamesake(match, passage),
    )
    .map((match) => ({
      lines: match.value.lines,
      start: match.start,
      end: match.end,
      isCertain: match.value.kind !== 'ambiguous' || hasCompanyContext(match, passage),
    }));
}
