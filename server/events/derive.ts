import { EXPLAINED_IMPORTANCE, isMaterialTopic } from '@egx/rules/events';
import { compact, isSubset, sortBy } from 'es-toolkit';
import type {
  DerivedEvent,
  EventInputs,
  EventSubject,
  Explainer,
  Flag,
  ImportanceReason,
  StoredItem,
} from '../model/event';
import { omitDisputedFacts, type Reading } from '../model/reading';
import { isOfficialItem } from '../model/source-item';
import { applyCorrections, findDisputeFlag, hasCorrectedFigures, listActiveCorrections } from './corrections';
import {
  createDateFlag,
  createFactsFlag,
  createFiguresFlag,
  dependsOnFacts,
  findUnconfirmedFigureFlag,
  includesFlag,
} from './flags';
import { listImportanceReasons, sumImportance } from './importance';
import { adjustImportance } from './matters/importance';
import { mergeReadings } from './merge-readings';
import { redactImplausibleFigures } from './plausibility';
import { countSources, getStanding, selectAuthoritativeItems } from './sourcing';
import { composeEventText } from './wording/event-text';

interface CheckedItem extends StoredItem {
  isRedacted: boolean;
  flags: Flag[];
}

/** Computes an event from its items. Pure, and independent of the order in which the items arrived. */
export function deriveEvent(inputs: EventInputs, explain: Explainer): DerivedEvent {
  const { overrides, present } = inputs;
  const items = checkItems(inputs);
  const reportedSubject = createSubject(items, inputs);
  const subject = { ...reportedSubject, ...present, history: inputs.history };
  const reportedReasons: ImportanceReason[] = overrides.importance
    ? [{ code: 'editor', points: overrides.importance }]
    : listImportanceReasons(reportedSubject);
  const importanceReasons =
    present && !overrides.importance
      ? adjustImportance(reportedReasons, present.development)
      : reportedReasons;
  const importance = sumImportance(importanceReasons);
  const explainer =
    Math.max(importance, sumImportance(reportedReasons)) >= EXPLAINED_IMPORTANCE ? explain : null;
  // An editor's text states the terms of its time.
  const hasOutdatedEdits =
    present?.development.cause && !includesFlag(overrides.approvedFlags, createFactsFlag(subject));
  const { text, hasAdvice } = composeEventText(
    subject,
    explainer,
    hasOutdatedEdits ? undefined : overrides.text,
  );
  const corrections = listActiveCorrections(overrides, subject.standing);
  const flags = compact<Flag | false>([
    hasAdvice && { reason: 'advice', evidence: {} },
    ...items.flatMap((item) => item.flags),
    findUnconfirmedFigureFlag(subject),
    corrections.length > 0 && findDisputeFlag(mergeReadings(items), corrections),
    dependsOnFacts(overrides) && createFactsFlag(subject),
  ]);
  return {
    reading: subject.reading,
    standing: subject.standing,
    importance,
    importanceReasons,
    rankedAt: findRankingTime(items, inputs),
    sourceCount: countSources(items),
    development: present?.development ?? null,
    text,
    flags: flags.filter((flag) => !includesFlag(overrides.approvedFlags, flag)),
  };
}

/** Returns the reading that the event would have if no editor had corrected its topic, stage or facts. */
export function deriveSourceReading(inputs: EventInputs): Reading {
  return mergeReadings(checkItems(inputs));
}

function checkItems(inputs: EventInputs): CheckedItem[] {
  return sortBy(inputs.items, ['publishedAt', 'sourceId', 'lang']).map((item) => checkItem(item, inputs));
}

function checkItem(storedItem: StoredItem, inputs: EventInputs): CheckedItem {
  const { companyIds = storedItem.reading.companyIds, confirmedFlags } = inputs.overrides;
  const item = { ...storedItem, reading: { ...storedItem.reading, companyIds } };
  const figuresFlag = createFiguresFlag(item);
  const redactedReading = includesFlag(confirmedFlags, figuresFlag)
    ? null
    : redactImplausibleFigures(item, inputs);
  return {
    ...item,
    // The date of a routine meeting is not worth an editor's time, so a disputed one is only left out.
    reading:
      redactedReading ??
      (isMaterialTopic(item.reading.topic) ? item.reading : omitDisputedFacts(item.reading)),
    isRedacted: redactedReading !== null,
    flags: compact([redactedReading && figuresFlag, item.reading.hasImpossibleDate && createDateFlag(item)]),
  };
}

function createSubject(
  items: CheckedItem[],
  { companies, quotes, present, overrides }: EventInputs,
): EventSubject {
  const standing = getStanding(items, present?.development.state === 'denied');
  const corrections = listActiveCorrections(overrides, standing);
  const reading = applyCorrections(mergeReadings(items), corrections);
  const articles = items.filter(
    (item) => !isOfficialItem(item) && isSubset(reading.companyIds, item.reading.companyIds),
  );
  return {
    reading,
    pressReading: standing === 'official' && articles.length > 0 ? mergeReadings(articles) : undefined,
    standing,
    companies: reading.companyIds.flatMap((id) => companies.find((company) => company.id === id) ?? []),
    items,
    quote: quotes.get(reading.companyIds[0] ?? '') ?? null,
    hasWithheldFigures:
      selectAuthoritativeItems(items).some((item) => item.isRedacted) &&
      !corrections.some(hasCorrectedFigures),
  };
}

/** Returns the time of the item that last raised the importance, by scoring each prefix of `items` (oldest first). */
function findRankingTime(items: CheckedItem[], inputs: EventInputs): Date {
  const [firstItem] = items;
  if (!firstItem) throw new Error('findRankingTime requires at least one item');
  if (!items.some(({ publishedAt }) => publishedAt > firstItem.publishedAt)) return firstItem.publishedAt;
  const scores = items.map((_, index) =>
    sumImportance(listImportanceReasons(createSubject(items.slice(0, index + 1), inputs))),
  );
  const rankingIndex = scores.findLastIndex((score, index) => score > (scores[index - 1] ?? 0));
  return (items[rankingIndex] ?? firstItem).publishedAt;
}
