import { isPublishableTopic } from '@egx/rules/events';
import { maxBy, sortBy } from 'es-toolkit';
import { scoreStoryMatch } from './evidence';
import { hasPair, type Fingerprint } from './fingerprint';
import { MATCH_RULES } from './matches';
import { isReportOfVagueFiling } from './vague-filings';
import { isOutsideEventWindow, isVetoed } from './vetoes';

/** The log-odds of 60%. */
const MIN_LIKELY_SCORE = 0.4;

/** The language versions of one publisher's item. They always move together. */
export interface Report {
  itemIds: string[];
  versions: Fingerprint[];
  /** The versions as they were when the report was last placed. */
  previousVersions: Fingerprint[];
  eventId: string | null;
  isPinned: boolean;
}

export interface CandidateEvent {
  id: string;
  /** Without the versions of the report that is being placed. */
  items: Fingerprint[];
  isHidden: boolean;
  hasPinnedItem: boolean;
}

/** One language's tip withholds the whole report; one language's off-topic reading does not. */
export function isPublishableReport({ versions }: Report): boolean {
  const topics = versions.map(({ reading }) => reading.topic);
  return topics.some(isPublishableTopic) && !topics.includes('tip');
}

/**
 * Returns the events that `report` belongs to, in the order of `candidates`.
 * None means that it is a new event, and several mean that they are one.
 */
export function selectEvents(report: Report, candidates: CandidateEvent[]): CandidateEvent[] {
  const currentEvent = candidates.find(({ id }) => id === report.eventId);
  if (currentEvent && report.isPinned) return [currentEvent];

  const selected = currentEvent && !hasNewConflict(report, currentEvent) ? [currentEvent] : [];
  for (const event of listMatchingEvents(report, candidates)) {
    if (event === currentEvent) continue;
    if (selected.length > 0 && [...selected, event].some(isEditorManaged)) continue;
    // Every item has a veto, so that no chain of similar items connects two different events.
    const items = [...report.versions, ...selected.flatMap(({ items }) => items)];
    if (!hasPair(items, event.items, isVetoed)) selected.push(event);
  }
  return selected.length > 0
    ? candidates.filter((event) => selected.includes(event))
    : selectLikelyEvent(report, candidates);
}

/** Evidence that is short of a rule places a report in one event, and never merges two. */
function selectLikelyEvent({ versions }: Report, candidates: CandidateEvent[]): CandidateEvent[] {
  const events = listEligibleEvents(versions, candidates);
  const isAllowed = ({ items }: CandidateEvent): boolean => !hasPair(versions, items, isVetoed);
  const scoreEvent = ({ items }: CandidateEvent): number =>
    Math.max(...versions.flatMap((version) => items.map((item) => scoreStoryMatch(version, item))));
  const likelyEvent = maxBy(
    events.filter((event) => scoreEvent(event) >= MIN_LIKELY_SCORE && isAllowed(event)),
    scoreEvent,
  );
  if (likelyEvent) return [likelyEvent];

  const announcedEvents = events
    .filter(({ items }) => isReportOfVagueFiling(items, versions) || isReportOfVagueFiling(versions, items))
    .filter(isAllowed);
  return announcedEvents.length === 1 ? announcedEvents : [];
}

function hasNewConflict({ versions, previousVersions }: Report, { items }: CandidateEvent): boolean {
  return hasPair(versions, items, isVetoed) && !hasPair(previousVersions, items, isVetoed);
}

function isEditorManaged(event: CandidateEvent): boolean {
  return event.isHidden || event.hasPinnedItem;
}

function listEligibleEvents(versions: Fingerprint[], candidates: CandidateEvent[]): CandidateEvent[] {
  const isFiling = versions.some((version) => version.isOfficial);
  return (
    candidates
      // The cheapest veto comes before the rules: most candidates are old events that a thread could follow.
      .filter((event) => event.items.length > 0 && !hasPair(versions, event.items, isOutsideEventWindow))
      // A hidden press report must not hide the filing that confirms it.
      .filter((event) => !(isFiling && event.isHidden && event.items.every((item) => !item.isOfficial)))
  );
}

/** Orders visible events first, then by the strongest rule that matches. */
function listMatchingEvents({ versions }: Report, candidates: CandidateEvent[]): CandidateEvent[] {
  const matches = listEligibleEvents(versions, candidates)
    .map((event) => ({ event, rank: MATCH_RULES.findIndex((rule) => hasPair(versions, event.items, rule)) }))
    .filter(({ rank }) => rank >= 0);
  return sortBy(matches, [({ event }) => Number(event.isHidden), 'rank']).map(({ event }) => event);
}
