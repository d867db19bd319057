import { isUnderWay } from '@egx/rules/events';
import type { DealFacts } from '../../model/facts';
import type { TopicDefinition } from '../definition';
import { assertsAny, listAsserted, mentionsAny, type AnnotatedText } from '../lexicon';
import { namesAction } from '../stage';
import { readDeal } from './read';
import { composeDealWording } from './wording';

const SUBJECTS = ['tenderOffer', 'acquisition', 'merger', 'stakeSale'] as const;

export const DEAL_TOPIC: TopicDefinition<DealFacts> = {
  subjects: SUBJECTS,
  nouns: ['offer', 'stake'],
  isAnnounced: (sentences, text) =>
    namesAction(sentences, SUBJECTS) &&
    (!mentionsAny(text.sentences, 'property') ||
      mentionsAny(text.sentences, 'share', 'stake', 'capital', 'PERCENT')),
  resolveStage: (stated, text) => (isAncillaryNotice(text) && stated !== 'correction' ? 'unstated' : stated),
  readStatement: (text) => (isAncillaryNotice(text) ? { facts: {} } : readDeal(text)),
  keyFacts: ['pricePerShare', 'stakePercent', 'value'],
  getWeightCode({ action, pricePerShare }, stage) {
    const hasEvidence = stage !== 'unstated' || pricePerShare !== undefined;
    return action === 'tender_offer' && hasEvidence && isUnderWay(stage) ? 'tender_offer' : 'deal';
  },
  composeWording: composeDealWording,
};

/**
 * True when a text is about an adviser, a valuation, an extension, an exemption, a refused amendment, an opinion
 * or a count of tendered shares. A tender offer goes to the shareholders, so a board's refusal is an opinion too.
 */
function isAncillaryNotice({ title, body }: AnnotatedText): boolean {
  return [title, body].some((sentences) => {
    const concepts = listAsserted(sentences, [
      ...SUBJECTS,
      'ancillary',
      'extended',
      'appeal',
      'cancelled',
      'amended',
      'board',
    ]);
    const leadIn = concepts.slice(
      0,
      Math.max(
        1,
        concepts.findIndex((concept) => SUBJECTS.some((subject) => subject === concept)),
      ),
    );
    const isRefusal = leadIn.includes('cancelled') && assertsAny(sentences, 'tenderOffer');
    return leadIn.some(
      (concept) =>
        ['ancillary', 'extended', 'appeal'].includes(concept) ||
        (isRefusal && ['amended', 'board'].includes(concept)),
    );
  });
}
