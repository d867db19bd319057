import { compact, minBy, uniq } from 'es-toolkit';
import type { ShareLines } from '../model/share-lines';
import { getTokens, type MessageTerm } from './annotate';
import { isSubject, SUBJECTS, type Subject } from './subjects';

type Concept = MessageTerm['concept'];

/** What a message says of one company on one subject. */
export interface Claim {
  lines: ShareLines;
  /** Undefined for news that only its words identify, such as a fire or a new project. */
  subject?: Subject;
  /** Its subject's own terms, and every figure, state and unknown word that belongs to it. */
  terms: MessageTerm[];
  /** The company's side of a deal, where the message shows it. */
  side?: 'buyer' | 'target';
  isQuestion: boolean;
}

interface Anchor {
  term: MessageTerm;
  subject: Subject;
}

const QUESTION_WORD = /^(?:هل|ب?كام|امتي|ايه|ليه|فين|ازاي|what|when|how|why|b?kam|emta|eh)$/;
/** These precede the subject that they qualify: "مش هتوزع", "إلغاء الكوبون", "نصف سهم مجاني". */
const LEADING_CONCEPTS: Concept[] = [
  'negation',
  'future',
  'cancelled',
  'postponed',
  'approved',
  'cutOff',
  'payout',
  'purchase',
  'sale',
  'RATIO',
];
const BUYING_VERB = /^و?[هحب]?(?:[اتي]ستحو[ذز]|[اتي]?شتر)|^(?:acquir(?:e|es|ing)|buy|buys|buying|bought)$/;

/** Splits a message into its claims. Returns none when it names no company. */
export function listClaims(text: string, messageTerms: MessageTerm[]): Claim[] {
  const isQuestion = /[?؟]/.test(text) || messageTerms.some(isQuestionWord);
  const terms = messageTerms.filter((term) => !isQuestionWord(term));
  const names = terms.filter(({ lines }) => lines);
  const anchors = findAnchors(terms);
  const [firstLines] = compact(names.map(({ lines }) => lines));
  if (!firstLines) return [];
  if (anchors.length === 0) return [{ lines: firstLines, terms, isQuestion }];

  const owners = terms.map((_term, index) => findOwner(terms, index, anchors));
  const claims: Claim[] = [];
  for (const anchor of anchors) {
    const { subject } = anchor;
    const ownTerms = terms.filter((_term, index) => owners[index] === anchor);
    const ownNames = ownTerms.filter(({ lines }) => lines);
    const precedingName = terms.slice(0, terms.indexOf(anchor.term)).findLast(({ lines }) => lines);
    const subjectNames = ownNames.length > 0 ? ownNames : compact([precedingName ?? names[0]]);
    // The companies of a deal share one claim. In "A و B هيوزعوا", each has its own.
    const target = subjectNames.find((name) => findSide(terms, name) === 'target');
    for (const name of hasCounterparty(subject) ? compact([target ?? subjectNames[0]]) : subjectNames) {
      const { lines = firstLines } = name;
      const claim = claims.find((other) => other.lines === lines && other.subject === subject);
      if (claim) claim.terms = uniq([...claim.terms, ...ownTerms]);
      else claims.push({ lines, subject, terms: ownTerms, side: findSide(terms, name), isQuestion });
    }
  }
  return claims;
}

export function findTerm({ terms }: Pick<Claim, 'terms'>, ...concepts: Concept[]): MessageTerm | undefined {
  return terms.find(({ concept }) => concepts.includes(concept));
}

/** Returns the term that names or implies the claim's subject. */
export function getSubjectTerm(claim: Claim): MessageTerm | undefined {
  return findTerm(claim, claim.subject ?? 'word', 'payout', 'purchase') ?? claim.terms[0];
}

/** True when a company can have several such stories at once, which only their other words tell apart. */
export function hasCounterparty(subject: Subject | undefined): boolean {
  return !subject || ['contract', 'lawsuit', 'ipo'].includes(subject) || SUBJECTS[subject].topic === 'deal';
}

function isQuestionWord(term: MessageTerm): boolean {
  return term.concept === 'word' && QUESTION_WORD.test(getTokens(term).join(''));
}

function findAnchors(terms: MessageTerm[]): Anchor[] {
  const anchors = terms.flatMap((term, index) => {
    const subject = isSubject(term.concept) ? term.concept : inferSubject(terms, index);
    return subject ? { term, subject } : [];
  });
  // In "الجمعية وافقت على الكوبون" the assembly only says who decided.
  const isDecidingBody = ({ term, subject }: Anchor): boolean =>
    SUBJECTS[subject].topic === 'assembly' &&
    anchors.length > 1 &&
    terms[terms.indexOf(term) + 1]?.concept === 'approved';
  return anchors.filter((anchor) => !isDecidingBody(anchor));
}

/** Returns the subject that a word implies when its sentence names no other for it. */
function inferSubject(terms: MessageTerm[], index: number): Subject | undefined {
  const term = terms[index];
  const sentence = { terms: terms.filter((other) => other.sentence === term?.sentence) };
  switch (term?.concept) {
    case 'payout':
      return findTerm(sentence, 'bonus', 'RATIO') && !findTerm(sentence, 'PRICE') ? 'bonus' : 'dividend';
    case 'profit':
      // In "هتوزع 2 جنيه أرباح" the profit is the dividend.
      return findTerm(sentence, 'payout', 'dividend') &&
        !findTerm(sentence, 'AMOUNT', 'up', 'down', 'doubled')
        ? undefined
        : 'results';
    case 'AMOUNT': {
      // "حققت 70 مليون" says nothing else.
      const isOnlyDetail = terms.every(({ concept }) =>
        ['name', 'market', 'period', 'about', 'above', 'AMOUNT'].includes(concept),
      );
      return isOnlyDetail ? 'results' : undefined;
    }
    case 'instalment':
      return sentence.terms.some(({ concept }) => isSubject(concept)) ? undefined : 'dividend';
    case 'loss':
    case 'revenue':
      return 'results';
    case 'purchase': {
      const hasObject = terms[index + 1]?.lines !== undefined && terms[index - 1]?.sentence === term.sentence;
      return hasObject && !sentence.terms.some(({ concept }) => isSubject(concept))
        ? 'acquisition'
        : undefined;
    }
    default:
      return undefined;
  }
}

/** A term belongs to the subject before it in its sentence. A name belongs to the nearest one. */
function findOwner(terms: MessageTerm[], index: number, anchors: Anchor[]): Anchor | undefined {
  const term = terms[index];
  const sentenceAnchors = anchors.filter((anchor) => anchor.term.sentence === term?.sentence);
  const candidates = sentenceAnchors.length > 0 ? sentenceAnchors : anchors;
  const getOffset = (anchor: Anchor): number => terms.indexOf(anchor.term) - index;
  if (term?.lines) return minBy(candidates, (anchor) => Math.abs(getOffset(anchor)));
  const leadingLength = terms.slice(index).findIndex(({ concept }) => !LEADING_CONCEPTS.includes(concept));
  const maxOffset = leadingLength < 0 ? Infinity : leadingLength;
  return (
    candidates.find((anchor) => getOffset(anchor) >= 0 && getOffset(anchor) <= maxOffset) ??
    candidates.findLast((anchor) => getOffset(anchor) < 0) ??
    candidates[0]
  );
}

function findSide(terms: MessageTerm[], name: MessageTerm): Claim['side'] {
  const { tokens } = name.sentence;
  const isBuying = (token: string): boolean => BUYING_VERB.test(token);
  const isObject =
    terms[terms.indexOf(name) - 1]?.concept === 'onto' || tokens.slice(0, name.start).some(isBuying);
  const laterTokens = tokens.slice(name.end);
  if (isObject || laterTokens.some((token) => /^(?:عليها?|جاي?لها?|ه?[تيا]?تباعت?)$/.test(token)))
    return 'target';
  return laterTokens.some(isBuying) ? 'buyer' : undefined;
}
