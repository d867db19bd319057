import { compareProfit } from '@egx/rules/results';
import { median, orderBy } from 'es-toolkit';
import type { Company, CompanyDirectory } from '../model/company';
import type { CompanyHistory, Statement } from '../model/history';
import { groupShareLines } from '../model/share-lines';
import { findLatestStatement } from './latest-results';

const MIN_MEDIAN_SAMPLE_SIZE = 3;

export interface SectorReporter {
  company: Company;
  statement: Statement;
  /** Null unless both periods made a profit. */
  changePercent: number | null;
}

export interface SectorResults {
  companyCount: number;
  /** The largest change first. */
  reporters: SectorReporter[];
  medianChangePercent: number | null;
}

/** Returns one share line for each listed issuer in the sector of `company`, itself included. */
export function listSectorCompanies(company: Company, directory: CompanyDirectory): Company[] {
  if (!company.sectorEn) return [];
  const lines = directory.companies.filter(
    ({ id, sectorEn, isListed }) => sectorEn === company.sectorEn && (isListed || id === company.id),
  );
  return groupShareLines(lines).flatMap(
    (issuer) => issuer.find(({ id }) => id === company.id) ?? issuer.slice(0, 1),
  );
}

/** Compares those of `companies` that filed results for the months of `period`. */
export function compareSector(
  period: Pick<Statement, 'end' | 'monthCount'>,
  companies: Company[],
  histories: ReadonlyMap<string, CompanyHistory>,
): SectorResults {
  const reporters = companies.flatMap((company) => {
    const statements = histories.get(company.id)?.statements ?? [];
    const statement = findLatestStatement(
      statements.filter(({ end, monthCount }) => end === period.end && monthCount === period.monthCount),
    );
    return statement ? { company, statement, changePercent: getChangePercent(statement) } : [];
  });
  const changes = reporters.flatMap(({ changePercent }) => changePercent ?? []);
  return {
    companyCount: companies.length,
    reporters: orderBy(reporters, [({ changePercent }) => changePercent ?? -Infinity], ['desc']),
    medianChangePercent: changes.length >= MIN_MEDIAN_SAMPLE_SIZE ? median(changes) : null,
  };
}

function getChangePercent(statement: Statement): number | null {
  const change = compareProfit(statement);
  if (change?.kind === 'profit_rose') return change.percent;
  return change?.kind === 'profit_fell' ? -change.percent : null;
}
