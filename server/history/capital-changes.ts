import { addDays, type IsoDate } from '@egx/rules/market-time';
import { sortBy } from 'es-toolkit';
import type { EntitlementDates } from '../model/facts';
import { SHARE_CHANGE_ACTIONS, type RightsIssue, type ShareChange } from '../model/history';
import type { FiledTerms } from './declarations';

export function listShareChanges(declarations: FiledTerms[]): ShareChange[] {
  const changes = declarations.flatMap(({ eventId, filedOn, terms }) => {
    const action = SHARE_CHANGE_ACTIONS.find((name) => name === terms.action);
    const exDate = getExDate(terms);
    if (!action || !terms.shareRatio || !exDate) return [];
    return { eventId, filedOn, action, exDate, factor: terms.shareRatio + (action === 'bonus' ? 1 : 0) };
  });
  return sortBy(changes, ['exDate']);
}

export function listRightsIssues(declarations: FiledTerms[]): RightsIssue[] {
  return declarations
    .filter(({ terms }) => terms.action === 'rights')
    .map(({ eventId, filedOn, terms }) => ({
      eventId,
      filedOn,
      shareRatio: terms.shareRatio ?? null,
      pricePerShare: terms.pricePerShare ?? null,
      currency: terms.currency ?? null,
      exDate: getExDate(terms),
      subscriptionEnd: terms.subscriptionEnd ?? null,
    }));
}

/** The day after the cut-off may be no session, which does not change what lies before and after it. */
function getExDate({ exDate, cutOffDate }: EntitlementDates): IsoDate | null {
  return exDate ?? (cutOffDate ? addDays(cutOffDate, 1) : null);
}
