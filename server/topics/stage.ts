import type { Stage } from '@egx/rules/events';
import { partition, takeRightWhile, takeWhile } from 'es-toolkit';
import type { AnnotatedSentence, Term } from '../text/terms';
import { assertsAny, isTermOf, listAsserted, type AnnotatedText, type Concept } from './lexicon';
import { APPROVABLE_STAGES } from './stage-vocabulary';

export const ASSEMBLY_CONCEPTS = ['ordinary', 'extraordinary', 'bothAssemblies', 'assembly'] as const;
const DECISION_MAKERS = [...ASSEMBLY_CONCEPTS, 'board', 'listingCommittee', 'regulator'] as const;
/** Allows for the subject after an Arabic verb: "رفضت الجمعية العامة للشركة مقترح مجلس الإدارة". */
const MAX_OBJECT_GAP = 7;
/** A verb's object ends at one of these: refusing an appeal or more time lets the action stand. */
const OBJECT_ENDS: Concept[] = ['and', 'appeal', 'deadline', 'negation', 'treasury', 'employees', 'article'];
/** What follows a verb that has no object of its own, as in "the meeting was postponed to". */
const PASSIVE_COMPLEMENTS: Concept[] = ['to', 'until', 'from', 'becomes', 'reason', 'pending', 'DATE'];
/** What may stand between "not" and the action that it refuses: "did not approve the proposed dividend". */
const REFUSAL_LINKS: Concept[] = [...DECISION_MAKERS, 'to', 'payment', 'approved', 'completed', 'proposed'];
/** What may stand between "amend" and the action whose terms change: "تعديل موعد ومكان انعقاد الجمعية". */
const AMENDMENT_LINKS: Concept[] = ['word', 'and', 'to', 'price', 'release'];

/** True when `sentences` assert one of `subjects`, or refuse it. */
export function namesAction(sentences: readonly AnnotatedSentence[], subjects: readonly Concept[]): boolean {
  return sentences.some(({ terms }) =>
    terms.some((term, index) => isTermOf(term, subjects) && (!term.context || isRefused(terms, index))),
  );
}

/** Returns the stage that the verbs of a filing give to the action that `nouns` name. */
export function findStatedStage(sentences: readonly AnnotatedSentence[], nouns: readonly Concept[]): Stage {
  if (assertsAny(sentences, 'correction')) return 'correction';
  const [ownSentences, otherSentences] = partition(sentences, (sentence) => namesAction([sentence], nouns));
  const stagesBySentence = ownSentences.map((sentence) => listStages(sentence, nouns));
  const change = stagesBySentence
    .flat()
    .find((stage) => ['correction', 'cancelled', 'postponed'].includes(stage));
  // A later sentence's plan or study is of what follows the action: "The bidder intends to keep the listing".
  const [first, ...rest] = stagesBySentence.find((stages) => stages.length > 0) ?? [];
  if (change && first !== 'intended') return change;
  const approvedStage =
    first === 'approved' ? rest.find((stage) => APPROVABLE_STAGES.includes(stage)) : undefined;
  // A list of decisions has its verb in the line above it.
  return approvedStage ?? first ?? listAsserted(otherSentences, ['approved', 'proposed'])[0] ?? 'unstated';
}

/** Until the general assembly approves it, a dividend, a capital change or a delisting is only proposed. */
export function resolveAssemblyMatter(stated: Stage, { title, sentences }: AnnotatedText): Stage {
  if (stated !== 'unstated' && stated !== 'proposed' && stated !== 'approved') return stated;
  const [decisionMaker] = listAsserted(sentences, DECISION_MAKERS);
  const isResolution =
    decisionMaker !== undefined && assertsAny(sentences, 'resolutions', 'minutes', 'decided');
  if (isResolution && ASSEMBLY_CONCEPTS.some((concept) => concept === decisionMaker)) return 'approved';
  const opening = sentences.slice(0, title.length + 1);
  if (stated === 'proposed' || assertsAny(opening, 'disclosureReport')) return 'proposed';
  if (decisionMaker === 'board' && (isResolution || stated === 'approved')) return 'proposed';
  return stated;
}

function listStages(sentence: AnnotatedSentence, nouns: readonly Concept[]): Stage[] {
  const { terms } = sentence;
  const isNoun = (term: Term | undefined): boolean => isTermOf(term, nouns);
  const hasRefusal = terms.some((term, index) => isNoun(term) && isRefused(terms, index));
  if (hasRefusal && terms.findLast(isNoun)?.context === 'negated') return ['cancelled'];
  // In "approved the accounts and proposed a dividend", the first verb is another decision's.
  const start = terms
    .slice(0, terms.findIndex(isNoun))
    .findLastIndex(
      (term, index) => term.concept === 'and' && isTermOf(terms[index + 1], ['approved', 'proposed']),
    );

  return terms.flatMap(({ concept, context }, index): Stage | [] => {
    if (context || index < start) return [];
    const following = terms.slice(index + 1);
    switch (concept) {
      case 'approved':
      case 'proposed':
        return concept;
      case 'cancelled':
      case 'postponed':
      case 'intended':
      case 'completed':
        return governsNoun(terms, index, isNoun) ? concept : [];
      case 'failed':
        return isSubject(terms.slice(0, index), isNoun) ? 'cancelled' : [];
      case 'suspended':
        return isNoun(following[0]) ? 'postponed' : [];
      case 'planned':
        return governsNoun(terms, index, isNoun) ? 'intended' : [];
      case 'submitted':
      case 'received':
        return following.slice(0, 3).some(isNoun) ? 'proposed' : [];
      case 'tentative':
        return 'intended';
      // The regulator studies every offer that is submitted to it, which makes the offer no mere intention.
      case 'underStudy':
        return assertsAny([sentence], 'regulator') ? 'proposed' : 'intended';
      case 'declared':
        return isNoun(following[0]) ? concept : [];
      case 'amended':
        return isNoun(following.slice(0, 5).find((term) => !isTermOf(term, AMENDMENT_LINKS)))
          ? 'correction'
          : [];
      case 'raised':
        return following.slice(0, 2).some(isNoun) &&
          following.slice(0, 2).some((term) => term.concept === 'price')
          ? 'correction'
          : [];
      case 'insteadOf':
        return following[0]?.concept === 'DATE' ? 'correction' : [];
      default:
        return [];
    }
  });
}

/** What has not happened "so far" is not refused. */
function isRefused(terms: Term[], index: number): boolean {
  return (
    terms[index]?.context === 'negated' &&
    !terms.some(({ concept }) => concept === 'soFar') &&
    terms.slice(0, index).findLast((term) => !isTermOf(term, REFUSAL_LINKS))?.concept === 'negation'
  );
}

/** In "the appeal against the delisting was rejected", the subject is the appeal. */
function isSubject(precedingTerms: Term[], isNoun: (term: Term) => boolean): boolean {
  const clause = takeRightWhile(precedingTerms, ({ concept }) => concept !== 'and');
  return clause.some(isNoun) && !clause.some((term) => isTermOf(term, [...OBJECT_ENDS, 'approved']));
}

/** A filing lists several decisions, so a verb counts only when the action is its object or its passive subject. */
function governsNoun(terms: Term[], verbIndex: number, isNoun: (term: Term) => boolean): boolean {
  const following = terms.slice(verbIndex + 1, verbIndex + 2 + MAX_OBJECT_GAP);
  if (following.length === 0 || isTermOf(following[0], PASSIVE_COMPLEMENTS))
    if (terms.slice(0, verbIndex).some(isNoun)) return true;
  // "And" joins two verbs in "rejected and returned", and two objects in "the dividend and the bonus issue".
  const isCoordination = (index: number): boolean =>
    following[index]?.concept === 'and' &&
    (index === 0 || [index - 1, index + 1].every((side) => isTermOf(following[side], ['dividend', 'bonus'])));
  return takeWhile(following, (term, index) => !isTermOf(term, OBJECT_ENDS) || isCoordination(index)).some(
    isNoun,
  );
}
