import type { CalendarEntryStatus, CalendarEntryType } from '@egx/rules/calendar';
import { addDays, getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { omit } from 'es-toolkit';
import type { Notice, ScheduleFacts } from './notices';

/** One dividend, share issue, assembly or IPO, in the state after all of `notices`. */
export interface CorporateAction {
  type: CalendarEntryType;
  status: CalendarEntryStatus;
  date: IsoDate;
  facts: ScheduleFacts;
  /** Newest first. */
  notices: [Notice, ...Notice[]];
}

/** A second meeting, or the notice of a postponement, can follow the date that it replaces. */
const AMENDMENT_GRACE_DAYS = 30;
const DATE_FACTS = [
  'date',
  'time',
  'cutOffDate',
  'exDate',
  'paymentDate',
  'subscriptionStart',
  'subscriptionEnd',
] as const;

/** Replays one company's notices, oldest first, and returns the actions that they describe. */
export function deriveActions(notices: Notice[]): CorporateAction[] {
  let actions: CorporateAction[] = [];
  for (const notice of notices) {
    const target = findTarget(actions, notice);
    actions = target
      ? actions.flatMap((action) => (action === target ? applyNotice(action, notice) : action))
      : [...actions, ...createAction(notice)];
  }
  return actions;
}

function getMainDate(type: CalendarEntryType, facts: ScheduleFacts): IsoDate | undefined {
  if (type === 'agm' || type === 'board_meeting') return facts.date;
  return type === 'ipo' ? (facts.subscriptionStart ?? facts.subscriptionEnd) : facts.cutOffDate;
}

function isAmendment({ stage, facts }: Notice): boolean {
  return ['correction', 'postponed', 'cancelled'].includes(stage) || facts.isSecondMeeting === true;
}

function createAction(notice: Notice): CorporateAction[] {
  const { types, stage, facts } = notice;
  const type = types.length === 1 ? types[0] : undefined;
  const date = type && getMainDate(type, facts);
  // Only the reading of an assembly tells a postponement's new date from the one that it withdraws.
  const isWithdrawnDate = stage === 'cancelled' || (stage === 'postponed' && type !== 'agm');
  return type && date && !isWithdrawnDate
    ? [{ type, status: 'scheduled', date, facts, notices: [notice] }]
    : [];
}

/** Finds the action that `notice` repeats or amends. */
function findTarget(actions: CorporateAction[], notice: Notice): CorporateAction | undefined {
  const isInThread = (action: CorporateAction): boolean =>
    action.notices.some(({ threadId }) => threadId !== null && threadId === notice.threadId);
  const candidates = actions.filter(
    (action) => hasSameType(action, notice) && (notice.companyIds.length > 0 || isInThread(action)),
  );
  const amendableCandidates = candidates.filter((action) => isAmendableBy(action, notice));
  return (
    candidates.findLast((action) => action.date === getMainDate(action.type, notice.facts)) ??
    amendableCandidates.findLast(isInThread) ??
    amendableCandidates.at(-1)
  );
}

function hasSameType(action: CorporateAction, notice: Notice): boolean {
  const assemblyTypes = [action.facts.type, notice.facts.type];
  const isOtherAssembly = assemblyTypes.includes('ordinary') && assemblyTypes.includes('extraordinary');
  return notice.types.includes(action.type) && !isOtherAssembly;
}

/** True when `notice` can change the date of `action`. */
function isAmendableBy(action: CorporateAction, notice: Notice): boolean {
  if (action.status === 'cancelled') return false;
  const filingDay = getMarketDay(notice.filedAt);
  const lastDay = action.facts.subscriptionEnd ?? action.date;
  if (isAmendment(notice))
    return action.status === 'postponed' || addDays(lastDay, AMENDMENT_GRACE_DAYS) >= filingDay;
  if (notice.types.length > 1 || !getMainDate(action.type, notice.facts)) return false;
  // A company can have two assemblies, coupons or bonus issues ahead, but only one subscription.
  const isSubscription = action.type === 'ipo' || action.type === 'rights_cutoff';
  return action.status === 'postponed' || (isSubscription && lastDay >= filingDay);
}

/** Returns two actions when `notice` amends only one of two assemblies that were called together. */
function applyNotice(action: CorporateAction, notice: Notice): CorporateAction[] {
  const amended = amendAction(action, notice);
  const noticeType = notice.facts.type;
  if (action.facts.type !== 'both' || !noticeType || noticeType === 'both') return [amended];
  if (!isAmendment(notice)) return [{ ...action, notices: amended.notices }];
  const remainingType = noticeType === 'ordinary' ? 'extraordinary' : 'ordinary';
  return [
    { ...action, facts: { ...action.facts, type: remainingType } },
    { ...amended, notices: [notice] },
  ];
}

function amendAction(action: CorporateAction, notice: Notice): CorporateAction {
  const notices: CorporateAction['notices'] = [notice, ...action.notices];
  const hasNewDate = DATE_FACTS.some(
    (name) => notice.facts[name] && notice.facts[name] !== action.facts[name],
  );
  if (notice.stage === 'cancelled' || (notice.stage === 'postponed' && !hasNewDate))
    return { ...action, notices, status: notice.stage };

  const facts = moveInstalment(action, notice.facts) ?? {
    ...omitOutdatedFacts(action, notice.facts),
    ...notice.facts,
  };
  return {
    ...action,
    notices,
    facts,
    status: getMainDate(action.type, notice.facts) ? 'scheduled' : action.status,
    date: getMainDate(action.type, facts) ?? action.date,
  };
}

/**
 * Applies a new payment date that is not that of the whole dividend, and returns undefined for any other notice.
 * Unless the notice's amount identifies one instalment, no instalment's payment date is known any longer.
 */
function moveInstalment(
  { date, facts }: CorporateAction,
  { paymentDate, perShare = facts.perShare, cutOffDate = date, instalments: newPlan }: ScheduleFacts,
): ScheduleFacts | undefined {
  const plan = facts.instalments;
  if (!plan || newPlan || cutOffDate !== date || !paymentDate) return undefined;
  const matches = plan.filter((instalment) => instalment.perShare === perShare);
  if (matches.length === 0 && perShare !== facts.perShare) return undefined;
  if (plan.some((instalment) => instalment.paymentDate === paymentDate)) return undefined;

  const instalments = plan.map((instalment) => {
    if (matches.length !== 1) return { ...instalment, paymentDate: undefined };
    return instalment === matches[0] ? { ...instalment, paymentDate } : instalment;
  });
  return { ...facts, instalments, paymentDate: instalments[0]?.paymentDate };
}

/** The time and the other dates of a moved action, and the instalments of a changed amount, no longer hold. */
function omitOutdatedFacts({ type, date, facts }: CorporateAction, newFacts: ScheduleFacts): ScheduleFacts {
  const merged = { ...facts, ...newFacts };
  if (getMainDate(type, merged) !== date) return omit(facts, [...DATE_FACTS, 'instalments']);
  const hasSamePayment = merged.perShare === facts.perShare && merged.paymentDate === facts.paymentDate;
  return hasSamePayment ? facts : omit(facts, ['instalments']);
}
