import { countDaysBetween, type IsoDate } from '@egx/rules/market-time';
import { sortBy } from 'es-toolkit';
import { findUnreadCorrection } from '../events/matters/action-view';
import type { Dividend, HistoryMatter, ShareChange } from '../model/history';
import { isPaymentPostponed } from '../model/matter';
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

function toDividend(matter: FiledTerms, pastChanges: ShareChange[]): Dividend | null {
  const { eventId, filedOn, terms } = matter;
  const { perShare, currency, cutOffDate = null, exDate = null } = terms;
  if (!perShare || !currency) return null;
  const date = cutOffDate ?? exDate ?? terms.paymentDate ?? filedOn;
  const computeFactor = (entitlementDay: IsoDate): number =>
    pastChanges
      .filter(
        (change) => change.exDate > entitlementDay || (entitlementDay === date && change.exDate === exDate),
      )
      .reduce((product, change) => product * change.factor, 1);
  const instalments = terms.instalments?.length ? terms.instalments : [{ ...terms, perShare }];
  return {
    eventId,
    filedOn,
    perShare,
    adjustedPerShare: perShare / computeFactor(date),
    currency,
    cutOffDate,
    exDate,
    date,
    hasWithdrawnTerms:
      findUnreadCorrection(matter.statements.filter(({ isOfficial }) => isOfficial)) !== undefined,
    instalments: instalments.map(({ paymentDate, ...instalment }) => ({
      perShare: instalment.perShare,
      adjustedPerShare: instalment.perShare / computeFactor(instalment.cutOffDate ?? date),
      cutOffDate: instalment.cutOffDate ?? cutOffDate,
      paymentDate: paymentDate && !isPaymentPostponed(matter, paymentDate) ? paymentDate : null,
    })),
  };
}
