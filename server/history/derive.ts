import type { IsoDate } from '@egx/rules/market-time';
import type { CompanyHistory, HistoryMatter } from '../model/history';
import { listRightsIssues, listShareChanges } from './capital-changes';
import { listDeclarations } from './declarations';
import { findProposedDividend, listDividends } from './dividends';
import { deriveQuarters } from './quarters';
import { listProfitStatements } from './statements';

/** Computes a company's history as of `today` from its official matters, oldest first. Pure. */
export function deriveHistory(matters: HistoryMatter[], today: IsoDate): CompanyHistory {
  const statements = listProfitStatements(matters);
  const capitalDeclarations = listDeclarations(matters, 'capital');
  const shareChanges = listShareChanges(capitalDeclarations);
  const pastChanges = shareChanges.filter(({ exDate }) => exDate <= today);
  return {
    statements,
    quarters: deriveQuarters(statements),
    dividends: listDividends(matters, pastChanges),
    proposedDividend: findProposedDividend(matters, pastChanges, today),
    shareChanges,
    rightsIssues: listRightsIssues(capitalDeclarations),
  };
}
