import { SIZE_FACTS } from '../model/reading';
import { getSubjectTerm, type Claim } from './claims';
import type { Difference } from './difference';
import type { Evidence } from './evidence';
import type { MessageConcept } from './lexicon';
import { isSubject, SUBJECTS, type Subject } from './subjects';

const REVERSING_CONCEPTS: MessageConcept[] = ['negation', 'denial', 'cancelled', 'postponed', 'tentative'];

export function concernsSubject(evidence: Evidence, subject: Subject): boolean {
  if (wasReadAs(evidence, subject)) return true;
  const { topic } = SUBJECTS[subject];
  const isDenial = evidence.standing === 'denied';
  const isUnclassified = evidence.topic === 'company' || (evidence.topic === topic && !evidence.terms.action);
  // A company that denies "any offer" also denies an acquisition.
  const isDeniedDeal = (concept: MessageConcept): boolean =>
    isDenial && topic === 'deal' && isSubject(concept) && SUBJECTS[concept].topic === topic;
  return (
    (isDenial || isUnclassified) &&
    evidence.text.listConcepts().some((concept) => concept === subject || isDeniedDeal(concept))
  );
}

/** A filing that only mentions a subject, or that quotes the press in order to answer it, confirms nothing. */
export function compareSubject(claim: Claim, evidence: Evidence): Difference[] {
  const { subject } = claim;
  const term = getSubjectTerm(claim);
  if (!term || evidence.standing !== 'official' || assertsSubject(evidence, subject)) return [];
  return [{ kind: 'wording', term, claimed: subject && SUBJECTS[subject].label }];
}

function wasReadAs({ topic, kind, terms }: Evidence, subject: Subject): boolean {
  const definition = SUBJECTS[subject];
  if (definition.kinds) return kind !== undefined && definition.kinds.includes(kind);
  return topic === definition.topic && (definition.actions?.includes(terms.action) ?? true);
}

function assertsSubject(evidence: Evidence, subject: Subject | undefined): boolean {
  const { topic, kind, stage, status, terms, text } = evidence;
  if (!subject)
    return (
      kind !== 'press_response' &&
      !text.listConcepts().some((concept) => REVERSING_CONCEPTS.includes(concept))
    );
  const hasTerms = stage !== 'unstated' || status !== 'active' || SIZE_FACTS.some((name) => name in terms);
  return wasReadAs(evidence, subject) && (hasTerms || (topic !== 'dividend' && topic !== 'capital'));
}
