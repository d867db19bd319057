import { compileVocabulary } from '@egx/rules/phrases';
import type { CompanyDirectory } from '../../model/company';
import type { ShareLines } from '../../model/share-lines';
import { CLAUSE_BREAK } from '../../text/sentences';
import { matchNames, type NameMatch } from './name-index';
import { SHARED_BRANDS } from './name-vocabulary';
import type { Passage } from './passage';

export interface Mention {
  lines: ShareLines;
  /** Index of the name's first token. */
  start: number;
  /** Index after the name's last token. */
  end: number;
  /** The name is also an ordinary word, a place or another body's name. */
  isAmbiguous: boolean;
  /** False for an ambiguous name whose context does not show that it means the company. */
  isCertain: boolean;
}

const QUOTE = /["'«»“”„‘’()]/;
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
  if (value.kind === 'distinctive')
    return hasCapital || end - start === 1 || value.spelling.endsWith(lastWord);
  const isAbbreviation = value.spelling === value.spelling.toUpperCase();
  return isAbbreviation ? lastWord === lastWord.toUpperCase() : hasCapital;
}

function isForeignNamesake({ start, end }: NameMatch, passage: Passage): boolean {
  if (!passage.hasCue('foreign') || passage.hasCue('domestic')) return false;
  return sharedBrandMatcher.findAll(passage.tokens.slice(start, end)).length > 0;
}

/** Tells whether the name continues a noun phrase about something else: الرابطة الدولية للأسمدة. */
function describesOtherEntity({ start, prefix }: NameMatch, passage: Passage): boolean {
  if (passage.hasCueEndingAt('staffFund', start)) return true;
  if (prefix !== '' || passage.getSeparator(start) !== ' ') return false;
  const canBeAdjective = passage.tokens[start]?.startsWith('ال') ?? false;
  return (
    passage.hasCueEndingAt('otherEntity', start) ||
    (canBeAdjective && passage.hasCueEndingAt('modifiedNoun', start))
  );
}

/** Tells whether the next word makes the name another company's (عامر للمقاولات) or a noun (طاقة صينية). */
function hasOtherQualifier({ end }: NameMatch, passage: Passage): boolean {
  if (passage.getSeparator(end) !== ' ' || passage.hasCueStartingAt('adverbial', end)) return false;
  const nextToken = passage.tokens[end] ?? '';
  const isIndefiniteAdjective = nextToken.endsWith('يه') && !/^(?:ال|[بلو])/.test(nextToken);
  return (
    isIndefiniteAdjective || nextToken.startsWith('لل') || passage.hasCueStartingAt('otherBusiness', end)
  );
}

/** Tells whether a name that opens a clause is its speaker or its grammatical subject. */
function actsAsCompany({ start, end, value }: NameMatch, passage: Passage): boolean {
  // Any English word is capitalized here, and a single word before a colon is usually a surname.
  const isArabicShortName = value.kind === 'ambiguous_short' && !passage.getLatinSpelling(start);
  const isSpeaker = end - start > 1 && passage.getSeparator(end).includes(':');
  return isArabicShortName || isSpeaker || passage.hasCueStartingAt('businessVerb', end);
}

function hasCompanyContext(match: NameMatch, passage: Passage): boolean {
  const { start, end, value, prefix } = match;
  const separatorBefore = passage.getSeparator(start);
  if (QUOTE.test(separatorBefore) && QUOTE.test(passage.getSeparator(end))) return true;
  if (hasOtherQualifier(match, passage)) return false;
  if (passage.hasCueStartingAt('attribute', end)) return true;
  if (start === 0 || CLAUSE_BREAK.test(separatorBefore)) return actsAsCompany(match, passage);
  const isCounterparty =
    prefix === 'ل' ||
    passage.hasCueEndingAt('counterparty', start) ||
    (prefix === 'و' && passage.findCue('counterparty') < start && end - start > 1);
  return (
    (value.kind === 'ambiguous_short' && isCounterparty) ||
    passage.hasCueEndingAt('financials', start) ||
    passage.hasCueEndingAt('designator', start)
  );
}

function namesShare({ start, end }: NameMatch, passage: Passage): boolean {
  return passage.hasCueEndingAt('shareOf', start) || /^(?:stock|shares?)$/.test(passage.tokens[end] ?? '');
}

function canReferToCompany(match: NameMatch, passage: Passage): boolean {
  return (
    hasProperCase(match, passage) &&
    (match.value.kind !== 'ticker' || namesShare(match, passage)) &&
    !hasAddedArticle(match) &&
    !crossesClauseBreak(match, passage) &&
    !describesOtherEntity(match, passage) &&
    !isForeignNamesake(match, passage)
  );
}

/** Finds the names in `passage` that may refer to a listed company, in reading order. */
export function findMentions(passage: Passage, directory: CompanyDirectory): Mention[] {
  return matchNames(passage.tokens, directory)
    .filter((match) => canReferToCompany(match, passage))
    .map((match) => {
      const { value, start, end } = match;
      const isAmbiguous = value.kind === 'ambiguous' || value.kind === 'ambiguous_short';
      const isCertain = !isAmbiguous || hasCompanyContext(match, passage);
      return { lines: value.lines, start, end, isAmbiguous, isCertain };
    });
}
