import { STAGES, type Stage } from '@egx/rules/events';
import { countDaysBetween } from '@egx/rules/market-time';
import { omit, partition, sortBy } from 'es-toolkit';
import type { Matter, Statement, StatementEffect, TermChange, Terms } from '../../model/matter';
import { findMatter, isAmendment, isPending, isRecordOfMeeting } from './identity';
import { listSteps } from './steps';
import { isSameAmount, listChanges, listDates, listExtraTerms, listKeyTerms, mergeTerms } from './terms';

/** What one statement does to its matter. */
interface Outcome extends Partial<Pick<Matter, 'status' | 'stage' | 'terms'>> {
  effect: StatementEffect;
  changes?: TermChange[];
}

const PROGRESS_STAGES: readonly Stage[] = STAGES.slice(0, STAGES.indexOf('completed') + 1);
/** One notice of a rights issue states the price with the issue fee, and another without it. */
const MAX_ISSUE_FEE_RATIO = 0.05;
/** A press report is placed in a matter that has a filing within this time. */
const PRESS_WINDOW_DAYS = 90;
const INSTALMENT_COUNTS = [2, 3, 4];
/** The terms that follow from others, so that stating them is no news. */
const MINOR_TERMS = ['exDate', 'time', 'currency', 'newCapital'];

/** Replays the statements of one company in the order of their filing. Pure, and independent of their order here. */
export function deriveMatters(statements: Statement[]): Matter[] {
  const [filings, reports] = partition(sortStatements(statements), ({ isOfficial }) => isOfficial);
  const matters: Matter[] = [];
  for (const filing of filings) {
    const matter = findMatter(matters, filing);
    if (matter) matters.splice(matters.indexOf(matter), 1, ...applyFiling(matter, filing));
    else matters.push(createMatter(filing));
  }

  // The press is placed last, so that it can neither change official terms nor connect two official matters.
  const openMatters = matters.map((matter): Matter => ({ ...matter, status: 'active' }));
  const reportedMatters: Matter[] = [];
  for (const report of reports) {
    const openMatter = findMatter(
      openMatters.filter((matter) => isNearby(matter, report)),
      report,
    );
    const matter = openMatter && matters[openMatters.indexOf(openMatter)];
    if (matter) matter.statements = sortStatements([...matter.statements, { ...report, effect: 'context' }]);
    else reportedMatters.push(createMatter(report));
  }
  return [...matters.map((matter) => ({ ...matter, steps: listSteps(matter, matters) })), ...reportedMatters];
}

/** Of two filings of one instant, the amendment comes second. */
function sortStatements<Sorted extends Statement>(statements: Sorted[]): Sorted[] {
  return sortBy(statements, ['filedAtMs', (statement) => Number(isAmendment(statement)), 'sequence']);
}

function isNearby({ statements }: Matter, report: Statement): boolean {
  return statements.some(({ day }) => Math.abs(countDaysBetween(day, report.day)) <= PRESS_WINDOW_DAYS);
}

function createMatter(statement: Statement): Matter {
  const { topic, companyIds, isOfficial, stage, facts } = statement;
  const isPostponed = stage === 'postponed' && !statesNewDate(statement);
  return {
    topic,
    companyIds,
    standing: isOfficial ? 'official' : 'reported',
    stage: advanceStage('unstated', stage),
    status: stage === 'cancelled' || isPostponed ? stage : 'active',
    terms: omit(facts, ['formerDates']),
    statements: [{ ...statement, effect: 'step' }],
    steps: [],
  };
}

/** Only the reading of an assembly tells a postponement's new date from the one that it withdraws. */
function statesNewDate({ topic, facts }: Statement): boolean {
  return Boolean(facts.formerDates ?? (topic === 'assembly' && facts.date));
}

function advanceStage(reached: Stage, stated: Stage): Stage {
  return PROGRESS_STAGES.indexOf(stated) > PROGRESS_STAGES.indexOf(reached) ? stated : reached;
}

/** Returns two matters when `filing` amends only one of two assemblies that were called together. */
function applyFiling(matter: Matter, filing: Statement): Matter[] {
  const { effect, changes, ...columns } = getOutcome(matter, filing);
  const amended = {
    ...matter,
    ...columns,
    statements: [...matter.statements, { ...filing, effect, changes }],
  };
  const { type } = filing.facts;
  if (matter.terms.type !== 'both' || !type || type === 'both') return [amended];
  if (!changes && amended.status === matter.status)
    return [{ ...amended, terms: { ...amended.terms, type: 'both' } }];
  return [
    { ...matter, terms: { ...matter.terms, type: type === 'ordinary' ? 'extraordinary' : 'ordinary' } },
    { ...amended, terms: { ...amended.terms, type } },
  ];
}

function getOutcome(matter: Matter, filing: Statement): Outcome {
  const { stage, facts, day } = filing;
  if (matter.status === 'cancelled' || matter.status === 'ended') return { effect: 'repeat' };
  if (stage === 'cancelled') return { effect: 'cancellation', status: 'cancelled' };
  if (matter.terms.action === 'suspension' && facts.action === 'resumption')
    return { effect: 'end', status: 'ended', terms: endSuspension(matter.terms, facts, day) };
  if (matter.terms.action === 'resumption' && facts.action === 'suspension')
    return { effect: 'step', status: 'ended', terms: endSuspension(facts, matter.terms, day) };
  // A second suspension has its own start and reason.
  if (facts.action === 'suspension' && !isAmendment(filing)) return { effect: 'step' };
  if (matter.terms.action === 'tender_offer' && stage === 'completed')
    return { effect: 'end', status: 'ended', stage };
  if (matter.topic === 'capital' && !isAmendment(filing) && !isPending(matter, filing))
    return { effect: 'context', stage: advanceStage(matter.stage, stage) };
  return isRecordOfMeeting(filing) ? { effect: 'context' } : applyTerms(matter, filing);
}

function endSuspension(suspension: Terms, resumption: Terms, day: string): Terms {
  return { ...suspension, endDate: resumption.date ?? day, endTime: resumption.time };
}

function applyTerms(matter: Matter, filing: Statement): Outcome {
  const terms = mergeTerms(matter.topic, matter.terms, filing.facts);
  const stage = advanceStage(matter.stage, filing.stage);
  const changes = listChanges(matter.terms, terms).filter((change) => isRevision(change, matter, filing));
  const hasNewDate = listDates(terms).some((date) => !listDates(matter.terms).includes(date));
  if (filing.stage === 'postponed' && !hasNewDate)
    return { effect: matter.status === 'postponed' ? 'repeat' : 'postponement', status: 'postponed' };

  const status = listDates(filing.facts).length > 0 ? 'active' : matter.status;
  const addsTerms = listExtraTerms(terms, matter.terms).some((name) => !MINOR_TERMS.includes(name));
  const dropsTerms = listExtraTerms(matter.terms, terms).includes('paymentDate');
  if (changes.length > 0 || status !== matter.status)
    return { effect: 'revision', changes, terms, stage, status };
  if (dropsTerms || (filing.stage === 'correction' && listKeyTerms(filing.facts).length === 0))
    return { effect: 'unread_correction', terms };
  return {
    effect: addsTerms || stage !== matter.stage || isAmendment(filing) ? 'step' : 'repeat',
    terms,
    stage,
  };
}

/** False for a figure that differs because the two filings measure different things. */
function isRevision({ name, from, to }: TermChange, matter: Matter, filing: Statement): boolean {
  if (isAmendment(filing)) return true;
  const [previous, current] = [Number(from), Number(to)];
  if (name === 'pricePerShare' && matter.topic === 'capital')
    return Math.abs(current / previous - 1) > MAX_ISSUE_FEE_RATIO;
  if (name !== 'perShare' || filing.stage !== 'declared' || matter.stage === 'declared') return true;
  // The exchange may declare only the first instalment of what the board proposed or the assembly approved.
  if (matter.stage === 'approved') return current > previous;
  return !INSTALMENT_COUNTS.some((count) => isSameAmount(previous / count, current));
}
