import { partition } from 'es-toolkit';
import { getTokens, type MessageTerm } from './annotate';
import { findTerm, hasCounterparty, type Claim } from './claims';
import { isFigure } from './compare-figures';
import type { Difference } from './difference';
import { listStems } from './event-text';
import type { Evidence } from './evidence';
import type { MessageConcept } from './lexicon';

export interface WordMatch {
  found: MessageTerm[];
  missing: MessageTerm[];
}

/** The most tokens between a known term and a later word that still says something of it. */
const MAX_WORD_GAP = 2;

/** Looks up the claim's unknown words and other companies in the evidence. */
export function matchWords(claim: Claim, evidence: Evidence): WordMatch {
  const words = claim.terms.filter((term) =>
    term.lines
      ? term.lines !== claim.lines && hasCounterparty(claim.subject)
      : term.concept === 'word' && listStems(getTokens(term)).length > 0,
  );
  if (words.length === 0) return { found: [], missing: [] };
  const stems = new Set(evidence.text.listStems());
  const isInText = (wordStems: string[]): boolean =>
    wordStems.length > 0 && wordStems.every((stem) => stems.has(stem));
  const [found, missing] = partition(
    words,
    (term) =>
      isInText(listStems(getTokens(term))) ||
      (term.lines ?? []).some(({ id }) => evidence.companyIds.includes(id)),
  );
  return { found, missing };
}

/** Returns what a claim says beyond its figures, dates and state, and the evidence does not. */
export function compareWords(claim: Claim, evidence: Evidence, { missing }: WordMatch): Difference[] {
  const unknownWords = missing.filter((term) => !claim.subject || isInsideClaim(term, claim));
  return [...unknownWords, ...listUnconfirmedDetails(claim, evidence)].map((term) => ({
    kind: 'wording',
    term,
  }));
}

/** True when the company is on the side of the deal that the claim puts it on. */
function hasClaimedSide({ side, lines }: Claim, { topic, terms, companyIds, standing }: Evidence): boolean {
  if (!side || topic !== 'deal' || standing !== 'official') return true;
  const isFirstCompany = lines.some(({ id }) => id === companyIds[0]);
  // The first company of a tender offer is its target, and that of another deal is the one that filed it.
  if (terms.action === 'tender_offer')
    return !terms.hasUnknownTarget && isFirstCompany === (side === 'target');
  return terms.action === 'acquisition' && isFirstCompany === (side === 'buyer');
}

/** A word that is far from every known term is comment. */
function isInsideClaim(word: MessageTerm, { terms, subject }: Claim): boolean {
  if (word.lines) return true;
  const knownTerms = terms.filter(
    ({ concept, sentence }) =>
      sentence === word.sentence && !['word', 'market', 'onto', 'from', 'to'].includes(concept),
  );
  // A figure identifies the filing, so that only a word that qualifies the subject can change the claim: كوبون إضافي.
  if (terms.some(isFigure) && !hasCounterparty(subject))
    return knownTerms.some(({ lines, value, end }) => !lines && value === undefined && end === word.start);
  return knownTerms.some(
    ({ start, end }) => start === word.end || (start < word.start && word.start - end <= MAX_WORD_GAP),
  );
}

function listUnconfirmedDetails(claim: Claim, evidence: Evidence): MessageTerm[] {
  const { topic, terms, text } = evidence;
  const isInText = (concept: MessageConcept): boolean => text.listConcepts().includes(concept);
  const sideTerm = hasClaimedSide(claim, evidence)
    ? undefined
    : findTerm(claim, claim.subject ?? 'purchase', 'purchase');
  return claim.terms.filter((term) => {
    if (term === sideTerm) return true;
    switch (term.concept) {
      case 'instalments':
        return (
          (terms.instalments?.length ?? 0) < 2 ||
          (getTokens(term).join('').endsWith('ين') && terms.instalments?.length !== 2)
        );
      case 'lumpSum':
        return (terms.instalments?.length ?? 0) > 1;
      case 'extraordinaryAssembly':
        return terms.type !== 'extraordinary' && terms.type !== 'both';
      case 'purchase':
      case 'sale':
        return (
          (claim.subject === 'treasury' || !claim.subject) &&
          (terms.side ? terms.side !== term.concept : !isInText(term.concept))
        );
      case 'up':
        return topic !== 'results' && topic !== 'capital' && !isInText(term.concept);
      case 'down':
      case 'doubled':
      case 'extended':
        return topic !== 'results' && !isInText(term.concept);
      default:
        return false;
    }
  });
}
