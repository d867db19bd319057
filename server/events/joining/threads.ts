import type { Topic } from '@egx/rules/events';
import { maxBy } from 'es-toolkit';
import { hasPair, type Fingerprint } from './fingerprint';
import { isDeniedBy, isFollowedBy } from './follow-ups';

/** The topics whose stories advance over months, and are identified by their wording. */
export const STAGED_TOPICS: Topic[] = ['deal', 'ipo'];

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
function findLinksTo(later: ThreadEvent, events: ThreadEvent[]): ThreadLink[] {
  const predecessors = events.filter(
    (event) => event !== later && hasPair(event.items, later.items, isFollowedBy),
  );
  const followedId = maxBy(predecessors, getStartMs)?.id;
  return predecessors
    .map(({ id, items }) => ({
      earlierId: id,
      laterId: later.id,
      isDenial: items.every((item) => !item.isOfficial) && hasPair(items, later.items, isDeniedBy),
    }))
    .filter((link) => link.isDenial || link.earlierId === followedId);
}

function getStartMs({ items }: ThreadEvent): number {
  return Math.min(...items.map((item) => item.publishedAtMs));
}
