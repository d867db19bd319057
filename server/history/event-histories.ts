import { uniq } from 'es-toolkit';
import type { ReportedEvent } from '../events/matters/statements';
import type { CompanyDirectory } from '../model/company';
import type { CompanyHistory } from '../model/history';
import type { Database } from '../platform/db/database';
import { deriveHistory } from './derive';
import { findHistoryMatters } from './history-matters';

/** Returns, by event id, the company's history on the day of each official results or dividend event. */
export async function findEventHistories(
  db: Database,
  directory: CompanyDirectory,
  events: ReportedEvent[],
): Promise<Map<string, CompanyHistory>> {
  const comparableEvents = events.filter(
    ({ standing, reading }) =>
      standing === 'official' && (reading.topic === 'results' || reading.topic === 'dividend'),
  );
  const companyIds = uniq(comparableEvents.flatMap(({ reading }) => reading.companyIds.slice(0, 1)));
  const mattersByCompany = await findHistoryMatters(db, directory, companyIds);

  const histories = new Map<string, CompanyHistory>();
  for (const { id, reading } of comparableEvents) {
    const matters = mattersByCompany.get(reading.companyIds[0] ?? '') ?? [];
    const day = matters.flatMap(({ statements }) => statements).find(({ eventId }) => eventId === id)?.day;
    if (!day) continue;
    const startedMatters = matters.filter(({ statements }) =>
      statements.some((statement) => statement.day <= day),
    );
    histories.set(id, deriveHistory(startedMatters, day));
  }
  return histories;
}
