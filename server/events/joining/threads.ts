import { isWithdrawn, type Topic } from '@egx/rules/events';
import { maxBy } from 'es-toolkit';
import { compareFact, getFact } from './compare-facts';
import { hasPair, type Fingerprint } from './fingerprint';
import { isDeniedBy, isFollowedBy } from './follow-ups';

/** The topics whose matters advance in stages over months. */
export const STAGED_TOPICS: Topic[] = ['dividend', 'capital', 'deal', 'halt', 'ipo'];

export interface ThreadEvent {
  id: string;
  items: Fingerprint[];
}

export interface ThreadLink {
  earlierId: string;
  laterId: string;
  /** True when the later event denies the earlier one. */
  isDenial: boolean;
}

/** Returns the links from `event` to what it follows and to what follows it, so arrival order is irrelevant. */
export function findThreadLinks(event: ThreadEvent, otherEvents: ThreadEvent[]): ThreadLink[] {
  const events = [event, ...otherEvents];
  const followers = otherEvents.filter((other) => hasPair(event.items, other.items, isFollowedBy));
  return [event, ...followers]
    .flatMap((later) => findLinksTo(later, events))
    .filter(({ earlierId, laterId }) => earlierId === event.id || laterId === event.id);
}

/** A denial answers every report that it denies. Anything else follows the latest event that it can. */
function findLinksTo(later: ThreadEvent, allEvents: ThreadEvent[]): ThreadLink[] {
  const events = allEvents.filter((event) => event !== later);
  const predecessors = events.filter(
    (event) => hasPair(event.items, later.items, isFollowedBy) && !isLiftedBefore(event, later, events),
  );
  // A withdrawal alerts only its thread's recipients, so it must also follow the filing that alerted them.
  const withdrawnFilings = predecessors.filter(({ items }) => hasPair(items, later.items, isWithdrawnBy));
  const followedIds = [predecessors, withdrawnFilings].map((candidates) => maxBy(candidates, getStartMs)?.id);
  return predecessors
    .map(({ id, items }) => ({
      earlierId: id,
      laterId: later.id,
      isDenial: items.every((item) => !item.isOfficial) && hasPair(items, later.items, isDeniedBy),
    }))
    .filter((link) => link.isDenial || followedIds.includes(link.earlierId));
}

function isWithdrawnBy(filing: Fingerprint, later: Fingerprint): boolean {
  return (
    filing.isOfficial && isWithdrawn(later.reading.stage) && compareFact(filing, later, 'action') === 'equal'
  );
}

/** True when `later` is a resumption, and another one had already lifted `halt`. */
function isLiftedBefore(halt: ThreadEvent, later: ThreadEvent, events: ThreadEvent[]): boolean {
  const isBetween = (event: ThreadEvent): boolean =>
    getStartMs(halt) < getStartMs(event) && getStartMs(event) < getStartMs(later);
  return isResumption(later) && events.filter(isResumption).some(isBetween);
}

function isResumption({ items }: ThreadEvent): boolean {
  return items.some((item) => getFact(item, 'action') === 'resumption');
}

function getStartMs({ items }: ThreadEvent): number {
  return Math.min(...items.map((item) => item.publishedAtMs));
}
