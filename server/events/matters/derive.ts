import { countDaysBetween } from '@egx/rules/market-time';
import { omit, partition, sortBy } from 'es-toolkit';
import type { Matter, Statement } from '../../model/matter';
import { findMatter, isAmendment } from './identity';
import { advanceStage, getOutcome } from './outcome';
import { listSteps } from './steps';

/** A press report is placed in a matter that has a filing within this time. */
const PRESS_WINDOW_DAYS = 90;

/** Replays the statements of one company in the order of their filing. Pure, and independent of their order here. */
export function deriveMatters(statements: Statement[]): Matter[] {
  const [filings, reports] = partition(sortStatements(statements), ({ isOfficial }) => isOfficial);
  const matters: Matter[] = [];
  for (const filing of filings) {
    const targets = findTargets(matters, filing);
    if (targets.length === 0) matters.push(createMatter(filing));
    for (const [matter, statement] of targets)
      matters.splice(matters.indexOf(matter), 1, ...applyFiling(matter, statement));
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

/** Returns two matters for a filing on both of two assemblies that were called separately, each with its part. */
function findTargets(matters: Matter[], filing: Statement): [Matter, Statement][] {
  const matter = findMatter(matters, filing);
  if (!matter) return [];
  if (filing.facts.type !== 'both' || matter.terms.type === 'both') return [[matter, filing]];
  const targets = (['ordinary', 'extraordinary'] as const).flatMap((type): [Matter, Statement][] => {
    const statement = { ...filing, facts: { ...filing.facts, type } };
    const candidates = matters.filter(({ terms }) => terms.type === type && terms.date === matter.terms.date);
    const assembly = findMatter(candidates, statement);
    return assembly ? [[assembly, statement]] : [];
  });
  return targets.length === 2 ? targets : [[matter, filing]];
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
