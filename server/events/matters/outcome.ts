import { STAGES, type Stage } from '@egx/rules/events';
import type { Matter, Statement, StatementEffect, TermChange, Terms } from '../../model/matter';
import { isAmendment, isPending, isRecordOfMeeting } from './identity';
import { isSameAmount, listChanges, listDates, listExtraTerms, listKeyTerms, mergeTerms } from './terms';

/** What one statement does to its matter. */
interface Outcome extends Partial<Pick<Matter, 'status' | 'stage' | 'terms'>> {
  effect: StatementEffect;
  changes?: TermChange[];
}

const PROGRESS_STAGES: readonly Stage[] = STAGES.slice(0, STAGES.indexOf('completed') + 1);
/** One notice of a rights issue states the price with the issue fee, and another without it. */
const MAX_ISSUE_FEE_RATIO = 0.05;
const INSTALMENT_COUNTS = [2, 3, 4];
/** The terms that follow from others, so that stating them is no news. */
const MINOR_TERMS = ['exDate', 'time', 'currency', 'newCapital'];

export function advanceStage(reached: Stage, stated: Stage): Stage {
  return PROGRESS_STAGES.indexOf(stated) > PROGRESS_STAGES.indexOf(reached) ? stated : reached;
}

export function getOutcome(matter: Matter, filing: Statement): Outcome {
  const { stage, facts, day } = filing;
  if (matter.status === 'cancelled' || matter.status === 'ended') return { effect: 'repeat' };
  if (stage === 'cancelled') return { effect: 'cancellation', status: 'cancelled' };
  if (matter.terms.action === 'suspension' && facts.action === 'resumption')
    return { effect: 'end', status: 'ended', terms: endSuspension(matter.terms, facts, day) };
  if (matter.terms.action === 'resumption' && facts.action === 'suspension')
    return { effect: 'step', status: 'ended', terms: endSuspension(facts, matter.terms, day) };
  // A second suspension has its own start and reason.
  if (facts.action === 'suspension' && !isAmendment(filing)) return { effect: 'step' };
  if (matter.terms.action === 'tender_offer' && stage === 'completed')
    return { effect: 'end', status: 'ended', stage };
  if (matter.topic === 'capital' && !isAmendment(filing) && !isPending(matter, filing))
    return { effect: 'context', stage: advanceStage(matter.stage, stage) };
  // A notice on an adviser or a deadline does not say which of two competing offers it concerns.
  const isAncillary =
    matter.topic === 'deal' && !facts.action && !isAmendment(filing) && listKeyTerms(facts).length === 0;
  return isAncillary || isRecordOfMeeting(filing) ? { effect: 'context' } : applyTerms(matter, filing);
}

function endSuspension(suspension: Terms, resumption: Terms, day: string): Terms {
  return { ...suspension, endDate: resumption.date ?? day, endTime: resumption.time };
}

function applyTerms(matter: Matter, filing: Statement): Outcome {
  const terms = mergeTerms(matter.topic, matter.terms, filing.facts);
  const stage = getNextStage(matter, filing);
  const changes = listChanges({ ...filing.facts.formerDates, ...matter.terms }, terms).filter((change) =>
    isRevision(change, matter, filing),
  );
  const hasNewDate = listDates(terms).some((date) => !listDates(matter.terms).includes(date));
  if (filing.stage === 'postponed' && !hasNewDate)
    return { effect: matter.status === 'postponed' ? 'repeat' : 'postponement', status: 'postponed' };

  const status = listDates(filing.facts).length > 0 ? 'active' : matter.status;
  const addsTerms = listExtraTerms(terms, matter.terms).some((name) => !MINOR_TERMS.includes(name));
  const dropsTerms = listExtraTerms(matter.terms, terms).includes('paymentDate');
  if (changes.length > 0 || status !== matter.status)
    return { effect: 'revision', changes, terms, stage, status };
  if (dropsTerms || (filing.stage === 'correction' && listKeyTerms(filing.facts).length === 0))
    return { effect: 'unread_correction', terms };
  return {
    effect: addsTerms || stage !== matter.stage || isAmendment(filing) ? 'step' : 'repeat',
    terms,
    stage,
  };
}

/** A bidder's board approves an offer before it is filed, and the regulator after, so a deal's stage can go back. */
function getNextStage(matter: Matter, { stage }: Statement): Stage {
  const isStated = stage !== 'unstated' && PROGRESS_STAGES.includes(stage);
  return matter.topic === 'deal' && isStated ? stage : advanceStage(matter.stage, stage);
}

/** False for a figure that differs because the two filings measure different things. */
function isRevision({ name, from, to }: TermChange, matter: Matter, filing: Statement): boolean {
  if (isAmendment(filing)) return true;
  const [previous, current] = [Number(from), Number(to)];
  if (name === 'pricePerShare' && matter.topic === 'capital')
    return Math.abs(current / previous - 1) > MAX_ISSUE_FEE_RATIO;
  if (name !== 'perShare' || filing.stage !== 'declared' || matter.stage === 'declared') return true;
  // The exchange may declare only the first instalment of what the board proposed or the assembly approved.
  if (matter.stage === 'approved') return current > previous;
  return !INSTALMENT_COUNTS.some((count) => isSameAmount(previous / count, current));
}
