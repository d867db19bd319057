import { countDaysBetween } from '@egx/rules/market-time';
import { getMonthEnd, MONTHS_PER_QUARTER, MONTHS_PER_YEAR } from '@egx/rules/months';
import { getMonthCount, hasUnequalPeriods } from '@egx/rules/results';
import { compact, groupBy, sortBy } from 'es-toolkit';
import type { ResultsFigures } from '../model/facts';
import type { HistoryMatter, Statement } from '../model/history';
import type { AppliedStatement as Filing } from '../model/matter';
import { applyComparatives } from './comparatives';
import { getPeriodKey, indexByPeriod } from './period-key';
import { isWithinRoundingTolerance, repairUnits, UNIT_FACTORS } from './units';

/** Filings write 30 March for the end of March. */
const MAX_DAYS_BEFORE_MONTH_END = 3;
/** A filing that repeats a period a year later is the next year's, with its dates copied. */
const MAX_REFILING_DELAY_DAYS = 300;

/** Returns one statement for each period, basis and currency, oldest first. */
export function listProfitStatements(matters: HistoryMatter[]): Statement[] {
  // Each filing is checked, and not only a matter's present terms, since the last one can be the faulty one.
  const filings = matters
    .flatMap(({ topic, status, statements }) =>
      topic === 'results' && status === 'active' ? statements : [],
    )
    .filter(({ isOfficial, effect }) => isOfficial && effect !== 'context');
  const filedVersions = sortBy(filings, ['filedAtMs']).flatMap(readStatements);
  const versions = repairUnits(repairQuarterOnlyStatements(unifyBases(filedVersions)));
  const statements = Object.values(groupBy(versions, (version) => getPeriodKey(version))).map(
    (periodVersions) => periodVersions.reduce(selectVersion),
  );
  return sortBy(applyComparatives(statements), ['end', 'monthCount']);
}

function readStatements(filing: Filing): Statement[] {
  return compact([filing.facts, filing.facts.standalone]).flatMap(
    (figures) => toStatement(figures, filing) ?? [],
  );
}

function toStatement(figures: ResultsFigures, { eventId, day: filedOn }: Filing): Statement | null {
  const { basis = null, currency, netProfit, priorNetProfit = null, period, priorPeriod } = figures;
  const monthCount = getMonthCount(period);
  if (netProfit === undefined || !currency || !monthCount || !period?.end || period.end > filedOn)
    return null;
  const end = getMonthEnd(period.end);
  if (countDaysBetween(period.end, end) > MAX_DAYS_BEFORE_MONTH_END) return null;
  const isYearEarlier = !priorPeriod?.end || getMonthEnd(priorPeriod.end, MONTHS_PER_YEAR) === end;
  return {
    basis,
    currency,
    end,
    monthCount,
    netProfit,
    priorNetProfit: isYearEarlier && !hasUnequalPeriods(figures) ? priorNetProfit : null,
    origin: 'filed',
    eventId,
    filedOn,
  };
}

/** A later filing replaces an earlier one, except that a figure from prose does not replace a results form. */
function selectVersion(earlier: Statement, later: Statement): Statement {
  const isLessComplete = later.priorNetProfit === null && earlier.priorNetProfit !== null;
  const isMisdated = countDaysBetween(earlier.filedOn, later.filedOn) > MAX_REFILING_DELAY_DAYS;
  return isLessComplete || isMisdated || later.netProfit === earlier.netProfit ? earlier : later;
}

/** A company that does not consolidate has one set of statements, whether or not a filing calls it standalone. */
function unifyBases(statements: Statement[]): Statement[] {
  const getYearStart = ({ end, monthCount }: Statement): string => getMonthEnd(end, -monthCount);
  const consolidatedYears = new Set(
    statements.filter(({ basis }) => basis === 'consolidated').map(getYearStart),
  );
  const soleStatements = new Set(
    statements.filter((statement) => !consolidatedYears.has(getYearStart(statement))),
  );
  const basis = [...soleStatements].find((statement) => statement.basis)?.basis ?? null;
  return statements.map((statement) => (soleStatements.has(statement) ? { ...statement, basis } : statement));
}

/**
 * A filing can give one quarter's figures under the dates of a longer period. Its comparative then equals last
 * year's quarter instead of last year's period, and the period is that quarter plus the statement before it.
 */
function repairQuarterOnlyStatements(statements: Statement[]): Statement[] {
  const statementsByPeriod = indexByPeriod(statements);
  const findPrevious = (statement: Statement): Statement | undefined =>
    statementsByPeriod.get(
      getPeriodKey(
        { ...statement, monthCount: statement.monthCount - MONTHS_PER_QUARTER },
        -MONTHS_PER_QUARTER,
      ),
    );
  return statements.flatMap((statement): Statement | [] => {
    const { netProfit, priorNetProfit } = statement;
    const lastYear = statementsByPeriod.get(getPeriodKey(statement, -MONTHS_PER_YEAR));
    const lastYearPrevious = lastYear && findPrevious(lastYear);
    if (!priorNetProfit || !lastYear || !lastYearPrevious) return statement;
    const findUnit = (figure: number): number | undefined =>
      [1, ...UNIT_FACTORS].find((factor) => isWithinRoundingTolerance(figure, priorNetProfit * factor));
    const unit = findUnit(lastYear.netProfit - lastYearPrevious.netProfit);
    if (!unit || findUnit(lastYear.netProfit)) return statement;

    const previous = findPrevious(statement);
    if (!previous) return [];
    const sum = previous.netProfit + Math.round(netProfit * unit);
    return { ...statement, netProfit: sum, priorNetProfit: lastYear.netProfit, origin: 'summed' };
  });
}
