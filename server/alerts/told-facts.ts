import { isMaterialTopic, isWithdrawn } from '@egx/rules/events';
import { compareProfit, type ProfitChange } from '@egx/rules/results';
import { isNearlyEqual } from '../events/joining/figures';
import { isSameAmount, listChanges, listExtraTerms } from '../events/matters/terms';
import type { EventRow } from '../events/tables';
import type { ResultsFigures } from '../model/facts';
import type { Terms } from '../model/matter';
import { listActions, type Action } from '../model/reading';

/** What the recipients of an alert know of its event. It has no text, so a change of wording sends nothing. */
export type ToldFacts = Pick<EventRow, 'reading' | 'standing' | 'state'>;

const PROFIT_DIRECTIONS: Record<ProfitChange['kind'], number> = {
  profit_rose: 1,
  turned_to_profit: 1,
  loss_narrowed: 1,
  unchanged: 0,
  profit_fell: -1,
  turned_to_loss: -1,
  loss_widened: -1,
};

export function getToldFacts({ reading, standing, state }: EventRow): ToldFacts {
  return { reading, standing, state };
}

/** True when something of `told` no longer holds. A fact that was only added does not count. */
export function isContradicted(told: ToldFacts, present: ToldFacts): boolean {
  const hasChangedState = (['denied', 'ended'] as const).some(
    (state) => (told.state === state) !== (present.state === state),
  );
  const [companyId] = told.reading.companyIds;
  if (hasChangedState || (companyId && !present.reading.companyIds.includes(companyId))) return true;
  const presentActions = listActions(present.reading);
  return listActions(told.reading)
    .filter(({ topic }) => isMaterialTopic(topic))
    .some((action) => {
      const presentAction = presentActions.find(({ topic }) => topic === action.topic);
      return !presentAction || hasChangedAction(action, presentAction, told.standing === 'official');
    });
}

/** The press rounds its figures, and the filing that follows need not repeat all of them. */
function hasChangedAction(told: Action, present: Action, isOfficial: boolean): boolean {
  if (told.stage !== present.stage && (isWithdrawn(told.stage) || isWithdrawn(present.stage))) return true;
  const [toldTerms, presentTerms] = [told.facts as Terms, present.facts as Terms];
  if (listChanges(toldTerms, presentTerms, isOfficial ? isSameAmount : isNearlyEqual).length > 0) return true;
  return (
    isOfficial && toldTerms.basis === presentTerms.basis && listExtraTerms(toldTerms, presentTerms).length > 0
  );
}

/** True when consolidated results have replaced standalone ones that moved in the opposite direction. */
export function hasReversedResults(told: ToldFacts, present: ToldFacts): boolean {
  return getProfitDirection(told, 'standalone') * getProfitDirection(present, 'consolidated') < 0;
}

function getProfitDirection({ reading }: ToldFacts, basis: ResultsFigures['basis']): number {
  const change = reading.topic === 'results' && reading.facts.basis === basis && compareProfit(reading.facts);
  return change ? PROFIT_DIRECTIONS[change.kind] : 0;
}
