import { groupBy, sumBy } from 'es-toolkit';
import { deriveActions, type CorporateAction } from './actions';
import type { Notice } from './notices';

/** An action, or the part of a dividend that has a cut-off of its own. */
export interface DerivedEntry extends CorporateAction {
  instalmentIndex: number;
  isInstalment: boolean;
}

/** Derives calendar entries from one company's `notices`, oldest first. */
export function deriveEntries(notices: Notice[]): DerivedEntry[] {
  const entries = deriveActions(notices).flatMap(splitByCutOff);
  // The exchange announces a later instalment again, on its own, shortly before its cut-off.
  const isRestated = (entry: DerivedEntry, index: number): boolean =>
    entry.isInstalment &&
    entries.slice(index + 1).some(({ type, date }) => type === entry.type && date === entry.date);
  return entries.filter((entry, index) => !isRestated(entry, index));
}

function splitByCutOff(action: CorporateAction): DerivedEntry[] {
  const { instalments = [], currency } = action.facts;
  const groups = Object.entries(groupBy(instalments, ({ cutOffDate }) => cutOffDate ?? action.date));
  if (groups.length < 2) return [{ ...action, instalmentIndex: 0, isInstalment: false }];
  return groups.map(([date, group], instalmentIndex) => ({
    ...action,
    date,
    instalmentIndex,
    isInstalment: true,
    facts: {
      ...group[0],
      cutOffDate: date,
      currency,
      perShare: sumBy(group, ({ perShare }) => perShare),
      instalments: group,
    },
  }));
}
