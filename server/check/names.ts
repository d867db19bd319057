import { tokenizeText } from '@egx/rules/folding';
import { compileVocabulary, hasArticle, removePrefixes } from '@egx/rules/phrases';
import { listSpellingKeys, removeArticle } from '@egx/rules/spelling';
import { compact, memoize, range, sortBy } from 'es-toolkit';
import { createPhoneticKey } from '../events/joining/transliteration';
import type { Company, CompanyDirectory } from '../model/company';
import { groupShareLines, type ShareLines } from '../model/share-lines';
import { matchNames } from '../reading/companies/name-index';
import { FILLER_WORDS, NAMESAKES } from '../reading/companies/name-vocabulary';
import type { SourceSentence, Span } from '../text/sentences';

export interface NameCandidate extends Span {
  lines: ShareLines;
  /** `ambiguous`: also an ordinary word or a place. `approximate`: misspelled, shortened or transliterated. */
  certainty: 'certain' | 'ambiguous' | 'approximate';
}

/** A null value marks a key that several issuers share. */
type IssuersByKey = Map<string, ShareLines | null>;

interface ApproximateIndex {
  bySpelling: IssuersByKey;
  byMisspelling: IssuersByKey;
  bySound: IssuersByKey;
}

const MAX_NAME_TOKEN_COUNT = 5;
/** Shorter keys are equal by chance. */
const MIN_KEY_LENGTH = 5;
const CONNECTORS = new Set([...FILLER_WORDS, 'و', 'ال', 'شركه', 'lel', 'lil', 'wel']);
const NAMESAKE_MATCHER = compileVocabulary({ namesake: NAMESAKES });

const indexByDirectory = new WeakMap<CompanyDirectory, ApproximateIndex>();

/** Finds the spans of `sentence` that may name a company, in reading order. Of two that overlap, the longer wins. */
export function findNameCandidates(sentence: SourceSentence, directory: CompanyDirectory): NameCandidate[] {
  const namesakes = NAMESAKE_MATCHER.findLongest(sentence.tokens);
  const approximateNames = findApproximateNames(sentence.tokens, directory).filter(
    (name) => !namesakes.some((namesake) => isOverlapping(name, namesake)),
  );
  const candidates = [...findExactNames(sentence, directory), ...approximateNames];
  const selected: NameCandidate[] = [];
  for (const candidate of sortBy(candidates, [({ start, end }) => start - end])) {
    if (!selected.some((other) => isOverlapping(candidate, other))) selected.push(candidate);
  }
  return sortBy(selected, ['start']);
}

function isOverlapping(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

function findExactNames({ tokens, text }: SourceSentence, directory: CompanyDirectory): NameCandidate[] {
  return matchNames(tokens, directory).flatMap(({ value: { kind, spelling, lines }, prefix, start, end }) => {
    const isDistinctive = kind === 'distinctive' || kind === 'code';
    const isAbbreviation = /^[A-Z]+$/.test(spelling);
    if (isDistinctive || (isAbbreviation && text.includes(spelling)))
      return { lines, start, end, certainty: 'certain' };
    // The article turns a name into an ordinary word: الفوري.
    if (hasArticle({ word: spelling, prefix })) return [];
    return { lines, start, end, certainty: isAbbreviation ? 'approximate' : 'ambiguous' };
  });
}

function findApproximateNames(tokens: string[], directory: CompanyDirectory): NameCandidate[] {
  const index = indexByDirectory.get(directory) ?? buildIndex(directory);
  indexByDirectory.set(directory, index);
  return tokens.flatMap((firstToken, start) =>
    range(start + 1, Math.min(start + MAX_NAME_TOKEN_COUNT, tokens.length) + 1).flatMap((end) => {
      // A connector or a single letter at either end would pass for a misspelling, and take a token from the claim.
      if (
        [firstToken, tokens[end - 1] ?? ''].some(
          (token) => CONNECTORS.has(token) || !/^\p{L}{2}/u.test(token),
        )
      )
        return [];
      const lines = removePrefixes(firstToken)
        .map(({ word }) => findIssuer(index, listNameStems([word, ...tokens.slice(start + 1, end)])))
        .find(Boolean);
      return lines ? { lines, start, end, certainty: 'approximate' as const } : [];
    }),
  );
}

function findIssuer(index: ApproximateIndex, stems: string[]): ShareLines | null | undefined {
  const spelling = stems.join('');
  if (spelling.length < MIN_KEY_LENGTH) return undefined;
  const unorderedKey = getUnorderedKey(stems);
  if (index.bySpelling.has(unorderedKey)) return index.bySpelling.get(unorderedKey);
  const issuers = new Set(listSpellingKeys(spelling).map((key) => index.byMisspelling.get(key)));
  issuers.delete(undefined);
  if (issuers.size > 0) return issuers.size === 1 ? [...issuers][0] : null;
  const sounds = stems.every((stem) => /[a-z]/.test(stem)) ? stems.map(createPhoneticKey) : [''];
  return sounds.includes('') ? undefined : index.bySound.get(sounds.join(' '));
}

function buildIndex({ companies }: CompanyDirectory): ApproximateIndex {
  const index: ApproximateIndex = { bySpelling: new Map(), byMisspelling: new Map(), bySound: new Map() };
  const names = groupShareLines(companies.filter(({ isListed }) => isListed)).flatMap((lines) =>
    lines.flatMap(listNames).map((name) => ({ lines, stems: listNameStems(tokenizeText(name)) })),
  );
  const issuersByWord: IssuersByKey = new Map();
  for (const { lines, stems } of names) for (const stem of stems) addKey(issuersByWord, stem, lines);

  const getSound = memoize(createPhoneticKey);
  const wholeNames: IssuersByKey = new Map();
  for (const { lines, stems } of names) {
    const [firstStem = ''] = stems;
    const isArabic = !/[a-z]/.test(firstStem);
    // People shorten a name to its first words. One is enough when no other company's name has it.
    const minWordCount = issuersByWord.get(firstStem) ? 1 : 2;
    for (const wordCount of range(minWordCount, Math.min(stems.length, MAX_NAME_TOKEN_COUNT + 1)))
      addKey(index.bySpelling, getUnorderedKey(stems.slice(0, wordCount)), lines);
    if (stems.length > MAX_NAME_TOKEN_COUNT) continue;
    addKey(wholeNames, getUnorderedKey(stems), lines);
    for (const key of listSpellingKeys(stems.join(''))) addKey(index.byMisspelling, key, lines);
    const sound = isArabic ? stems.map((stem) => getSound(stem)).join(' ') : '';
    if (sound.length >= MIN_KEY_LENGTH) addKey(index.bySound, sound, lines);
  }
  return { ...index, bySpelling: new Map([...index.bySpelling, ...wholeNames]) };
}

function addKey(issuers: IssuersByKey, key: string, lines: ShareLines): void {
  issuers.set(key, issuers.has(key) && issuers.get(key) !== lines ? null : lines);
}

function listNames({
  nameAr,
  nameEn,
  shortNameAr,
  shortNameEn,
  aliases,
  ambiguousAliases,
}: Company): string[] {
  return compact([nameAr, nameEn, shortNameAr, shortNameEn, ...aliases, ...ambiguousAliases]);
}

function listNameStems(tokens: string[]): string[] {
  // In a name, the glottal stop of Franco-Arabic stands for ق: Abu 2ir.
  return tokens
    .filter((token) => !CONNECTORS.has(token))
    .map((token) => removeArticle(token).replace(/ء(?=[a-z])/, 'q'));
}

function getUnorderedKey(stems: string[]): string {
  return stems.toSorted().join(' ');
}
