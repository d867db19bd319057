import type { Topic } from '@egx/rules/events';
import { takeWhile } from 'es-toolkit';
import type { Classification } from '../../model/reading';
import { listCueValues } from '../../text/cues';
import type { ItemText } from '../../text/item-text';
import { parseSentence, type Sentence } from '../../text/sentences';
import { concernsAffiliate } from '../../topics/affiliates';
import { findHaltAction } from '../../topics/halt/read';
import { hasRateDecision } from '../../topics/rate/read';
import { hasResultsTable } from '../../topics/results/form';
import { hasShareCode, type Filing } from './filing';
import { findFilingStage } from './stage';
import { BOILERPLATE, SUBJECTS, TRADED_OBJECTS, type Subject } from './vocabulary';

/** The subjects that a filing's title and body name. */
interface Subjects {
  title: Subject[];
  body: Subject[];
  all: Subject[];
}

/** A filing that names several of these takes the first. */
const ANNOUNCED_TOPICS = ['dividend', 'capital', 'deal', 'ipo', 'results'] as const;

/** A topic named after one of these is not announced: the profit in a budget, the offering that has a deadline. */
const CONTEXT_SUBJECTS: Subject[] = ['form', 'budget', 'deadline'];
const DENIABLE_SUBJECTS: Subject[] = ['tenderOffer', 'deal', 'capital', 'dividend', 'ipo'];
const ROUTINE_SUBJECTS: Subject[] = ['routine', 'minutes', 'form', 'assembly', 'deadline'];

/** Decides the topic and stage of an official item. It is never `off_topic` or `tip`. */
export function classifyFiling(text: ItemText, hasIssuer: boolean): Classification {
  const subjects = findSubjects(text);
  const topic = hasIssuer ? findIssuerTopic(text, subjects) : findMarketTopic(text, subjects);
  return { topic, stage: findFilingStage(text, topic, subjects.all) };
}

/** For a filing that names no known share: true when it is about a bond, sukuk, bill or fund certificate. */
export function isDebtFiling(filing: Filing): boolean {
  const subjects = listCueValues(SUBJECTS, [parseSentence(filing.heading)]);
  return (
    filing.hasBondCode || subjects.includes('bond') || (subjects.includes('fund') && hasShareCode(filing))
  );
}

function findSubjects(text: ItemText): Subjects {
  const objects = listCueValues(TRADED_OBJECTS, text.sentences);
  const isPropertyTrade = objects.includes('property') && !objects.includes('equity');
  const listSubjects = (sentences: Sentence[]): Subject[] =>
    resolveNegation(sentences.flatMap(listSentenceSubjects)).map((subject) =>
      isPropertyTrade && (subject === 'deal' || subject === 'tenderOffer') ? 'company' : subject,
    );
  const title = listSubjects(text.title);
  const body = listSubjects(text.body);
  return { title, body, all: [...title, ...body] };
}

/** An affiliate's dividend or capital change gives the issuer's shareholders nothing. */
function listSentenceSubjects(sentence: Sentence): Subject[] {
  const subjects = listCueValues(SUBJECTS, [sentence]);
  const isEntitlement = (subject: Subject): boolean => subject === 'dividend' || subject === 'capital';
  if (!subjects.some(isEntitlement) || !concernsAffiliate(sentence)) return subjects;
  return subjects.map((subject) => (isEntitlement(subject) ? 'company' : subject));
}

/** A negation is a denial when it precedes every action. After one, it is a term: "and has no plan to merge". */
function resolveNegation(subjects: Subject[]): Subject[] {
  const actionIndex = subjects.findIndex((subject) => DENIABLE_SUBJECTS.includes(subject));
  return subjects.map((subject, index) =>
    subject === 'negation' && index < actionIndex ? 'denial' : subject,
  );
}

function findMarketTopic(text: ItemText, { title, all }: Subjects): Topic {
  if (!title.includes('denial') && hasRateDecision(text)) return 'rate';
  if (title.includes('form')) return 'routine';
  if (title.includes('regulation')) return 'market';
  if (title.includes('ipo')) return 'ipo';
  if (title.includes('market')) return 'market';
  if (title.includes('routine')) return 'routine';
  return all.includes('market') || all.includes('regulation') ? 'market' : 'routine';
}

function findIssuerTopic(text: ItemText, subjects: Subjects): Topic {
  const { title, body, all } = subjects;
  if (hasResultsTable(text.body)) return 'results';
  if (title.includes('bond') && title.includes('dividend')) return 'debt';
  if (findHaltAction(text.title)) return 'halt';

  // The exchange announces a halt under the title of the filing that caused or ended it.
  const haltAction = findHaltAction(text.body);
  if (all.includes('denial') && haltAction !== 'resumption') return 'company';
  if (all.includes('tenderOffer') && !all.includes('denial') && !title.includes('form')) return 'deal';
  if (haltAction === 'resumption') return 'halt';
  const titleTopic = title.includes('form') ? undefined : findAnnouncedTopic(title, subjects);
  if (titleTopic) return titleTopic;
  if (haltAction) return 'halt';

  if (title.includes('budget')) return 'company';
  if (title.includes('form') || all.includes('penalty') || all.includes('unclaimed')) return 'routine';
  return findAnnouncedTopic(body, subjects) ?? (hasSubstance(text, all) ? 'company' : 'routine');
}

function findAnnouncedTopic(subjects: Subject[], { title, all }: Subjects): Topic | undefined {
  const named = takeWhile(subjects, (subject) => !CONTEXT_SUBJECTS.includes(subject));
  const isAssemblyRecord = title.includes('assembly') && title.includes('minutes');
  const isAssemblyCall = named.includes('assembly') && all.includes('call') && !isAssemblyRecord;
  const topic = ANNOUNCED_TOPICS.find((candidate) => named.includes(candidate));
  // A call lists its agenda after the assembly; a board's decisions end with the call.
  const isAgendaItem = topic && named.indexOf('assembly') < named.indexOf(topic) && !all.includes('minutes');
  return isAssemblyCall && (!topic || (isAgendaItem && named.includes('call'))) ? 'assembly' : topic;
}

function hasSubstance({ sentences }: ItemText, subjects: Subject[]): boolean {
  if (subjects.includes('company') || subjects.includes('budget')) return true;
  if (subjects.some((subject) => ROUTINE_SUBJECTS.includes(subject))) return false;
  return sentences.some(({ tokens }) => BOILERPLATE.findLongest(tokens).length < tokens.length);
}
