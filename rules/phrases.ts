import { tokenizeText } from './folding';
import { memoizeByWord } from './word-cache';

export interface PhraseMatch<Value> {
  value: Value;
  /** Index of the first matched token. */
  start: number;
  /** Index after the last matched token. */
  end: number;
  /** The letters attached before the phrase's first word, such as `و` or `بال`; empty for none. */
  prefix: string;
}

/** Both methods take the output of `tokenizeText` and run in time linear in its length. */
export interface PhraseMatcher<Value> {
  /** Returns every match, overlapping ones included, ordered by `start` and then longest first. */
  findAll(tokens: readonly string[]): PhraseMatch<Value>[];
  /** Returns the matches of `findAll` that no longer match contains. */
  findLongest(tokens: readonly string[]): PhraseMatch<Value>[];
}

interface PhraseOptions {
  /** Default true. Disable it for proper names: ة folds to the pronoun ه, so فوري would match فورية. */
  matchSuffixes?: boolean;
}

interface TrieNode<Value> {
  children: Map<string, TrieNode<Value>>;
  values: Set<Value>;
}

interface WordForm {
  word: string;
  prefix: string;
}

const ARTICLE = 'ال';
const PARTICLES = ['و', 'ف', 'ب', 'ل', 'ك', 'وب', 'ول', 'وك', 'فب', 'فل'];
const PREFIX_LETTERS = new Set([ARTICLE, ...PARTICLES].map((prefix) => prefix.charAt(0)));
const PRONOUN_SUFFIXES = ['ه', 'ها', 'هم', 'هما', 'نا'];
/** Shorter remainders are mostly accidents of spelling: بنك is not ب + نك. */
const MIN_STEM_LENGTH = 3;
const FIRST_ARABIC_LETTER = 'ء';

/** Returns `token` and every form of it without attached particles and the article. */
export function removePrefixes(token: string): WordForm[] {
  const forms = [{ word: token, prefix: '' }];
  if (!PREFIX_LETTERS.has(token.charAt(0))) return forms;
  for (const prefix of PARTICLES) {
    if (!token.startsWith(prefix)) continue;
    const word = token.slice(prefix.length);
    // The conjunction also attaches to two-letter words, as in ولم.
    if (word.length < (prefix === 'و' ? 2 : MIN_STEM_LENGTH)) continue;
    forms.push({ word, prefix });
    // The article loses its alef after ل: للبنك is ل + البنك.
    if (prefix.endsWith('ل') && word.startsWith('ل')) forms.push({ word: `ا${word}`, prefix });
  }
  const indefiniteForms = forms
    .filter(({ word }) => word.startsWith(ARTICLE) && word.length > MIN_STEM_LENGTH)
    .map(({ word }) => word.slice(ARTICLE.length))
    .map((word) => ({ word, prefix: token.slice(0, -word.length) }));
  return [...forms, ...indefiniteForms];
}

/** Returns whether the removed prefix ends with the article. */
export function hasArticle({ prefix }: WordForm): boolean {
  return prefix.endsWith(ARTICLE) || prefix.endsWith('لل');
}

function removeSuffix({ word, prefix }: WordForm): WordForm[] {
  const suffix = PRONOUN_SUFFIXES.find((pronoun) => word.endsWith(pronoun));
  const isDefinite = word.startsWith(ARTICLE) || hasArticle({ word, prefix });
  if (!suffix || isDefinite || word.length - suffix.length < MIN_STEM_LENGTH) return [];
  const stem = word.slice(0, -suffix.length);
  // Ta marbuta is written ت before a pronoun: حصتها is حصة + ها.
  const stems = stem.endsWith('ت') ? [stem, `${stem.slice(0, -1)}ه`] : [stem];
  return stems.map((candidate) => ({ word: candidate, prefix }));
}

const listPrefixForms = memoizeByWord(removePrefixes);
const listAffixForms = memoizeByWord((token) => {
  const prefixForms = listPrefixForms(token);
  return [...prefixForms, ...prefixForms.flatMap(removeSuffix)];
});

function listWordForms(token: string, matchSuffixes: boolean): WordForm[] {
  if (token < FIRST_ARABIC_LETTER) return [{ word: token, prefix: '' }];
  return matchSuffixes ? listAffixForms(token) : listPrefixForms(token);
}

/** One sentence is matched against many vocabularies, so its word forms are kept as long as its tokens are. */
const formCaches = {
  withSuffixes: new WeakMap<readonly string[], WordForm[][]>(),
  withoutSuffixes: new WeakMap<readonly string[], WordForm[][]>(),
};

function getFormsByToken(tokens: readonly string[], matchSuffixes: boolean): WordForm[][] {
  const cache = matchSuffixes ? formCaches.withSuffixes : formCaches.withoutSuffixes;
  const cachedForms = cache.get(tokens);
  if (cachedForms) return cachedForms;
  const formsByToken = tokens.map((token) => listWordForms(token, matchSuffixes));
  cache.set(tokens, formsByToken);
  return formsByToken;
}

function createNode<Value>(): TrieNode<Value> {
  return { children: new Map(), values: new Set() };
}

function insertWords<Value>(parent: TrieNode<Value>, words: readonly string[]): TrieNode<Value> {
  let node = parent;
  for (const word of words) {
    const child = node.children.get(word) ?? createNode<Value>();
    node.children.set(word, child);
    node = child;
  }
  return node;
}

function insertPhrase<Value>(root: TrieNode<Value>, phrase: string, value: Value): void {
  let nodes = [root];
  for (const part of phrase.split(/\s+/)) {
    const alternatives = part.split('|').map(tokenizeText);
    nodes = nodes.flatMap((node) => alternatives.map((words) => insertWords(node, words)));
  }
  for (const node of nodes) node.values.add(value);
}

function findMatchesAt<Value>(
  root: TrieNode<Value>,
  formsByToken: readonly WordForm[][],
  start: number,
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  function visitNode(node: TrieNode<Value>, index: number, phrasePrefix: string): void {
    for (const form of formsByToken[index] ?? []) {
      const child = node.children.get(form.word);
      if (!child || (index > start && form.prefix !== '' && form.prefix !== ARTICLE)) continue;
      const prefix = index === start ? form.prefix : phrasePrefix;
      const end = index + 1;
      for (const value of child.values) {
        const isDuplicate = matches.some((match) => match.end === end && match.value === value);
        if (!isDuplicate) matches.push({ value, start, end, prefix });
      }
      if (child.children.size > 0) visitNode(child, end, prefix);
    }
  }
  visitNode(root, start, '');
  return matches.sort((first, second) => second.end - first.end);
}

function removeContainedMatches<Value>(matches: readonly PhraseMatch<Value>[]): PhraseMatch<Value>[] {
  const longest: PhraseMatch<Value>[] = [];
  for (const match of matches) {
    const previous = longest.at(-1);
    const hasSameSpan = previous?.start === match.start && previous.end === match.end;
    if (!previous || match.end > previous.end || hasSameSpan) longest.push(match);
  }
  return longest;
}

/**
 * Builds a whole-word matcher from `[phrase, value]` entries in natural spelling.
 *
 * - The first word matches after the attached particles و ف ب ل ك.
 * - A word written without ال matches with or without it; one written with ال requires it.
 * - Any word matches before a pronoun suffix: حصة matches حصتها.
 * - `|` separates alternatives for one word, and an empty alternative makes the word optional:
 *   `يرفع|يخفض أسعار| الفائدة`. A hyphen joins the words of one alternative: `stake|majority-holding`.
 */
export function createPhraseMatcher<Value>(
  entries: Iterable<readonly [phrase: string, value: Value]>,
  { matchSuffixes = true }: PhraseOptions = {},
): PhraseMatcher<Value> {
  const root = createNode<Value>();
  for (const [phrase, value] of entries) insertPhrase(root, phrase, value);
  const isFirstWord = ({ word }: WordForm): boolean => root.children.has(word);

  function findAll(tokens: readonly string[]): PhraseMatch<Value>[] {
    const formsByToken = getFormsByToken(tokens, matchSuffixes);
    const matches: PhraseMatch<Value>[] = [];
    for (let start = 0; start < formsByToken.length; start++) {
      // Most tokens start no phrase, and this test allocates nothing.
      if (formsByToken[start]?.some(isFirstWord)) matches.push(...findMatchesAt(root, formsByToken, start));
    }
    return matches;
  }
  return { findAll, findLongest: (tokens) => removeContainedMatches(findAll(tokens)) };
}

/** Builds a matcher whose match values are the keys of `vocabulary`. */
export function compileVocabulary<Label extends string>(
  vocabulary: Readonly<Partial<Record<Label, readonly string[]>>>,
  options?: PhraseOptions,
): PhraseMatcher<Label> {
  const entries = (Object.entries(vocabulary) as [Label, readonly string[]][]).flatMap(([label, phrases]) =>
    phrases.map((phrase) => [phrase, label] as const),
  );
  return createPhraseMatcher(entries, options);
}
