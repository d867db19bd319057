import { isWithdrawn } from '@egx/rules/events';
import { countDaysBetween, type IsoDate } from '@egx/rules/market-time';
import { sortBy } from 'es-toolkit';
import type { Dividend, ShareChange } from '../model/history';
import { listDeclarations, type Notice } from './notices';

/** An assembly decides within this time, so an older proposal was refused or its declaration was missed. */
const PROPOSAL_LIFETIME_DAYS = 150;
/** The minutes of an assembly are filed up to this long after the dividend that it approved was declared. */
const MINUTES_DELAY_DAYS = 90;

export function listDividends(notices: Notice[], pastChanges: ShareChange[]): Dividend[] {
  return sortBy(
    listDeclarations(notices).flatMap((notice) => toDividend(notice, pastChanges) ?? []),
    ['date'],
  );
}

export function findProposedDividend(
  notices: Notice[],
  pastChanges: ShareChange[],
  today: IsoDate,
): Dividend | null {
  const proposal = notices.findLast(({ stage, terms }) => isWithdrawn(stage) || terms.perShare !== undefined);
  if (!proposal || countDaysBetween(proposal.filedOn, today) > PROPOSAL_LIFETIME_DAYS) return null;
  if (proposal.stage !== 'proposed' && proposal.stage !== 'approved') return null;
  const isDeclared = listDeclarations(notices).some(({ filedOn, terms }) => {
    const delayDays = countDaysBetween(filedOn, proposal.filedOn);
    const isRecalled = proposal.stage === 'approved' || terms.perShare === proposal.terms.perShare;
    return delayDays <= (isRecalled ? MINUTES_DELAY_DAYS : 0);
  });
  return isDeclared ? null : toDividend(proposal, pastChanges);
}

function toDividend({ eventId, filedOn, terms }: Notice, pastChanges: ShareChange[]): Dividend | null {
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
