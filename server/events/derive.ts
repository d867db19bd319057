import { EXPLAINED_IMPORTANCE } from '@egx/rules/events';
import { compact, sortBy } from 'es-toolkit';
import type { DerivedEvent, EventInputs, EventSubject, Explainer, FlagReason, StoredItem } from './event';
import { listImportanceReasons, sumImportance } from './importance';
import { mergeReadings } from './merge-readings';
import { redactImplausibleFigures } from './plausibility';
import { countSources, getStanding, selectAuthoritativeItems } from './sourcing';
import { composeEventText } from './wording/event-text';

interface CheckedItem extends StoredItem {
  isRedacted: boolean;
}

/** Computes an event from its items. Pure, and independent of the order in which the items arrived. */
export function deriveEvent(inputs: EventInputs, explain: Explainer): DerivedEvent {
  const items = sortBy(inputs.items, ['publishedAt', 'sourceId', 'lang']).map((item): CheckedItem => {
    const redactedReading = redactImplausibleFigures(item, inputs);
    return { ...item, reading: redactedReading ?? item.reading, isRedacted: redactedReading !== null };
  });
  const subject = createSubject(items, inputs);
  const importanceReasons = listImportanceReasons(subject);
  const importance = sumImportance(importanceReasons);
  const { text, hasAdvice } = composeEventText(subject, importance >= EXPLAINED_IMPORTANCE ? explain : null);
  return {
    reading: subject.reading,
    standing: subject.standing,
    importance,
    importanceReasons,
    rankedAt: findRankingItem(items, inputs).publishedAt,
    sourceCount: countSources(items),
    text,
    flagReasons: compact<FlagReason | false>([
      hasAdvice && 'advice',
      subject.hasWithheldFigures && 'implausible_figures',
      items.some((item) => item.reading.hasImpossibleDate) && 'impossible_date',
    ]),
  };
}

function createSubject(items: CheckedItem[], { companies, quotes, isDenied }: EventInputs): EventSubject {
  const reading = mergeReadings(items);
  return {
    reading,
    standing: getStanding(items, isDenied),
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
