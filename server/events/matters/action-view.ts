import { isWithdrawn, type EventState, type Stage } from '@egx/rules/events';
import { omit } from 'es-toolkit';
import {
  KEY_DATES,
  type AppliedStatement,
  type Matter,
  type StatementEffect,
  type TermChange,
  type Terms,
} from '../../model/matter';
import { isTentative } from '../../wording/stage';
import { isNearlyEqual } from '../joining/figures';
import { isAmendment } from './identity';
import { listChanges, listExtraTerms, listKeyTerms } from './terms';

/** How one statement stands in its matter now. */
export interface ActionView {
  state: EventState;
  /** The stage and the facts to show, where they are not the statement's own. */
  stage?: Stage;
  facts?: Terms;
  changes?: TermChange[];
  /** The filing that made the state other than `current`. */
  cause?: AppliedStatement;
}

export function getActionView(matter: Matter, statement: AppliedStatement): ActionView {
  const index = matter.statements.indexOf(statement);
  const laterFilings = matter.statements.slice(index + 1).filter(({ isOfficial }) => isOfficial);
  const findCause = (effect: StatementEffect): AppliedStatement | undefined =>
    laterFilings.findLast((filing) => filing.effect === effect);

  if (statement.isOfficial && statement.effect === 'context') return { state: 'current' };
  const cancellation = findCause('cancellation');
  if (cancellation) return { state: 'cancelled', stage: 'cancelled', cause: cancellation };
  if (matter.status === 'ended' && statement.facts.action === 'suspension') {
    const { endDate, endTime } = matter.terms;
    const resumption = matter.statements.find(
      ({ isOfficial, facts }) => isOfficial && facts.action === 'resumption',
    );
    return {
      state: 'ended',
      facts: { date: statement.day, ...statement.facts, endDate, endTime },
      cause: resumption,
    };
  }
  const completion = matter.topic === 'deal' && findCause('end');
  if (completion) return { state: 'ended', stage: 'completed', cause: completion };
  const postponement = matter.status === 'postponed' && findCause('postponement');
  if (postponement) return { state: 'revised', stage: 'postponed', cause: postponement };

  const revision = findCause('revision');
  const view = (revision && getRevisedView(matter, statement, revision)) ?? getCurrentView(matter, statement);
  const unreadCorrection = findUnreadCorrection(laterFilings);
  return unreadCorrection ? { ...view, state: 'revised', cause: unreadCorrection } : view;
}

/** Returns a correction whose terms could not be read, unless a later one of `filings` states terms again. */
export function findUnreadCorrection(filings: AppliedStatement[]): AppliedStatement | undefined {
  const filing = filings.findLast(
    ({ effect, facts }) => effect === 'unread_correction' || listKeyTerms(facts).length > 0,
  );
  return filing?.effect === 'unread_correction' ? filing : undefined;
}

/** Returns undefined when all that `statement` says still holds. */
function getRevisedView(
  matter: Matter,
  statement: AppliedStatement,
  cause: AppliedStatement,
): ActionView | undefined {
  const { isOfficial, facts, stage } = statement;
  if (!isOfficial) {
    const changes = listChanges(facts, matter.terms, isNearlyEqual);
    return changes.length > 0 ? { state: 'revised', changes, cause } : undefined;
  }
  // An amendment can name the date of any instalment, so only its changes are comparable.
  const changes = isAmendment(statement) ? (cause.changes ?? []) : listChanges(facts, matter.terms);
  const isOutdated =
    changes.length > 0 || isWithdrawn(stage) || listExtraTerms(facts, matter.terms).length > 0;
  return isOutdated
    ? { state: 'revised', stage: matter.stage, facts: matter.terms, changes, cause }
    : undefined;
}

/** A follow-up often states only what it changes, so it is shown with the matter's other terms. */
function getCurrentView(matter: Matter, statement: AppliedStatement): ActionView {
  const { effect, changes, stage } = statement;
  if (effect === 'cancellation' || effect === 'postponement')
    return { state: 'current', facts: omit(matter.terms, [...KEY_DATES, 'time', 'instalments']) };
  if (effect !== 'revision') return { state: 'current' };

  const isFirstOfStage =
    matter.statements.find((other) => other.isOfficial && other.stage === stage) === statement;
  if (isFirstOfStage && stage !== 'unstated' && !isAmendment(statement)) return { state: 'current', changes };
  return {
    state: 'current',
    stage: isTentative(matter.stage) ? matter.stage : 'correction',
    facts: matter.terms,
    changes,
  };
}
