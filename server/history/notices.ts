import type { Stage } from '@egx/rules/events';
import { countDaysBetween } from '@egx/rules/market-time';
import { omit } from 'es-toolkit';
import type { CapitalFacts, DividendFacts } from '../model/facts';
import type { HistoryEvent, Provenance } from '../model/history';
import { listActions } from '../model/reading';

/** How long after a declaration a notice that does not identify it can still amend it. */
const AMENDMENT_WINDOW_DAYS = 60;
/** A coupon number that recurs later than this is mistyped. */
const COUPON_WINDOW_DAYS = 600;
const AMENDING_STAGES: Stage[] = ['correction', 'postponed', 'cancelled'];

type Terms = DividendFacts & CapitalFacts;

export interface Notice extends Provenance {
  stage: Stage;
  terms: Terms;
}

export function listNotices(events: HistoryEvent[], topic: 'dividend' | 'capital'): Notice[] {
  return events.flatMap(({ id, reading, filedOn }) =>
    listActions(reading).flatMap((action) =>
      action.topic === topic ? { eventId: id, filedOn, stage: action.stage, terms: action.facts } : [],
    ),
  );
}

/** Replays `notices` (oldest first), and returns each dated action once, in its present terms. */
export function listDeclarations(notices: Notice[]): Notice[] {
  let declarations: Notice[] = [];
  for (const notice of notices) {
    if (!isAmendment(notice) && !isDeclaration(notice)) continue;
    const target = declarations.findLast((declaration) => isSameAction(declaration, notice));
    if (target)
      declarations = declarations.flatMap((other) => (other === target ? applyNotice(other, notice) : other));
    else if (isDeclaration(notice)) declarations.push(notice);
  }
  return declarations;
}

function isAmendment({ stage }: Notice): boolean {
  return AMENDING_STAGES.includes(stage);
}

function isDeclaration({ stage, terms }: Notice): boolean {
  const hasEntitlementDate = Boolean(terms.cutOffDate ?? terms.exDate);
  if (stage === 'declared') return hasEntitlementDate || terms.paymentDate !== undefined;
  return hasEntitlementDate && ['approved', 'unstated', 'completed', 'correction'].includes(stage);
}

function isSameAction(declaration: Notice, notice: Notice): boolean {
  const [old, next] = [declaration.terms, notice.terms];
  const ageDays = countDaysBetween(declaration.filedOn, notice.filedOn);
  if (next.action && next.action !== old.action) return false;
  if (next.currency && old.currency && next.currency !== old.currency && !isAmendment(notice)) return false;
  const lastDay = old.subscriptionEnd ?? old.cutOffDate ?? old.exDate ?? '';
  const isOpen = notice.filedOn <= lastDay;
  const hasSameDate = (['cutOffDate', 'exDate'] as const).some(
    (name) => next[name] && next[name] === old[name],
  );
  if (next.couponNumber && old.couponNumber)
    return (
      next.couponNumber === old.couponNumber &&
      (hasSameDate ||
        isOpen ||
        (isAmendment(notice) && ageDays <= COUPON_WINDOW_DAYS) ||
        isInstalmentOf(old, next))
    );
  // A company can have two dividends or bonus issues ahead, but only one subscription.
  return (
    hasSameDate ||
    (isAmendment(notice) && ageDays <= AMENDMENT_WINDOW_DAYS) ||
    (isOpen && hasSameSize(old, next))
  );
}

function hasSameSize(old: Terms, next: Terms): boolean {
  return old.action === 'rights' || (old.perShare === next.perShare && old.shareRatio === next.shareRatio);
}

function isInstalmentOf({ instalments = [] }: Terms, next: Terms): boolean {
  return !next.instalments && instalments.some(({ perShare }) => perShare === next.perShare);
}

function applyNotice(declaration: Notice, notice: Notice): Notice[] {
  const [old, next] = [declaration.terms, notice.terms];
  const hasNewDate = (['cutOffDate', 'exDate', 'paymentDate', 'subscriptionEnd'] as const).some(
    (name) => next[name] && next[name] !== old[name],
  );
  // After its cut-off, a postponement concerns a payment, and the action itself stands.
  const isPending = notice.filedOn <= (old.cutOffDate ?? old.exDate ?? '');
  if (notice.stage === 'cancelled' || (notice.stage === 'postponed' && !hasNewDate && isPending)) return [];
  if (notice.stage === 'postponed' && !hasNewDate) return [declaration];
  // The exchange's form is more exact than a company's invitation or minutes.
  if (!isAmendment(notice) && notice.stage !== 'declared')
    return [{ ...declaration, terms: { ...next, ...old } }];
  const terms = amendInstalment(old, next) ?? { ...omitOutdatedTerms(old, next), ...next };
  const isResized = terms.perShare !== old.perShare || terms.shareRatio !== old.shareRatio;
  return [{ ...(isResized ? notice : declaration), terms }];
}

/** Returns undefined unless `next` is about one instalment of `old`. */
function amendInstalment(old: Terms, next: Terms): Terms | undefined {
  if (!old.instalments || next.instalments) return undefined;
  const formerDate = next.formerDates?.paymentDate;
  if (!isInstalmentOf(old, next) && !(formerDate && !next.cutOffDate)) return undefined;
  const undated = old.instalments.find(({ paymentDate }) => !paymentDate);
  const moved = old.instalments.find(({ paymentDate }) => paymentDate === formerDate) ?? undated;
  const instalments = old.instalments.map((instalment) =>
    instalment === moved ? { ...instalment, paymentDate: next.paymentDate } : instalment,
  );
  return { ...old, instalments };
}

function omitOutdatedTerms(old: Terms, next: Terms): Terms {
  const isChanged = (name: keyof Terms): boolean => next[name] !== undefined && next[name] !== old[name];
  return omit(old, [
    ...(isChanged('cutOffDate') ? (['exDate'] as const) : []),
    ...(isChanged('perShare') || isChanged('paymentDate') ? (['instalments'] as const) : []),
  ]);
}
