import type { IsoDate } from '@egx/rules/market-time';
import type { CompanyDirectory } from '../model/company';
import type { Period } from '../model/facts';
import type { SourceSpan } from '../model/reading';
import type { ShareLines } from '../model/share-lines';
import { findCurrency } from '../text/amounts';
import { annotateSentence } from '../text/annotate';
import { findDates } from '../text/dates';
import { findPeriod } from '../text/periods';
import { locateSpan, sliceSentence, splitSentences, type SourceSentence } from '../text/sentences';
import type { Term } from '../text/terms';
import { cleanMessage, standardizeWord } from './dialect';
import { MESSAGE_LEXICON, type MessageConcept } from './lexicon';
import { findNameCandidates, type NameCandidate } from './names';
import { isSubject } from './subjects';

export interface MessageTerm extends Term<MessageConcept | 'name'> {
  /** With the tokens as they were typed. */
  sentence: SourceSentence;
  /** Set for a `name`. */
  lines?: ShareLines;
  certainty?: NameCandidate['certainty'];
  /** Set for a `period`. */
  period?: Period;
}

/** Hides the tokens that are already read from the annotator, to which أكتوبر فارما would be a month. */
const PLACEHOLDER = '_';
const MARKET_CONCEPTS: MessageTerm['concept'][] = [
  'market',
  'profit',
  'loss',
  'revenue',
  'payout',
  'purchase',
  'PRICE',
  'AMOUNT',
];

/** Rewrites a chat message as terms, in reading order and without its chatter. */
export function annotateMessage(text: string, directory: CompanyDirectory, today: IsoDate): MessageTerm[] {
  const terms = splitSentences(cleanMessage(text)).flatMap((sentence) =>
    listTerms(sentence, directory, today),
  );
  return terms.map((term, index) => {
    if (term.lines && !isCompanyName(terms, index)) return { ...term, concept: 'word', lines: undefined };
    const lacksFigure = ['above', 'below'].includes(term.concept) && terms[index + 1]?.value === undefined;
    return lacksFigure ? { ...term, concept: readDirection(term) } : term;
  });
}

export function locateTerm(term: MessageTerm): SourceSpan {
  return locateSpan(term.sentence, term);
}

export function getTokens({ sentence, start, end }: MessageTerm): string[] {
  return sentence.tokens.slice(start, end);
}

function listTerms(sentence: SourceSentence, directory: CompanyDirectory, today: IsoDate): MessageTerm[] {
  const words = sentence.tokens.map(standardizeWord);
  const phrases = MESSAGE_LEXICON.findLongest(words.map(({ word }) => word));
  const isKnownWord = words.map((_word, index) =>
    phrases.some(({ start, end }) => start <= index && index < end),
  );
  const names = findNameCandidates(sentence, directory)
    .filter(
      ({ certainty, start, end }) =>
        certainty !== 'approximate' || isKnownWord.slice(start, end).includes(false),
    )
    .map((name) => {
      // In "Macro capital increase", the subject keeps the last word of the name Macro Capital.
      const subject = phrases.find(
        ({ value, start, end }) =>
          isSubject(value) && name.start < start && start < name.end && name.end < end,
      );
      return { ...name, end: subject?.start ?? name.end };
    });
  const dates = findShortDates(sentence, today);
  for (const { start, end } of [...names, ...dates]) words.fill({ word: PLACEHOLDER }, start, end);

  const standardSentence = { ...sentence, tokens: words.map(({ word }) => word) };
  const terms = annotateSentence(standardSentence, MESSAGE_LEXICON, today)
    .terms.filter(({ concept, start }) => concept !== 'and' && words[start]?.word !== PLACEHOLDER)
    .map((term) => ({
      ...term,
      // The annotator assumes pounds, but a message often omits the currency of a company that reports in dollars.
      currency:
        term.concept === 'AMOUNT'
          ? findCurrency(sliceSentence(standardSentence, term.start, term.end))
          : term.currency,
      period: term.concept === 'period' ? readPeriod(standardSentence, term, today) : undefined,
    }));
  const markers = words.flatMap(({ marker }, start) =>
    marker ? { concept: marker, start, end: start + 1 } : [],
  );
  return [...markers, ...terms, ...dates, ...names.map((name) => ({ ...name, concept: 'name' as const }))]
    .sort((first, second) => first.start - second.start)
    .map((term) => ({ ...term, sentence }));
}

/** In a chat, 5/12 is a date unless it counts shares. A filing needs يوم before it, and two digits in each part. */
function findShortDates({ tokens, separators }: SourceSentence, today: IsoDate): Term<never>[] {
  return tokens.flatMap((_token, start) => {
    const end = start + 2;
    const hasTwoParts = separators[start + 1] === '/' && separators[start] !== '/' && separators[end] !== '/';
    if (!hasTwoParts || /^(?:سهم|share)/.test(tokens[end] ?? '')) return [];
    const parts = tokens.slice(start, end).map((part) => part.padStart(2, '0'));
    const [mention] = findDates({ tokens: ['يوم', ...parts], separators: ['', ' ', '/', ''] }, today);
    return mention ? { concept: 'DATE', start, end, value: mention.date } : [];
  });
}

/** Dialect drops the articles of الربع الأول, which `findPeriod` requires. */
function readPeriod(sentence: SourceSentence, { start, end }: Term, today: IsoDate): Period | undefined {
  const { tokens, separators } = sliceSentence(sentence, start, end);
  const definiteTokens = tokens.map((token) => token.replace(/^(ربع|نصف|اول|ثاني|رابع)$/, 'ال$1'));
  const isAnnual = tokens.length === 1 && /سنوي|^fy$/.test(tokens.join(''));
  return isAnnual ? { monthCount: 12 } : findPeriod({ tokens: definiteTokens, separators }, today);
}

/** Without a figure, فوق and تحت are directions. A verb such as عدت, "passed", is not. */
function readDirection(term: MessageTerm): MessageTerm['concept'] {
  if (term.concept === 'below') return 'down';
  return /فوق|من|above|than/.test(getTokens(term).join(' ')) ? 'up' : 'word';
}

function isCompanyName(terms: MessageTerm[], index: number): boolean {
  const [previous, name, next] = [terms[index - 1], terms[index], terms[index + 1]];
  if (!name || name.certainty === 'certain') return true;
  const { sentence, start, end } = name;
  // عامر للمقاولات is not the listed عامر, and المهندس أحمد is not المهندس للتأمين.
  const isExtensible =
    (name.certainty === 'approximate' && end - start === 1) || sentence.tokens[end]?.startsWith('لل');
  if (isExtensible && next?.concept === 'word' && next.sentence === sentence && next.start === end)
    return false;
  if (!terms.some(isMarketTerm))
    return terms.length === 1 || (index === 0 && (name.certainty === 'ambiguous' || end - start > 1));
  const followsUnknownWord =
    previous?.concept === 'word' && previous.sentence === sentence && previous.end === start;
  // In "رد فوري" the name is the adjective of the word before it.
  return (
    end - start > 1 ||
    !followsUnknownWord ||
    (isMarketTerm(next) && terms.every((term) => term === name || !term.lines))
  );
}

function isMarketTerm(term: MessageTerm | undefined): boolean {
  return (
    term !== undefined &&
    (isSubject(term.concept) || term.concept === 'future' || MARKET_CONCEPTS.includes(term.concept))
  );
}
