import { isWithdrawn, type MaterialTopic } from '@egx/rules/events';
import { sortBy, uniq } from 'es-toolkit';
import type { Action, DateCheck } from '../../model/reading';
import type { AnnotatedSentence } from '../../text/terms';
import { findHaltAction } from '../../topics/halt/read';
import { assertsAny, isTermOf, type AnnotatedText, type Concept } from '../../topics/lexicon';
import { hasRateDecision } from '../../topics/rate/read';
import { readFacts } from '../../topics/read-facts';
import { findStatedStage, namesAction } from '../../topics/stage';
import { TOPIC_TABLE } from '../../topics/table';

/** Of several that one part of a filing announces, the first is the main action. */
const COMPANY_TOPICS = ['dividend', 'capital', 'deal', 'ipo', 'results', 'assembly'] as const;
/** A filing with one of these in its title names actions without announcing any. */
const REPORTING_SUBJECTS: Concept[] = [
  'periodicForm',
  'auditor',
  'budget',
  'holderTrade',
  'pressStory',
  'lawsuit',
];
const SCHEDULE_FACTS = [
  'cutOffDate',
  'exDate',
  'paymentDate',
  'subscriptionStart',
  'subscriptionEnd',
  'offerEnd',
];

/** Returns what a company's filing announces, the main action first. */
export function readActions(text: AnnotatedText): (Action & DateCheck)[] {
  const actions = listTopics(text).map((topic) => readAction(text, topic));
  // Bonus shares "instead of a cash dividend" are the news, and not the dividend.
  const ranked = sortBy(actions, [
    (action) => Number(isNewsPause(action)),
    (action) => Number(isWithdrawn(action.stage) && !hasKeyFact(action)),
  ]);
  return ranked.filter((action, index) => index === 0 || hasKeyFact(action));
}

/** A negation is a denial when it precedes every action. After one, it is a term: "and has no plan to merge". */
export function isDenial(sentences: AnnotatedSentence[]): boolean {
  if (assertsAny(sentences, 'denial')) return true;
  const actionSubjects = COMPANY_TOPICS.slice(0, 4).flatMap((topic) => TOPIC_TABLE[topic].subjects);
  const first = sentences
    .flatMap(({ terms }) => terms)
    .find((term) =>
      term.context === 'negated'
        ? isTermOf(term, ['planned', 'intended', 'received', 'offer'])
        : !term.context && isTermOf(term, actionSubjects),
    );
  return first?.context === 'negated';
}

function listTopics(text: AnnotatedText): MaterialTopic[] {
  const { title, body, sentences } = text;
  const listAnnounced = (part: AnnotatedSentence[], topics: readonly MaterialTopic[]): MaterialTopic[] =>
    topics.filter(
      (topic) =>
        TOPIC_TABLE[topic].isAnnounced?.(part, text) ?? namesAction(part, TOPIC_TABLE[topic].subjects),
    );

  // The exchange announces a suspension or a resumption under the title of the filing that caused it.
  const titleHalts = listAnnounced(title, ['halt']);
  const bodyHalts = listAnnounced(body, ['halt']);
  const haltAction = findHaltAction(body);
  const forms = COMPANY_TOPICS.filter((topic) => TOPIC_TABLE[topic].isForm?.(text));
  if (
    forms.length > 0 ||
    isDenial(sentences) ||
    assertsAny(title, ...REPORTING_SUBJECTS) ||
    assertsAny(body, 'fine', 'unclaimed')
  )
    return uniq([...forms, ...(haltAction === 'delisting' ? [] : bodyHalts)]);

  const titleTopics = listAnnounced(title, COMPANY_TOPICS);
  if (isCommitteeApproval(text) && titleHalts.length + titleTopics.length > 0)
    return [...titleHalts, ...titleTopics];
  return uniq([
    ...titleHalts,
    ...(assertsAny(sentences, 'tenderOffer') ? listAnnounced(sentences, ['deal']) : []),
    ...(haltAction === 'resumption' ? bodyHalts : []),
    ...titleTopics,
    ...bodyHalts,
    ...listAnnounced(body, COMPANY_TOPICS),
    // "Further to the tender offer of 3 May, the offer is withdrawn" names its action only in the past.
    ...COMPANY_TOPICS.filter(
      (topic) =>
        body.some(({ terms }) =>
          terms.some((term) => term.context === 'past' && isTermOf(term, TOPIC_TABLE[topic].subjects)),
        ) && isWithdrawn(findStatedStage(body, listNouns(topic))),
    ),
  ]);
}

function listNouns(topic: MaterialTopic): Concept[] {
  return [...TOPIC_TABLE[topic].subjects, ...(TOPIC_TABLE[topic].nouns ?? [])];
}

function readAction(text: AnnotatedText, topic: MaterialTopic): Action & DateCheck {
  const definition = TOPIC_TABLE[topic];
  const formStage = definition.isForm?.(text) ? 'declared' : isCommitteeApproval(text) && 'approved';
  // The labels and standing clauses of a form state no stage, so only its title can change the form's own.
  const stated = findStatedStage(formStage ? text.title : text.sentences, listNouns(topic));
  const isChange = stated === 'correction' || isWithdrawn(stated);
  const action = readFacts(text, {
    topic,
    stage: definition.resolveStage(formStage && !isChange ? formStage : stated, text),
  });
  const isScheduled = action.stage === 'unstated' && SCHEDULE_FACTS.some((name) => name in action.facts);
  return isScheduled ? { ...action, stage: 'declared' } : action;
}

/** True for the listing committee's form: it approves what its title names, and then recites the rules that apply. */
function isCommitteeApproval({ title, body }: AnnotatedText): boolean {
  const opening = body.slice(0, 1);
  return (
    assertsAny(opening, 'listingCommittee') &&
    assertsAny(opening, 'approved') &&
    !assertsAny(title, 'listingCommittee')
  );
}

export function isNewsPause({ topic, facts }: Action): boolean {
  return topic === 'halt' && facts.durationMinutes !== undefined && facts.reason !== 'price_limit';
}

export function hasKeyFact({ topic, facts }: Action): boolean {
  if (topic === 'deal' && facts.action === 'tender_offer') return true;
  return TOPIC_TABLE[topic as MaterialTopic].keyFacts.some((name) => name in facts);
}

/** Returns what an official report that names no listed company announces. */
export function readMarketActions(text: AnnotatedText): (Action & DateCheck)[] {
  if (hasRateDecision(text)) return [readAction(text, 'rate')];
  const isRule = assertsAny(text.title, 'regulation', 'periodicForm');
  return !isRule && namesAction(text.title, TOPIC_TABLE.ipo.subjects) ? [readAction(text, 'ipo')] : [];
}
