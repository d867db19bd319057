import type { IsoDate } from '@egx/rules/market-time';
import type { CompanyHistory, HistoryEvent } from '../model/history';
import { listRightsIssues, listShareChanges } from './capital-changes';
import { findProposedDividend, listDividends } from './dividends';
import { listDeclarations, listNotices } from './notices';
import { deriveQuarters } from './quarters';
import { listStatements } from './statements';

/** Computes a company's history as of `today` from its events, oldest first. Pure. */
export function deriveHistory(events: HistoryEvent[], today: IsoDate): CompanyHistory {
  const statements = listStatements(events);
  const capitalDeclarations = listDeclarations(listNotices(events, 'capital'));
  const shareChanges = listShareChanges(capitalDeclarations);
  const pastChanges = shareChanges.filter(({ exDate }) => exDate <= today);
  const dividendNotices = listNotices(events, 'dividend');
  return {
    statements,
    quarters: deriveQuarters(statements),
    dividends: listDividends(dividendNotices, pastChanges),
    proposedDividend: findProposedDividend(dividendNotices, pastChanges, today),
    shareChanges,
    rightsIssues: listRightsIssues(capitalDeclarations),
  };
}
