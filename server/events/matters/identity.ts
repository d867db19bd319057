import { MINUTE_MS } from '@egx/rules/durations';
import { isWithdrawn } from '@egx/rules/events';
import { tokenizeText } from '@egx/rules/folding';
import { LANGUAGES } from '@egx/rules/language';
import { countDaysBetween } from '@egx/rules/market-time';
import { getMonthCount } from '@egx/rules/results';
import { intersection } from 'es-toolkit';
import { KEY_DATES, type Matter, type MatterTopic, type Statement, type Terms } from '../../model/matter';
import { isTentative } from '../../wording/stage';
import { ANSWER_WINDOW_DAYS, STAGE_WINDOW_DAYS } from '../joining/windows';
import { compareTerm, findInstalmentIndex, listChanges, listDates } from './terms';

/** True when `statement` is about `matter`, an earlier matter of its company and topic. */
type IdentityRule = (matter: Matter, statement: Statement) => boolean;

/** A company can have two assemblies ahead, but not this close together. */
const MAX_ASSEMBLY_MOVE_DAYS = 45;
/** A second suspension notice, or a second statement of a rate decision, follows the first within this time. */
const SECOND_NOTICE_DAYS = 3;
/** The exchange may publish a suspension this long after its resumption. */
const MAX_SUSPENSION_DELAY_MS = 15 * MINUTE_MS;
/** A restatement changes the prior period's profit by at most this factor. */
const MAX_RESTATEMENT_FACTOR = 2;
/** Two spellings of one bidder share more than this part of their words. */
const MAX_OTHER_BIDDER_OVERLAP = 0.5;

const IDENTITY_RULES: Record<MatterTopic, IdentityRule> = {
  results: isSamePeriod,
  dividend: isSameDividend,
  capital: isSameCapitalChange,
  deal: isSameDeal,
  halt: isSameHalt,
  ipo: (matter, statement) => countIdleDays(matter, statement) <= STAGE_WINDOW_DAYS,
  assembly: isSameAssembly,
  board_meeting: (matter, statement) =>
    hasTerm(matter, statement, 'date') || (isAmendment(statement) && isPending(matter, statement)),
  rate: (matter, statement) =>
    countIdleDays(matter, statement) <= (isAmendment(statement) ? ANSWER_WINDOW_DAYS : SECOND_NOTICE_DAYS),
};

/** Finds the matter that `statement` continues: the one that shares the most terms with it, then the latest. */
export function findMatter(matters: Matter[], statement: Statement): Matter | undefined {
  const candidates = matters.filter((matter) => isCandidate(matter, statement));
  const scores = candidates.map((matter) => countSharedTerms(matter, statement));
  return candidates[scores.lastIndexOf(Math.max(...scores))];
}

/** True when `statement` says that it changes an earlier one. */
export function isAmendment({ stage, facts }: Statement): boolean {
  return stage === 'correction' || isWithdrawn(stage) || Boolean(facts.formerDates ?? facts.isSecondMeeting);
}

/** True for a notice about an assembly whose day has come, such as that it lacked a quorum. */
export function isRecordOfMeeting(statement: Statement): boolean {
  const { topic, facts, day } = statement;
  return topic === 'assembly' && facts.date !== undefined && facts.date <= day && !isAmendment(statement);
}

/** True when a date of `matter` is still ahead on the day of `statement`, or it has none yet. */
export function isPending(matter: Matter, statement: Statement, graceDayCount = 0): boolean {
  const lastDate = matter.status === 'postponed' ? undefined : listDates(matter.terms).at(-1);
  return lastDate
    ? countDaysBetween(lastDate, statement.day) <= graceDayCount
    : countIdleDays(matter, statement) <= STAGE_WINDOW_DAYS;
}

function isCandidate(matter: Matter, statement: Statement): boolean {
  const { topic, companyIds, stage } = statement;
  if (matter.topic !== topic) return false;
  if (companyIds.length === 0 && topic !== 'rate' && !sharesThread(matter, statement)) return false;
  if (matter.status === 'cancelled' && stage !== 'cancelled') return false;
  return IDENTITY_RULES[topic](matter, statement);
}

function countSharedTerms(matter: Matter, statement: Statement): number {
  const { formerDates = {} } = statement.facts;
  const names = [
    'action',
    'type',
    'couponNumber',
    'perShare',
    'shareRatio',
    'pricePerShare',
    'newCapital',
    ...KEY_DATES,
  ] as const;
  return (
    names.filter((name) => hasTerm(matter, statement, name)).length +
    intersection(listDates(matter.terms), listDates(formerDates)).length
  );
}

function hasTerm({ terms }: Matter, { facts }: Statement, name: keyof Terms): boolean {
  return compareTerm(terms, facts, name) === 'equal';
}

function hasOtherTerm({ terms }: Matter, { facts }: Statement, name: keyof Terms): boolean {
  return compareTerm(terms, facts, name) === 'different';
}

function sharesThread({ statements }: Matter, { threadId }: Statement): boolean {
  return threadId !== null && statements.some((statement) => statement.threadId === threadId);
}

/** Counts the days from `statement` to the nearest statement of `matter`. */
function countIdleDays({ statements }: Matter, { day }: Statement): number {
  return Math.min(...statements.map((statement) => Math.abs(countDaysBetween(statement.day, day))));
}

/** A postponement or a second meeting can follow the date that it replaces. What has taken place is not cancelled. */
function isAmendable(matter: Matter, statement: Statement): boolean {
  return isPending(matter, statement, statement.stage === 'cancelled' ? 0 : ANSWER_WINDOW_DAYS);
}

function isSamePeriod(matter: Matter, statement: Statement): boolean {
  const periods = [matter.terms.period, statement.facts.period];
  if (!periods.every((period) => period?.end))
    return isAmendment(statement) && countIdleDays(matter, statement) <= ANSWER_WINDOW_DAYS;
  if (periods[0]?.end !== periods[1]?.end) return false;
  // A form with another comparison is another statement under a wrong period or basis, not a restatement.
  const hasOtherComparison = listChanges(matter.terms, statement.facts).some(
    ({ name, from, to }) => name === 'priorNetProfit' && !hasSimilarSize(Number(from), Number(to)),
  );
  if (hasOtherComparison && !isAmendment(statement)) return false;
  const [firstLength, secondLength] = periods.map(getMonthCount);
  return !firstLength || !secondLength || firstLength === secondLength;
}

function hasSimilarSize(...amounts: number[]): boolean {
  const sizes = amounts.map(Math.abs);
  return Math.max(...sizes) <= Math.min(...sizes) * MAX_RESTATEMENT_FACTOR;
}

function isSameDividend(matter: Matter, statement: Statement): boolean {
  const { instalments = [], cutOffDate, paymentDate = cutOffDate } = matter.terms;
  if (hasOtherTerm(matter, statement, 'couponNumber')) return false;
  if (isAmendment(statement)) return isAmendable(matter, statement);
  if (!isPending(matter, statement) || hasOtherTerm(matter, statement, 'currency')) return false;
  const hasSameAmount = hasTerm(matter, statement, 'perShare');
  if (isTentative(statement.stage) && !isTentative(matter.stage) && matter.stage !== 'unstated')
    return hasSameAmount;
  if (!paymentDate || matter.status === 'postponed') return true;
  // The exchange announces a later instalment again, shortly before it is due.
  if (findInstalmentIndex(instalments, statement.facts) > 0) return true;
  if (statement.day > paymentDate) return false;
  // Without a coupon number, another amount with another cut-off is another dividend.
  return (
    hasTerm(matter, statement, 'couponNumber') ||
    hasTerm(matter, statement, 'cutOffDate') ||
    !hasOtherTerm(matter, statement, 'perShare')
  );
}

function isSameCapitalChange(matter: Matter, statement: Statement): boolean {
  const actions = [matter.terms.action, statement.facts.action];
  const isGeneral = actions.includes('increase') && (actions.includes('bonus') || actions.includes('rights'));
  if (hasOtherTerm(matter, statement, 'action') && !isGeneral) return false;
  if (isAmendment(statement)) return isAmendable(matter, statement);
  if (countIdleDays(matter, statement) > STAGE_WINDOW_DAYS || hasOtherTerm(matter, statement, 'oldCapital'))
    return false;
  if (isTentative(matter.stage) || hasTerm(matter, statement, 'oldCapital')) return true;
  // The listing of one increase often comes just before the next is announced.
  if (isGeneral && matter.terms.action === 'increase') return false;
  if (hasOtherTerm(matter, statement, 'shareRatio')) return false;
  if (isPending(matter, statement)) return true;
  // A rights issue goes on after its dates: the coverage, a second round and the listing.
  const isNewIssue = hasOtherTerm(matter, statement, 'cutOffDate') || statement.stage === 'proposed';
  return matter.terms.action === 'rights' && !isNewIssue;
}

function isSameDeal(matter: Matter, statement: Statement): boolean {
  const { terms, status } = matter;
  const { facts } = statement;
  if (status === 'ended' || countIdleDays(matter, statement) > STAGE_WINDOW_DAYS) return false;
  if (terms.action === 'tender_offer' && facts.action === 'tender_offer')
    return !hasOtherBidder(terms, facts) && isPending(matter, statement, ANSWER_WINDOW_DAYS);
  // One buyer's tranches have the same parties and other figures.
  return (
    sharesThread(matter, statement) && (isAmendment(statement) || listChanges(terms, facts).length === 0)
  );
}

/** Filings spell one bidder in several ways, and competing bidders share words such as "Holding". */
function hasOtherBidder({ bidder: first = {} }: Terms, { bidder: second = {} }: Terms): boolean {
  const overlaps = LANGUAGES.flatMap((language) => {
    const [firstWords = [], secondWords = []] = [first, second].map((name) =>
      tokenizeText(name[language] ?? ''),
    );
    const wordCount = Math.min(firstWords.length, secondWords.length);
    return wordCount > 0 ? intersection(firstWords, secondWords).length / wordCount : [];
  });
  return overlaps.length > 0 && Math.max(...overlaps) <= MAX_OTHER_BIDDER_OVERLAP;
}

function isSameHalt(matter: Matter, statement: Statement): boolean {
  const { terms, status } = matter;
  const { action } = statement.facts;
  const idleDayCount = countIdleDays(matter, statement);
  if (idleDayCount > STAGE_WINDOW_DAYS) return false;
  if (terms.action === 'resumption' && action === 'suspension') return isLateSuspension(matter, statement);
  if (terms.action !== 'suspension')
    return terms.action === action && (action === 'delisting' || idleDayCount === 0);
  if (status === 'ended') return action === 'resumption' && idleDayCount === 0;
  return action === 'resumption' || (action !== 'delisting' && idleDayCount <= SECOND_NOTICE_DAYS);
}

function isLateSuspension({ terms, statements }: Matter, { facts, day, filedAtMs }: Statement): boolean {
  const [resumption] = statements;
  if (!resumption) return false;
  const dayCount = countDaysBetween(facts.date ?? day, terms.date ?? resumption.day);
  if (dayCount !== 0) return dayCount > 0;
  if (facts.time && terms.time) return facts.time < terms.time;
  return filedAtMs - resumption.filedAtMs <= MAX_SUSPENSION_DELAY_MS;
}

function isSameAssembly(matter: Matter, statement: Statement): boolean {
  const { terms, status } = matter;
  const { facts } = statement;
  const hasOtherType = hasOtherTerm(matter, statement, 'type');
  if (hasOtherType && terms.type !== 'both' && facts.type !== 'both') return false;
  if (hasTerm(matter, statement, 'date')) return true;
  if (isAmendment(statement)) return isAmendable(matter, statement);
  if (isRecordOfMeeting(statement))
    return matter.statements.some((earlier) => earlier.facts.date === facts.date);
  if (!isPending(matter, statement)) return false;
  if (status === 'postponed') return true;
  if (!terms.date) return countIdleDays(matter, statement) <= ANSWER_WINDOW_DAYS;
  if (!facts.date) return true;
  return !hasOtherType && Math.abs(countDaysBetween(terms.date, facts.date)) <= MAX_ASSEMBLY_MOVE_DAYS;
}
