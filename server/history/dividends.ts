import { countDaysBetween, type IsoDate } from '@egx/rules/market-time';
import { sortBy } from 'es-toolkit';
import type { Dividend, HistoryMatter, ShareChange } from '../model/history';
import { getFiledTerms, isDeclared, listDeclarations, type FiledTerms } from './declarations';

/** An assembly decides within this time, so an older proposal was refused or its declaration was missed. */
const PROPOSAL_LIFETIME_DAYS = 150;

export function listDividends(matters: HistoryMatter[], pastChanges: ShareChange[]): Dividend[] {
  const dividends = listDeclarations(matters, 'dividend').flatMap(
    (terms) => toDividend(terms, pastChanges) ?? [],
  );
  return sortBy(dividends, ['date']);
}

export function findProposedDividend(
  matters: HistoryMatter[],
  pastChanges: ShareChange[],
  today: IsoDate,
): Dividend | null {
  const latest = matters.findLast(({ topic, terms }) => topic === 'dividend' && terms.perShare !== undefined);
  if (latest?.status !== 'active' || isDeclared(latest)) return null;
  const proposal = latest.stage === 'proposed' || latest.stage === 'approved' ? getFiledTerms(latest) : null;
  const isRecent = proposal && countDaysBetween(proposal.filedOn, today) <= PROPOSAL_LIFETIME_DAYS;
  return isRecent ? toDividend(proposal, pastChanges) : null;
}

function toDividend({ eventId, filedOn, terms }: FiledTerms, pastChanges: ShareChange[]): Dividend | null {
  const { perShare, currency, cutOffDate = null, exDate = null, paymentDate } = terms;
  if (!perShare || !currency) return null;
  const date = cutOffDate ?? exDate ?? paymentDate ?? filedOn;
  const factor = pastChanges
    .filter((change) => change.exDate > date || change.exDate === exDate)
    .reduce((product, change) => product * change.factor, 1);
  return {
    eventId,
    filedOn,
    perShare,
    adjustedPerShare: perShare / factor,
    currency,
    cutOffDate,
    exDate,
    date,
    instalments: (terms.instalments?.length ? terms.instalments : [{ perShare, paymentDate }]).map(
      (instalment) => ({
        perShare: instalment.perShare,
        adjustedPerShare: instalment.perShare / factor,
        paymentDate: instalment.paymentDate ?? null,
      }),
    ),
  };
}
