import { tokenizeText } from '@egx/rules/folding';
import { isEqual, pickBy } from 'es-toolkit';
import type { DocumentContext } from '../../model/document';
import { omitDisputedFacts, type Action } from '../../model/reading';
import { readProseActions } from '../read-prose';
import type { ConfirmedSentence } from './confirmation';
import { joinWords, type DocumentSentence } from './sentences';
import { DECISION_MAKERS } from './vocabulary';

const SUBJECTS = { board: 'Board decisions', assembly: 'Decisions of the general assembly' };
const OPENING_SENTENCE_COUNT = 25;
/** A ratio wholly in words. Where OCR drops a digit, "٠٫٢ سهم لكل سهم" would read as one for one. */
const SPELLED_RATIO_PATTERN =
  /(?:ربع|نصف|ثلث) سهم (?:مجان\S+ )?لكل سهم|(?:بواقع|بمعدل|توزيع) سهم\S* (?:مجان\S+ |واحد ){0,2}لكل (?:سهمين|\p{L}{3,} [أا]سهم)/u;

type Facts = Record<string, unknown>;

/** Returns a title that tells the reader whose decisions a document lists: a board proposes, and an assembly approves. */
export function findSubject(sentences: readonly DocumentSentence[], { titles }: DocumentContext): string {
  const opening = sentences.slice(0, OPENING_SENTENCE_COUNT).map(({ words }) => joinWords(words));
  const [match] = [...titles, ...opening].flatMap((text) => DECISION_MAKERS.findAll(tokenizeText(text)));
  return match ? SUBJECTS[match.value] : '';
}

/** Reads one sentence's actions other than results, with only the facts that its page is known to hold. */
export function readSentenceActions(
  sentence: ConfirmedSentence,
  subject: string,
  publishedAt: Date,
): Action[] {
  const read = (body: string): Action[] => readProseActions({ title: subject, body, publishedAt });
  const findFacts = (body: string, { topic }: Action): Facts => ({
    ...read(body).find((other) => other.topic === topic)?.facts,
  });
  return read(sentence.prose)
    .filter(
      ({ topic, facts }) => topic !== 'results' && topic !== 'halt' && (topic !== 'assembly' || facts.date),
    )
    .map((action) => {
      const facts: Facts = { ...omitDisputedFacts(action).facts };
      if (!sentence.isScanned) return replaceFacts(action, facts);
      // A figure that the reader also finds without any digits comes from words, or from a number that OCR lost.
      const wordFacts = findFacts(sentence.prose.replace(/\d[\d.,]*/g, '0,0,0'), action);
      const isRatioConfirmed =
        (sentence.lang === 'en' || SPELLED_RATIO_PATTERN.test(sentence.prose)) &&
        (sentence.lang === 'en' ||
          isEqual(wordFacts, findFacts(sentence.secondProse.replace(/\d[\d.,]*/g, '0,0,0'), action)));
      return replaceFacts(
        action,
        pickBy(
          facts,
          (value, name) =>
            typeof value !== 'number' ||
            wordFacts[name] !== value ||
            (/ratio/i.test(name) && isRatioConfirmed),
        ),
      );
    });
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
    return replaceFacts({ ...group[0], stage }, Object.fromEntries(entries.filter(isAgreed)));
  });
}

/** Also drops `spans`, which refer to a text that is not kept. */
export function replaceFacts({ topic, stage }: Action, facts: object): Action {
  return { topic, stage, facts } as Action;
}

export function getKind({ facts }: Action): unknown {
  return 'action' in facts ? facts.action : undefined;
}
