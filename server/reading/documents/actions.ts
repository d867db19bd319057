import { isWithdrawn } from '@egx/rules/events';
import { tokenizeText } from '@egx/rules/folding';
import { isEqual, omit, pickBy } from 'es-toolkit';
import type { DocumentContext } from '../../model/document';
import { lacksSize, omitDisputedFacts, type Action } from '../../model/reading';
import { readProseActions } from '../read-prose';
import { UNREADABLE_NUMBER, type ConfirmedSentence } from './confirmation';
import { CURRENCY_PATTERN } from './passages';
import { joinWords, type DocumentSentence } from './sentences';
import { MEETING_CUES } from './vocabulary';

const SUBJECTS = { board: 'Board decisions', assembly: 'Decisions of the general assembly', nobody: '' };
const OPENING_SENTENCE_COUNT = 25;
/** A ratio wholly in words. Where OCR drops a digit, "٠٫٢ سهم لكل سهم" would read as one for one. */
const SPELLED_RATIO_PATTERN =
  /(?:ربع|نصف|ثلث) سهم (?:مجان\S+ )?لكل سهم|(?:بواقع|بمعدل|توزيع) سهم\S* (?:مجان\S+ |واحد ){0,2}لكل (?:سهمين|\p{L}{3,} [أا]سهم)/u;
/** A sentence that opens with an earlier year is history. */
const OPENING_YEAR_PATTERN = /^(?:In|Since|During|و?(?:في|منذ|خلال)) (?:\p{L}+ )?(\d{4})\b/u;
/** The facts that a range of prices, or another sum that is unreadable, may be only a part of. */
const DOUBTFUL_FACTS: [RegExp, string[]][] = [
  [/\b(?:range|ranging|between EGP)|تراوح/i, ['pricePerShare']],
  [
    /(?:EGP|USD) ?0,0,0(?! [mb]illion)|0,0,0\)? (?:جني|قرش|دولار)/,
    ['perShare', 'pricePerShare', 'instalments'],
  ],
  [/(?:EGP|USD) ?0,0,0|0,0,0\)? (?:جني|دولار|ملي)/, ['oldCapital', 'newCapital']],
];
const WITHDRAWAL_PATTERN = /[إا]لغاء|ت[أا]جيل|[إا]رجاء|رفض|سحب|العدول|cancel|postpon|defer|reject|withdr/i;

export type DecisionMaker = keyof typeof SUBJECTS | undefined;
type Facts = Record<string, unknown>;

/** Returns whose decisions a document lists: a board proposes, and an assembly approves. Undefined for a letter. */
export function findDecisionMaker(
  sentences: readonly DocumentSentence[],
  { titles }: DocumentContext,
): DecisionMaker {
  const opening = sentences.slice(0, OPENING_SENTENCE_COUNT).map(({ words }) => joinWords(words));
  for (const text of [...titles, ...opening]) {
    const cues = MEETING_CUES.findLongest(tokenizeText(text)).map(({ value }) => value);
    const body = cues.find((cue) => cue === 'board' || cue === 'assembly');
    if (body && cues.includes('decisions')) return body;
    if (cues.includes('agenda')) return 'nobody';
  }
  return undefined;
}

/** Reads one sentence's actions other than results, with only the facts that its page is known to hold. */
export function readSentenceActions(
  sentence: ConfirmedSentence,
  decisionMaker: DecisionMaker,
  { publishedAt, issuerNames }: DocumentContext,
): Action[] {
  const read = (body: string): Action[] =>
    readProseActions({ title: SUBJECTS[decisionMaker ?? 'nobody'], body, publishedAt }, issuerNames);
  const { prose, isScanned } = sentence;
  if (Number(OPENING_YEAR_PATTERN.exec(prose)?.[1]) < publishedAt.getUTCFullYear()) return [];
  return read(prose)
    .filter(
      (action) =>
        (decisionMaker !== 'nobody' || action.topic === 'assembly') && isAnnouncement(action, prose),
    )
    .map((action) => {
      const doubtfulNames = DOUBTFUL_FACTS.flatMap(([pattern, names]) => (pattern.test(prose) ? names : []));
      const facts = omit<Facts, string>({ ...omitDisputedFacts(action).facts }, doubtfulNames);
      const readFacts = (body: string): Facts => ({
        ...read(body).find(({ topic }) => topic === action.topic)?.facts,
      });
      return replaceFacts(action, isScanned ? omitImpliedFigures(facts, sentence, readFacts) : facts);
    });
}

/** A figure that the reader also finds without any digits comes from words, or from a number that OCR lost. */
function omitImpliedFigures(
  facts: Facts,
  { prose, secondProse, lang }: ConfirmedSentence,
  readFacts: (body: string) => Facts,
): Facts {
  const [wordFacts = {}, secondWordFacts] = [prose, secondProse].map((text) =>
    readFacts(text.replace(/\d[\d.,]*/g, UNREADABLE_NUMBER)),
  );
  const isRatioConfirmed =
    lang === 'en' || (SPELLED_RATIO_PATTERN.test(prose) && isEqual(wordFacts, secondWordFacts));
  const statedFacts = pickBy(
    facts,
    (value, name) =>
      typeof value !== 'number' || wordFacts[name] !== value || (/ratio/i.test(name) && isRatioConfirmed),
  );
  return statedFacts.perShare ? statedFacts : omit(statedFacts, ['instalments']);
}

/** In "further to the decision to give one share for ten, we announce its date", the recital has the terms. */
export function addRecitedTerms(
  action: Action,
  sentence: ConfirmedSentence,
  recitedActions: readonly Action[],
): Action {
  const recited = recitedActions.find(
    (other) => other.topic === action.topic && getKind(other) === getKind(action),
  );
  const statesOnlyDates =
    lacksSize(action) &&
    !CURRENCY_PATTERN.test(sentence.prose) &&
    ['unstated', 'declared'].includes(action.stage);
  if (!recited || !statesOnlyDates) return action;
  return replaceFacts(action, {
    ...pickBy<Facts>({ ...recited.facts }, (_value, name) => !/date|start|end/i.test(name)),
    ...action.facts,
  });
}

function isAnnouncement({ topic, stage, facts }: Action, prose: string): boolean {
  // "No dividend this year" withdraws nothing that was announced.
  if (isWithdrawn(stage)) return WITHDRAWAL_PATTERN.test(prose);
  // Every assembly approves a "profit distribution account", whether or not it pays.
  if (topic === 'dividend') return CURRENCY_PATTERN.test(prose) || /نقدي|كوبون|cash/i.test(prose);
  if (topic === 'assembly') return facts.date !== undefined;
  // Results are read from the whole document, and only the exchange halts a share.
  return topic !== 'results' && topic !== 'halt';
}

/** Joins the statements of one action. A fact that two of them state differently is left out. */
export function mergeActions(actions: readonly Action[]): Action[] {
  const groups: [Action, ...Action[]][] = [];
  for (const action of actions) {
    const group = groups.find(([first]) => first.topic === action.topic);
    if (!group) groups.push([action]);
    else if (getKind(group[0]) === getKind(action)) group.push(action);
    else if (getKind(group[0]) === 'increase' && ['bonus', 'rights'].includes(String(getKind(action))))
      group.splice(0, Infinity, action);
  }
  return groups.map((group) => {
    const entries = group.flatMap(({ facts }) => Object.entries<unknown>({ ...facts }));
    const isAgreed = ([name, value]: [string, unknown]): boolean =>
      entries.every(([otherName, otherValue]) => otherName !== name || isEqual(value, otherValue));
    const { stage } = group.find((action) => action.stage !== 'unstated') ?? group[0];
    const facts = Object.fromEntries(entries.filter(isAgreed));
    // An ordinary and an extraordinary assembly are often called for one day, in a sentence each.
    if (facts.date && !facts.type && entries.some(([name]) => name === 'type')) facts.type = 'both';
    return replaceFacts({ ...group[0], stage }, facts);
  });
}

/** Also drops `spans`, which refer to a text that is not kept. */
function replaceFacts({ topic, stage }: Action, facts: object): Action {
  return { topic, stage, facts };
}

export function getKind({ facts }: Action): unknown {
  return 'action' in facts ? facts.action : undefined;
}
