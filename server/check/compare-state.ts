import type { Localized } from '@egx/rules/language';
import type { IsoDate } from '@egx/rules/market-time';
import { listDates } from '../events/matters/terms';
import { getTokens, type MessageTerm } from './annotate';
import { findTerm, getSubjectTerm, type Claim } from './claims';
import type { Difference } from './difference';
import type { Evidence } from './evidence';

const STATE_LABELS = {
  announced: { ar: 'مُعلن وقائم', en: 'Announced, and stands' },
  intended: { ar: 'نية أو دراسة', en: 'An intention or study' },
  proposed: { ar: 'مقترح لم يُقر بعد', en: 'Proposed, not yet approved' },
  approved: { ar: 'تمت الموافقة', en: 'Approved' },
  declared: { ar: 'مُعلن ولم يكتمل بعد', en: 'Declared, not yet complete' },
  completed: { ar: 'تم بالفعل', en: 'Already done' },
  postponed: { ar: 'تأجل', en: 'Postponed' },
  cancelled: { ar: 'أُلغي', en: 'Cancelled' },
  suspended: { ar: 'التداول موقوف', en: 'Trading is suspended' },
  resumed: { ar: 'عاد التداول', en: 'Trading has resumed' },
} satisfies Record<string, Localized>;
const NEGATION_LABEL: Localized = { ar: 'نفي للخبر', en: 'Not happening' };
const FUTURE_LABEL: Localized = { ar: 'لم يحدث بعد', en: 'Still to come' };

type State = keyof typeof STATE_LABELS;

/** Verbs that say that a payout or a deal took place, and those that say so of a suspension. */
const PAST_ACTION =
  /^و?(?:وزع|استحو[ذز]|اشتر|اندمج|اتباع|باع|اتشطب)(?:ت|وا|ي)?$|^(?:acquired|bought|merged|sold|delisted)$/;
const PAST_SUSPENSION = /^و?(?:ات|ا)?وقف(?:ت|وا|و)?$|^(?:كان|تم|was)$/;

/** Compares what a claim says of a matter's progress. A claim that says nothing of it implies that the matter stands. */
export function compareState(claim: Claim, evidence: Evidence, today: IsoDate): Difference[] {
  const state = getState(evidence, today);
  const published = STATE_LABELS[state];
  const negation = findTerm(claim, 'negation') ?? (claim.isQuestion ? undefined : findTerm(claim, 'denial'));
  const stated =
    findTerm(claim, 'cancelled', 'postponed') ?? findTerm(claim, 'completed') ?? findTerm(claim, 'approved');
  if (negation)
    return state === 'cancelled' && !stated
      ? []
      : [{ kind: 'state', term: negation, claimed: NEGATION_LABEL, published }];
  if (stated && !hasReached(stated.concept as State, state, evidence)) {
    // A filing that does not state its stage cannot contradict an approval or a completion.
    const isUnknown = state === 'announced' && ['approved', 'completed'].includes(stated.concept);
    return [
      {
        kind: 'state',
        term: stated,
        claimed: STATE_LABELS[stated.concept as State],
        published: isUnknown ? undefined : published,
      },
    ];
  }

  const term = getSubjectTerm(claim);
  if (!term) return [];
  if ((state === 'cancelled' || state === 'postponed') && !stated)
    return [{ kind: 'state', term, published }];
  if (claim.subject === 'resumption')
    return state === 'suspended' ? [{ kind: 'state', term, published }] : [];
  if (state === 'resumed') return describesPastSuspension(term) ? [] : [{ kind: 'state', term, published }];
  if (claim.isQuestion) return [];

  const landed = findTerm(claim, 'landed');
  if (landed && landed.start > term.start && (evidence.terms.paymentDate ?? '') > today)
    return [{ kind: 'state', term: landed, claimed: STATE_LABELS.completed, published }];
  const future = findTerm(claim, 'future');
  if (future && state === 'completed')
    return [{ kind: 'state', term: future, claimed: FUTURE_LABEL, published }];
  const pastVerb = claim.terms.find((candidate) =>
    getTokens(candidate).some((token) => PAST_ACTION.test(token)),
  );
  // People say وزعت of a payout as soon as it is final.
  const impliedState = ['deal', 'halt'].includes(evidence.topic) ? 'completed' : 'approved';
  if (
    !pastVerb ||
    evidence.standing !== 'official' ||
    !isStaged(evidence) ||
    hasReached(impliedState, state, evidence)
  )
    return [];
  return [{ kind: 'state', term: pastVerb, published: state === 'announced' ? undefined : published }];
}

function getState({ status, stage, terms }: Evidence, today: IsoDate): State {
  if (status === 'cancelled' || status === 'postponed') return status;
  if (terms.action === 'resumption') return 'resumed';
  if (terms.action === 'suspension' && stage !== 'intended' && stage !== 'proposed')
    return status === 'ended' || terms.durationMinutes ? 'resumed' : 'suspended';
  const lastDate = listDates(terms).at(-1);
  if (status === 'ended' || (lastDate && lastDate < today)) return 'completed';
  return stage in STATE_LABELS ? (stage as State) : 'announced';
}

function isStaged({ topic }: Evidence): boolean {
  return ['dividend', 'capital', 'deal', 'halt', 'ipo', 'assembly'].includes(topic);
}

function hasReached(claimedState: State, state: State, { topic }: Evidence): boolean {
  if (claimedState === 'cancelled' || claimedState === 'postponed') return state === claimedState;
  if (topic === 'results' || state === 'completed') return true;
  return claimedState === 'approved' && (state === 'approved' || state === 'declared');
}

function describesPastSuspension({ sentence }: MessageTerm): boolean {
  return sentence.tokens.some((token) => PAST_SUSPENSION.test(token));
}
