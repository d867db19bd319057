import type { Topic } from '@egx/rules/events';
import { getFact } from './compare-facts';
import { countSharedCompanies, hasSharedTopic, type Fingerprint } from './fingerprint';
import { hasOtherParty, hasSameFigure, hasSameName, hasSameTerms } from './stories';

/** A company has one matter of each of these topics at a time, unlike deals or contracts. */
const SINGLE_MATTER_TOPICS: Topic[] = ['results', 'dividend', 'capital', 'halt', 'assembly'];
/** The topic already says what happens, so one term can be the whole name of the counterparty. */
const MIN_COUNTERPARTY_WEIGHT = 1;

/** True when the first-named company of both items is the same. */
export function hasSameSubject({ reading: first }: Fingerprint, { reading: second }: Fingerprint): boolean {
  return first.companyIds.length > 0 && first.companyIds[0] === second.companyIds[0];
}

/** True when two items of one material topic concern the same parties, at whatever stage. */
export function isSameMatter(first: Fingerprint, second: Fingerprint): boolean {
  if (hasSharedTopic(first, second, SINGLE_MATTER_TOPICS)) return hasSameSubject(first, second);
  if (!hasSharedTopic(first, second, ['deal', 'ipo']) || hasOtherParty(first, second)) return false;

  const isOffer =
    first.reading.topic === 'ipo' ||
    [first, second].every((item) => getFact(item, 'action') === 'tender_offer');
  return (
    countSharedCompanies(first, second) >= (isOffer ? 1 : 2) ||
    hasSameName(first, second) ||
    hasSameFigure(first, second) ||
    hasSameTerms(first, second, MIN_COUNTERPARTY_WEIGHT)
  );
}
