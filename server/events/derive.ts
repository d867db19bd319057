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
import { omitDisputedFacts } from '../model/reading';
import { isOfficialItem } from '../model/source-item';
import {
  createDateFlag,
  createFactsFlag,
  createFiguresFlag,
  dependsOnFacts,
  findUnconfirmedFigureFlag,
  includesFlag,
} from './flags';
import { listImportanceReasons, sumImportance } from './importance';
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
  const { overrides } = inputs;
  const items = sortBy(inputs.items, ['publishedAt', 'sourceId', 'lang']).map((item) =>
    checkItem(item, inputs),
  );
  const subject = createSubject(items, inputs);
  const importanceReasons: ImportanceReason[] = overrides.importance
    ? [{ code: 'editor', points: overrides.importance }]
    : listImportanceReasons(subject);
  const importance = sumImportance(importanceReasons);
  const explainer = importance >= EXPLAINED_IMPORTANCE ? explain : null;
  const { text, hasAdvice } = composeEventText(subject, explainer, overrides.text);
  const flags = compact<Flag | false>([
    hasAdvice && { reason: 'advice', evidence: {} },
    ...items.flatMap((item) => item.flags),
    findUnconfirmedFigureFlag(subject),
    dependsOnFacts(overrides) && createFactsFlag(subject),
  ]);
  return {
    reading: subject.reading,
    standing: subject.standing,
    importance,
    importanceReasons,
    rankedAt: findRankingItem(items, inputs).publishedAt,
    sourceCount: countSources(items),
    text,
    flags: flags.filter((flag) => !includesFlag(overrides.approvedFlags, flag)),
  };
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

function createSubject(items: CheckedItem[], { companies, quotes, isDenied }: EventInputs): EventSubject {
  const reading = mergeReadings(items);
  const standing = getStanding(items, isDenied);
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
    hasWithheldFigures: selectAuthoritativeItems(items).some((item) => item.isRedacted),
  };
}

/** Returns the item that last raised the importance, by scoring each prefix of `items` (oldest first). */
function findRankingItem(items: CheckedItem[], inputs: EventInputs): CheckedItem {
  const scores = items.map((_, index) =>
    sumImportance(listImportanceReasons(createSubject(items.slice(0, index + 1), inputs))),
  );
  const item = items[scores.findLastIndex((score, index) => score > (scores[index - 1] ?? 0))];
  if (!item) throw new Error('findRankingItem requires at least one item');
  return item;
}
