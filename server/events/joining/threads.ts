import { isMaterialTopic, STAGES, type Topic } from '@egx/rules/events';
import { intersection, maxBy } from 'es-toolkit';
import { compareFact, compareMeasures, comparePeriods, getFact, hasOtherAction } from './compare-facts';
import { countSharedCompanies, hasPair, isWithinDays, type Fingerprint } from './fingerprint';
import { hasOtherParty, hasSameFigure, hasSameTerms } from './stories';
import { isSpecificTerm } from './terms';
import { isAnswer } from './vetoes';
import { ANSWER_WINDOW_DAYS, EVENT_WINDOW_DAYS, STAGE_WINDOW_DAYS } from './windows';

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

/** A denial answers every report of its matter. Anything else follows the latest event that it can. */
function findLinksTo(later: ThreadEvent, events: ThreadEvent[]): ThreadLink[] {
  const predecessors = events.filter(
    (event) => event !== later && hasPair(event.items, later.items, isFollowedBy),
  );
  const latest = maxBy(predecessors, ({ items }) => Math.min(...items.map((item) => item.publishedAtMs)));
  return predecessors
    .map(({ id, items }) => ({
      earlierId: id,
      laterId: later.id,
      isDenial: later.items.some(isDenial) && items.every((item) => !item.isOfficial && !isDenial(item)),
    }))
    .filter((link) => link.isDenial || link.earlierId === latest?.id);
}

function isDenial({ reading }: Fingerprint): boolean {
  return reading.stage === 'denial';
}

function isFollowedBy(earlier: Fingerprint, later: Fingerprint): boolean {
  if (earlier.publishedAtMs > later.publishedAtMs || hasOtherParty(earlier, later)) return false;
  if (isDenial(later)) return isDeniedBy(earlier, later);
  if (isAnswer(later)) return isAmendedBy(earlier, later);
  return isNextStage(earlier, later);
}

function hasSameSubject(first: Fingerprint, second: Fingerprint): boolean {
  return (
    countSharedCompanies(first, second) > 1 || hasSameFigure(first, second) || hasSameTerms(first, second)
  );
}

function isDeniedBy(report: Fingerprint, denial: Fingerprint): boolean {
  if (!isWithinDays(report, denial, ANSWER_WINDOW_DAYS)) return false;
  if (hasSameSubject(report, denial)) return true;
  return (
    countSharedCompanies(report, denial) > 0 &&
    isWithinDays(report, denial, EVENT_WINDOW_DAYS) &&
    !denial.terms.some(isSpecificTerm) &&
    intersection(report.terms, denial.terms).length > 0
  );
}

/** True when nothing that both items state tells their matters apart. */
function isSameMatter(first: Fingerprint, second: Fingerprint): boolean {
  const { topic } = first.reading;
  if (topic !== second.reading.topic || !isMaterialTopic(topic)) return hasSameSubject(first, second);
  if (hasOtherAction(first, second) || compareFact(first, second, 'type') === 'different') return false;
  if (comparePeriods(first, second) === 'different') return false;
  return (topic !== 'deal' && countSharedCompanies(first, second) > 0) || hasSameSubject(first, second);
}

function isAmendedBy(notice: Fingerprint, amendment: Fingerprint): boolean {
  return isWithinDays(notice, amendment, ANSWER_WINDOW_DAYS) && isSameMatter(notice, amendment);
}

function isNextStage(earlier: Fingerprint, later: Fingerprint): boolean {
  const { topic, stage } = later.reading;
  if (topic !== earlier.reading.topic || !isWithinDays(earlier, later, STAGE_WINDOW_DAYS)) return false;
  if (topic === 'halt' && getFact(later, 'action') === 'resumption')
    return countSharedCompanies(earlier, later) > 0 && getFact(earlier, 'action') === 'suspension';
  const hasAdvanced = STAGES.indexOf(stage) > STAGES.indexOf(earlier.reading.stage);
  return (
    hasAdvanced && isSameMatter(earlier, later) && !compareMeasures(earlier, later).includes('different')
  );
}
