import { tokenizeText } from '@egx/rules/folding';
import { getTicker } from '@egx/rules/format';
import { createPhraseMatcher, type PhraseMatch, type PhraseMatcher } from '@egx/rules/phrases';
import type { Company, CompanyDirectory } from '../../model/company';
import { groupShareLines, type ShareLines } from '../../model/share-lines';
import { FILLER_WORDS, LEGAL_FORM, NAMESAKES, WORD_VARIANTS } from './name-vocabulary';

interface Name {
  spelling: string;
  /**
   * `ambiguous_short` is an ambiguous name that is also the company's usual name in headlines, such as فوري.
   * A `code` names the exchange too. A bare `ticker` may be a word or another body's abbreviation.
   */
  kind: 'distinctive' | 'ambiguous' | 'ambiguous_short' | 'code' | 'ticker';
}

type IssuerName = Name & { lines: ShareLines };
export type NameMatch = PhraseMatch<IssuerName>;

/** A null value marks a namesake. */
type NameIndex = PhraseMatcher<IssuerName | null>;

const indexByDirectory = new WeakMap<CompanyDirectory, NameIndex>();

/** Reduces `tokens` to the words that names are compared by, each with its index in `tokens`. */
function normalizeWords(tokens: readonly string[]): { word: string; index: number }[] {
  return tokens.flatMap((token, index) => {
    if (token === 'و' || FILLER_WORDS.has(token)) return [];
    const word = WORD_VARIANTS.get(token) ?? token;
    const hasDetachedConjunction = tokens[index - 1] === 'و' && /^\p{Script=Arabic}/u.test(word);
    return { word: hasDetachedConjunction ? `و${word}` : word, index };
  });
}

function buildPhrase(tokens: readonly string[]): string {
  return normalizeWords(tokens)
    .map(({ word }) => word)
    .join(' ');
}

/** Returns `spelling` as written, with each pair of words joined (أبوقير), and as one word. */
function listPhrases(spelling: string): string[] {
  const tokens = tokenizeText(spelling);
  const joinedVariants = tokens
    .slice(1)
    .map((token, index) => tokens.toSpliced(index, 2, `${tokens[index]}${token}`));
  return [tokens, ...joinedVariants, [tokens.join('')]].map(buildPhrase);
}

/** Derives press names from a registered one: `النور للأسمدة والكيماويات (نورفرت)` gives النور للأسمدة and نورفرت. */
function deriveShortNames(registeredName: string): string[] {
  const [description = '', brand = ''] = registeredName.split(/ - |[()]/);
  const [head = ''] = description.split(/ (?:و|and |& )/i);
  const isCountry = /^(?:مصر|Egypt)$/i.test(brand.trim());
  return [description, head.includes(' ') ? head : '', isCountry ? '' : brand].filter(Boolean);
}

function listTickers({ symbol, formerSymbols }: Company): Name[] {
  return [symbol, ...formerSymbols].flatMap((reutersCode): Name[] => [
    { spelling: reutersCode, kind: 'code' },
    { spelling: `EGX: ${getTicker(reutersCode)}`, kind: 'code' },
    { spelling: getTicker(reutersCode), kind: 'ticker' },
  ]);
}

function normalizeName(spelling: string): string {
  return buildPhrase(tokenizeText(spelling));
}

function listNames(company: Company): Name[] {
  const nameAr = company.nameAr?.replace(LEGAL_FORM, '') ?? '';
  const nameEn = company.nameEn?.replace(LEGAL_FORM, '') ?? '';
  const shortNames = [company.shortNameAr ?? '', company.shortNameEn ?? ''];
  const shortPhrases = new Set(shortNames.map(normalizeName));
  const ambiguousPhrases = new Set(company.ambiguousAliases.map(normalizeName));
  function classifyName(spelling: string): Name {
    const phrase = normalizeName(spelling);
    if (!ambiguousPhrases.has(phrase)) return { spelling, kind: 'distinctive' };
    return { spelling, kind: shortPhrases.has(phrase) ? 'ambiguous_short' : 'ambiguous' };
  }

  const storedNames = [nameAr, nameEn, ...shortNames, ...company.aliases, ...company.ambiguousAliases];
  const derivedNames = [
    ...(company.shortNameAr ? [] : deriveShortNames(nameAr)),
    ...(company.shortNameEn ? [] : deriveShortNames(nameEn)),
  ];
  return [
    ...storedNames.filter(Boolean).map(classifyName),
    ...derivedNames.map((spelling): Name => ({ spelling, kind: 'ambiguous_short' })),
    ...listTickers(company),
  ];
}

function buildNameIndex(directory: CompanyDirectory): NameIndex {
  const nameEntries = groupShareLines(directory.companies)
    .flatMap((lines) => lines.flatMap(listNames).map((name) => ({ ...name, lines })))
    .flatMap((name) => listPhrases(name.spelling).map((phrase) => [phrase, name] as const));
  const namesakeEntries = NAMESAKES.map((phrase) => [phrase, null] as const);
  return createPhraseMatcher<IssuerName | null>([...nameEntries, ...namesakeEntries], {
    matchSuffixes: false,
  });
}

/** Finds the longest spans of `tokens` that spell a company's name, whatever their context. */
export function matchNames(tokens: readonly string[], directory: CompanyDirectory): NameMatch[] {
  const nameIndex = indexByDirectory.get(directory) ?? buildNameIndex(directory);
  indexByDirectory.set(directory, nameIndex);

  const words = normalizeWords(tokens);
  return nameIndex.findLongest(words.map(({ word }) => word)).flatMap(({ value, prefix, start, end }) => {
    const firstWord = words[start];
    const lastWord = words[end - 1];
    if (!value || !firstWord || !lastWord) return [];
    const articleLength = /^(?:al|el)$/.test(tokens[firstWord.index - 1] ?? '') ? 1 : 0;
    return { value, prefix, start: firstWord.index - articleLength, end: lastWord.index + 1 };
  });
}
